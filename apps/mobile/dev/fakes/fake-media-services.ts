// In-memory file and image services. Tests read and set their public fields.
import type {
  FileDownload,
  FileTransfer,
  FileUpload,
  ImageCache,
  ImagePicker,
  ImagePrefetch,
  ImageResizer,
  PhotoLibrary,
  PickedImage,
  ShareSheet,
} from '../../src/services/media-services';

export class FakeImagePicker implements ImagePicker {
  /** The result of the next pick. */
  images: PickedImage[] = [];
  readonly releasedImages: PickedImage[] = [];

  pickImages() {
    return Promise.resolve(this.images);
  }

  releaseImage(image: PickedImage) {
    this.releasedImages.push(image);
  }
}

/** Returns each image unchanged. */
export class FakeImageResizer implements ImageResizer {
  readonly resized: PickedImage[] = [];
  isFailing = false;

  resizeImage(image: PickedImage) {
    if (this.isFailing) return Promise.reject(new Error(`cannot decode: uri=${image.uri}`));
    this.resized.push(image);
    return Promise.resolve(image);
  }
}

type UploadResponse = Awaited<ReturnType<FileTransfer['uploadFile']>>;

export interface StartedUpload extends FileUpload {
  respond: (response: UploadResponse) => void;
  fail: (error: Error) => void;
}

export interface StartedDownload extends FileDownload {
  /** Resolves the download with `file:///temporary/<filename>`. */
  complete: () => void;
  fail: (error: Error) => void;
}

/** Each transfer stays pending until a test settles it or its signal aborts. */
export class FakeFileTransfer implements FileTransfer {
  readonly uploads: StartedUpload[] = [];
  readonly downloads: StartedDownload[] = [];
  readonly deletedUris: string[] = [];

  uploadFile(upload: FileUpload) {
    return new Promise<UploadResponse>((respond, fail) => {
      upload.signal.addEventListener('abort', () => fail(new Error('upload aborted')));
      this.uploads.push({ ...upload, respond, fail });
    });
  }

  downloadFile(download: FileDownload) {
    return new Promise<string>((resolve, fail) => {
      download.signal.addEventListener('abort', () => fail(new Error('download aborted')));
      const complete = () => resolve(`file:///temporary/${download.filename}`);
      this.downloads.push({ ...download, complete, fail });
    });
  }

  deleteTemporaryFile(uri: string) {
    this.deletedUris.push(uri);
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  readonly savedUris: string[] = [];
  isPermissionGranted = true;
  isFailing = false;

  requestPermission() {
    return Promise.resolve(this.isPermissionGranted);
  }

  savePhoto(uri: string) {
    if (this.isFailing || !this.isPermissionGranted) {
      return Promise.reject(new Error(`cannot save: uri=${uri}`));
    }
    this.savedUris.push(uri);
    return Promise.resolve();
  }
}

interface SharedItem {
  uri?: string;
  mimeType?: string;
  text?: string;
}

export class FakeShareSheet implements ShareSheet {
  readonly shared: SharedItem[] = [];
  isFailing = false;

  shareFile(file: SharedItem) {
    return this.recordItem(file);
  }

  shareText(text: string) {
    return this.recordItem({ text });
  }

  private recordItem(item: SharedItem) {
    if (this.isFailing) return Promise.reject(new Error('share sheet cannot open'));
    this.shared.push(item);
    return Promise.resolve();
  }
}

export class FakeImageCache implements ImageCache {
  cachedPaths: string[] = [];

  prefetchImages({ paths }: ImagePrefetch) {
    this.cachedPaths = [...new Set([...this.cachedPaths, ...paths])];
    return Promise.resolve();
  }

  clearImages() {
    this.cachedPaths = [];
    return Promise.resolve();
  }
}
