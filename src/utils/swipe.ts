const MIN_SWIPE_DISTANCE = 90;
/** A release counts as if the finger had kept its speed for this long. */
const PROJECTION_SECONDS = 0.15;

/** 1 for a swipe left or up, -1 for one right or down, and 0 for a drag that is too short. */
export function getSwipeDirection(translation: number, velocity: number): number {
  'worklet';
  const distance = translation + velocity * PROJECTION_SECONDS;
  return Math.abs(distance) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(distance);
}
