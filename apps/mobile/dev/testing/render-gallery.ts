import { screen } from '@testing-library/react-native';

import type { FakeGallery } from './fake-gallery';
import { pressControl, renderApp } from './render-app';

/** Renders the app as the couple, on the Gallery tab. */
export async function renderGallery({ api }: FakeGallery) {
  const app = await renderApp({ role: 'couple', api });
  await pressControl('Gallery', 'tab');
  return app;
}

export function findHeart(photoNumber: number) {
  return screen.findByLabelText(`Favourite: Photo ${photoNumber}`);
}
