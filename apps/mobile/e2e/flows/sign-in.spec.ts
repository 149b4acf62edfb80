import { createCouple, STAFF_LOGIN } from '../support/api';
import { expect, submitSignIn, test } from '../support/fixtures';

test('a session survives a restart', async ({ openApp }) => {
  const page = await openApp(STAFF_LOGIN);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Couples', exact: true })).toBeVisible();
});

test('the fifth wrong password locks sign-in with a countdown', async ({ openApp, t }) => {
  const page = await openApp();
  const incorrectLogin = { ...STAFF_LOGIN, password: 'incorrect' };

  for (let attempt = 1; attempt <= 5; attempt++) {
    const response = page.waitForResponse('**/auth/login');
    await submitSignIn(page, t, incorrectLogin);
    await response;
  }

  await expect(page.getByText(/Too many attempts\. Try again in 9:5\d/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

test('signing out revokes the session on the server', async ({ openApp, staffApi }) => {
  const page = await openApp((await createCouple(staffApi)).login);
  const logoutResponse = page.waitForResponse('**/auth/logout');

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  expect((await logoutResponse).status()).toBe(204);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a chosen language survives a restart', async ({ openApp, staffApi }) => {
  const page = await openApp((await createCouple(staffApi)).login);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('tab', { name: 'Diğer' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Diğer' })).toBeVisible();
});
