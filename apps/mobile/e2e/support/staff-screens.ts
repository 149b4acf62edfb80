import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createPngImage } from './photos';

interface SentMessage {
  phoneE164: string;
  text: string;
}

/** Fills the open couple form with Elif & Mert, 0532 123 45 67 and the date picker's today. */
export async function fillCoupleForm(page: Page, t: TFunction) {
  await page.getByLabel(t('couples.form.firstPartner')).fill('Elif');
  await page.getByLabel(t('couples.form.secondPartner')).fill('Mert');
  await page.getByLabel(t('couples.form.phone'), { exact: true }).fill('0532 123 45 67');
  await page.getByRole('button', { name: t('couples.form.weddingDate') }).click();
  await closeWithDone(page, t);
}

/** Presses Done in the open sheet, and waits until the sheet is gone. */
export async function closeWithDone(page: Page, t: TFunction) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: t('common.actions.done') }).click();
  await sheet.waitFor({ state: 'detached' });
}

/** Creates Elif & Mert from the couples list. */
export async function submitNewCouple(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('couples.create.title') }).click();
  await fillCoupleForm(page, t);
  await page.getByRole('button', { name: t('couples.create.submit') }).click();
}

export function createImageFiles(fileCount: number) {
  return Array.from({ length: fileCount }, (_, index) => ({
    name: `DSC_${index + 1}.png`,
    mimeType: 'image/png',
    buffer: createPngImage(),
  }));
}

export function createInvalidFile(name: string) {
  return { name, mimeType: 'image/jpeg', buffer: Buffer.from('This is not an image.') };
}

/** Presses the button `label` and answers the image picker with `files`. */
export async function pickFiles(
  page: Page,
  label: string,
  files: { name: string; mimeType: string; buffer: Buffer }[],
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label }).click();
  await (await fileChooser).setFiles(files);
}

/** Returns the SMS messages that the development server's fake sender accepted. */
export async function listSentMessages(serverUrl: string) {
  const response = await fetch(`${serverUrl}/dev/messages`);
  return (await response.json()) as SentMessage[];
}

/** Returns the password of the latest SMS, which is its last word. */
export async function getSentPassword(serverUrl: string) {
  const password = (await listSentMessages(serverUrl)).at(-1)?.text.split(' ').at(-1);
  if (!password) throw new Error(`no credentials message was sent: serverUrl=${serverUrl}`);
  return password;
}

export async function setMessageFailure(serverUrl: string, isFailing: boolean) {
  await fetch(`${serverUrl}/dev/message-failure`, { method: isFailing ? 'PUT' : 'DELETE' });
}
