import type { DeviceAdapters } from './adapters';
import { deviceCityMap } from './city-map';
import { deviceConnectivity } from './connectivity';
import { deviceAuthentication } from './device-authentication';
import { deviceFileSharer } from './file-sharer';
import { deviceGeolocation } from './geolocation';
import { deviceLocalNotifications } from './local-notifications';
import { devicePhotoFiles } from './photo-files';
import { deviceSecureStorage } from './secure-storage';

export const deviceAdapters: DeviceAdapters = {
  CityMap: deviceCityMap,
  connectivity: deviceConnectivity,
  deviceAuthentication,
  fileSharer: deviceFileSharer,
  geolocation: deviceGeolocation,
  localNotifications: deviceLocalNotifications,
  photoFiles: devicePhotoFiles,
  secureStorage: deviceSecureStorage,
};
