import Share, { type ShareOptions } from 'react-native-share';

import type { ShareSheet } from '../device-services';
import { createTemporaryPath } from './temporary-files';

async function openShareSheet(options: ShareOptions) {
  await Share.open({ ...options, failOnCancel: false });
}

export const shareSheet: ShareSheet = {
  shareFile: ({ uri, mimeType }) => openShareSheet({ url: uri, type: mimeType }),

  shareText: (text) => openShareSheet({ message: text }),

  async shareTextFile({ filename, mimeType, content }) {
    const file = createTemporaryPath(filename);
    file.create();
    file.write(content);
    await openShareSheet({ url: file.uri, type: mimeType });
  },
};
