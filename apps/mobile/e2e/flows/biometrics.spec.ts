import { createCouple } from '../support/api';
import { readFake, relaunchApp, setHasNetwork } from '../support/device';
import { expect, test } from '../support/fixtures';

test('acceptance check 2: after enabling biometrics and relaunching, the prompt opens Home', async ({
  openApp,
  staffApi,
}) => {
  const { login } = await createCouple(staffApi);
  const page = await openApp(login, { device: { tokenStorage: { biometryType: 'faceId' } } });
  await page.getByRole('button', { name: 'Turn on Face ID' }).click();
  await expect(page.getByText('Face ID is on')).toBeVisible();

  await relaunchApp(page);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  expect(await readFake(page, 'tokenStorage', 'promptCount')).toBe(1);
  expect(await readFake(page, 'tokenStorage', 'token')).toBeNull();
});

test('an offline cold start unlocks the stored session', async ({ openApp, staffApi }) => {
  const { login } = await createCouple(staffApi);
  const page = await openApp(login, { device: { tokenStorage: { biometryType: 'touchId' } } });
  await page.getByRole('button', { name: 'Turn on Touch ID' }).click();
  await expect(page.getByText('Touch ID is on')).toBeVisible();
  await setHasNetwork(page, false);

  await relaunchApp(page);

  await expect(page.getByRole('tablist')).toBeVisible();
  expect(await readFake(page, 'connectivity', 'hasNetwork')).toBe(false);
});
