// In-memory device services. Tests read and set their public fields.
import type {
  Clipboard,
  Connectivity,
  ExternalLinks,
  FileTransfer,
  FileUpload,
  HapticFeedback,
  Haptics,
  ImagePicker,
  PickedImage,
  TokenStorage,
} from '../../src/services/device-services';

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  loadToken() {
    return Promise.resolve(this.token);
  }

  saveToken(token: string) {
    this.token = token;
    return Promise.resolve();
  }

  deleteToken() {
    this.token = null;
    return Promise.resolve();
  }
}

export class FakeHaptics implements Haptics {
  readonly played: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback) {
    this.played.push(feedback);
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  copyText(text: string) {
    this.text = text;
    return Promise.resolve();
  }
}

interface OpenedLink {
  app: 'browser' | 'phone' | 'sms' | 'whatsApp';
  /** A URL or a phone number. */
  target: string;
  text?: string;
}

export class FakeExternalLinks implements ExternalLinks {
  readonly opened: OpenedLink[] = [];
  isFailing = false;

  openUrl(url: string) {
    return this.recordLink({ app: 'browser', target: url });
  }

  callPhone(phoneE164: string) {
    return this.recordLink({ app: 'phone', target: phoneE164 });
  }

  composeSms(phoneE164: string, text: string) {
    return this.recordLink({ app: 'sms', target: phoneE164, text });
  }

  composeWhatsApp(phoneE164: string, text: string) {
    return this.recordLink({ app: 'whatsApp', target: phoneE164, text });
  }

  private recordLink(link: OpenedLink) {
    if (this.isFailing) return Promise.reject(new Error(`no app handles app=${link.app}`));
    this.opened.push(link);
    return Promise.resolve();
  }
}

export class FakeImagePicker implements ImagePicker {
  /** The result of the next pick. */
  images: PickedImage[] = [];

  pickImages() {
    return Promise.resolve(this.images);
  }
}

type UploadResponse = Awaited<ReturnType<FileTransfer['uploadFile']>>;

export interface StartedUpload extends FileUpload {
  respond: (response: UploadResponse) => void;
  fail: (error: Error) => void;
}

/** Each upload stays pending until a test settles it or its signal aborts. */
export class FakeFileTransfer implements FileTransfer {
  readonly uploads: StartedUpload[] = [];

  uploadFile(upload: FileUpload) {
    return new Promise<UploadResponse>((respond, fail) => {
      upload.signal.addEventListener('abort', () => fail(new Error('upload aborted')));
      this.uploads.push({ ...upload, respond, fail });
    });
  }
}

export class FakeConnectivity implements Connectivity {
  private hasNetwork = true;
  private readonly listeners = new Set<(hasNetwork: boolean) => void>();

  subscribe(listener: (hasNetwork: boolean) => void) {
    this.listeners.add(listener);
    listener(this.hasNetwork);
    return () => void this.listeners.delete(listener);
  }

  setHasNetwork(hasNetwork: boolean) {
    this.hasNetwork = hasNetwork;
    this.listeners.forEach((listener) => listener(hasNetwork));
  }
}
