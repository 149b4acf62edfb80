import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../support/process';

const PLATFORMS = ['ios', 'android'];
const API_URL = 'https://release-check.example';
const REQUIRED_SOURCE = 'apps/mobile/src/services/native/index.ts';
const FORBIDDEN_SOURCE = /apps\/mobile\/dev\/|node_modules\/react-native-web\//;

/** Exports with an empty Metro cache, because a cached module keeps an earlier API address. */
function exportBundles(temporaryDirectory: string, apiUrl: string) {
  const outputDirectory = path.join(temporaryDirectory, 'dist');
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory], {
    env: { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: temporaryDirectory },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  return path.join(outputDirectory, '_expo/static/js');
}

export function checkApiUrlIsRequired(temporaryDirectory: string) {
  assert.throws(
    () => exportBundles(temporaryDirectory, 'http://release-check.example'),
    /EXPO_PUBLIC_API_URL must start with https:/,
    'a release bundle must fail to build with an HTTP EXPO_PUBLIC_API_URL',
  );
}

export function checkBundles(temporaryDirectory: string) {
  const bundleRoot = exportBundles(temporaryDirectory, API_URL);

  for (const platform of PLATFORMS) {
    const directory = path.join(bundleRoot, platform);
    const bundleName = readdirSync(directory).find((filename) => filename.endsWith('.hbc'));
    assert(bundleName, `no Hermes bundle: platform=${platform}`);

    const bundlePath = path.join(directory, bundleName);
    assert(readFileSync(bundlePath).includes(API_URL), `no API address: platform=${platform}`);

    const sourceMap = readFileSync(`${bundlePath}.map`, 'utf8');
    const { sources } = JSON.parse(sourceMap) as { sources: string[] };
    assert(
      sources.some((source) => source.endsWith(REQUIRED_SOURCE)),
      `bundle lacks ${REQUIRED_SOURCE}: platform=${platform}`,
    );
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    assert(
      forbiddenSources.length === 0,
      `bundle contains ${forbiddenSources.join(', ')}: platform=${platform}`,
    );
  }
}
