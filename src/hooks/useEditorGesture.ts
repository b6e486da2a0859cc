import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDistance, interpolatePoint, type Point, type Size } from '../utils/geometry';
import { findHandleIndex } from '../utils/handleLayout';
import {
  clampPoint,
  convertFrameToView,
  convertViewToFrame,
  panView,
  zoomView,
} from '../utils/viewTransform';
import type { EditorValues } from './useEditorValues';

/** Movement in points below which a touch selects a handle without moving it. */
const DRAG_SLOP = 3;
/** Movement in points that separates a tap from a pan. */
const TAP_SLOP = 8;
const { CANCELLED } = State;

export type EditorCallbacks = {
  onSelect(index: number): void;
  onMove(index: number, point: Point): void;
  /** Called for a tap that is on the photo and not on a handle. */
  onTap?(framePosition: Point, pagePosition: Point): void;
};

type HandleDrag = { index: number; initialPoint: Point; initialTouch: Point };

/** One gesture for the whole viewport, so that the nearest handle wins where two overlap. */
export function useEditorGesture(
  { points, transform, loupe }: EditorValues,
  frameSize: Size,
  viewport: Size,
  { onSelect, onMove, onTap }: EditorCallbacks,
): PanGesture {
  const drag = useSharedValue<HandleDrag | null>(null);
  const pendingTap = useSharedValue<{ framePosition: Point; pagePosition: Point } | null>(null);
  /** Distance between the first two fingers at their last move; 0 after a finger is added. */
  const pinchSpan = useSharedValue(0);

  function setPoint(index: number, position: Point): void {
    'worklet';
    points.set(points.get().map((point, pointIndex) => (pointIndex === index ? position : point)));
  }

  function dragHandle({ x, y }: Point): void {
    'worklet';
    const current = drag.get();
    if (!current) return;
    const { index, initialPoint, initialTouch } = current;
    const { scale } = transform.get();
    const position = {
      x: initialPoint.x + (x - initialTouch.x) / scale,
      y: initialPoint.y + (y - initialTouch.y) / scale,
    };
    setPoint(index, clampPoint(position, frameSize));
    loupe.set({ index, finger: { x, y } });
  }

  /** Ends a drag: commits the position of the handle, or restores its initial position. */
  function releaseHandle(shouldCommit: boolean): void {
    'worklet';
    const current = drag.get();
    if (!current) return;
    if (shouldCommit) scheduleOnRN(onMove, current.index, points.get()[current.index]);
    else setPoint(current.index, current.initialPoint);
    drag.set(null);
    loupe.set(null);
  }

  function beginTouch(touch: Point, pagePosition: Point): void {
    'worklet';
    const handles = points.get().map((point) => convertFrameToView(point, transform.get()));
    const index = findHandleIndex(handles, touch);
    const framePosition = convertViewToFrame(touch, transform.get());
    if (index >= 0) {
      drag.set({ index, initialPoint: points.get()[index], initialTouch: touch });
      loupe.set({ index, finger: touch });
      scheduleOnRN(onSelect, index);
    } else if (getDistance(framePosition, clampPoint(framePosition, frameSize)) === 0) {
      pendingTap.set({ framePosition, pagePosition });
    }
  }

  // Gesture.Pinch would map every touch a second time, and its focal point is relative to the page
  // on the web but to the view on a phone.
  function pinchPhoto(first: Point, second: Point): void {
    'worklet';
    const span = getDistance(first, second);
    const center = interpolatePoint(first, second, 0.5);
    const factor = pinchSpan.get() > 0 ? span / pinchSpan.get() : 1;
    pinchSpan.set(span);
    transform.set(zoomView(transform.get(), factor, center, frameSize, viewport));
  }

  return Gesture.Pan()
    .minDistance(DRAG_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y, absoluteX, absoluteY }) =>
      beginTouch({ x, y }, { x: absoluteX, y: absoluteY }),
    )
    .onTouchesDown(({ numberOfTouches }) => {
      if (numberOfTouches === 1) return;
      // The first finger of a pinch is neither a drag nor a tap.
      releaseHandle(false);
      pendingTap.set(null);
      pinchSpan.set(0);
    })
    .onTouchesMove(({ allTouches }) => {
      if (allTouches.length === 2) pinchPhoto(allTouches[0], allTouches[1]);
    })
    .onChange(({ x, y, changeX, changeY, translationX, translationY }) => {
      if (Math.hypot(translationX, translationY) > TAP_SLOP) pendingTap.set(null);
      if (drag.get()) dragHandle({ x, y });
      else transform.set(panView(transform.get(), { x: changeX, y: changeY }, frameSize, viewport));
    })
    .onEnd((event, isSuccess) => {
      dragHandle(event);
      releaseHandle(isSuccess);
    })
    .onFinalize(({ state }) => {
      releaseHandle(false);
      const tap = pendingTap.get();
      pendingTap.set(null);
      if (tap && onTap && state !== CANCELLED)
        scheduleOnRN(onTap, tap.framePosition, tap.pagePosition);
    });
}
