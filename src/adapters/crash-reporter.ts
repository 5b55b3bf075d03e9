export interface CrashReporter {
  recordError(error: unknown): void;
}

export function createCrashReporter(): CrashReporter {
  return { recordError: () => undefined };
}
