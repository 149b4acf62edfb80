import { act, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';

import { createFakeServices } from '../../../dev/fakes';
import type { FakePushService } from '../../../dev/fakes/fake-push-service';
import { mockAppState } from '../../../dev/testing/app-state';
import { createSession } from '../../../dev/testing/factories/sessions';
import { createProblemResponse, type FakeApi } from '../../../dev/testing/fake-api';
import {
  createNotification,
  createPushMessage,
  FakeNotifications,
} from '../../../dev/testing/fake-notifications';
import { enterText, pressControl, renderApp } from '../../../dev/testing/render-app';
import { findHeart } from '../../../dev/testing/render-gallery';
import { createSessionStore } from '../../stores/session-store';

function waitUntilRegistered(api: FakeApi, expected: object) {
  return waitFor(() =>
    expect(api.listRequests('PUT /device').at(-1)?.body).toMatchObject(expected),
  );
}

async function signIn(api: FakeApi) {
  api.setReply('POST /auth/login', createSession('couple'));
  await enterText('Phone number', '0532 123 45 67');
  await enterText('Password', 'correct-password');
  await pressControl('Sign in');
}

async function renderCouple() {
  const server = new FakeNotifications([createNotification()]);
  return { server, ...(await renderApp({ role: 'couple', api: server.api })) };
}

describe('registration', () => {
  test('the permission is requested only after the biometric offer is answered', async () => {
    const services = createFakeServices();
    services.tokenStorage.biometryType = 'faceId';
    const { api } = await renderApp({ services, api: new FakeNotifications().api });
    await signIn(api);
    await screen.findByRole('button', { name: 'Not now' });
    await screen.findByText('Elif & Mert');
    expect(services.push.promptCount).toBe(0);

    await pressControl('Not now');

    const { token } = services.push;
    await waitUntilRegistered(api, { token, platform: 'ios', language: 'en', notifyEnabled: true });
  });

  test('a changed token is registered', async () => {
    const { api, services } = await renderCouple();
    await waitUntilRegistered(api, { token: services.push.token });

    act(() => services.push.changeToken('new-token'));

    await waitUntilRegistered(api, { token: 'new-token' });
  });

  test('a changed language is registered', async () => {
    const { api } = await renderCouple();
    await waitUntilRegistered(api, { language: 'en' });

    await act(() => i18next.changeLanguage('tr'));

    await waitUntilRegistered(api, { language: 'tr' });
  });
});

describe('the toggle', () => {
  async function renderToggle(pushState?: Partial<FakePushService>) {
    const setAppState = mockAppState();
    const services = createFakeServices();
    Object.assign(services.push, pushState);
    const app = await renderApp({ role: 'staff', services, api: new FakeNotifications().api });
    await pressControl('Account');
    return { ...app, setAppState };
  }

  function findToggle(checked: boolean) {
    return screen.findByRole('switch', { name: 'Notifications', checked, disabled: false });
  }

  test('turning it off stops pushes, also after a restart', async () => {
    const { api } = await renderToggle();
    await findToggle(true);
    await pressControl('Notifications', 'switch');
    await waitUntilRegistered(api, { notifyEnabled: false });
    await findToggle(false);

    screen.unmount();
    const restarted = await renderToggle({ permission: 'granted' });

    await waitUntilRegistered(restarted.api, { notifyEnabled: false });
  });

  test('a change that the server refuses is reverted and reported', async () => {
    const { api } = await renderToggle();
    await findToggle(true);
    api.setReply('PUT /device', createProblemResponse(404, 'not_found'));

    await pressControl('Notifications', 'switch');

    expect(await screen.findByText(i18next.t('errors.not_found'))).toBeOnTheScreen();
    expect(await findToggle(true)).toBeOnTheScreen();
  });

  test('a refused permission leads to Settings, and is read again on return', async () => {
    const { api, services, setAppState } = await renderToggle({ promptResult: 'denied' });
    await pressControl(/Open Settings to allow them/);
    expect(services.externalLinks.opened).toEqual([{ app: 'settings' }]);

    setAppState('background');
    services.push.permission = 'granted';
    setAppState('active');

    await findToggle(true);
    await waitUntilRegistered(api, { notifyEnabled: true });
  });

  test('after a dismissed prompt, only the toggle prompts again', async () => {
    const { services, setAppState } = await renderToggle({ promptResult: 'undetermined' });
    await waitFor(() => expect(services.push.promptCount).toBe(1));
    setAppState('background');
    setAppState('active');
    await findToggle(false);

    services.push.promptResult = 'granted';
    await pressControl('Notifications', 'switch');

    await findToggle(true);
    expect(services.push.promptCount).toBe(2);
  });
});

describe('receiving', () => {
  test('a foreground push updates the bell and the icon badge without the socket', async () => {
    const { server, services } = await renderCouple();
    await screen.findByRole('button', { name: 'Notifications, 1 new' });

    server.items.push(createNotification({ id: 'notification-2' }));
    services.push.receiveMessage(createPushMessage());

    await screen.findByRole('button', { name: 'Notifications, 2 new' });
    expect(services.push.badgeCount).toBe(2);
  });

  test('the icon badge clears when the session ends', async () => {
    const { services, sockets } = await renderCouple();
    await waitFor(() => expect(services.push.badgeCount).toBe(1));

    act(() => sockets.getLatest().closeFromServer(4401));

    await waitFor(() => expect(services.push.badgeCount).toBe(0));
  });

  test('a push that starts the app opens its subject and is marked as read', async () => {
    const server = new FakeNotifications([createNotification()]);
    const services = createFakeServices();
    services.push.openMessage(createPushMessage());

    await renderApp({ role: 'couple', api: server.api, services });

    expect(await findHeart(1)).toBeOnTheScreen();
    expect(server.items).toMatchObject([{ read: true }]);
  });

  test('a push that starts a locked app opens its subject after the unlock', async () => {
    const services = createFakeServices();
    services.tokenStorage.biometryType = 'faceId';
    const storedSession = createSessionStore(services.tokenStorage).getState();
    await storedSession.startSession(createSession('couple'));
    await storedSession.setBiometricsEnabled(true);
    services.push.openMessage(createPushMessage());

    await renderApp({ api: new FakeNotifications().api, services });

    expect(await findHeart(1)).toBeOnTheScreen();
  });

  test('a push of another account is dropped at sign-in', async () => {
    const services = createFakeServices();
    services.push.openMessage(createPushMessage({ accountId: 'other-account' }));
    const { api } = await renderApp({ services, api: new FakeNotifications().api });

    await signIn(api);

    await screen.findByText('Elif & Mert');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(api.listRequests('POST /notifications/{notificationId}/read')).toEqual([]);
  });
});
