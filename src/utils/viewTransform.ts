import { clampValue, type Point, type Size } from './geometry';

/** view position = frame position * scale + (x, y). View units are points. */
export type ViewTransform = { scale: number; x: number; y: number };
/** An axis-aligned part of the frame, in pixels. */
export type Region = Size & { center: Point };

/** Limits of the scale, as multiples of the scale that shows the whole frame. */
const MIN_ZOOM = 0.8;
const MAX_ZOOM = 16;

export function convertFrameToView(point: Point, { scale, x, y }: ViewTransform): Point {
  'worklet';
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function convertViewToFrame(point: Point, { scale, x, y }: ViewTransform): Point {
  'worklet';
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

export function clampPoint({ x, y }: Point, bounds: Size): Point {
  'worklet';
  return { x: clampValue(x, 0, bounds.width), y: clampValue(y, 0, bounds.height) };
}

function getFitScale(content: Size, viewport: Size): number {
  'worklet';
  return Math.min(viewport.width / content.width, viewport.height / content.height);
}

/** Returns the transform of `scale` that maps `framePoint` to `viewPoint`. */
export function createAnchoredTransform(
  framePoint: Point,
  viewPoint: Point,
  scale: number,
): ViewTransform {
  'worklet';
  return { scale, x: viewPoint.x - framePoint.x * scale, y: viewPoint.y - framePoint.y * scale };
}

export function getFrameRegion({ width, height }: Size): Region {
  return { width, height, center: { x: width / 2, y: height / 2 } };
}

export function getBoundingRegion(points: readonly Point[], marginPx: number): Region {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  return {
    width: right - left + 2 * marginPx,
    height: bottom - top + 2 * marginPx,
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
  };
}

export function fitRegion(region: Region, viewport: Size): ViewTransform {
  return createAnchoredTransform(
    region.center,
    getFrameRegion(viewport).center,
    getFitScale(region, viewport),
  );
}

/** Translates by `offset`, as far as the frame still covers the viewport's centre. */
export function panView(
  { scale, x, y }: ViewTransform,
  offset: Point,
  frame: Size,
  viewport: Size,
): ViewTransform {
  'worklet';
  return {
    scale,
    x: clampValue(x + offset.x, viewport.width / 2 - frame.width * scale, viewport.width / 2),
    y: clampValue(y + offset.y, viewport.height / 2 - frame.height * scale, viewport.height / 2),
  };
}

/** Multiplies the scale by `factor`, keeping the frame fixed under the view position `anchor`. */
export function zoomView(
  transform: ViewTransform,
  factor: number,
  anchor: Point,
  frame: Size,
  viewport: Size,
): ViewTransform {
  'worklet';
  const fitScale = getFitScale(frame, viewport);
  const scale = clampValue(transform.scale * factor, fitScale * MIN_ZOOM, fitScale * MAX_ZOOM);
  const zoomed = createAnchoredTransform(convertViewToFrame(anchor, transform), anchor, scale);
  return panView(zoomed, { x: 0, y: 0 }, frame, viewport);
}
