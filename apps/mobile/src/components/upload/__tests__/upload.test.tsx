import type { Couple, UploadResult } from '@duvak/api-types';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { StartedUpload } from '../../../../dev/fakes/fake-services';
import { createCouple } from '../../../../dev/testing/factories/couples';
import { createPage, createProblemResponse, failNetwork } from '../../../../dev/testing/fake-api';
import { API_URL, enterText, pressControl } from '../../../../dev/testing/render-app';
import { createCoupleApi, renderCoupleDetail } from '../../../../dev/testing/staff-couples';
import { MAX_CONCURRENT_UPLOADS } from '../../../stores/upload-store';

const OPEN_ROUTE = 'POST /couples/{coupleId}/photo-batches';
const PUBLISH_ROUTE = 'POST /photo-batches/{batchId}/publish';
const DISCARD_ROUTE = 'DELETE /photo-batches/{batchId}';
const PROXY_ERROR = { status: 413, body: '<html>Request Entity Too Large</html>' };

function createResponse(result: Omit<UploadResult, 'filename'> = { uploadStatus: 'created' }) {
  return { status: 200, body: JSON.stringify({ results: [{ filename: 'file.jpg', ...result }] }) };
}

function createUploadApi(couple?: Couple) {
  return createCoupleApi(couple)
    .setReply('GET /couples/{coupleId}/scenes', {
      items: [{ name: 'Ceremony', photoCount: 2, publishedPhotoCount: 2 }],
    })
    .setReply(OPEN_ROUTE, { id: 'batch-1', photoCount: 0 })
    .setReply(PUBLISH_ROUTE, { id: 'batch-1', photoCount: 5 })
    .setReply(DISCARD_ROUTE, () => undefined);
}

/** Presses a button whose store updates follow in microtasks, which must run inside `act`. */
async function pressAndFlush(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(() => Promise.resolve(fireEvent.press(button)));
}

async function chooseNewScene(name: string) {
  await pressControl(/^Scene for the next photos/);
  await enterText('New scene', name);
  await pressAndFlush('Use new scene');
}

/** Picks files named 1.jpg to FILE_COUNT.jpg on the detail screen. */
async function startUpload(fileCount: number, api = createUploadApi(), scene?: string) {
  const { services } = await renderCoupleDetail(api);
  if (scene) await chooseNewScene(scene);
  services.imagePicker.images = Array.from({ length: fileCount }, (_, index) => ({
    uri: `file:///${index + 1}.jpg`,
    filename: `${index + 1}.jpg`,
  }));
  await pressAndFlush('Upload photos');
  const { uploads } = services.fileTransfer;

  async function findUpload(index: number) {
    await waitFor(() => expect(uploads[index]).toBeDefined());
    return uploads[index] as StartedUpload;
  }

  /** Answers consecutive requests, from the one at `startIndex`. */
  async function respondInOrder(responses: { status: number; body: string }[], startIndex = 0) {
    for (const [offset, response] of responses.entries()) {
      const upload = await findUpload(startIndex + offset);
      await act(() => Promise.resolve(upload.respond(response)));
    }
  }

  return { api, services, uploads, findUpload, respondInOrder };
}

