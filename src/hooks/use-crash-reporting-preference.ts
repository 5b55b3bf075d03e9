import { useEffect } from 'react';
import { useDependencies } from '@/context/dependencies';
import { useAppSelector } from './use-store';

/** Applies the member's choice to the crash reporter, at start-up and on each change. */
export function useCrashReportingPreference(): void {
  const { crashReporter } = useDependencies();
  const isEnabled = useAppSelector((state) => state.preferences.isCrashReportingEnabled);
  useEffect(() => void crashReporter.setEnabled(isEnabled), [crashReporter, isEnabled]);
}
