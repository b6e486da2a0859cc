import type { Line, Point } from '../../../utils/geometry';
import {
  addPoint,
  createMoments,
  fitLine,
  getPointOnLine,
  type PointMoments,
} from '../../../utils/lineFit';
import { convertToAxisCoordinates, type Axis } from '../../../utils/vector';
import { findEdgePixel, type EdgeMap } from './detectEdges';

/** Shorter runs of aligned pixels are common in noise and texture. */
const MIN_SEGMENT_LENGTH_PX = 6;
/** Seeds lie on a grid that every segment of the minimum length crosses. */
const SEED_SPACING_PX = 4;
/** A seed needs aligned pixels this far away on both sides, which rejects most noise cheaply. */
const SEED_RADIUS_PX = 2;
/** An edge is interrupted for about this length where another edge meets it. */
const MAX_GAP_PX = 4;
/** Over fewer pixels, the seed's gradient gives a better direction than a fit. */
const REFIT_INTERVAL_PX = 4;
/** Contrast at which a pixel counts half: wood grain ranks below outlines. */
const HALF_WEIGHT_CONTRAST = 20;

export type Segment = {
  line: Axis;
  ends: Line;
  /** Each edge pixel has a weight of 1. */
  moments: PointMoments;
  /** Number of edge pixels, discounted for low contrast. */
  score: number;
};

type Trace = Omit<Segment, 'ends'> & { seed: Axis };

/** Returns the straight runs of edge pixels. */
export function traceSegments(edges: EdgeMap): Segment[] {
  const { width, height, contrast } = edges;
  const visited = new Uint8Array(width * height);
  const segments: Segment[] = [];
  for (let y = 0; y < height; y++) {
    const step = y % SEED_SPACING_PX === 0 ? 1 : SEED_SPACING_PX;
    for (let index = y * width, end = index + width; index < end; index += step) {
      if (contrast[index] === 0 || visited[index] || !isSeed(edges, index)) continue;
      const segment = traceSegment(edges, visited, index);
      if (segment) segments.push(segment);
    }
  }
  visited.fill(0);
  return segments;
}

function isSeed(edges: EdgeMap, index: number): boolean {
  const tangentX = edges.tangentX[index];
  const tangentY = edges.tangentY[index];
  for (let offset = -SEED_RADIUS_PX; offset <= SEED_RADIUS_PX; offset += 2 * SEED_RADIUS_PX) {
    const x = edges.pointX[index] + offset * tangentX;
    const y = edges.pointY[index] + offset * tangentY;
    if (findEdgePixel(edges, x, y, tangentX, tangentY) < 0) return false;
  }
  return true;
}

function traceSegment(edges: EdgeMap, visited: Uint8Array, seedIndex: number): Segment | null {
  const seed = {
    origin: { x: edges.pointX[seedIndex], y: edges.pointY[seedIndex] },
    direction: { x: edges.tangentX[seedIndex], y: edges.tangentY[seedIndex] },
  };
  const trace = { seed, line: seed, moments: createMoments(), score: 0 };
  const start = extendTrace(edges, visited, trace, 1);
  const end = extendTrace(edges, visited, trace, -1);
  const { moments, score } = trace;
  if (moments.weight < MIN_SEGMENT_LENGTH_PX) return null;

  const line = fitLine(moments);
  const projectPoint = (point: Point): Point =>
    getPointOnLine(line, convertToAxisCoordinates(line, point).x);
  return { line, ends: [projectPoint(start), projectPoint(end)], moments, score };
}

/** Follows the edge along `sign` times the seed's direction, updating `trace`; returns its end. */
function extendTrace(edges: EdgeMap, visited: Uint8Array, trace: Trace, sign: number): Point {
  const { seed, moments } = trace;
  const end = { x: seed.origin.x, y: seed.origin.y };
  let gapPx = 0;
  while (gapPx <= MAX_GAP_PX) {
    const { origin, direction } = trace.line;
    const step = direction.x * seed.direction.x + direction.y * seed.direction.y > 0 ? sign : -sign;
    const refitWeight = moments.weight + REFIT_INTERVAL_PX;
    let position = convertToAxisCoordinates(trace.line, end).x;
    while (gapPx <= MAX_GAP_PX && moments.weight < refitWeight) {
      position += step;
      gapPx++;
      const x = origin.x + position * direction.x;
      const y = origin.y + position * direction.y;
      const index = findEdgePixel(edges, x, y, direction.x, direction.y);
      if (index < 0 || visited[index]) continue;
      gapPx = 0;
      visited[index] = 1;
      end.x = edges.pointX[index];
      end.y = edges.pointY[index];
      addPoint(moments, end.x, end.y, 1);
      trace.score += edges.contrast[index] / (edges.contrast[index] + HALF_WEIGHT_CONTRAST);
    }
    if (gapPx === 0) trace.line = fitLine(moments);
  }
  return end;
}
