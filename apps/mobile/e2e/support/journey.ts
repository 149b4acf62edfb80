import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { readResponse, type ApiClient } from '../../src/services/api-client';

export async function openMoreEntry(page: Page, t: TFunction, entryTitle: string) {
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  // Home stays mounted, and its rows come first.
  await page.getByRole('button', { name: entryTitle }).last().click();
}

/** Publishes a link and then sets `expiresAt`, because publication refuses a past date. */
export async function publishLink(
  staffApi: ApiClient,
  coupleId: string,
  { label, expiresAt }: { label: string; expiresAt: string },
) {
  const details = { kind: 'film', label, url: 'https://files.example/film' } as const;
  const { id: linkId } = await readResponse(
    staffApi.POST('/couples/{coupleId}/delivery-links', {
      params: { path: { coupleId } },
      body: { ...details, state: 'open' },
    }),
  );
  await readResponse(
    staffApi.PUT('/delivery-links/{linkId}', {
      params: { path: { linkId } },
      body: { ...details, expiresAt },
    }),
  );
}
