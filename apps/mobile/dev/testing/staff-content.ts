import type { AlbumOption, GuideNote } from '@duvak/api-types';

import { createPage } from './fake-api';
import { pressControl, renderApp } from './render-app';
import { createCoupleApi } from './staff-couples';

interface Content {
  notes?: GuideNote[];
  options?: AlbumOption[];
}

/** Signs in as staff and opens the Content tab. */
export async function renderContent({ notes = [], options = [] }: Content) {
  const api = createCoupleApi()
    .setReply('GET /guide-notes', createPage(notes))
    .setReply('GET /album-options', createPage(options));
  const app = await renderApp({ role: 'staff', api });
  await pressControl('Content', 'tab');
  return app;
}
