/** `undetermined`: the system can still show its prompt. `denied`: only Settings can allow push. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushToken {
  /** The APNs or FCM device token. */
  token: string;
  platform: 'ios' | 'android';
}

/** The data that the server attaches to a push. */
export interface PushMessage {
  notificationId: string;
  /** A `NotificationType`, or a type that only a newer server knows. */
  type: string;
  refId: string;
  coupleId: string;
  /** The recipient, who may no longer be the signed-in account. */
  accountId: string;
}

/** Each `on` method listens until the function that it returns is called. */
export interface PushService {
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
  /**
   * Prompts if the permission is undetermined. Resolves with null if it is refused, or if the system
   * issues no token, as in a build without push configuration. Offline, iOS keeps it pending.
   */
  register(): Promise<PushToken | null>;
  /** Reports a token that differs from the last one issued. */
  onTokenChange(listener: (token: PushToken) => void): () => void;
  /** Reports a push that arrives in the foreground. The system also shows its banner. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Reports each tapped push once. The last tap without a listener goes to the next listener. */
  onOpen(listener: (message: PushMessage) => void): () => void;
  /** Sets the number on the app icon. It has no effect without the permission. */
  setBadgeCount(count: number): Promise<void>;
}
