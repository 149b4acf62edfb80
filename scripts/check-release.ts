// Checks what can be checked of a release without a native SDK. Arguments select checks by name.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkApiUrlIsRequired, checkBundles } from './release-checks/bundles';
import { checkAutolinking, checkCodegen } from './release-checks/native-modules';
import { checkNativeProjectDrift } from './release-checks/native-projects';
import { checkServerDependencies } from './release-checks/server';
import { APP_DIRECTORY, runMain } from './support/process';

const CHECKS: Record<string, (temporaryDirectory: string) => void> = {
  server: checkServerDependencies,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  drift: checkNativeProjectDrift,
  'api-url': checkApiUrlIsRequired,
  bundles: checkBundles,
};

// Inside the app, so that a project copied here resolves the app's packages.
const TEMPORARY_ROOT = path.join(APP_DIRECTORY, '.expo');

runMain(() => {
  const args = process.argv.slice(2);
  mkdirSync(TEMPORARY_ROOT, { recursive: true });

  for (const name of args.length > 0 ? args : Object.keys(CHECKS)) {
    const runCheck = CHECKS[name];
    if (!runCheck) throw new Error(`name=${name} is not one of ${Object.keys(CHECKS).join(', ')}`);

    const temporaryDirectory = mkdtempSync(path.join(TEMPORARY_ROOT, 'check-'));
    try {
      runCheck(temporaryDirectory);
    } finally {
      rmSync(temporaryDirectory, { recursive: true });
    }
    console.log(`Passed: ${name}`);
  }
});