describe('uploading', () => {
  it('publishes once when every file succeeded', async () => {
    const { api, respondInOrder } = await startUpload(5);
    await respondInOrder(Array.from({ length: 5 }, () => createResponse()));

    expect(await screen.findAllByText('5 photos published')).not.toHaveLength(0);
    expect(api.listRequests(PUBLISH_ROUTE)).toHaveLength(1);
  });

  it('keeps the screen on until the upload ends', async () => {
    const { services, respondInOrder } = await startUpload(1);
    expect(services.wakeLock.holderCount).toBe(1);

    await respondInOrder([createResponse()]);

    await waitFor(() => expect(services.wakeLock.holderCount).toBe(0));
  });

  it('releases an uploaded file and keeps a failed one for the retry', async () => {
    const { services, respondInOrder } = await startUpload(2);

    await respondInOrder([createResponse(), PROXY_ERROR]);

    expect(services.imagePicker.releasedImages).toMatchObject([{ filename: '1.jpg' }]);
  });

  it('opens no batch when the picker is cancelled', async () => {
    const { api } = await startUpload(0);
    await screen.findByRole('button', { name: 'Upload photos', busy: false });

    expect(api.listRequests(OPEN_ROUTE)).toEqual([]);
  });

  it('names a file that a proxy refused, and retries only that file', async () => {
    const { api, uploads, respondInOrder } = await startUpload(5);
    const created = createResponse();
    await respondInOrder([created, created, PROXY_ERROR, created, created]);

    expect(await screen.findByText('4 photos not published')).toBeOnTheScreen();
    expect(screen.getByText('3.jpg: That is too large to send.')).toBeOnTheScreen();
    expect(api.listRequests(PUBLISH_ROUTE)).toEqual([]);

    await pressControl('Retry');
    await respondInOrder([created], 5);
    await screen.findAllByText('5 photos published');
    expect(uploads.slice(5).map(({ file }) => file.filename)).toEqual(['3.jpg']);
  });

  it('sends hundreds of photos by reference, a few at a time', async () => {
    const { uploads, findUpload, respondInOrder } = await startUpload(600);
    await findUpload(MAX_CONCURRENT_UPLOADS - 1);
    expect(uploads).toHaveLength(MAX_CONCURRENT_UPLOADS);

    await respondInOrder([createResponse()]);
    expect(uploads).toHaveLength(MAX_CONCURRENT_UPLOADS + 1);
    expect(uploads[0]).toMatchObject({
      url: `${API_URL}/photo-batches/batch-1/photos`,
      headers: { Authorization: 'Bearer staff-token' },
      file: { uri: 'file:///1.jpg', filename: '1.jpg' },
    });
  });

  it('mounts only part of a long file list', async () => {
    await startUpload(600);
    await pressControl('Show files');

    expect((await screen.findAllByText(/^\d+\.jpg$/)).length).toBeLessThan(60);
  });

  it('shows overall and per-file progress', async () => {
    const { findUpload } = await startUpload(2);
    const upload = await findUpload(0);
    act(() => upload.onProgress(0.5));
    expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toHaveAccessibilityValue({
      now: 25,
    });

    await pressControl('Show files');
    expect(await screen.findByRole('progressbar', { name: '1.jpg' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('gives the cause of a rejected file', async () => {
    const { respondInOrder } = await startUpload(1);
    await respondInOrder([
      createResponse({ uploadStatus: 'rejected', errorCode: 'image_corrupt' }),
    ]);

    expect(await screen.findByText('1.jpg: The file is damaged or incomplete.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).toBeNull();
  });

  it('counts and explains duplicates', async () => {
    const { respondInOrder } = await startUpload(2);
    await respondInOrder([createResponse(), createResponse({ uploadStatus: 'duplicate' })]);

    expect(await screen.findByText(/^1 duplicate skipped/)).toBeOnTheScreen();
  });

  it('keeps the files for a retry when the batch cannot be opened', async () => {
    const { api, findUpload } = await startUpload(
      1,
      createUploadApi().setReply(OPEN_ROUTE, failNetwork),
    );
    await screen.findByText(/^1\.jpg: We can’t reach the studio/);
    api.setReply(OPEN_ROUTE, { id: 'batch-1', photoCount: 0 });
    await pressControl('Retry');

    expect((await findUpload(0)).file.filename).toBe('1.jpg');
  });

  it('stops without publishing on Cancel', async () => {
    const { api, uploads, respondInOrder } = await startUpload(10);
    await respondInOrder([createResponse()]);
    await pressAndFlush('Cancel');

    expect(await screen.findByText(/^9 files were cancelled/)).toBeOnTheScreen();
    expect(uploads).toHaveLength(MAX_CONCURRENT_UPLOADS + 1);
    expect(api.listRequests(PUBLISH_ROUTE)).toEqual([]);
  });

  it('publishes without uploading again after a failed publication', async () => {
    const { api, uploads, respondInOrder } = await startUpload(
      1,
      createUploadApi().setReply(PUBLISH_ROUTE, failNetwork),
    );
    await respondInOrder([createResponse()]);
    await screen.findByText(/^Not published\. We can’t reach/);
    api.setReply(PUBLISH_ROUTE, { id: 'batch-1', photoCount: 1 });
    await pressControl('Publish');

    expect(await screen.findAllByText('1 photo published')).not.toHaveLength(0);
    expect(uploads).toHaveLength(1);
  });
});

describe('leaving the screen', () => {
  it('lets uploads of two couples run side by side', async () => {
    const otherCouple = createCouple({ id: 'couple-2', partnerNames: ['Işıl', 'Can'] });
    const api = createUploadApi().setReply(
      'GET /couples',
      createPage([createCouple(), otherCouple]),
    );
    const { findUpload, respondInOrder } = await startUpload(1, api);
    await findUpload(0);
    await pressControl('Back');
    api
      .setReply('GET /couples/{coupleId}', otherCouple)
      .setReply(OPEN_ROUTE, { id: 'batch-2', photoCount: 0 });
    await pressControl(/Işıl & Can/);
    await pressAndFlush('Upload photos');
    await findUpload(1);
    await respondInOrder([createResponse(), createResponse()]);

    await waitFor(() =>
      expect(api.listRequests(PUBLISH_ROUTE).map(({ url }) => url.pathname)).toEqual([
        '/photo-batches/batch-1/publish',
        '/photo-batches/batch-2/publish',
      ]),
    );
  });

  it('stops the upload at sign-out', async () => {
    const { uploads, findUpload } = await startUpload(10);
    await findUpload(0);
    await pressControl('Back');
    await pressControl('Account');
    await pressControl('Sign out');
    await pressControl('Sign out');
    await screen.findByRole('button', { name: 'Sign in' });

    expect(uploads.map(({ signal }) => signal.aborted)).toEqual(
      Array(MAX_CONCURRENT_UPLOADS).fill(true),
    );
  });
});

describe('a batch that was left open', () => {
  async function renderOpenBatch() {
    const couple = createCouple({ openBatch: { id: 'batch-7', photoCount: 12 } });
    const { api } = await renderCoupleDetail(createUploadApi(couple));
    await screen.findByText('12 photos not published');
    return api.setReply('GET /couples/{coupleId}', createCouple());
  }

  it('can be published', async () => {
    const api = await renderOpenBatch();
    await pressControl('Publish');
    await screen.findByRole('button', { name: 'Upload photos' });

    expect(api.listRequests(PUBLISH_ROUTE)[0]?.url.pathname).toBe('/photo-batches/batch-7/publish');
  });

  it('is discarded only after a confirmation', async () => {
    const api = await renderOpenBatch();
    await pressControl('Discard');
    await screen.findByText(/^12 unpublished photos are deleted/);
    expect(api.listRequests(DISCARD_ROUTE)).toEqual([]);

    await pressControl('Discard upload');
    await screen.findByRole('button', { name: 'Upload photos' });
    expect(api.listRequests(DISCARD_ROUTE)[0]?.url.pathname).toBe('/photo-batches/batch-7');
  });

  it('says so when another phone published it first', async () => {
    const api = await renderOpenBatch();
    api.setReply(DISCARD_ROUTE, createProblemResponse(409, 'batch_published'));
    await pressControl('Discard');
    await pressControl('Discard upload');

    expect(await screen.findByText(/already published or discarded/)).toBeOnTheScreen();
  });
});

describe('scenes', () => {
  function getScene({ url }: StartedUpload) {
    return new URL(url).searchParams.get('scene');
  }

  it('sends the chosen scene with each file', async () => {
    const { uploads, findUpload } = await startUpload(2, createUploadApi(), 'Kına & Nikâh #1');
    await findUpload(1);

    expect(uploads.map(getScene)).toEqual(['Kına & Nikâh #1', 'Kına & Nikâh #1']);
  });

  it('keeps the scene of a failed file through Add more and Retry', async () => {
    const { uploads, findUpload, respondInOrder } = await startUpload(
      1,
      createUploadApi(),
      'Henna',
    );
    await respondInOrder([PROXY_ERROR]);
    await pressControl('Scene for the next photos, Henna');
    await pressControl(/Ceremony/, 'radio');
    await pressAndFlush('Add more');
    await respondInOrder([createResponse()], 1);
    await pressAndFlush('Retry');
    await findUpload(2);

    expect(uploads.map(getScene)).toEqual(['Henna', 'Ceremony', 'Henna']);
  });

  it('offers the scene of an unfinished upload after a return to the couple', async () => {
    const { respondInOrder } = await startUpload(1, createUploadApi(), 'Henna');
    await respondInOrder([PROXY_ERROR]);
    await pressControl('Back');
    await pressControl(/Elif & Mert/);

    expect(await screen.findByLabelText('Scene for the next photos, Henna')).toBeOnTheScreen();
  });
});
