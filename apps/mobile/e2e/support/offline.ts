import type { Page } from '@playwright/test';

/** Resolves when the app has written a record that contains `text` for use offline. */
export async function waitUntilStored(page: Page, text: string) {
  await page.waitForFunction(
    (expectedText) =>
      Object.keys(localStorage).some(
        (key) => key.startsWith('offline:') && localStorage.getItem(key)?.includes(expectedText),
      ),
    text,
  );
}
