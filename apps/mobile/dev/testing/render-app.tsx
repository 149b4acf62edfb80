import type { Role } from '@duvak/api-types';
import { fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';

import { App } from '../../src/App';
import { createSessionStore } from '../../src/stores/session-store';
import { hideToast } from '../../src/stores/toast-store';
import { createFakeServices, type FakeServices } from '../fakes';
import { createSession } from './factories/sessions';
import { FakeApi } from './fake-api';
import { installFakeWebSocket } from './fake-web-socket';

export const API_URL = 'https://api.example';

interface RenderAppOptions {
  /** Starts signed in. Without it, the app starts from what storage holds. */
  role?: Role;
  api?: FakeApi;
  services?: FakeServices;
}

/** Renders the whole app in English, with fake device services and a fake API and socket. */
export async function renderApp({
  role,
  api = new FakeApi(),
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  jest.spyOn(globalThis, 'fetch').mockImplementation((request) => api.fetch(request as Request));
  const sockets = installFakeWebSocket();
  hideToast();
  await i18next.changeLanguage('en');
  if (role) {
    await createSessionStore(services.tokenStorage).getState().startSession(createSession(role));
  }

  render(<App apiUrl={API_URL} services={services} />);
  await screen.findAllByRole('heading');
  return { api, services, sockets };
}

/** Presses the last match, so a sheet's button wins over the button that opened the sheet. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.reduce((_, control) => control));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
