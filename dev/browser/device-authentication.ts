import type { DeviceAuthentication } from '@/adapters/device-authentication';

export const browserDeviceAuthentication: DeviceAuthentication = {};
