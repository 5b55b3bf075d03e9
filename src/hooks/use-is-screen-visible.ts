import { useIsFocused } from '@react-navigation/native';
import { useIsAppCovered } from '@/context/app-cover';

/** True while the calling screen is in front and the app lock does not cover it. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isCovered = useIsAppCovered();
  return isFocused && !isCovered;
}
