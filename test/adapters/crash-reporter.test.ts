import * as firebase from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { createCrashReporter } from '@/adapters/crash-reporter';
import firebaseConfig from '../../firebase.json';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  deleteUnsentReports: jest.fn(),
  setCrashlyticsCollectionEnabled: jest.fn(),
  recordError: jest.fn(),
}));

function createReporter({ hasFirebase = true, isCrashlyticsCollectionEnabled = false } = {}) {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasFirebase = hasFirebase;
  firebase.getCrashlytics.mockReturnValue({ isCrashlyticsCollectionEnabled });
  return createCrashReporter();
}

test('the native build starts with collection disabled', () => {
  expect(firebaseConfig['react-native'].crashlytics_auto_collection_enabled).toBe(false);
});

test('a build without Firebase never calls Crashlytics', async () => {
  await createReporter({ hasFirebase: false }).setEnabled(true);
  expect(firebase.getCrashlytics).not.toHaveBeenCalled();
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with collection enabled: %s, %i errors are recorded',
  (isCrashlyticsCollectionEnabled, count) => {
    createReporter({ isCrashlyticsCollectionEnabled }).recordError(new Error('render failed'));
    expect(firebase.recordError).toHaveBeenCalledTimes(count);
  },
);

test('opting in discards the crashes from before his consent', async () => {
  await createReporter().setEnabled(true);
  expect(firebase.deleteUnsentReports).toHaveBeenCalled();
});

test('a start-up with reporting on keeps the reports that are waiting', async () => {
  await createReporter({ isCrashlyticsCollectionEnabled: true }).setEnabled(true);
  expect(firebase.deleteUnsentReports).not.toHaveBeenCalled();
});
