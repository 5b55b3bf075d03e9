import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getSwipeDirection } from '@/utils/swipe';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const AXIS_LOCK_DISTANCE = 6;
const SETTLE = { duration: 220 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

type Zoom = typeof NO_ZOOM;

interface PhotoGestureOptions {
  index: number;
  photoCount: number;
  /** Width over height of the current photo, once it has loaded. */
  aspectRatio: number | undefined;
  onIndexChange(index: number): void;
  onDismiss(): void;
}

/**
 * A pinch or double tap zooms, and a drag then pans. Without zoom, a horizontal drag changes the
 * photo and a vertical one dismisses.
 */
export function usePhotoGestures({
  index,
  photoCount,
  aspectRatio,
  onIndexChange,
  onDismiss,
}: PhotoGestureOptions) {
  const { width, height } = useWindowDimensions();
  const photoWidth = Math.min(width, height * (aspectRatio ?? Infinity));
  const photoHeight = Math.min(height, width / (aspectRatio ?? 0));
  const zoom = useSharedValue(NO_ZOOM);
  const stripOffset = useSharedValue(-index * width);
  const dismissOffset = useSharedValue(0);
  const dragMode = useSharedValue<'undecided' | 'pan' | 'page' | 'dismiss'>('undecided');

  useEffect(() => {
    zoom.set(NO_ZOOM);
    stripOffset.set(withTiming(-index * width, SETTLE));
  }, [index, width, zoom, stripOffset]);

  /** Keeps the edges of an enlarged photo outside the screen. */
  function clampZoom({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = Math.max(0, (photoWidth * scale - width) / 2);
    const maxY = Math.max(0, (photoHeight * scale - height) / 2);
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The zoom at `scale` that keeps the point under the fingers still. */
  function getZoomAround(scale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const ratio = scale / current.scale;
    return clampZoom({
      scale,
      x: (focalX - width / 2) * (1 - ratio) + current.x * ratio,
      y: (focalY - height / 2) * (1 - ratio) + current.y * ratio,
    });
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    dragMode.set('pan');
    zoom.set(getZoomAround(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const target = zoom.get().scale > 1 ? NO_ZOOM : getZoomAround(DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming(target, SETTLE));
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => dragMode.set(zoom.get().scale > 1 ? 'pan' : 'undecided'))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (
        dragMode.get() === 'undecided' &&
        Math.hypot(translationX, translationY) > AXIS_LOCK_DISTANCE
      ) {
        dragMode.set(Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'dismiss');
      }
      const { scale, x, y } = zoom.get();
      if (dragMode.get() === 'pan') zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }));
      else if (dragMode.get() === 'page') stripOffset.set(translationX - index * width);
      else if (dragMode.get() === 'dismiss') dismissOffset.set(translationY);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const step = dragMode.get() === 'page' ? getSwipeDirection(translationX, velocityX) : 0;
      const nextIndex = clamp(index + step, 0, photoCount - 1);
      stripOffset.set(withTiming(-nextIndex * width, SETTLE));
      dismissOffset.set(withTiming(0, SETTLE));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
      const isDismissed =
        dragMode.get() === 'dismiss' && getSwipeDirection(translationY, velocityY) !== 0;
      if (isDismissed) scheduleOnRN(onDismiss);
    });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: stripOffset.get() }, { translateY: dismissOffset.get() }],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(1, Math.abs(dismissOffset.get()) / (height / 2)),
  }));

  const gesture = Gesture.Simultaneous(pinch, drag, doubleTap);
  return { gesture, stripStyle, zoomStyle, backdropStyle };
}
