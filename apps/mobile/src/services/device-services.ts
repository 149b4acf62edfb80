import type { ComponentType } from 'react';

import type {
  FileTransfer,
  ImageCache,
  ImagePicker,
  ImageResizer,
  PhotoLibrary,
  ShareSheet,
} from './media-services';
import type { PushService } from './push-service';
import type { TokenStorage } from './token-storage';

export type * from './media-services';
export type * from './push-service';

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
  /** Opens this app's page in the system's Settings. */
  openSettings(): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Connectivity {
  /** Reports the current state and each change, until the returned function is called. */
  subscribe(listener: (hasNetwork: boolean) => void): () => void;
}

export interface WakeLock {
  /** Keeps the screen on during `task`, because the system suspends a locked phone's app. */
  runAwake(task: () => Promise<void>): Promise<void>;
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

export const SHORTCUT_IDS = ['gallery', 'messages', 'shop'] as const;

export type ShortcutId = (typeof SHORTCUT_IDS)[number];

export interface Shortcut {
  id: ShortcutId;
  /** Translated. */
  title: string;
}

/** The menu that a long press on the app icon opens. Its items outlast the app's process. */
export interface Shortcuts {
  setItems(items: Shortcut[]): Promise<void>;
  /**
   * Reports each chosen shortcut once, until the returned function is called. The last one chosen
   * without a listener, as at a cold start, goes to the next listener.
   */
  subscribe(listener: (id: ShortcutId) => void): () => void;
}

/** Everything that needs native code. The entry point passes the implementations to `App`. */
export interface DeviceServices {
  clipboard: Clipboard;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  externalLinks: ExternalLinks;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  imageCache: ImageCache;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  photoLibrary: PhotoLibrary;
  push: PushService;
  shareSheet: ShareSheet;
  shortcuts: Shortcuts;
  tokenStorage: TokenStorage;
  wakeLock: WakeLock;
}
