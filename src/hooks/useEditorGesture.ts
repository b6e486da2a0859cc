import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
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
const PAN_SLOP = 10;

export type EditorCallbacks = {
  onSelect(index: number): void;
  onMove(index: number, point: Point): void;
  /** Called for a tap that is on the photo and not on a handle. */
  onTap?(framePosition: Point, pagePosition: Point): void;
};

type Grab = { index: number; initialPoint: Point; initialTouch: Point };

/** One gesture for the whole viewport, so that the nearest handle wins where two overlap. */
export function useEditorGesture(
  { points, transform, loupe }: EditorValues,
  frameSize: Size,
  viewport: Size,
  { onSelect, onMove, onTap }: EditorCallbacks,
): ComposedGesture {
  const grab = useSharedValue<Grab | null>(null);
  const pinchCenter = useSharedValue({ x: 0, y: 0 });

  function findTouchedHandle(touch: Point): number {
    'worklet';
    return findHandleIndex(
      points.get().map((point) => convertFrameToView(point, transform.get())),
      touch,
    );
  }

  function setPoint(index: number, position: Point): void {
    'worklet';
    points.set(points.get().map((point, pointIndex) => (pointIndex === index ? position : point)));
  }

  function dragHandle({ x, y }: Point): void {
    'worklet';
    const current = grab.get();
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

  /** Ends a grab: commits the handle's position, or restores the position it was grabbed at. */
  function releaseHandle(shouldCommit: boolean): void {
    'worklet';
    const current = grab.get();
    if (!current) return;
    if (shouldCommit) scheduleOnRN(onMove, current.index, points.get()[current.index]);
    else setPoint(current.index, current.initialPoint);
    grab.set(null);
    loupe.set(null);
  }

  const handleDrag = Gesture.Pan()
    .minDistance(DRAG_SLOP)
    .onBegin(({ x, y }) => {
      const index = findTouchedHandle({ x, y });
      if (index < 0) return;
      grab.set({ index, initialPoint: points.get()[index], initialTouch: { x, y } });
      loupe.set({ index, finger: { x, y } });
      scheduleOnRN(onSelect, index);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      // The first finger of a pinch can land on a handle.
      if (numberOfTouches > 1) releaseHandle(false);
    })
    .onUpdate((event) => dragHandle(event))
    .onEnd((event, isSuccess) => {
      dragHandle(event);
      releaseHandle(isSuccess);
    })
    .onFinalize(() => releaseHandle(false));

  const photoPan = Gesture.Pan()
    .minDistance(PAN_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (grab.get()) return;
      transform.set(panView(transform.get(), { x: changeX, y: changeY }, frameSize, viewport));
    });

  // The event's own focal point is relative to the page on the web and to the view on a phone.
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (second) pinchCenter.set(interpolatePoint(first, second, 0.5));
    })
    .onChange(({ scaleChange }) => {
      transform.set(zoomView(transform.get(), scaleChange, pinchCenter.get(), frameSize, viewport));
    });

  const tap = Gesture.Tap()
    .maxDistance(PAN_SLOP)
    .maxDuration(1500)
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      if (numberOfTouches > 1) stateManager.fail();
    })
    .onEnd(({ x, y, absoluteX, absoluteY }, isSuccess) => {
      if (!isSuccess || !onTap || findTouchedHandle({ x, y }) >= 0) return;
      const point = convertViewToFrame({ x, y }, transform.get());
      const isOnPhoto = getDistance(point, clampPoint(point, frameSize)) === 0;
      if (isOnPhoto) scheduleOnRN(onTap, point, { x: absoluteX, y: absoluteY });
    });

  return Gesture.Simultaneous(handleDrag, photoPan, pinch, tap);
}
