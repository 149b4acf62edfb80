import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export async function openShop(page: Page, t: TFunction) {
  await page.getByRole('tab', { name: t('common.tabs.shop') }).click();
}

/** Presses the last match, so a sheet's button wins over those of the screens below. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

/** Adds the open product to the cart and opens the cart. */
export async function addToCart(page: Page, t: TFunction) {
  await pressButton(page, t('shop.add.action'));
  await pressButton(page, t('shop.add.viewCart'));
}

export async function fillAddressForm(page: Page, t: TFunction) {
  const values = [
    ['recipient', 'Işıl Kaya'],
    ['phone', '05321234567'],
    ['line', 'Tunalı Hilmi Caddesi 8/3'],
    ['district', 'Çankaya'],
    ['city', 'Ankara'],
    ['postalCode', '06680'],
  ] as const;
  for (const [field, text] of values) {
    await page.getByRole('textbox', { name: t(`addresses.form.${field}`), exact: true }).fill(text);
  }
}
