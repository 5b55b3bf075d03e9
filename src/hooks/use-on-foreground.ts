import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `callback` on mount, on return to the foreground and on regained network, while online. */
export function useOnForeground(callback: () => void): void {
  const runWhenActive = useEffectEvent(() => {
    if (focusManager.isFocused() && onlineManager.isOnline()) callback();
  });
  useEffect(() => {
    const listener = () => runWhenActive();
    listener();
    const subscriptions = [focusManager.subscribe(listener), onlineManager.subscribe(listener)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, []);
}
