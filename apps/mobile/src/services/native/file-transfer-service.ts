import { File, UploadType } from 'expo-file-system';

import type { FileTransfer } from '../device-services';
import { createTemporaryPath, deleteTemporaryFile } from './temporary-files';

export const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, fieldName, file, onProgress, signal }) {
    // The part takes its filename from the file on disk, which the picker names randomly. The
    // picked file is copied rather than moved, because a retry needs it.
    const namedCopy = createTemporaryPath(file.filename);
    try {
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
      deleteTemporaryFile(namedCopy.uri);
    }
  },

  async downloadFile({ url, headers, filename, onProgress, signal }) {
    const destination = createTemporaryPath(filename);
    try {
      // The library rejects on a status other than 2xx.
      await File.downloadFileAsync(url, destination, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => {
          if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
        },
      });
      return destination.uri;
    } catch (error) {
      // Android writes directly to the destination, so it can hold a partial file.
      deleteTemporaryFile(destination.uri);
      throw error;
    }
  },

  deleteTemporaryFile,
};
