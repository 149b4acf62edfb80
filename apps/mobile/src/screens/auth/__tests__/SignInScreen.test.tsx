import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import { flushPromises } from '../../../../dev/testing/app-storage';
import { createSession } from '../../../../dev/testing/factories/sessions';
import { createProblemResponse, failNetwork, FakeApi } from '../../../../dev/testing/fake-api';
import { enterText, pressControl, renderApp } from '../../../../dev/testing/render-app';

async function submitSignIn(phone = '0532 123 45 67') {
  await enterText('Phone number', phone);
  await enterText('Password', 'secret');
  await pressControl('Sign in');
}

function renderWithLoginReply(reply: object) {
  return renderApp({ api: new FakeApi().setReply('POST /auth/login', reply) });
}

describe('signing in', () => {
  it('opens the staff tabs for a staff account', async () => {
    await renderWithLoginReply(createSession('staff'));
    await submitSignIn();

    expect(await screen.findByRole('tab', { name: 'Couples' })).toBeOnTheScreen();
  });

  it('keeps the token in secure storage only', async () => {
    const { services } = await renderWithLoginReply(createSession('couple'));
    await submitSignIn();
    await screen.findByRole('tab', { name: 'More' });

    const appStorage = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(services.tokenStorage.token).toBe('couple-token');
    expect(JSON.stringify(appStorage)).not.toContain('couple-token');
  });

  it('shows "Incorrect details" for a wrong entry', async () => {
    await renderWithLoginReply(createProblemResponse(401, 'invalid_credentials'));
    await submitSignIn();

    expect(await screen.findByText('Incorrect details')).toBeOnTheScreen();
  });

  it('names an invalid phone number without calling the server', async () => {
    const { api } = await renderWithLoginReply(createSession('couple'));
    await submitSignIn('0532 123');

    expect(await screen.findByText(/isn’t a valid phone number/)).toBeOnTheScreen();
    expect(api.listRequests('POST /auth/login')).toEqual([]);
  });

  it('ignores the keyboard’s Go key while a request is pending', async () => {
    const { api } = await renderWithLoginReply(() => new Promise(() => {}));
    await submitSignIn();
    await screen.findByRole('button', { name: 'Sign in', busy: true });

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await act(flushPromises);

    expect(api.listRequests('POST /auth/login')).toHaveLength(1);
  });

  it('signs in on a retry after the API was unreachable', async () => {
    const { api } = await renderWithLoginReply(failNetwork);
    await submitSignIn();
    await screen.findByText(/can’t reach the studio/);

    api.setReply('POST /auth/login', createSession('couple'));
    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'More' })).toBeOnTheScreen();
  });
});

describe('a locked number', () => {
  const lockedReply = () =>
    createProblemResponse(429, 'sign_in_locked', { retryAfterSeconds: 599 });

  it('disables the button and shows a countdown', async () => {
    await renderWithLoginReply(lockedReply);
    await submitSignIn();

    expect(await screen.findByText(/Try again in 9:\d\d/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('does not block another number', async () => {
    await renderWithLoginReply(lockedReply);
    await submitSignIn();
    await screen.findByText(/Too many attempts/);

    await enterText('Phone number', '0533 765 43 21');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });
});

describe('ending a session', () => {
  it('signs out while the API is unreachable', async () => {
    const api = new FakeApi().setReply('POST /auth/logout', failNetwork);
    const { services } = await renderApp({ role: 'couple', api });

    await pressControl('More', 'tab');
    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
    await waitFor(() => expect(services.tokenStorage.token).toBeNull());
  });

  it('explains a session that the server revoked', async () => {
    const api = new FakeApi().setReply(
      'GET /couples/{coupleId}',
      createProblemResponse(401, 'unauthenticated'),
    );
    await renderApp({ role: 'couple', api });

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });

  it('deletes a token that an earlier installation left in the Keychain', async () => {
    const services = createFakeServices();
    services.tokenStorage.token = 'token-of-earlier-installation';

    await renderApp({ services });

    expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
    expect(services.tokenStorage.token).toBeNull();
  });
});

it('offers to call the studio for a forgotten password', async () => {
  const studio = { name: 'Stüdyo Lale', phoneE164: '+902125550102', timeZone: 'Europe/Istanbul' };
  const { services } = await renderApp({ api: new FakeApi().setReply('GET /studio', studio) });

  await pressControl('Forgot your password?');
  await pressControl(/^Call/);

  expect(services.externalLinks.opened).toEqual([{ app: 'phone', target: '+902125550102' }]);
});
