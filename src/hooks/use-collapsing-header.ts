import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const DIRECTION_THRESHOLD = 24;

/** A scroll handler that collapses a header on the way down and restores it on the way up. */
export function useCollapsingHeader(
  headerHeight: number,
  onChange: (isCollapsed: boolean) => void,
) {
  const anchorOffset = useRef(0);
  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // The bounce past the end is not a scroll upward.
    const offset = Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height);
    const distance = offset - anchorOffset.current;
    if (offset > headerHeight && Math.abs(distance) < DIRECTION_THRESHOLD) return;
    anchorOffset.current = offset;
    onChange(offset > headerHeight && distance > 0);
  };
}
