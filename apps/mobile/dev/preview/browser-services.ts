// The fakes that need a browser: they let the preview pick and transfer real files.
import type { DeviceServices, FileTransfer, ImagePicker } from '../../src/services/device-services';

const imagePicker: ImagePicker = {
  pickImages: ({ isMultiple }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.multiple = isMultiple;
      input.oncancel = () => resolve([]);
      input.onchange = () => {
        const files = Array.from(input.files ?? []);
        resolve(files.map((file) => ({ uri: URL.createObjectURL(file), filename: file.name })));
      };
      input.click();
    }),
  releaseImage: ({ uri }) => URL.revokeObjectURL(uri),
};

const fileTransfer: FileTransfer = {
  async uploadFile({ url, headers, fieldName, file, onProgress, signal }) {
    const body = new FormData();
    body.append(fieldName, await (await fetch(file.uri)).blob(), file.filename);
    signal.throwIfAborted();

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error(`upload failed: url=${url}`));
      signal.addEventListener('abort', () => request.abort());
      request.send(body);
    });
  },

  async downloadFile({ url, headers, filename, onProgress, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`download failed: url=${url} status=${response.status}`);
    const objectUrl = URL.createObjectURL(await response.blob());
    onProgress(1);
    // The fragment lets a test read the filename from the URI, as on a phone.
    return `${objectUrl}#/${filename}`;
  },

  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri.replace(/#.*/, '')),
};

export const browserServices = {
  fileTransfer,
  imagePicker,
} satisfies Partial<DeviceServices>;
