// Reads and controls the fake device services of a page. For state that must hold from the first
// launch, pass `device` to `openApp`. dev/preview/device-state.ts lists what survives a relaunch.
import type { Page, Route } from '@playwright/test';

import {
  DEVICE_STATE_KEY,
  LAUNCH_CAUSE_KEY,
  type DeviceState,
  type LaunchCause,
  type PreviewFakes,
} from '../../dev/preview/device-state';
import type { PushMessage, ShortcutId } from '../../src/services/device-services';

declare const fakeServices: PreviewFakes;

export function createDeviceStorage(origin: string, state: DeviceState) {
  const localStorage = [{ name: DEVICE_STATE_KEY, value: JSON.stringify(state) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Example: `expect.poll(() => readFake(page, 'externalLinks', 'opened'))`. */
export function readFake<
  Name extends keyof PreviewFakes,
  Field extends keyof PreviewFakes[Name] & string,
>(page: Page, name: Name, field: Field) {
  return page.evaluate((path): unknown => Reflect.get(fakeServices[path.name], path.field), {
    name,
    field: String(field),
  }) as Promise<PreviewFakes[Name][Field]>;
}

/** Example: `setDeviceState(page, { photoLibrary: { isPermissionGranted: false } })`. */
export async function setDeviceState(page: Page, state: DeviceState) {
  await page.evaluate((json) => {
    for (const [name, fields] of Object.entries(JSON.parse(json) as DeviceState)) {
      Object.assign(fakeServices[name as keyof DeviceState], fields);
    }
  }, JSON.stringify(state));
}

/** Changes both the browser's real network and what the connectivity service reports. */
export async function setHasNetwork(page: Page, hasNetwork: boolean) {
  await page.context().setOffline(!hasNetwork);
  await page.evaluate((value) => fakeServices.connectivity.setHasNetwork(value), hasNetwork);
}

export async function receivePush(page: Page, message: PushMessage) {
  await page.evaluate((value) => fakeServices.push.receiveMessage(value), message);
}

export async function openPush(page: Page, message: PushMessage) {
  await page.evaluate((value) => fakeServices.push.openMessage(value), message);
}

export async function openShortcut(page: Page, id: ShortcutId) {
  await page.evaluate((value) => fakeServices.shortcuts.openShortcut(value), id);
}

/** A cold start, which also works without a network. Resolves when the first screen shows. */
export async function relaunchApp(page: Page, cause: LaunchCause = {}) {
  await page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
    key: LAUNCH_CAUSE_KEY,
    json: JSON.stringify(cause),
  });
  if (await readFake(page, 'connectivity', 'hasNetwork')) return reloadApp(page);

  // A phone holds the app's bundle, whereas the browser must download it again.
  await page.route('**', abortApiRequest);
  await page.context().setOffline(false);
  await reloadApp(page);
  await page.context().setOffline(true);
  await page.unroute('**', abortApiRequest);
}

async function reloadApp(page: Page) {
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

function abortApiRequest(route: Route) {
  const isApiRequest = ['fetch', 'xhr'].includes(route.request().resourceType());
  return isApiRequest ? route.abort('internetdisconnected') : route.fallback();
}
