import type { DeviceServices } from '../device-services';

export const nativeServices = {} as DeviceServices;
