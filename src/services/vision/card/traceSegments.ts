import type { Point } from '../../../utils/geometry';
import {
  addPoint,
  createMoments,
  fitLine,
  getPointOnLine,
  getPositionOnLine,
  type InfiniteLine,
  type PointMoments,
} from '../../../utils/infiniteLine';
import { findEdgePixel, type EdgeMap } from './detectEdges';

/** Shorter runs of aligned pixels are common in noise and texture. */
const MIN_SEGMENT_LENGTH_PX = 10;
/** Seeds lie on a grid that every segment of the minimum length crosses. */
const SEED_SPACING_PX = 6;
/** An edge is interrupted for about this length where another edge meets it. */
const MAX_GAP_PX = 4;
/** Until this many pixels are traced, the seed's gradient is a better direction than a fit. */
const REFIT_INTERVAL_PX = 4;
/** Colour step, in 8-bit levels, at which a pixel counts half: wood grain ranks below outlines. */
const HALF_WEIGHT_CONTRAST = 10;

export type Segment = {
  start: Point;
  end: Point;
  moments: PointMoments;
  /** Length in pixels, discounted for low contrast. */
  strength: number;
};

type Trace = { line: InfiniteLine; moments: PointMoments; strength: number };

/** Returns the straight runs of edge pixels. */
export function traceSegments(edges: EdgeMap): Segment[] {
  const { width, height, tangentX, tangentY } = edges;
  const visited = new Uint8Array(width * height);
  const segments: Segment[] = [];
  for (let y = 0; y < height; y++) {
    const step = y % SEED_SPACING_PX === 0 ? 1 : SEED_SPACING_PX;
    for (let index = y * width, end = index + width; index < end; index += step) {
      if (edges.contrast[index] === 0 || visited[index]) continue;
      const segment = traceSegment(edges, visited, index);
      if (segment) segments.push(segment);
    }
  }
  visited.fill(0);
  return segments;
}

function traceSegment(edges: EdgeMap, visited: Uint8Array, seedIndex: number): Segment | null {
  const x = edges.pointX[seedIndex];
  const y = edges.pointY[seedIndex];
  const directionX = edges.tangentX[seedIndex];
  const directionY = edges.tangentY[seedIndex];
  for (let step = -2; step <= 2; step += 4) {
    if (
      findEdgePixel(edges, x + step * directionX, y + step * directionY, directionX, directionY) < 0
    )
      return null;
  }
  const trace = { line: { x, y, directionX, directionY }, moments: createMoments(), strength: 0 };
  const start = extendTrace(edges, visited, trace, { x, y, directionX, directionY });
  const end = extendTrace(edges, visited, trace, {
    x,
    y,
    directionX: -directionX,
    directionY: -directionY,
  });
  const { moments, strength } = trace;
  if (moments.weight < MIN_SEGMENT_LENGTH_PX) return null;
  const line = fitLine(moments);
  return {
    start: getPointOnLine(line, getPositionOnLine(line, start)),
    end: getPointOnLine(line, getPositionOnLine(line, end)),
    moments,
    strength,
  };
}

/** Follows the edge from the origin of `ray`, refitting `trace`, and returns its last point. */
function extendTrace(edges: EdgeMap, visited: Uint8Array, trace: Trace, ray: InfiniteLine): Point {
  const last = { x: ray.x, y: ray.y };
  for (let gap = 0; gap <= MAX_GAP_PX;) {
    const { x, y, directionX, directionY } = trace.line;
    const step = directionX * ray.directionX + directionY * ray.directionY > 0 ? 1 : -1;
    const refitWeight = trace.moments.weight + REFIT_INTERVAL_PX;
    let position = getPositionOnLine(trace.line, last);
    while (gap <= MAX_GAP_PX && trace.moments.weight < refitWeight) {
      position += step;
      const index = findEdgePixel(
        edges,
        x + position * directionX,
        y + position * directionY,
        directionX,
        directionY,
      );
      gap++;
      if (index < 0 || visited[index]) continue;
      gap = 0;
      visited[index] = 1;
      last.x = edges.pointX[index];
      last.y = edges.pointY[index];
      addPoint(trace.moments, last.x, last.y, 1);
      const contrast = edges.contrast[index];
      trace.strength += contrast / (contrast + HALF_WEIGHT_CONTRAST);
    }
    if (gap === 0) trace.line = fitLine(trace.moments);
  }
  return last;
}
