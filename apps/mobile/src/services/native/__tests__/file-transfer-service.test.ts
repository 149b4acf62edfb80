import type { UploadOptions, UploadResult } from 'expo-file-system';

import type { FileUpload } from '../../device-services';
import { fileTransfer } from '../file-transfer-service';

const PICKED_URI = 'file:///tmp/1f3a.jpg';
const UPLOAD_URL = 'https://api.example/photo-batches/1/photos';

const mockFileUris = new Set<string>();
const mockUpload = jest.fn<Promise<UploadResult>, [uri: string, url: string, UploadOptions]>();

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => {
  class Entry {
    readonly uri: string;

    constructor(...segments: (string | Entry)[]) {
      this.uri = segments.map((entry) => (entry instanceof Entry ? entry.uri : entry)).join('/');
    }

    create() {
      mockFileUris.add(this.uri);
    }

    delete() {
      mockFileUris.forEach((uri) => uri.startsWith(this.uri) && mockFileUris.delete(uri));
    }

    copy(destination: Entry) {
      if (!mockFileUris.has(this.uri)) return Promise.reject(new Error('source does not exist'));
      return Promise.resolve(destination.create());
    }

    upload(url: string, options: UploadOptions) {
      return mockUpload(this.uri, url, options);
    }
  }
  const Paths = { cache: 'file:///cache' };
  return { Directory: Entry, File: Entry, Paths, UploadType: { MULTIPART: 1 } };
});

function uploadFile(overrides: Partial<FileUpload> = {}) {
  return fileTransfer.uploadFile({
    url: UPLOAD_URL,
    headers: { Authorization: 'Bearer jwt' },
    fieldName: 'files',
    file: { uri: PICKED_URI, filename: 'Düğün 01.jpg' },
    onProgress: () => {},
    signal: new AbortController().signal,
    ...overrides,
  });
}

beforeEach(() => {
  mockFileUris.clear();
  mockFileUris.add(PICKED_URI);
  mockUpload.mockReset().mockResolvedValue({ status: 200, body: '{}', headers: {} });
});

test('sends a multipart part that has the picked filename', async () => {
  await uploadFile();

  expect(mockUpload).toHaveBeenCalledWith(
    'file:///cache/uploads/uuid/Düğün 01.jpg',
    UPLOAD_URL,
    expect.objectContaining({
      uploadType: 1,
      fieldName: 'files',
      headers: { Authorization: 'Bearer jwt' },
    }),
  );
});

test('replaces filename characters that would break the path or the header', async () => {
  await uploadFile({ file: { uri: PICKED_URI, filename: '12/06 "dance" [2].jpg' } });

  expect(mockUpload.mock.lastCall?.[0]).toBe('file:///cache/uploads/uuid/12_06 _dance_ _2_.jpg');
});

test('resolves with the status and body of a refusal', async () => {
  mockUpload.mockResolvedValue({ status: 403, body: '{"code":"forbidden"}', headers: {} });

  expect(await uploadFile()).toEqual({ status: 403, body: '{"code":"forbidden"}' });
});

test('reports progress as a fraction once the size is known', async () => {
  const onProgress = jest.fn();
  await uploadFile({ onProgress });
  const options = mockUpload.mock.lastCall?.[2];

  options?.onProgress?.({ bytesSent: 0, totalBytes: 0 });
  options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('rejects when the signal aborts during the upload', async () => {
  const controller = new AbortController();
  mockUpload.mockImplementation(
    (_uri, _url, { signal }) =>
      new Promise((_, reject) => {
        signal?.addEventListener('abort', () => reject(new Error('aborted')));
        controller.abort();
      }),
  );

  await expect(uploadFile({ signal: controller.signal })).rejects.toThrow('aborted');
});

test('deletes its copy after a success', async () => {
  await uploadFile();

  expect([...mockFileUris]).toEqual([PICKED_URI]);
});

test('keeps only the picked file after a transport failure', async () => {
  mockUpload.mockRejectedValue(new Error('connection lost'));

  await expect(uploadFile()).rejects.toThrow('connection lost');
  expect([...mockFileUris]).toEqual([PICKED_URI]);
});

test('rejects without a request when the system has purged the picked file', async () => {
  mockFileUris.clear();

  await expect(uploadFile()).rejects.toThrow('source does not exist');
  expect(mockUpload).not.toHaveBeenCalled();
});
