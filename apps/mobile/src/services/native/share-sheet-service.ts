import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheet } from '../device-services';

async function openShareSheet(options: ShareOptions) {
  await Share.open({ ...options, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),

  shareText: (text) => openShareSheet({ message: text }),
};
