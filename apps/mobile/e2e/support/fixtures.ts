import { test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { DeviceState } from '../../dev/preview/device-state';
import { resources, type Language } from '../../src/i18n/resources';
import type { ApiClient } from '../../src/services/api-client';
import { signInToApi, STAFF_LOGIN, type Login } from './api';
import { createDeviceStorage } from './device';
import { startServer } from './server';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface SuiteOptions {
  /** The language of `t`. Set the browser's `locale` to match. */
  language: Language;
  /** Without it, the database holds only the staff login. */
  hasDemoData: boolean;
}

interface OpenAppOptions {
  timezoneId?: string;
  /** The state of the fake device services before the app starts. */
  device?: DeviceState;
}

interface Fixtures {
  /** The address of this test's own server and database. */
  serverUrl: string;
  staffApi: ApiClient;
  t: TFunction;
  /** Opens the app on a new phone, with its own storage, and signs in if `login` is given. */
  openApp: (login?: Login, options?: OpenAppOptions) => Promise<Page>;
}

export const test = base.extend<SuiteOptions & Fixtures>({
  language: ['en', { option: true }],
  hasDemoData: [false, { option: true }],

  serverUrl: async ({ hasDemoData, language }, use) => {
    const { url, stopServer } = await startServer({ hasDemoData, language });
    await use(url);
    await stopServer();
  },

  staffApi: async ({ serverUrl }, use) => use(await signInToApi(serverUrl, STAFF_LOGIN)),

  t: async ({ language }, use) =>
    use(
      await createInstance().init({
        resources,
        lng: language,
        interpolation: { escapeValue: false },
      }),
    ),

  openApp: async ({ browser, serverUrl, t }, use) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (login, { device = {}, ...options } = {}) => {
      const storageState = createDeviceStorage(serverUrl, device);
      const page = await browser.newPage({ ...options, storageState });
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
      await page.goto(serverUrl);
      if (login) {
        await submitSignIn(page, t, login);
        await expect(page.getByRole('tablist')).toBeVisible();
      }
      return page;
    });

    await Promise.all(pages.map((page) => page.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function submitSignIn(page: Page, t: TFunction, { phone, password }: Login) {
  await page.getByRole('textbox', { name: t('auth.phone') }).fill(phone);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('auth.submit') }).click();
}

export { expect };
