import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, readCommandLines, ROOT_DIRECTORY, runCommand } from '../support/process';

const CODEGEN_SCRIPT = path.join(
  ROOT_DIRECTORY,
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
);

/** Fails if a native module is installed in two versions, which a native build cannot link. */
export function checkAutolinking() {
  const args = ['expo-modules-autolinking', 'verify', '--json'];
  const report = readCommandLines('npx', args, APP_DIRECTORY).join('');
  const { duplicates } = JSON.parse(report) as { duplicates: { name: string }[] };
  const names = duplicates.map(({ name }) => name);
  assert(names.length === 0, `native modules are installed twice: ${names.join(', ')}`);
}

/** Fails if React Native cannot generate the native interfaces of every linked library. */
export function checkCodegen(temporaryDirectory: string) {
  for (const platform of ['ios', 'android']) {
    const outputDirectory = path.join(temporaryDirectory, platform);
    const args = ['--path', APP_DIRECTORY, '--targetPlatform', platform];
    runCommand('node', [CODEGEN_SCRIPT, ...args, '--outputPath', outputDirectory], {
      cwd: APP_DIRECTORY,
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    const filenames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    assert(
      filenames.some((filename) => filename.endsWith('.h')),
      `codegen wrote no header: platform=${platform}`,
    );
  }
}
