import type { Role } from '@duvak/api-types';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import type { FakeTokenStorage } from '../../../../dev/fakes/fake-token-storage';
import { createSession } from '../../../../dev/testing/factories/sessions';
import { FakeApi } from '../../../../dev/testing/fake-api';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';
import { createSessionStore } from '../../../stores/session-store';

type KeychainState = Partial<FakeTokenStorage>;

function createServices(keychain: KeychainState = {}) {
  const services = createFakeServices();
  Object.assign(services.tokenStorage, { biometryType: 'faceId' }, keychain);
  return services;
}

const createApi = (role: Role = 'couple') =>
  new FakeApi().setReply('POST /auth/login', createSession(role, { token: 'new-token' }));

async function submitPassword() {
  await enterText('Password', 'secret');
  await pressControl('Sign in');
}

async function signIn(keychain?: KeychainState, role?: Role) {
  const { services } = await renderApp({
    api: createApi(role),
    services: createServices(keychain),
  });
  await enterText('Phone number', '0532 123 45 67');
  await submitPassword();
  return services.tokenStorage;
}

/** Cold-starts the app on a phone where biometric unlock is on. */
async function renderLockedApp(keychain: KeychainState, session = createSession('couple')) {
  const services = createServices();
  const { startSession, setBiometricsEnabled } = createSessionStore(
    services.tokenStorage,
  ).getState();
  await startSession(session);
  await setBiometricsEnabled(true);
  Object.assign(services.tokenStorage, { promptCount: 0 }, keychain);
  await renderApp({ api: createApi(), services });
  return services.tokenStorage;
}

const findMoreTab = () => screen.findByRole('tab', { name: 'More' });

describe('the offer after sign-in', () => {
  it.each([
    ['couple', 'faceId', 'Face ID'],
    ['staff', 'touchId', 'Touch ID'],
    ['couple', 'fingerprint', 'fingerprint unlock'],
    ['staff', 'face', 'face unlock'],
  ] as const)('protects the token of a %s account with %s', async (role, biometryType, name) => {
    const keychain = await signIn({ biometryType }, role);

    await pressControl(`Turn on ${name}`);

    expect(await screen.findByText(new RegExp(`${name} is on`, 'i'))).toBeOnTheScreen();
    expect(keychain).toMatchObject({ token: null, protectedToken: 'new-token', promptCount: 1 });
  });

  it('is absent on a phone without biometrics', async () => {
    await signIn({ biometryType: null });
    await findMoreTab();

    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  it('closes when it is declined', async () => {
    const keychain = await signIn();

    await pressControl('Not now');

    await waitFor(() => expect(screen.queryByText('Use Face ID?')).toBeNull());
    expect(keychain).toMatchObject({ token: 'new-token', protectedToken: null });
  });

  it('explains a failed prompt and stays open', async () => {
    await signIn({ promptResult: 'failure' });

    await pressControl('Turn on Face ID');

    expect(await screen.findByText(/couldn’t change the setting for Face ID/)).toBeOnTheScreen();
    expect(screen.getByText('Use Face ID?')).toBeOnTheScreen();
  });
});

describe('a cold start with biometric unlock', () => {
  it('opens the app after one prompt', async () => {
    const keychain = await renderLockedApp({});

    expect(await findMoreTab()).toBeOnTheScreen();
    expect(keychain.promptCount).toBe(1);
  });

  it('shows only the unlock screen while the prompt is open', async () => {
    await renderLockedApp({ promptResult: 'pending' });

    expect(screen.getByText('Use Face ID to open Duvak.')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  it.each(['cancel', 'failure'] as const)(
    'accepts the password alone after a %s',
    async (promptResult) => {
      const keychain = await renderLockedApp({ promptResult });
      expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue('+90 532 123 45 67');

      await submitPassword();

      expect(await findMoreTab()).toBeOnTheScreen();
      expect(keychain).toMatchObject({ token: null, protectedToken: 'new-token' });
    },
  );

  it('unlocks on a second attempt', async () => {
    const keychain = await renderLockedApp({ promptResult: 'failure' });
    await screen.findByText(/couldn’t confirm it’s you/);

    keychain.promptResult = 'success';
    await pressControl('Use Face ID');

    expect(await findMoreTab()).toBeOnTheScreen();
  });

  it('offers only the password after a change of enrolment', async () => {
    await renderLockedApp({ protectedToken: null });

    expect(await screen.findByText(/security settings have changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use Face ID' })).toBeNull();
  });

  it('signs in and says that unlock is off after biometrics were removed', async () => {
    const keychain = await renderLockedApp({ biometryType: null });

    await submitPassword();

    expect(await screen.findByText(/Biometric unlock is now off/)).toBeOnTheScreen();
    expect(await findMoreTab()).toBeOnTheScreen();
    expect(keychain).toMatchObject({ token: 'new-token', protectedToken: null });
  });

  it('deletes an expired session without a prompt', async () => {
    const expiredSession = createSession('couple', { expiresAt: '2020-01-01T00:00:00Z' });
    const keychain = await renderLockedApp({}, expiredSession);

    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
    expect(keychain).toMatchObject({ protectedToken: null, promptCount: 0 });
  });
});

describe('the setting', () => {
  it('turns biometric unlock off for a couple', async () => {
    const keychain = await renderLockedApp({});
    await pressControl('More', 'tab');
    expect(await screen.findByRole('switch', { name: 'Face ID' })).toBeChecked();

    await pressControl('Face ID', 'switch');

    expect(
      await screen.findByRole('switch', { name: 'Face ID', checked: false }),
    ).toBeOnTheScreen();
    expect(keychain).toMatchObject({ token: 'couple-token', protectedToken: null });
  });

  it('turns biometric unlock on for staff', async () => {
    const { services } = await renderApp({ role: 'staff', services: createServices() });
    await pressControl('Account');

    await pressControl('Face ID', 'switch');

    expect(await screen.findByRole('switch', { name: 'Face ID', checked: true })).toBeOnTheScreen();
    expect(services.tokenStorage).toMatchObject({ token: null, protectedToken: 'staff-token' });
  });

  it('is disabled, with the reason, on a phone without biometrics', async () => {
    await renderApp({ role: 'couple' });

    await pressControl('More', 'tab');

    expect(await screen.findByRole('switch', { name: 'Biometric unlock' })).toBeDisabled();
    expect(screen.getByText(/First set up a face or fingerprint/)).toBeOnTheScreen();
  });
});
