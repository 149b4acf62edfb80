export interface PickedImage {
  /** A local file. The content is never loaded into JavaScript. */
  uri: string;
  filename: string;
}

export interface ImagePicker {
  /** Opens the system picker. Resolves with no images if the user cancels. */
  pickImages(options: { isMultiple: boolean }): Promise<PickedImage[]>;
  /** Frees the storage of the picker's copy. The photo stays in the phone's library. */
  releaseImage(image: PickedImage): void;
}

export interface ImageResizer {
  /** Writes a JPEG copy whose longer side is at most 4,096 px. It never enlarges. */
  resizeImage(image: PickedImage): Promise<PickedImage>;
}

interface FileRequest {
  url: string;
  headers: Record<string, string>;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface FileUpload extends FileRequest {
  /** The name of the multipart part. */
  fieldName: string;
  file: PickedImage;
}

export interface FileDownload extends FileRequest {
  /** Includes the extension, from which the photo library and other apps derive the type. */
  filename: string;
}

export interface FileTransfer {
  /** POSTs one file. Resolves for any HTTP status; rejects on a transport failure or an abort. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
  /**
   * Resolves with the URI of a temporary file, which lasts no longer than this launch. Rejects, and
   * keeps nothing, on a status other than 2xx, a transport failure or an abort.
   */
  downloadFile(download: FileDownload): Promise<string>;
  /** Deletes a file that `downloadFile` returned. */
  deleteTemporaryFile(uri: string): void;
}

export interface PhotoLibrary {
  /** Prompts for add-only access if the system still can. Resolves with whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Copies a local file into the library. Rejects without the permission. */
  savePhoto(uri: string): Promise<void>;
}

/** Opens the system's share sheet. Each method also resolves if the user dismisses it. */
export interface ShareSheet {
  /** Do not delete the file afterwards: on Android, the chosen app reads it after this resolves. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ImagePrefetch {
  apiUrl: string;
  headers: Record<string, string>;
  /** Media paths of the API, as given to `PhotoImage`, in the order in which to fetch them. */
  paths: readonly string[];
  signal: AbortSignal;
}

/** The cache from which `PhotoImage` reads. */
export interface ImageCache {
  /** Stores on disk the images that are missing. A failed image is skipped until the next call. */
  prefetchImages(prefetch: ImagePrefetch): Promise<void>;
  /** Also deletes the temporary files, which include each shared photo. */
  clearImages(): Promise<void>;
}
