import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/**
 * Path separators, what iOS would write unescaped into a multipart header, and what expo-file-system
 * leaves unencoded although java.net.URI rejects it.
 */
const UNSAFE_FILENAME_CHARACTERS = /[/\\"\r\n[\]|^]/g;

const ROOT_DIRECTORY_NAME = 'temporary';

let isPreviousLaunchPurged = false;

/** Returns a path that ends in `filename`, in a new directory. The file does not exist yet. */
export function createTemporaryPath(filename: string) {
  // A shared file cannot be deleted when its sheet closes, so the next launch does it.
  if (!isPreviousLaunchPurged) deleteAllTemporaryFiles();
  isPreviousLaunchPurged = true;

  const directory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return new File(directory, filename.replace(UNSAFE_FILENAME_CHARACTERS, '_'));
}

export function deleteTemporaryFile(uri: string) {
  const directory = new File(uri).parentDirectory;
  if (directory.exists) directory.delete();
}

export function deleteAllTemporaryFiles() {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  if (rootDirectory.exists) rootDirectory.delete();
}
