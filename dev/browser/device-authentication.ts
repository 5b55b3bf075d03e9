import type { DeviceAuthentication } from '@/adapters/device-authentication';
import { getDevSetting } from '../dev-settings';

function getOutcome() {
  return getDevSetting<'success' | 'failure' | 'unavailable'>('deviceAuthentication', 'success');
}

export const browserDeviceAuthentication: DeviceAuthentication = {
  isAvailable: async () => (await getOutcome()) !== 'unavailable',
  authenticate: async () => (await getOutcome()) === 'success',
  setAppSwitcherProtected: () => Promise.resolve(),
};
