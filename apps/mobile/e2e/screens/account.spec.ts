import { getDemoCoupleLogin, STAFF_LOGIN } from '../support/api';
import { captureScreen } from '../support/capture';
import { expect, submitSignIn, test } from '../support/fixtures';

test('sign-in', async ({ openApp, t }) => {
  const page = await openApp();
  await captureScreen(page, 'sign-in');

  await submitSignIn(page, t, { ...STAFF_LOGIN, password: 'incorrect' });
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'sign-in-incorrect');

  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await submitSignIn(page, t, STAFF_LOGIN);
  await captureScreen(page, 'sign-in-unreachable');

  await page.getByRole('button', { name: t('auth.forgotPassword') }).click();
  await captureScreen(page, 'sign-in-forgot-password');
});

test('more', async ({ openApp, t }) => {
  const page = await openApp(getDemoCoupleLogin(1));
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await captureScreen(page, 'more');

  await page.getByRole('button', { name: t('settings.signOut.action') }).click();
  await captureScreen(page, 'more-sign-out');
});

test('staff account', async ({ openApp, t }) => {
  const page = await openApp(STAFF_LOGIN);
  await page.getByRole('button', { name: t('settings.account') }).click();
  await captureScreen(page, 'staff-account');

  await page.getByRole('button', { name: t('settings.language') }).click();
  await captureScreen(page, 'staff-account-language');
});
