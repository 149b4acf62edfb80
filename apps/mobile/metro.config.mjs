// Expo's defaults, plus one check: a release bundle for a phone needs an HTTPS API address.
import process from 'node:process';
import { getDefaultConfig } from 'expo/metro-config.js';
import { require as requireTypeScript } from 'tsx/cjs/api';

/** @type {import('./src/utils/api-url')} */
const { parseApiUrl } = requireTypeScript('./src/utils/api-url.ts', import.meta.url);

const config = getDefaultConfig(import.meta.dirname);
const { getTransformOptions } = config.transformer;

config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev && options.platform !== 'web') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: false });
  }
  return getTransformOptions(entryFiles, options, getDependencies);
};

export default config;
