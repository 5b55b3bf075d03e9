import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createRequiredContext } from './create-required-context';

const [OverlayCountContext, useSetOverlayCount] =
  createRequiredContext<(update: (count: number) => number) => void>('OverlayCountContext');

/** Hides the screens from screen readers while `isShown`. `aria-modal` does that on iOS only. */
export function useHideScreensBehind(isShown: boolean): void {
  const setOverlayCount = useSetOverlayCount();
  useEffect(() => {
    if (!isShown) return undefined;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isShown, setOverlayCount]);
}

export function OverlayLayers({ overlays, children }: PropsWithChildren<{ overlays: ReactNode }>) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <View
        className="flex-1"
        collapsable={false}
        importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {overlays}
    </OverlayCountContext>
  );
}
