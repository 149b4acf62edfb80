import type { Photo, Selection } from '@duvak/api-types';

/** Returns `photo-NUMBER`. Every third photo is in portrait orientation. */
export function createPhoto(number: number, overrides?: Partial<Photo>): Photo {
  const id = `photo-${number}`;
  return {
    id,
    ...(number % 3 === 0 ? { width: 4000, height: 6000 } : { width: 6000, height: 4000 }),
    placeholder: '#c9b8a3',
    thumbUrl: `/photos/${id}/renditions/thumbnail?v=1`,
    previewUrl: `/photos/${id}/renditions/preview?v=1`,
    fullUrl: `/photos/${id}/renditions/full?v=1`,
    filename: `DSC_${String(number).padStart(4, '0')}.jpg`,
    version: 1,
    isFavourite: false,
    uploadedAt: '2027-07-04T09:00:00Z',
    ...overrides,
  };
}

/** Returns the photos numbered from 1 to `photoCount`. */
export function createPhotos(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => createPhoto(index + 1));
}

export function createSelection(overrides?: Partial<Selection>): Selection {
  return {
    status: 'open',
    favouriteCount: overrides?.favouritePhotoIds?.length ?? 0,
    favouriteLimit: 80,
    favouritePhotoIds: [],
    version: 1,
    ...overrides,
  };
}
