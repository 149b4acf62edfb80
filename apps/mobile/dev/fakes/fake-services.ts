// In-memory device services. Tests read and set their public fields.
import type {
  Clipboard,
  Connectivity,
  ExternalLinks,
  HapticFeedback,
  Haptics,
  Shortcut,
  ShortcutId,
  Shortcuts,
  WakeLock,
} from '../../src/services/device-services';
import { createBufferedEmitter } from '../../src/utils/buffered-emitter';

export type { StartedUpload } from './fake-media-services';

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
  app: 'browser' | 'phone' | 'settings' | 'sms' | 'whatsApp';
  /** A URL or a phone number. */
  target?: string;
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

  openSettings() {
    return this.recordLink({ app: 'settings' });
  }

  private recordLink(link: OpenedLink) {
    if (this.isFailing) return Promise.reject(new Error(`no app handles app=${link.app}`));
    this.opened.push(link);
    return Promise.resolve();
  }
}

export class FakeConnectivity implements Connectivity {
  /** Use `setHasNetwork` once the app has started. */
  hasNetwork = true;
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

export class FakeShortcuts implements Shortcuts {
  items: Shortcut[] = [];
  private readonly emitter = createBufferedEmitter<ShortcutId>();

  setItems(items: Shortcut[]) {
    this.items = items;
    return Promise.resolve();
  }

  subscribe(listener: (id: ShortcutId) => void) {
    return this.emitter.subscribe(listener);
  }

  /** Before the app renders, this is a cold start. */
  openShortcut(id: ShortcutId) {
    this.emitter.emit(id);
  }
}

export class FakeWakeLock implements WakeLock {
  holderCount = 0;

  runAwake(task: () => Promise<void>) {
    this.holderCount++;
    return task().finally(() => this.holderCount--);
  }
}
