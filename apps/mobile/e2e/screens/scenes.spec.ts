import type { Page } from '@playwright/test';

import { getDemoCoupleLogin, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { createInvalidFile, pickFiles } from '../support/staff-screens';

const SECOND_SCENE = /^(Portraits|Dış çekim)$/;
const THIRD_SCENE = /^(Ceremony|Nikâh)$/;

function pressLastButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('scene headers and chips', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await page.getByRole('tab', { name: t('common.tabs.gallery') }).click();
  await page.getByRole('button', { name: SECOND_SCENE }).waitFor();
  await captureScreen(page, 'scenes-gallery');

  await page.getByRole('button', { name: THIRD_SCENE }).click();
  await expect(page.getByRole('heading', { name: THIRD_SCENE })).toBeInViewport();
  await captureScreen(page, 'scenes-jump');
});

test('photo management', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('button', { name: /Işıl & Can/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${t('couples.photos.title')} \\d`) }).click();
  const name = await page.getByRole('heading', { name: SECOND_SCENE }).innerText();
  await captureScreen(page, 'scenes-staff');

  await pressLastButton(page, t('photoManagement.rename.action', { name }));
  const otherName = await page.getByRole('button', { name: THIRD_SCENE }).innerText();
  await page.getByLabel(t('photoManagement.rename.label')).fill(otherName);
  await captureScreen(page, 'scenes-rename');
  await pressLastButton(page, t('common.actions.cancel'));

  await pressLastButton(page, t('photoManagement.select.start'));
  await page
    .getByRole('button', { name: t('photoManagement.select.all') })
    .first()
    .click();
  await captureScreen(page, 'scenes-select');

  await pressLastButton(page, t('common.actions.delete'));
  await page.getByRole('dialog').getByRole('button').first().click();
  await page.getByText(t('errors.photo_in_selection')).waitFor();
  await captureScreen(page, 'scenes-delete-refused');
  await pressLastButton(page, t('common.actions.cancel'));

  await pressLastButton(page, t('photoManagement.move.action'));
  await captureScreen(page, 'scenes-move');
  await page.getByRole('radio', { name: t('photoManagement.scene.none') }).click();
  await page.getByRole('heading', { name: t('gallery.otherPhotos') }).waitFor();
  await captureScreen(page, 'scenes-moved');

  await page
    .getByRole('button', { name: /\.jpg$/ })
    .first()
    .click();
  await pressLastButton(page, t('photoManagement.replace.menu'));
  await pickFiles(page, t('photoManagement.replace.action'), [createInvalidFile('retouched.jpg')]);
  await page.getByText(t('errors.image_unsupported_format')).waitFor();
  await captureScreen(page, 'scenes-replace-failed');
});
