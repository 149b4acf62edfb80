import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { closeSheetWith, pressButton } from './couple-management';
import { createPngImage } from './photos';

/** Each file has its own content, also where `filenames` repeat. */
export function createNamedImageFiles(filenames: string[]) {
  return filenames.map((name) => ({ name, mimeType: 'image/png', buffer: createPngImage() }));
}

/** Sets the scene field of the upload card to a new scene. */
export async function chooseUploadScene(page: Page, t: TFunction, sceneName: string) {
  await pressButton(page, t('upload.sceneLabel'));
  await page.getByRole('textbox', { name: t('photoManagement.scene.new') }).fill(sceneName);
  await closeSheetWith(page, t('photoManagement.scene.use'));
}

/** Opens the deletion sheet from couple detail, and types `typedName`. */
export async function prepareCoupleDeletion(page: Page, t: TFunction, typedName: string) {
  await pressButton(page, t('couples.edit.title'));
  await pressButton(page, t('couples.delete.action'));
  await page.getByRole('dialog').getByRole('textbox').fill(typedName);
}
