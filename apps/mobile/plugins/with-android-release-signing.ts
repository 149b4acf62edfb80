import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const TEMPLATE_RELEASE_SIGNING =
  /\/\/ Caution! In production[^]*?signingConfig signingConfigs\.debug/;

const RELEASE_SIGNING_CONFIG = `signingConfigs {
        release {
            def getSetting = { name -> project.findProperty(name) ?: System.getenv(name) }
            if (getSetting('DUVAK_UPLOAD_STORE_FILE')) {
                storeFile file(getSetting('DUVAK_UPLOAD_STORE_FILE'))
                storePassword getSetting('DUVAK_UPLOAD_STORE_PASSWORD')
                keyAlias getSetting('DUVAK_UPLOAD_KEY_ALIAS')
                keyPassword getSetting('DUVAK_UPLOAD_KEY_PASSWORD')
            }
        }`;

/** Signs release builds with the upload key. The template signs them with the public debug key. */
const withAndroidReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (!TEMPLATE_RELEASE_SIGNING.test(contents)) {
      throw new Error(`app/build.gradle does not match pattern=${TEMPLATE_RELEASE_SIGNING}`);
    }
    mod.modResults.contents = contents
      .replace(TEMPLATE_RELEASE_SIGNING, 'signingConfig signingConfigs.release')
      .replace('signingConfigs {', RELEASE_SIGNING_CONFIG);
    return mod;
  });

export default withAndroidReleaseSigning;
