import type { DeviceServices } from '../../src/services/device-services';
import {
  FakeClipboard,
  FakeConnectivity,
  FakeExternalLinks,
  FakeFileTransfer,
  FakeHaptics,
  FakeImagePicker,
  FakeTokenStorage,
} from './fake-services';
import { FakeDatePicker } from './FakeDatePicker';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    clipboard: new FakeClipboard(),
    connectivity: new FakeConnectivity(),
    DatePicker: FakeDatePicker,
    externalLinks: new FakeExternalLinks(),
    fileTransfer: new FakeFileTransfer(),
    haptics: new FakeHaptics(),
    imagePicker: new FakeImagePicker(),
    tokenStorage: new FakeTokenStorage(),
  } satisfies DeviceServices;
}
