import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PREVIEW_DIRECTORY, SERVER_BINARY } from './build';

/** Starts the development server on a free port, with a database that it deletes on exit. */
export async function startServer({
  hasDemoData,
  language,
}: {
  hasDemoData: boolean;
  language: string;
}) {
  const args = ['-listen=127.0.0.1:0', '-temporary', `-preview-dir=${PREVIEW_DIRECTORY}`];
  const child = spawn(SERVER_BINARY, [...args, `-empty=${!hasDemoData}`], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, DEV_SEED_LANGUAGE: language },
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /^API listening on (\S+)$/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exit.then(([code]) => reject(new Error(`server exited on startup: code=${code}`)), reject);
  });

  async function stopServer() {
    child.kill('SIGTERM');
    await exit;
  }
  return { url, stopServer };
}
