import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'services/server');

/** Keeps the Expo CLI from contacting Expo's services and from announcing itself on the network. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs `command` to completion, and throws unless it succeeds. `env` adds to the environment. */
export function runCommand(command: string, args: string[], options: SpawnSyncOptions = {}) {
  const env = { ...process.env, ...options.env };
  const { error, status, stdout, stderr } = spawnSync(command, args, {
    stdio: 'inherit',
    ...options,
    env,
    encoding: 'utf8',
  });
  if (error) {
    throw new Error(
      `cannot run ${command}; see "What to have first" in README.md: ${error.message}`,
    );
  }
  if (status !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} failed: status=${status}\n${stderr ?? ''}`.trim(),
    );
  }
  return stdout;
}

/** Returns the non-empty lines that `command` writes to standard output. */
export function readCommandLines(command: string, args: string[], cwd = ROOT_DIRECTORY) {
  return runCommand(command, args, { cwd, stdio: 'pipe' }).split('\n').filter(Boolean);
}

export function runExpo(args: string[], options: SpawnSyncOptions = {}) {
  const env = { ...EXPO_ENVIRONMENT, ...options.env };
  runCommand('npx', ['expo', ...args], { cwd: APP_DIRECTORY, ...options, env });
}

/** Runs a script's `main`, and reports a failure as a message without a stack trace. */
export function runMain(main: () => void | Promise<void>) {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(`Error: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    });
}
