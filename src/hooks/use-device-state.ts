import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Connectivity } from '@/adapters/connectivity';

/** Tells react-query, and everything that observes it, about the network and the foreground. */
export function useDeviceState(connectivity: Connectivity): void {
  useEffect(() => onlineManager.setEventListener(connectivity.subscribe), [connectivity]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
}
