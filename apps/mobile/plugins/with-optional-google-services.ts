import {
  AndroidConfig,
  withAppBuildGradle,
  withProjectBuildGradle,
  type ConfigPlugin,
} from 'expo/config-plugins';

const SETTINGS_FILENAME = 'google-services.json';

const CONDITIONAL_PLUGIN = `
// Push needs the studio's Firebase settings. Without them the app builds and receives no push.
if (file('${SETTINGS_FILENAME}').exists()) {
    apply plugin: 'com.google.gms.google-services'
}
`;

/** Unlike `android.googleServicesFile`, this lets the project build without the file. */
const withOptionalGoogleServices: ConfigPlugin = (config) => {
  const configWithClassPath = withProjectBuildGradle(config, (mod) => {
    mod.modResults.contents = AndroidConfig.GoogleServices.setClassPath(
      { android: { googleServicesFile: SETTINGS_FILENAME } },
      mod.modResults.contents,
    );
    return mod;
  });
  return withAppBuildGradle(configWithClassPath, (mod) => {
    mod.modResults.contents += CONDITIONAL_PLUGIN;
    return mod;
  });
};

export default withOptionalGoogleServices;
