import type { ComponentType } from 'react';

/** Holds the session token in the platform's secure storage. */
export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

/** Hands over to another app. Each method rejects if no installed app can handle the request. */
export interface ExternalLinks {
  openUrl(url: string): Promise<void>;
  callPhone(phoneE164: string): Promise<void>;
  composeSms(phoneE164: string, text: string): Promise<void>;
  composeWhatsApp(phoneE164: string, text: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state and each change, until the returned function is called. */
  subscribe(listener: (hasNetwork: boolean) => void): () => void;
}

export interface DatePickerProps {
  title: string;
  isOpen: boolean;
  /** A calendar date, YYYY-MM-DD. */
  initialDate: string;
  /** The earliest calendar date that can be picked. */
  minimumDate?: string;
  onPick: (calendarDate: string) => void;
  /** Called after a pick and after a cancellation. */
  onClose: () => void;
}

export interface PickedImage {
  /** A local file. The content is never loaded into JavaScript. */
  uri: string;
  filename: string;
}

export interface ImagePicker {
  /** Opens the system picker. Resolves with no images if the user cancels. */
  pickImages(options: { isMultiple: boolean }): Promise<PickedImage[]>;
}

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  /** The name of the multipart part. */
  fieldName: string;
  file: PickedImage;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface FileTransfer {
  /** POSTs one file. Resolves for any HTTP status; rejects on a transport failure or an abort. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
}

/** Everything that needs native code. The entry point passes the implementations to `App`. */
export interface DeviceServices {
  clipboard: Clipboard;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  externalLinks: ExternalLinks;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  imagePicker: ImagePicker;
  tokenStorage: TokenStorage;
}
