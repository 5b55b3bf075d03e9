import type { Billing } from './billing';
import type { CityMap } from './city-map';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DeviceAuthentication } from './device-authentication';
import type { FileSharer } from './file-sharer';
import type { Geolocation } from './geolocation';
import type { LocalNotifications } from './local-notifications';
import type { PhotoFiles } from './photo-files';
import type { Push } from './push';
import type { SecureStorage } from './secure-storage';

/** What the phone itself provides. */
export interface DeviceAdapters {
  CityMap: CityMap;
  connectivity: Connectivity;
  deviceAuthentication: DeviceAuthentication;
  fileSharer: FileSharer;
  geolocation: Geolocation;
  localNotifications: LocalNotifications;
  photoFiles: PhotoFiles;
  secureStorage: SecureStorage;
}

/** What an entry point hands to `createDependencies`. */
export interface Adapters extends DeviceAdapters {
  apiUrl: string;
  billing: Billing;
  crashReporter: CrashReporter;
  push: Push;
}
