import { act, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';

import { createFakeServices } from '../../../dev/fakes';
import { createSession } from '../../../dev/testing/factories/sessions';
import { pressControl, renderApp } from '../../../dev/testing/render-app';
import { createSessionStore } from '../../stores/session-store';

function findSelectedTab(name: string) {
  return screen.findByRole('tab', { name, selected: true });
}

/** Cold-starts a couple's phone from the Shop shortcut, and cancels the biometric prompt. */
async function renderLockedApp() {
  const services = createFakeServices();
  services.tokenStorage.biometryType = 'faceId';
  const { startSession, setBiometricsEnabled } = createSessionStore(
    services.tokenStorage,
  ).getState();
  await startSession(createSession('couple'));
  await setBiometricsEnabled(true);
  services.tokenStorage.promptResult = 'cancel';
  services.shortcuts.openShortcut('shop');
  return renderApp({ services });
}

describe('the items', () => {
  it('are Gallery, Messages and Shop for a couple', async () => {
    const { services } = await renderApp({ role: 'couple' });

    expect(services.shortcuts.items.map(({ title }) => title)).toEqual([
      'Gallery',
      'Messages',
      'Shop',
    ]);
  });

  it('follow the language', async () => {
    const { services } = await renderApp({ role: 'couple' });

    await act(() => i18next.changeLanguage('tr'));

    expect(services.shortcuts.items.map(({ title }) => title)).toEqual([
      'Galeri',
      'Mesajlar',
      'Mağaza',
    ]);
  });

  it('are absent for staff', async () => {
    const services = createFakeServices();
    services.shortcuts.items = [{ id: 'shop', title: 'Shop' }];

    await renderApp({ role: 'staff', services });

    expect(services.shortcuts.items).toEqual([]);
  });

  it('are removed at sign-out', async () => {
    const { services } = await renderApp({ role: 'couple' });

    await pressControl('More', 'tab');
    await pressControl('Sign out');
    await pressControl('Sign out');

    await waitFor(() => expect(services.shortcuts.items).toEqual([]));
  });

  it('remain while the session is locked', async () => {
    const { services } = await renderLockedApp();

    expect(services.shortcuts.items).toHaveLength(3);
  });
});

describe('choosing a shortcut', () => {
  it('opens its tab from a cold start', async () => {
    const services = createFakeServices();
    services.shortcuts.openShortcut('gallery');

    await renderApp({ role: 'couple', services });

    expect(await findSelectedTab('Gallery')).toBeOnTheScreen();
  });

  it('leaves another screen for its tab while the app runs', async () => {
    const { services } = await renderApp({ role: 'couple' });
    await pressControl('More', 'tab');
    await pressControl(/^Shoot guide/);

    act(() => services.shortcuts.openShortcut('messages'));

    expect(await findSelectedTab('Messages')).toBeOnTheScreen();
  });

  it('waits for the unlock', async () => {
    const { services } = await renderLockedApp();
    await screen.findByLabelText('Password');
    expect(screen.queryByRole('tab')).toBeNull();

    services.tokenStorage.promptResult = 'success';
    await pressControl(/Face ID/);

    expect(await findSelectedTab('Shop')).toBeOnTheScreen();
  });
});
