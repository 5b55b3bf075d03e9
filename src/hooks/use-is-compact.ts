import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 360;

/** True on the narrowest phones. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width < COMPACT_WIDTH;
}
