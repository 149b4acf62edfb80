import assert from 'node:assert/strict';

import { readCommandLines, SERVER_DIRECTORY } from '../support/process';

const DEVELOPMENT_PACKAGE = /^duvak\/server\/dev(\/|$)/;

export function checkServerDependencies() {
  const packages = readCommandLines('go', ['list', '-deps', './cmd/duvak'], SERVER_DIRECTORY);
  assert(packages.includes('duvak/server/internal/app'), 'go list omits internal/app');

  const forbiddenPackages = packages.filter((name) => DEVELOPMENT_PACKAGE.test(name));
  assert(forbiddenPackages.length === 0, `cmd/duvak imports ${forbiddenPackages.join(', ')}`);
}
