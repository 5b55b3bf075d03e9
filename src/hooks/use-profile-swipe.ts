import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeDirection } from '@/utils/swipe';

const SLIDE = { duration: 180 };
/** The left edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;
/** The share of a drag that the page follows toward a side without a profile. */
const END_RESISTANCE = 0.15;

export interface ProfilePaging {
  hasPrevious: boolean;
  hasNext: boolean;
  /** The step that led to this profile: -1, 1, or 0 for the one that was opened. */
  entryStep: number;
  onStep(step: number): void;
}

/** A horizontal swipe that changes the profile. Attach it outside the photo carousel. */
export function useProfileSwipe({ hasPrevious, hasNext, entryStep, onStep }: ProfilePaging) {
  const { width } = useWindowDimensions();
  const offset = useSharedValue((entryStep * width) / 2);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  const gesture = Gesture.Pan()
    .enabled(hasPrevious || hasNext)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      const hasNeighbor = translationX < 0 ? hasNext : hasPrevious;
      offset.set(translationX * (hasNeighbor ? 1 : END_RESISTANCE));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const step = isCompleted ? getSwipeDirection(translationX, velocityX) : 0;
      if ((step > 0 && hasNext) || (step < 0 && hasPrevious)) {
        offset.set(withTiming(-step * width, SLIDE, () => scheduleOnRN(onStep, step)));
      } else {
        offset.set(withTiming(0, SLIDE));
      }
    });

  const style = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(offset.get()) / width,
    transform: [{ translateX: offset.get() }],
  }));
  return { gesture, style };
}
