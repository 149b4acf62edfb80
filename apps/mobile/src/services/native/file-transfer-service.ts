import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { FileTransfer } from '../device-services';

/**
 * Path separators, what iOS would write unescaped into the part's header, and what expo-file-system
 * leaves unencoded although java.net.URI rejects it.
 */
const UNSAFE_FILENAME_CHARACTERS = /[/\\"\r\n[\]|^]/g;

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, fieldName, file, onProgress, signal }) {
    // The part takes its filename from the file on disk, which the picker names randomly. The
    // picked file is copied rather than moved, because a retry needs it.
    const directory = new Directory(Paths.cache, 'uploads', randomUUID());
    directory.create({ intermediates: true });
    try {
      const namedCopy = new File(directory, file.filename.replace(UNSAFE_FILENAME_CHARACTERS, '_'));
      await new File(file.uri).copy(namedCopy);
      const { status, body } = await namedCopy.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName,
        headers,
        signal,
        // Without a network, an iOS background session waits for days instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => {
          if (totalBytes > 0) onProgress(bytesSent / totalBytes);
        },
      });
      return { status, body };
    } finally {
      directory.delete();
    }
  },
};
