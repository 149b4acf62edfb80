import { AndroidConfig, withAndroidStyles, type ConfigPlugin } from 'expo/config-plugins';

const APP_THEME_ITEMS = {
  'android:forceDarkAllowed': 'false',
  colorAccent: '@color/colorPrimary',
};

/** Keeps system dialogs light, and in the app's colour, when the phone is in dark mode. */
const withAndroidLightTheme: ConfigPlugin = (config) =>
  withAndroidStyles(config, (mod) => {
    const parent = AndroidConfig.Styles.getAppThemeGroup();
    const appTheme = AndroidConfig.Styles.getStyleParent(mod.modResults, parent);
    if (!appTheme) throw new Error(`styles.xml has no style: name=${parent.name}`);

    appTheme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    for (const [name, value] of Object.entries(APP_THEME_ITEMS)) {
      AndroidConfig.Styles.assignStylesValue(mod.modResults, { add: true, parent, name, value });
    }
    return mod;
  });

export default withAndroidLightTheme;
