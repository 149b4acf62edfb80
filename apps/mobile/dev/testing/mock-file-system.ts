// Replaces expo-file-system in the tests of the native services.
import type { DownloadOptions, UploadOptions, UploadResult } from 'expo-file-system';

/** The content of each file, by URI. */
export const mockFiles = new Map<string, string>();
export const mockUpload = jest.fn<
  Promise<UploadResult>,
  [uri: string, url: string, UploadOptions]
>();
export const mockDownload = jest.fn<Promise<void>, [url: string, DownloadOptions]>();

class Entry {
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = segments.map((entry) => (entry instanceof Entry ? entry.uri : entry)).join('/');
  }

  get exists() {
    return [...mockFiles.keys()].some((uri) => uri.startsWith(this.uri));
  }

  create() {}

  delete() {
    mockFiles.forEach((_, uri) => uri.startsWith(this.uri) && mockFiles.delete(uri));
  }
}

export class File extends Entry {
  /** Writes before the outcome is known, as Android does. */
  static downloadFileAsync(url: string, destination: File, options: DownloadOptions) {
    destination.write('response body');
    return mockDownload(url, options);
  }

  get parentDirectory() {
    return new Entry(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  write(content: string) {
    mockFiles.set(this.uri, content);
  }

  copy(destination: File) {
    const content = mockFiles.get(this.uri);
    if (content === undefined) return Promise.reject(new Error('source does not exist'));
    return Promise.resolve(destination.write(content));
  }

  upload(url: string, options: UploadOptions) {
    return mockUpload(this.uri, url, options);
  }
}

export const Directory = Entry;
export const Paths = { cache: 'file:///cache' };
export const UploadType = { MULTIPART: 1 };
