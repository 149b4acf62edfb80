import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { readResponse } from '../../src/services/api-client';
import { toCalendarDate } from '../../src/utils/dates';
import { createCouple, getDemoCoupleLogin } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { openMoreEntry, publishLink } from '../support/journey';

const MARKDOWN_SAMPLE = `## Timetable

Bring **both rings**, a *spare* veil and the [map](https://maps.example/garden).

| Time | Where | Who |
|---|---|---|
| 14:00 | The hotel’s terrace | Both families |
| 17:30 | Garden | You two |

1. Eat breakfast
   - and drink water
2. Muvaffakiyetsizleştiricileştiriveremeyebileceklerimizdenmişsinizcesine

> The best light is an hour before sunset.`;

async function captureMoreEntry(page: Page, t: TFunction, entryTitle: string, name: string) {
  await openMoreEntry(page, t, entryTitle);
  await captureScreen(page, name);
  await page.getByRole('button', { name: t('common.actions.back') }).click();
}

test('before the wedding', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(4));
  await captureScreen(page, 'home-countdown');
  await captureMoreEntry(page, t, t('guide.title'), 'guide');
  await captureMoreEntry(page, t, t('settings.password.title'), 'change-password');

  await openMoreEntry(page, t, t('songs.title'));
  await captureScreen(page, 'songs');
  await page
    .getByRole('button', { name: t('songs.editSong', { title: '' }) })
    .first()
    .click();
  await captureScreen(page, 'song-form');
});

test('during the selection', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await captureScreen(page, 'home-selection');
  await page.getByText(t('common.stages.delivered')).evaluate((step) => step.scrollIntoView());
  await captureScreen(page, 'home-scrolled');
  await captureMoreEntry(page, t, t('songs.title'), 'songs-locked');

  await openMoreEntry(page, t, t('album.title'));
  await captureScreen(page, 'album-design');
  await page.getByRole('radiogroup').getByRole('radio').first().click();
  await page.getByRole('textbox').fill('ABDURRAHMAN & GÜLÜMSER · 12 HAZİRAN 2027');
  await captureScreen(page, 'album-design-long-text');
});

test('after the delivery', async ({ openApp, staffApi, t }) => {
  const query = { search: getDemoCoupleLogin(7).phone };
  const { items } = await readResponse(staffApi.GET('/couples', { params: { query } }));
  for (const { id } of items) {
    await publishLink(staffApi, id, { label: 'Teaser', expiresAt: toCalendarDate(new Date()) });
    await publishLink(staffApi, id, { label: 'First-look clip', expiresAt: '2025-06-30' });
  }
  const page = await openApp(getDemoCoupleLogin(7));
  await captureScreen(page, 'home-delivered');
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await captureScreen(page, 'more-with-deliveries');
  await captureMoreEntry(page, t, t('album.title'), 'album-design-accepted');

  await openMoreEntry(page, t, t('deliveries.title'));
  await captureScreen(page, 'deliveries');
  await page.getByRole('button', { name: t('deliveries.requestLink') }).focus();
  await captureScreen(page, 'deliveries-expired');
});

test('long names and a note with every element', async ({ openApp, staffApi, t }) => {
  const partnerNames = ['Ayşe Gülümser Nur', 'Muhammed Abdurrahman'];
  const couple = await createCouple(staffApi, { partnerNames, weddingDate: '2029-09-26' });
  const note = { title: 'The day at a glance', bodyMarkdown: MARKDOWN_SAMPLE };
  await readResponse(staffApi.POST('/guide-notes', { body: note }));
  const page = await openApp(couple.login);
  await captureScreen(page, 'home-long-names');
  await captureMoreEntry(page, t, t('songs.title'), 'songs-empty');

  await openMoreEntry(page, t, t('guide.title'));
  await page.getByRole('button', { name: note.title }).click();
  await captureScreen(page, 'guide-note');
});
