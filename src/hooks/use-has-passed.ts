import { focusManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** True once `deadline` has passed, or when there is none. Re-renders at that moment. */
export function useHasPassed(deadline: string | null | undefined): boolean {
  const deadlineMs = deadline ? new Date(deadline).getTime() : 0;
  const subscribe = useCallback(
    (listener: () => void) => {
      const remainingMs = deadlineMs - Date.now();
      if (remainingMs < 0) return () => undefined;
      const timer = setTimeout(listener, Math.min(remainingMs + 10, MAX_TIMEOUT_MS));
      // Timers pause in the background.
      const unsubscribe = focusManager.subscribe(listener);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribe, () => deadlineMs <= Date.now());
}
