import type { DeviceServices } from '../../src/services/device-services';
import { createDeviceFakes } from './device-fakes';
import { FakeDatePicker } from './FakeDatePicker';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return { ...createDeviceFakes(), DatePicker: FakeDatePicker } satisfies DeviceServices;
}
