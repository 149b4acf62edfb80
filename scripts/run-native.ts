// Builds and installs a debug app, which loads its code and API address from `npm run dev`.
// The first argument is the platform. The others, such as --device, go to `expo run`.
import { API_HOST, API_PORT, isPortInUse, LAN_HOST, METRO_PORT } from './support/dev-addresses';
import { readCommandLines, runCommand, runExpo, runMain } from './support/process';

runMain(async () => {
  const [platform, ...args] = process.argv.slice(2);
  if (!(await isPortInUse(API_HOST, API_PORT))) {
    throw new Error(
      `no server at ${API_HOST}:${API_PORT}; start \`npm run dev\` in another terminal, with the same DEV_HOST and DEV_API_PORT`,
    );
  }

  runExpo([`run:${platform}`, '--no-bundler', ...args], {
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST },
  });
  // This follows the build because `expo run` is what starts the emulator.
  if (platform === 'android') reverseAndroidPorts();
});

/** Makes 127.0.0.1 on each connected Android device reach the API and Metro on this computer. */
function reverseAndroidPorts() {
  for (const line of readCommandLines('adb', ['devices'])) {
    const serial = /^(\S+)\tdevice$/.exec(line)?.[1];
    if (!serial) continue;
    for (const port of [API_PORT, METRO_PORT]) {
      runCommand('adb', ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`]);
    }
  }
}
