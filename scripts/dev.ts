// Starts the server's development entry and Metro. Arguments, such as --reset, go to the server.
import { createInterface } from 'node:readline';
import { PassThrough, type Readable } from 'node:stream';
import { stripVTControlCharacters } from 'node:util';
import concurrently from 'concurrently';

import { API_HOST, API_PORT, isPortInUse, LAN_HOST, METRO_PORT } from './support/dev-addresses';
import {
  APP_DIRECTORY,
  EXPO_ENVIRONMENT,
  runCommand,
  runMain,
  SERVER_DIRECTORY,
} from './support/process';

const LOGIN_LINE = /^\[server\] (Test logins.*| {2}\d.*)$/;
const READY_LINE = /^\[(server|metro)\] (API listening on|Logs for your project) /;

runMain(async () => {
  if (await isPortInUse(API_HOST, API_PORT)) {
    throw new Error(`port ${API_PORT} is in use; stop the process on it, or set DEV_API_PORT`);
  }
  if (await isPortInUse('localhost', METRO_PORT)) {
    throw new Error(`port ${METRO_PORT}, which Metro needs, is in use; stop the process on it`);
  }

  console.log('Building the server. The first build takes a few minutes.');
  runCommand('make', ['--silent', 'dev'], { cwd: SERVER_DIRECTORY });

  console.log('Starting the server and Metro. The first start also seeds the demo data.');
  const output = new PassThrough();
  printOutput(output);
  await startProcesses(output).catch(() => {
    throw new Error('the server or Metro stopped; its output above names the cause');
  });
});

function startProcesses(outputStream: PassThrough) {
  const server = {
    name: 'server',
    command: `exec bin/duvak-dev -listen=${API_HOST}:${API_PORT} {@}`,
    cwd: SERVER_DIRECTORY,
  };
  const metro = {
    name: 'metro',
    command: `exec expo start --port ${METRO_PORT} ${LAN_HOST ? '--lan' : '--localhost'}`,
    cwd: APP_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `http://${API_HOST}:${API_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST,
    },
  };
  return concurrently([server, metro], {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['failure', 'success'],
    outputStream,
  }).result;
}

/** Prints `output`, but holds back the test logins until both processes are ready. */
function printOutput(output: Readable) {
  const loginLines: string[] = [];
  let pendingProcessCount = 2;

  createInterface(output).on('line', (line) => {
    const plainLine = stripVTControlCharacters(line);
    const loginLine = LOGIN_LINE.exec(plainLine)?.[1];
    if (loginLine) loginLines.push(loginLine);
    else console.log(line);

    if (READY_LINE.test(plainLine) && --pendingProcessCount === 0) {
      console.log(`\nPreview: http://localhost:${METRO_PORT}\n\n${loginLines.join('\n')}\n`);
    }
  });
}
