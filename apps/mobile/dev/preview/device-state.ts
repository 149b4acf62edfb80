// Keeps what a phone remembers between launches across the reloads of the preview.
import type { PushMessage, ShortcutId } from '../../src/services/device-services';
import type { createDeviceFakes } from '../fakes/device-fakes';

export const DEVICE_STATE_KEY = 'fake-device-state';
export const LAUNCH_CAUSE_KEY = 'fake-launch-cause';

const PERSISTED_FIELDS = {
  connectivity: ['hasNetwork'],
  imageCache: ['cachedPaths'],
  photoLibrary: ['isPermissionGranted'],
  push: ['permission', 'promptResult', 'token', 'badgeCount'],
  shortcuts: ['items'],
  tokenStorage: ['token', 'protectedToken', 'biometryType', 'promptResult'],
} as const satisfies { [Name in keyof PreviewFakes]?: (keyof PreviewFakes[Name])[] };

type ServiceName = keyof typeof PERSISTED_FIELDS;

/** The fakes that the preview uses. The browser supplies its other services. */
export type PreviewFakes = Omit<
  ReturnType<typeof createDeviceFakes>,
  'fileTransfer' | 'imagePicker'
>;

/** Values for the public fields of the fakes. */
export type DeviceState = { [Name in keyof PreviewFakes]?: Partial<PreviewFakes[Name]> };

/** What the user tapped to start the app, if it was not the icon. */
export interface LaunchCause {
  shortcutId?: ShortcutId;
  pushMessage?: PushMessage;
}

export function persistDeviceState(fakes: PreviewFakes) {
  const state = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as DeviceState;
  for (const [name, fields] of Object.entries(state)) {
    Object.assign(fakes[name as keyof DeviceState], fields);
  }
  window.addEventListener('pagehide', () => saveDeviceState(fakes));

  const cause = JSON.parse(localStorage.getItem(LAUNCH_CAUSE_KEY) ?? '{}') as LaunchCause;
  localStorage.removeItem(LAUNCH_CAUSE_KEY);
  if (cause.shortcutId) fakes.shortcuts.openShortcut(cause.shortcutId);
  if (cause.pushMessage) fakes.push.openMessage(cause.pushMessage);
}

function saveDeviceState(fakes: PreviewFakes) {
  const serviceStates = Object.entries(PERSISTED_FIELDS).map(([name, fieldNames]) => {
    const fields = Object.entries(fakes[name as ServiceName]).filter(([fieldName]) =>
      (fieldNames as readonly string[]).includes(fieldName),
    );
    return [name, Object.fromEntries(fields)];
  });
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(Object.fromEntries(serviceStates)));
}
