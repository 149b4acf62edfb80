import type { Couple } from '@duvak/api-types';

import { createCouple } from './factories/couples';
import { ALBUM_OPTIONS, createSongList, createStudio } from './factories/journey';
import { createPage, FakeApi } from './fake-api';
import { pressControl, renderApp } from './render-app';

/** Returns an API for a couple without a design, songs, guide notes, links or photos. */
export function createJourneyApi(couple: Couple = createCouple()) {
  return new FakeApi()
    .setReply('GET /studio', createStudio())
    .setReply('GET /couples/{coupleId}', couple)
    .setReply('GET /album-options', createPage(ALBUM_OPTIONS))
    .setReply('GET /couples/{coupleId}/album-design', {})
    .setReply('GET /couples/{coupleId}/songs', createSongList(0))
    .setReply('GET /guide-notes', createPage([]))
    .setReply('GET /couples/{coupleId}/delivery-links', createPage([]))
    .setReply('GET /couples/{coupleId}/photos', createPage([]));
}

/** Signs in as the couple and opens the entry of More whose title is `entryTitle`. */
export async function renderMoreEntry(entryTitle: string, api: FakeApi) {
  const app = await renderApp({ role: 'couple', api });
  await pressControl('More', 'tab');
  await pressControl(entryTitle);
  return app;
}
