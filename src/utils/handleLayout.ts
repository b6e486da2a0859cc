// All positions and lengths are view points.
import { clampValue, getDistance, type Point, type Size } from './geometry';

export const LOUPE_RADIUS = 56;
/** Gap between the touch position and the loupe's rim: half a thumb's width and a margin. */
const FINGER_CLEARANCE = 40;
const HANDLE_HIT_RADIUS = 30;
const MIN_TOUCH_TARGET = 44;

/**
 * Returns the index of the handle nearest to `touch`, or -1 when it is out of range. Two close
 * handles divide the space between them, and their range grows so that each keeps 44 points.
 */
export function findHandleIndex(handles: readonly Point[], touch: Point): number {
  'worklet';
  const distances = handles.map((handle) => getDistance(handle, touch));
  const index = distances.indexOf(Math.min(...distances));
  if (index < 0) return -1;
  const spacing = getDistance(handles[index], handles[(index + 1) % handles.length]);
  return distances[index] <= Math.max(HANDLE_HIT_RADIUS, MIN_TOUCH_TARGET - spacing / 2)
    ? index
    : -1;
}

/** Above the finger where the loupe fits, otherwise beside it; the hand covers what is below. */
export function getLoupeCenter(finger: Point, viewport: Size): Point {
  'worklet';
  const offset = LOUPE_RADIUS + FINGER_CLEARANCE;
  const fitsAbove = finger.y - offset >= LOUPE_RADIUS;
  const sideOffset = finger.x < viewport.width / 2 ? offset : -offset;
  return {
    x: clampValue(
      finger.x + (fitsAbove ? 0 : sideOffset),
      LOUPE_RADIUS,
      viewport.width - LOUPE_RADIUS,
    ),
    y: clampValue(finger.y - offset, LOUPE_RADIUS, viewport.height - LOUPE_RADIUS),
  };
}
