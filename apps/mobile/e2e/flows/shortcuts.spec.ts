import { createCouple } from '../support/api';
import { openShortcut, relaunchApp } from '../support/device';
import { expect, test } from '../support/fixtures';

test('a shortcut opens its tab from a cold start and from a running app', async ({
  openApp,
  staffApi,
}) => {
  const page = await openApp((await createCouple(staffApi)).login);

  await relaunchApp(page, { shortcutId: 'shop' });
  await expect(page.getByRole('tab', { name: 'Shop', selected: true })).toBeVisible();

  await openShortcut(page, 'gallery');
  await expect(page.getByRole('tab', { name: 'Gallery', selected: true })).toBeVisible();
});
