import { mockDownload, mockFiles, mockUpload } from '../../../../dev/testing/mock-file-system';
import type { FileDownload, FileUpload } from '../../device-services';
import { fileTransfer } from '../file-transfer-service';

const PICKED_URI = 'file:///tmp/1f3a.jpg';
const UPLOAD_URL = 'https://api.example/photo-batches/1/photos';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../../dev/testing/mock-file-system'),
);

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
  mockFiles.clear();
  mockFiles.set(PICKED_URI, 'jpeg');
  mockUpload.mockReset().mockResolvedValue({ status: 200, body: '{}', headers: {} });
});

test('sends a multipart part that has the picked filename', async () => {
  await uploadFile();

  expect(mockUpload).toHaveBeenCalledWith(
    'file:///cache/temporary/uuid/Düğün 01.jpg',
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

  expect(mockUpload.mock.lastCall?.[0]).toBe('file:///cache/temporary/uuid/12_06 _dance_ _2_.jpg');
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

  expect([...mockFiles.keys()]).toEqual([PICKED_URI]);
});

test('keeps only the picked file after a transport failure', async () => {
  mockUpload.mockRejectedValue(new Error('connection lost'));

  await expect(uploadFile()).rejects.toThrow('connection lost');
  expect([...mockFiles.keys()]).toEqual([PICKED_URI]);
});

test('rejects without a request when the system has purged the picked file', async () => {
  mockFiles.clear();

  await expect(uploadFile()).rejects.toThrow('source does not exist');
  expect(mockUpload).not.toHaveBeenCalled();
});

describe('downloadFile', () => {
  const PHOTO_URL = 'https://api.example/photos/1/full';

  function downloadFile(overrides: Partial<FileDownload> = {}) {
    return fileTransfer.downloadFile({
      url: PHOTO_URL,
      headers: { Authorization: 'Bearer jwt' },
      filename: 'IMG_0042.jpg',
      onProgress: () => {},
      signal: new AbortController().signal,
      ...overrides,
    });
  }

  beforeEach(() => {
    mockFiles.clear();
    mockDownload.mockReset().mockResolvedValue();
  });

  test('resolves with a file that has the given name', async () => {
    const uri = await downloadFile();

    expect(uri).toBe('file:///cache/temporary/uuid/IMG_0042.jpg');
    expect([...mockFiles.keys()]).toEqual([uri]);
  });

  test('passes the headers and the abort signal', async () => {
    const { signal } = new AbortController();

    await downloadFile({ signal });

    expect(mockDownload.mock.lastCall?.[1].headers).toEqual({ Authorization: 'Bearer jwt' });
    expect(mockDownload.mock.lastCall?.[1].signal).toBe(signal);
  });

  test('reports progress only while the size is known', async () => {
    const onProgress = jest.fn();
    await downloadFile({ onProgress });
    const options = mockDownload.mock.lastCall?.[1];

    options?.onProgress?.({ bytesWritten: 10, totalBytes: -1 });
    options?.onProgress?.({ bytesWritten: 50, totalBytes: 100 });

    expect(onProgress.mock.calls).toEqual([[0.5]]);
  });

  test.each(['response has status 404', 'aborted'])('keeps no file after: %s', async (message) => {
    mockDownload.mockRejectedValue(new Error(message));

    await expect(downloadFile()).rejects.toThrow(message);
    expect(mockFiles.size).toBe(0);
  });

  test('deletes a downloaded file on request', async () => {
    fileTransfer.deleteTemporaryFile(await downloadFile());

    expect(mockFiles.size).toBe(0);
  });
});
