// SVG path data for the marks on a photo. All positions and lengths are view points.
import { getDistance, interpolatePoint, type Point } from './geometry';

export type PathBuilder = (points: readonly Point[]) => string;

const EDGE_EXTENSION = 64;
const END_TICK_HALF_LENGTH = 30;
/** Draws nothing. An empty string would leave the previous animated path in place. */
const EMPTY_PATH = 'M0 0';

function formatPolyline(points: readonly Point[]): string {
  'worklet';
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function buildPolygonPath(points: readonly Point[]): string {
  'worklet';
  return points.length ? `${formatPolyline(points)}Z` : EMPTY_PATH;
}

/** The edges of a polygon, each continued past both of its corners. */
export function buildExtendedEdgesPath(corners: readonly Point[]): string {
  'worklet';
  return corners
    .map((start, index) => {
      const end = corners[(index + 1) % corners.length];
      const extension = EDGE_EXTENSION / Math.max(1, getDistance(start, end));
      return formatPolyline([
        interpolatePoint(start, end, -extension),
        interpolatePoint(start, end, 1 + extension),
      ]);
    })
    .join('');
}

/** A line with a perpendicular segment at each end, to lay along the target's edge. */
export function buildDimensionLinePath(ends: readonly Point[]): string {
  'worklet';
  if (ends.length === 0) return EMPTY_PATH;
  const scale = END_TICK_HALF_LENGTH / Math.max(1, getDistance(ends[0], ends[1]));
  const tickX = (ends[0].y - ends[1].y) * scale;
  const tickY = (ends[1].x - ends[0].x) * scale;
  const ticks = ends.map(({ x, y }) =>
    formatPolyline([
      { x: x - tickX, y: y - tickY },
      { x: x + tickX, y: y + tickY },
    ]),
  );
  return formatPolyline(ends) + ticks.join('');
}
