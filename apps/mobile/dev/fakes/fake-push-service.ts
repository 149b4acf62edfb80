import type {
  PushMessage,
  PushPermission,
  PushService,
  PushToken,
} from '../../src/services/push-service';
import { createBufferedEmitter } from '../../src/utils/buffered-emitter';

/** Tests read and set the public fields, and fire events with the last three methods. */
export class FakePushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** The user's answer to the system's prompt. */
  promptResult: PushPermission = 'granted';
  promptCount = 0;
  /** Differs for each fake phone. Null stands for a build without push configuration. */
  token: string | null = `fake-push-token-${Math.random().toString(36).slice(2)}`;
  badgeCount = 0;

  private readonly tokenListeners = new Set<(token: PushToken) => void>();
  private readonly messageListeners = new Set<(message: PushMessage) => void>();
  private readonly openEmitter = createBufferedEmitter<PushMessage>();

  getPermission() {
    return Promise.resolve(this.permission);
  }

  register(): Promise<PushToken | null> {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptResult;
    }
    const token = this.permission === 'granted' && this.token;
    return Promise.resolve(token ? { token, platform: 'ios' } : null);
  }

  onTokenChange(listener: (token: PushToken) => void) {
    this.tokenListeners.add(listener);
    return () => void this.tokenListeners.delete(listener);
  }

  onMessage(listener: (message: PushMessage) => void) {
    this.messageListeners.add(listener);
    return () => void this.messageListeners.delete(listener);
  }

  onOpen(listener: (message: PushMessage) => void) {
    return this.openEmitter.subscribe(listener);
  }

  setBadgeCount(count: number) {
    this.badgeCount = count;
    return Promise.resolve();
  }

  changeToken(token: string) {
    this.token = token;
    this.tokenListeners.forEach((listener) => listener({ token, platform: 'ios' }));
  }

  receiveMessage(message: PushMessage) {
    this.messageListeners.forEach((listener) => listener(message));
  }

  /** Before the app renders, this is a cold start. */
  openMessage(message: PushMessage) {
    this.openEmitter.emit(message);
  }
}
