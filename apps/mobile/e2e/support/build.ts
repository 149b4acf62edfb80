import { execFileSync } from 'node:child_process';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.resolve(APP_DIRECTORY, '../../services/server');

export const SERVER_BINARY = path.join(SERVER_DIRECTORY, 'bin/duvak-dev');
export const PREVIEW_DIRECTORY = path.join(APP_DIRECTORY, '.e2e/preview');

/** Builds the development server and exports the preview. E2E_SKIP_BUILD=1 reuses both. */
export default function buildTestTargets() {
  if (process.env.E2E_SKIP_BUILD) return;
  execFileSync('make', ['--silent', 'dev'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
    {
      cwd: APP_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: undefined,
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}
