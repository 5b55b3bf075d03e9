import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { unavailableBilling } from '@/adapters/billing';
import { createCrashReporter } from '@/adapters/crash-reporter';
import { deviceAdapters } from '@/adapters/device-adapters';
import { unavailablePush } from '@/adapters/push';
import { App } from '@/App';
import { createDependencies } from '@/dependencies';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when this app was built');

const dependencies = createDependencies({
  ...deviceAdapters,
  apiUrl,
  billing: unavailableBilling,
  crashReporter: createCrashReporter(),
  push: unavailablePush,
});

registerRootComponent(function Root() {
  return <App dependencies={dependencies} />;
});
