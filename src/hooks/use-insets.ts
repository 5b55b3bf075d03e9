import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 62;
const MIN_EDGE_GAP = 12;

/** The gap between the screen's bottom edge and a footer or the tab bar. */
export function useBottomGap(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_EDGE_GAP);
}

/** The bottom padding that lets scrolling content clear the home bar and, in a tab, the tab bar. */
export function useScrollBottomPadding(): number {
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return useBottomGap() + 16 + (isInTab ? TAB_BAR_HEIGHT : 0);
}
