import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createCouple, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/couple-management';
import { submitSignIn, test } from '../support/fixtures';
import { openMoreEntry } from '../support/journey';

const JOURNEY_URLS = /\/couples\/[^/]+(\/(album-design|delivery-links))?$/;
const STAFF_SUMMARY_URLS = /\/(album-design|delivery-links|songs)$/;

const ROUTE_HANDLERS = {
  // A request that is neither fulfilled nor continued stays pending.
  loading: () => undefined,
  error: (route: Route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
};

test.use({ hasDemoData: false });

for (const [state, handleRoute] of Object.entries(ROUTE_HANDLERS)) {
  async function captureState(page: Page, t: TFunction, screenName: string) {
    if (state === 'error') {
      await page
        .getByRole('button', { name: t('common.actions.retry') })
        .last()
        .waitFor();
    }
    await captureScreen(page, `${screenName}-${state}`);
  }

  test(`the couple’s ${state} states`, async ({ openApp, staffApi, t }) => {
    const { login } = await createCouple(staffApi);
    const page = await openApp();
    await page.route(JOURNEY_URLS, handleRoute);
    await submitSignIn(page, t, login);
    await page.getByRole('tablist').waitFor();
    await captureState(page, t, 'home');

    await openMoreEntry(page, t, t('album.title'));
    await captureState(page, t, 'album-design');
  });

  test(`the staff’s ${state} states`, async ({ openApp, staffApi, t }) => {
    await createCouple(staffApi);
    const page = await openApp(STAFF_LOGIN);
    await page.route(STAFF_SUMMARY_URLS, handleRoute);
    await pressButton(page, /Elif & Mert/);
    await pressButton(page, t('couples.links.title'));
    await captureState(page, t, 'staff-links');
  });
}
