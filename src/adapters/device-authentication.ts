export type DeviceAuthentication = object;

export const deviceAuthentication: DeviceAuthentication = {};
