import { readResponse } from '../../src/services/api-client';
import { createCouple } from '../support/api';
import { pressButton } from '../support/couple-management';
import { expect, test } from '../support/fixtures';
import { openMoreEntry, publishLink } from '../support/journey';

test('acceptance check 7: the add button is disabled with 3 songs saved', async ({
  openApp,
  staffApi,
  t,
}) => {
  const page = await openApp((await createCouple(staffApi)).login);
  await page.getByRole('button', { name: 'Choose your clip music' }).click();
  const addButton = page.getByRole('button', { name: 'Add a song' });

  for (const title of ['At Last', 'Senden Daha Güzel', 'Perfect']) {
    await addButton.click();
    await page.getByRole('textbox', { name: t('songs.form.title') }).fill(title);
    await page.getByRole('textbox', { name: t('songs.form.artist') }).fill('Various artists');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('button', { name: `Edit ${title}` })).toBeVisible();
    await expect(page.getByRole('textbox', { includeHidden: true })).toHaveCount(0);
  }

  await expect(addButton).toBeDisabled();
  await expect(page.getByText(/You’ve added all 3 songs/)).toBeVisible();
});

test('acceptance check 11: a link past its date is expired and cannot be tapped', async ({
  openApp,
  staffApi,
  t,
}) => {
  const couple = await createCouple(staffApi);
  await publishLink(staffApi, couple.id, { label: 'Wedding film', expiresAt: '2099-09-30' });
  await publishLink(staffApi, couple.id, { label: 'First-look clip', expiresAt: '2025-06-30' });
  const page = await openApp(couple.login);

  await openMoreEntry(page, t, 'Deliveries');

  await expect(page.getByText('Expired on 30 June 2025')).toBeVisible();
  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Wedding film.*Available until/ })).toBeEnabled();
  await expect(page.getByRole('button', { name: /First-look clip/ })).toHaveCount(0);
});

test('a draft design is on the partner’s phone after a password change', async ({
  openApp,
  staffApi,
  t,
}) => {
  for (const body of [
    { kind: 'model', name: 'Linen, 30 × 30 cm', active: true },
    { kind: 'color', name: 'Forest', swatchHex: '#2f4a3c', active: true },
  ] as const) {
    await readResponse(staffApi.POST('/album-options', { body }));
  }
  const { login } = await createCouple(staffApi);
  const newPassword = 'iki gönül bir olunca';
  const page = await openApp(login);

  await openMoreEntry(page, t, 'Album design');
  await page.getByRole('textbox', { name: 'Cover text' }).fill('Daima');
  await pressButton(page, 'Save as draft');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await pressButton(page, 'Back');

  await openMoreEntry(page, t, 'Change password');
  const currentPasswordField = page.getByLabel('Current password', { exact: true });
  await currentPasswordField.fill('incorrect password');
  await page.getByLabel('New password', { exact: true }).fill(newPassword);
  await pressButton(page, t('settings.password.submit'));
  await expect(page.getByText(t('errors.incorrect_password'))).toBeVisible();
  await currentPasswordField.fill(login.password);
  await pressButton(page, t('settings.password.submit'));
  await expect(page.getByText(t('settings.password.changed'))).toBeVisible();

  const partnerPage = await openApp({ ...login, password: newPassword });
  await openMoreEntry(partnerPage, t, 'Album design');
  await expect(partnerPage.getByRole('img', { name: 'Album cover: Daima' })).toBeVisible();
});
