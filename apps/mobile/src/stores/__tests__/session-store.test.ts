import { FakeTokenStorage } from '../../../dev/fakes/fake-token-storage';
import { createSession } from '../../../dev/testing/factories/sessions';
import { PromptCancelledError } from '../../services/token-storage';
import { createSessionStore, type SessionStore } from '../session-store';

const SESSION = createSession('couple');

let keychain: FakeTokenStorage;
let store: SessionStore;

async function relaunchApp() {
  store = createSessionStore(keychain);
  await store.getState().restoreSession();
}

beforeEach(async () => {
  keychain = Object.assign(new FakeTokenStorage(), { biometryType: 'faceId' });
  await relaunchApp();
  await store.getState().startSession(SESSION);
});

afterEach(() => jest.useRealTimers());

test('does not offer biometrics again to an account that declined', async () => {
  await store.getState().declineBiometrics();
  await store.getState().endSession('signedOut');

  await store.getState().startSession(SESSION);

  expect(store.getState().isBiometricsOffered).toBe(false);
});

test('keeps the session usable when the prompt that enables biometrics is cancelled', async () => {
  keychain.promptResult = 'cancel';

  await expect(store.getState().setBiometricsEnabled(true)).rejects.toThrow(PromptCancelledError);
  await relaunchApp();

  expect(store.getState().session).toEqual(SESSION);
  expect(keychain.protectedToken).toBeNull();
});

describe('with biometrics enabled', () => {
  beforeEach(() => store.getState().setBiometricsEnabled(true));

  test('restores the session without a prompt once they are disabled', async () => {
    await store.getState().setBiometricsEnabled(false);
    await relaunchApp();

    expect(store.getState().session).toEqual(SESSION);
    expect(keychain.protectedToken).toBeNull();
  });

  test('leaves nothing to unlock after signing out', async () => {
    await store.getState().endSession('signedOut');

    expect(keychain.protectedToken).toBeNull();
    await relaunchApp();
    expect(store.getState().lockedSession).toBeNull();
  });

  test('does not unlock a session that expired while it was locked', async () => {
    await relaunchApp();
    jest.useFakeTimers({ now: Date.parse(SESSION.expiresAt) });

    await store.getState().unlockSession();

    expect(store.getState()).toMatchObject({ session: null, lockedSession: null, isExpired: true });
  });

  test('discards the locked token and asks again when another account signs in', async () => {
    await relaunchApp();

    await store.getState().startSession(createSession('staff'));

    expect(keychain).toMatchObject({ token: 'staff-token', protectedToken: null });
    expect(store.getState()).toMatchObject({
      isBiometricsEnabled: false,
      isBiometricsOffered: true,
    });
  });
});
