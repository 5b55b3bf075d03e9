import type { CrashReporter } from '@/adapters/crash-reporter';

export function createFakeCrashReporter(): CrashReporter {
  return { recordError: (error) => console.error(error) };
}
