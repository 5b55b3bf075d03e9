import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '@/utils/haptics';
import { findNearestSlot, getSlotOrigin, type SlotSize } from '@/utils/photo-grid';

export const DRAG_DELAY_MS = 250;
const SETTLE = { duration: 180 };

interface DraggableSlotProps extends PropsWithChildren {
  index: number;
  size: SlotSize;
  isEnabled: boolean;
  /** Called when the dragged slot comes over another one. */
  onHover(index: number): void;
  onDrop(index: number): void;
}

/** A slot of the photo editor that slides to its index, and follows a finger after a long press. */
export function DraggableSlot({
  index,
  size,
  isEnabled,
  onHover,
  onDrop,
  children,
}: DraggableSlotProps) {
  const origin = getSlotOrigin(size, index);
  const drag = useSharedValue<{ left: number; top: number; index: number } | null>(null);

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart(() => {
      drag.set({ ...origin, index });
      scheduleOnRN(playHaptic, 'impact');
    })
    .onChange(({ changeX, changeY }) => {
      const previous = drag.get();
      if (!previous) return;
      const left = previous.left + changeX;
      const top = previous.top + changeY;
      const hoverIndex = findNearestSlot(size, left, top);
      drag.set({ left, top, index: hoverIndex });
      if (hoverIndex !== previous.index) scheduleOnRN(onHover, hoverIndex);
    })
    .onEnd(() => {
      scheduleOnRN(onDrop, drag.get()?.index ?? index);
      drag.set(null);
    });

  const style = useAnimatedStyle(() => {
    const current = drag.get();
    return {
      left: current ? current.left : withTiming(origin.left, SETTLE),
      top: current ? current.top : withTiming(origin.top, SETTLE),
      zIndex: current ? 2 : 1,
      transform: [{ scale: withTiming(current ? 1.06 : 1, SETTLE) }],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[{ position: 'absolute', ...size }, style]}>{children}</Animated.View>
    </GestureDetector>
  );
}
