import { runExpo } from './process';

/** Replaces ios/ and android/ in `projectDirectory` with what its app.config.ts generates. */
export function generateNativeProjects(projectDirectory: string) {
  runExpo(['prebuild', '--clean', '--no-install'], {
    cwd: projectDirectory,
    // A globally installed sharp would encode the icons differently from one computer to the next.
    env: { EXPO_IMAGE_UTILS_NO_SHARP: '1', EXPO_NO_GIT_STATUS: '1' },
  });
}
