import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const STORAGE_LIMIT_MB = 64;

/** Raises AsyncStorage's limit on Android from 6 MB. A rewrite briefly holds a photo list twice. */
const withAndroidStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(STORAGE_LIMIT_MB),
    });
    return mod;
  });

export default withAndroidStorageLimit;
