import * as Location from 'expo-location';
import { Linking } from 'react-native';
import { MINUTE_MS } from '@/constants/durations';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;

/** `askable`: the system prompt can be shown. `blocked`: only the phone's settings can grant it. */
export type LocationPermission = 'granted' | 'askable' | 'blocked';

export interface Geolocation {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Unrounded: call it only through `readRoundedPosition`. Rejects when there is no fix. */
  getCoordinates(): Promise<{ latitude: number; longitude: number }>;
  openSettings(): Promise<void>;
}

function convertPermission({ granted, canAskAgain }: Location.PermissionResponse) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const deviceGeolocation: Geolocation = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await Location.requestForegroundPermissionsAsync()),
  async getCoordinates() {
    const position =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // Android's settings dialog would reappear at every return to the foreground.
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Low,
        mayShowUserSettingsDialog: false,
      }));
    return position.coords;
  },
  openSettings: () => Linking.openSettings(),
};
