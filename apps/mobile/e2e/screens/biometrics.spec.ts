import { getDemoCoupleLogin } from '../support/api';
import { captureScreen } from '../support/capture';
import { relaunchApp, setDeviceState } from '../support/device';
import { expect, test } from '../support/fixtures';

test('biometric unlock', async ({ openApp, t, language }) => {
  const biometryType = language === 'en' ? 'faceId' : 'fingerprint';
  const labels = {
    name: t(`biometrics.types.${biometryType}.name`),
    title: t(`biometrics.types.${biometryType}.title`),
  };
  const page = await openApp(getDemoCoupleLogin(1), { device: { tokenStorage: { biometryType } } });
  const acceptButton = page.getByRole('button', { name: t('biometrics.offer.accept', labels) });
  await expect(acceptButton).toBeVisible();
  await captureScreen(page, 'biometrics-offer');

  await acceptButton.click();
  await expect(acceptButton).toBeHidden();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await captureScreen(page, 'biometrics-setting');

  await setDeviceState(page, { tokenStorage: { promptResult: 'pending' } });
  await relaunchApp(page);
  await captureScreen(page, 'biometrics-unlock');

  await setDeviceState(page, { tokenStorage: { promptResult: 'failure' } });
  await relaunchApp(page);
  await expect(page.getByText(t('biometrics.unlock.failed'))).toBeVisible();
  await captureScreen(page, 'biometrics-failed');

  await setDeviceState(page, { tokenStorage: { protectedToken: null } });
  await relaunchApp(page);
  await expect(page.getByText(t('biometrics.unlock.invalidated'))).toBeVisible();
  await captureScreen(page, 'biometrics-invalidated');
});
