import { randomBytes } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import type { Page } from '@playwright/test';

import { readResponse, type ApiClient } from '../../src/services/api-client';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_RGB_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodePngChunk(type: string, data: Buffer) {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/** Returns a PNG of one random colour. No two results have the same checksum. */
export function createPngImage(width = 600, height = 400) {
  const scanline = Buffer.concat([Buffer.from([0]), Buffer.alloc(width * 3, randomBytes(3))]);
  const header = Buffer.concat([encodeUint32(width), encodeUint32(height), PNG_RGB_FORMAT]);
  return Buffer.concat([
    PNG_SIGNATURE,
    encodePngChunk('IHDR', header),
    encodePngChunk('tEXt', Buffer.from(`Comment\0${randomBytes(8).toString('hex')}`)),
    encodePngChunk('IDAT', deflateSync(Buffer.alloc(scanline.length * height, scanline))),
    encodePngChunk('IEND', Buffer.alloc(0)),
  ]);
}

/** Uploads and publishes DSC_1.png onward, at most 100 landscape photos, and returns their ids. */
export async function publishPhotos(staffApi: ApiClient, coupleId: string, photoCount: number) {
  const batch = await readResponse(
    staffApi.POST('/couples/{coupleId}/photo-batches', { params: { path: { coupleId } } }),
  );
  const params = { path: { batchId: batch.id } };
  const form = new FormData();
  for (let number = 1; number <= photoCount; number++) {
    form.append('files', new Blob([createPngImage()]), `DSC_${number}.png`);
  }
  const { results } = await readResponse(
    staffApi.POST('/photo-batches/{batchId}/photos', {
      params,
      body: { files: [] },
      bodySerializer: () => form,
    }),
  );
  await readResponse(staffApi.POST('/photo-batches/{batchId}/publish', { params }));

  return results.map(({ photoId, filename, errorCode }) => {
    if (!photoId) throw new Error(`upload rejected: filename=${filename}, errorCode=${errorCode}`);
    return photoId;
  });
}

/** Publishes a large gallery quickly: the development server copies a few uploaded photos. */
export async function generatePhotos(serverUrl: string, coupleId: string, photoCount: number) {
  const url = `${serverUrl}/dev/couples/${coupleId}/photos?count=${photoCount}`;
  const response = await fetch(url, { method: 'POST' });
  if (!response.ok) throw new Error(`generate photos: ${await response.text()}`);
}

export async function markFavourites(coupleApi: ApiClient, photoIds: string[]) {
  for (const photoId of photoIds) {
    const request = { params: { path: { photoId } }, body: { isFavourite: true } };
    await readResponse(coupleApi.PUT('/photos/{photoId}/favourite', request));
  }
}

/** Takes the result of `openApp`, in English. */
export async function openGallery(openingPage: Promise<Page>) {
  const page = await openingPage;
  await page.getByRole('tab', { name: 'Gallery' }).click();
  return page;
}
