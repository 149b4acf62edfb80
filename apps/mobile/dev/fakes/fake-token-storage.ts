import {
  PromptCancelledError,
  type BiometryType,
  type TokenStorage,
} from '../../src/services/token-storage';

/** A keychain on a phone that has no biometrics until a test sets `biometryType`. */
export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;
  /** Set it to null to simulate a change of enrolment. */
  protectedToken: string | null = null;
  biometryType: BiometryType | null = null;
  /** The outcome of each biometric prompt. A `pending` prompt never settles. */
  promptResult: 'success' | 'cancel' | 'failure' | 'pending' = 'success';
  promptCount = 0;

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

  getBiometryType() {
    return Promise.resolve(this.biometryType);
  }

  async loadProtectedToken() {
    if (this.protectedToken === null || this.biometryType === null) return null;
    this.promptCount += 1;
    if (this.promptResult === 'pending') await new Promise(() => {});
    if (this.promptResult === 'cancel') throw new PromptCancelledError();
    if (this.promptResult === 'failure') throw new Error('biometric authentication failed');
    return this.protectedToken;
  }

  /** Like iOS, it does not prompt. */
  saveProtectedToken(token: string) {
    if (this.biometryType === null) return Promise.reject(new Error('no biometrics are enrolled'));
    this.protectedToken = token;
    return Promise.resolve();
  }

  deleteProtectedToken() {
    this.protectedToken = null;
    return Promise.resolve();
  }
}
