import './browser.css';
import type { DeviceAdapters } from '@/adapters/adapters';
import { browserConnectivity } from './connectivity';
import { browserDeviceAuthentication } from './device-authentication';
import { browserFileSharer } from './file-sharer';
import { browserGeolocation } from './geolocation';
import { browserLocalNotifications } from './local-notifications';
import { browserPhotoFiles } from './photo-files';
import { browserSecureStorage } from './secure-storage';

export const browserAdapters: DeviceAdapters = {
  CityMap: null,
  connectivity: browserConnectivity,
  deviceAuthentication: browserDeviceAuthentication,
  fileSharer: browserFileSharer,
  geolocation: browserGeolocation,
  localNotifications: browserLocalNotifications,
  photoFiles: browserPhotoFiles,
  secureStorage: browserSecureStorage,
};
