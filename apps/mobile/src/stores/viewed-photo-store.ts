import { create } from 'zustand';

/** The photo that the open viewer has paged to. The grid under the viewer keeps it in view. */
export const useViewedPhotoStore = create<{ photoId?: string }>(() => ({}));

export function setViewedPhotoId(photoId: string | undefined) {
  useViewedPhotoStore.setState({ photoId });
}
