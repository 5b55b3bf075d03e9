import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

/** It has no way to attach a member's id or position, so a report carries neither. */
export interface CrashReporter {
  /** False in a build without Firebase's service files. */
  isAvailable: boolean;
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Does nothing while reporting is disabled. */
  recordError(error: unknown): void;
}

const unavailableCrashReporter: CrashReporter = {
  isAvailable: false,
  setEnabled: () => Promise.resolve(),
  recordError: () => undefined,
};

/** Collection starts disabled (see firebase.json). Reports wait on the device while it is offline. */
export function createCrashReporter(): CrashReporter {
  if (Constants.expoConfig?.extra?.hasFirebase !== true) return unavailableCrashReporter;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its native module is linked only with hasFirebase
  const firebase: typeof CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  return {
    isAvailable: true,
    async setEnabled(isEnabled) {
      // Crashlytics stores crashes while it is disabled, and would send them once it is enabled.
      if (!crashlytics.isCrashlyticsCollectionEnabled || !isEnabled) {
        await firebase.deleteUnsentReports(crashlytics);
      }
      await firebase.setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
    },
    recordError(error) {
      if (!crashlytics.isCrashlyticsCollectionEnabled) return;
      firebase.recordError(crashlytics, error instanceof Error ? error : new Error(String(error)));
    },
  };
}
