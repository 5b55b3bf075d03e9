import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform, View } from 'react-native';
import type { DeviceAdapters } from '@/adapters/adapters';
import { App } from '@/App';
import { createDependencies, type Dependencies } from '@/dependencies';
import { browserAdapters } from './browser/browser-adapters';
import { runDevAction } from './dev-api';
import { createFakeBilling } from './fakeBilling';
import { createFakeCrashReporter } from './fakeCrashReporter';
import { createFakePush } from './fakePush';
import { DevPanel } from './panel/DevPanel';

const SERVER_PORT = 4000;

// react-native-maps fails at import in a browser, so only a phone loads the device adapters.
const deviceAdapters: DeviceAdapters =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  Platform.OS === 'web' ? browserAdapters : require('@/adapters/device-adapters').deviceAdapters;

function getApiUrl(): string {
  if (Platform.OS !== 'web')
    return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${SERVER_PORT}`;
  // The end-to-end tests open an export that their own server serves, and set this item.
  return localStorage.getItem('dev.apiUrl') ?? `http://${location.hostname}:${SERVER_PORT}`;
}

const apiUrl = getApiUrl();
const fakes = {
  billing: createFakeBilling(() => runDevAction(dependencies, 'toggle-premium-renewal')),
  push: createFakePush(),
};
const dependencies: Dependencies = createDependencies({
  ...deviceAdapters,
  ...fakes,
  apiUrl,
  crashReporter: createFakeCrashReporter(),
});

// For the browser console and the screenshot script.
Object.assign(globalThis, { lapel: dependencies });

registerRootComponent(function DevRoot() {
  return (
    <View style={{ flex: 1 }}>
      <App dependencies={dependencies} />
      <DevPanel dependencies={dependencies} fakes={fakes} />
    </View>
  );
});
