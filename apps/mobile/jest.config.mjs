import process from 'node:process';
import preset from 'jest-expo/jest-preset.js';

// In UTC, a calendar date that passes through UTC would go unnoticed. Workers inherit the variable.
process.env.TZ = 'Europe/Istanbul';

const ES_MODULE_PACKAGES = ['lucide-react-native', '@shopify/flash-list', '@hookform'];

/** @type {import('jest').Config} */
export default {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.tsx'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
  ),
};
