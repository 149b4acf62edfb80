export type BiometryType = 'faceId' | 'touchId' | 'fingerprint' | 'face' | 'iris';

/** The user or the system dismissed the biometric prompt. */
export class PromptCancelledError extends Error {}

/** Holds the session token in the platform's secure storage. */
export interface TokenStorage {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;

  /** Resolves with null if the phone has no enrolled biometrics that the app may use. */
  getBiometryType(): Promise<BiometryType | null>;
  /**
   * Prompts for biometrics. Resolves with null if the system has discarded the token, as after a
   * change of enrolment. Rejects on a failure, or with `PromptCancelledError`.
   */
  loadProtectedToken(): Promise<string | null>;
  /** Prompts on Android only, and rejects as `loadProtectedToken` does. */
  saveProtectedToken(token: string): Promise<void>;
  deleteProtectedToken(): Promise<void>;
}
