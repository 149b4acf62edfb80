import assert from 'node:assert/strict';
import { cpSync, existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { generateNativeProjects } from '../support/prebuild';
import { APP_DIRECTORY, readCommandLines } from '../support/process';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins', 'src'];
const PROJECT_DIRECTORIES = ['ios', 'android'];

/** project.pbxproj has random ids. The other files come from `pod install`. */
const UNCOMPARED_FILE = /project\.pbxproj$|Podfile\.lock$|\.xcworkspace\//;

/** Fails if ios/ or android/ differs from what app.config.ts generates. */
export function checkNativeProjectDrift(temporaryDirectory: string) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(APP_DIRECTORY, name), path.join(temporaryDirectory, name), {
      recursive: true,
    });
  }
  generateNativeProjects(temporaryDirectory);

  const filePaths = new Set([
    ...readCommandLines('git', ['ls-files', ...PROJECT_DIRECTORIES], APP_DIRECTORY),
    ...PROJECT_DIRECTORIES.flatMap((name) => listFiles(temporaryDirectory, name)),
  ]);
  const changedPaths = [...filePaths].filter(
    (filePath) =>
      !UNCOMPARED_FILE.test(filePath) &&
      !areFilesEqual(path.join(APP_DIRECTORY, filePath), path.join(temporaryDirectory, filePath)),
  );
  assert(
    changedPaths.length === 0,
    `run \`npm run native:generate\`; these files differ:\n${changedPaths.join('\n')}`,
  );
}

/** Returns the files under `directory`, relative to `root`. */
function listFiles(root: string, directory: string) {
  return readdirSync(path.join(root, directory), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(root, path.join(entry.parentPath, entry.name)));
}

function areFilesEqual(firstPath: string, secondPath: string) {
  return (
    existsSync(firstPath) &&
    existsSync(secondPath) &&
    readFileSync(firstPath).equals(readFileSync(secondPath))
  );
}
