import type { Geolocation, LocationPermission } from '@/adapters/geolocation';
import { getDevSetting, setDevSetting } from '../dev-settings';

/** More precise than a cell, so that the app's rounding is exercised. */
export const DEFAULT_COORDINATES = { latitude: 38.727431, longitude: -9.148216 };

const getPermission = () => getDevSetting<LocationPermission>('locationPermission', 'granted');

/**
 * Dev settings: `coordinates` (null for no fix), `locationPermission`, and `locationPromptAnswer`,
 * which an askable permission becomes when it is requested.
 */
export const browserGeolocation: Geolocation = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'askable') {
      const answer = await getDevSetting<LocationPermission>('locationPromptAnswer', 'granted');
      await setDevSetting('locationPermission', answer);
    }
    return getPermission();
  },
  async getCoordinates() {
    const coordinates = await getDevSetting<typeof DEFAULT_COORDINATES | null>(
      'coordinates',
      DEFAULT_COORDINATES,
    );
    if (!coordinates) throw new Error('the dev setting coordinates is null');
    return coordinates;
  },
  async openSettings() {
    await setDevSetting('locationPermission', 'granted');
  },
};
