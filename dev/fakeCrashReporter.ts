import type { CrashReporter } from '@/adapters/crash-reporter';

/** Prints what the real reporter would send. */
export function createFakeCrashReporter(): CrashReporter {
  let isReporting = false;
  return {
    isAvailable: true,
    async setEnabled(isEnabled) {
      isReporting = isEnabled;
    },
    recordError(error) {
      if (isReporting) console.error('Crash report:', error);
    },
  };
}
