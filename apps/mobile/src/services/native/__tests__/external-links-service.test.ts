import { Linking, Platform } from 'react-native';

import { externalLinks } from '../external-links-service';

const PHONE = '+905321234567';
const TEXT = 'Şifre: a&b #1';
const ENCODED_TEXT = '%C5%9Eifre%3A%20a%26b%20%231';

const openURL = jest.spyOn(Linking, 'openURL');

test('opens the dialler with the number', async () => {
  await externalLinks.callPhone(PHONE);

  expect(openURL).toHaveBeenLastCalledWith('tel:+905321234567');
});

test.each([
  ['ios', `sms:+905321234567&body=${ENCODED_TEXT}`],
  ['android', `sms:+905321234567?body=${ENCODED_TEXT}`],
] as const)('composes an SMS with the URL format of %s', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await externalLinks.composeSms(PHONE, TEXT);

  expect(openURL).toHaveBeenLastCalledWith(expected);
});

test('composes a WhatsApp message without a website', async () => {
  await externalLinks.composeWhatsApp(PHONE, TEXT);

  expect(openURL).toHaveBeenLastCalledWith(
    `whatsapp://send?phone=905321234567&text=${ENCODED_TEXT}`,
  );
});

test('rejects when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(externalLinks.composeWhatsApp(PHONE, TEXT)).rejects.toThrow('Unable to open URL');
});

test("opens the app's page in Settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce();

  await externalLinks.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
