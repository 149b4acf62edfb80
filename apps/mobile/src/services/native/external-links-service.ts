import { Linking, Platform } from 'react-native';

import type { ExternalLinks } from '../device-services';

async function openUrl(url: string) {
  await Linking.openURL(url);
}

export const externalLinks: ExternalLinks = {
  openUrl,

  openSettings: () => Linking.openSettings(),

  callPhone: (phoneE164) => openUrl(`tel:${phoneE164}`),

  composeSms(phoneE164, text) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return openUrl(`sms:${phoneE164}${separator}body=${encodeURIComponent(text)}`);
  },

  // Without WhatsApp, a wa.me link would send the text, which can hold a password, to a website.
  composeWhatsApp: (phoneE164, text) =>
    openUrl(`whatsapp://send?phone=${phoneE164.replace('+', '')}&text=${encodeURIComponent(text)}`),
};
