// The fakes that need a browser: they let the preview pick real files and stay signed in.
import type {
  DeviceServices,
  FileTransfer,
  ImagePicker,
  TokenStorage,
} from '../../src/services/device-services';

const TOKEN_KEY = 'fake-keychain-token';

const tokenStorage: TokenStorage = {
  loadToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  saveToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};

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
};

export const browserServices = {
  fileTransfer,
  imagePicker,
  tokenStorage,
} satisfies Partial<DeviceServices>;
