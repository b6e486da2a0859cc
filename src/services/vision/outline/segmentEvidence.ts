import type { Axis } from '../../../utils/vector';
import type { EdgePoint } from './edgePoints';
import {
  getRingRadiusMm,
  INNER_RADIUS_MM,
  MAX_SLOPE,
  OUTER_RADIUS_MM,
  RING_COUNT,
  RING_LOG_STEP,
  SECTOR_COUNT,
  SECTOR_RADIANS,
  SLOPE_ANGLES,
  SLOPE_COUNT,
  STATE_COUNT,
} from './polarGrid';
import type { ColorMismatch } from './targetColor';

/** An edge point supports the segments within this angle of its own direction. */
const ANGLE_TOLERANCE_RADIANS = 0.35;
/** An edge point supports the segments within this distance, or this many rings if that is more. */
const DISTANCE_TOLERANCE_MM = 0.3;
const MIN_TOLERANCE_RINGS = 1.5;
/** Edges that run closer to the radius than this are steeper than any segment. */
const MIN_RADIAL_COSINE = 0.4;
/** Colours are read this far to either side of an edge, past its blur. */
const COLOR_PROBE_MM = 0.7;
/** Favours edges that have the target's colour on the inside only, unlike print and shadows. */
const COLOR_WEIGHT = 0.7;
/** Edges closer together than this are one blurred edge. */
const MIN_EDGE_SEPARATION_MM = 0.6;
/** Steeper edges are radial print rather than a boundary that encloses the pole. */
const MAX_ENCLOSING_SLOPE = 6;

/** An edge point in the units of the grid: `sector` and `ring` are fractional. */
type PolarEdge = {
  sector: number;
  ring: number;
  angle: number;
  toleranceRings: number;
  weight: number;
};

/** Adds the edge to every segment that passes near it, with an Epanechnikov kernel. */
function addEdgeSupport(
  supports: Float32Array,
  { sector, ring, angle, toleranceRings, weight }: PolarEdge,
): void {
  const sectorStart = (sector | 0) * STATE_COUNT;
  const remainingFraction = 1 - (sector % 1);
  for (let slopeIndex = 0; slopeIndex < SLOPE_COUNT; slopeIndex++) {
    const angleError = (SLOPE_ANGLES[slopeIndex] - angle) / ANGLE_TOLERANCE_RADIANS;
    if (angleError <= -1) continue;
    if (angleError >= 1) return;
    const slopeWeight = weight * (1 - angleError * angleError);
    const endRing = ring + (slopeIndex - MAX_SLOPE) * remainingFraction;
    const limit = endRing + toleranceRings < RING_COUNT ? endRing + toleranceRings : RING_COUNT;
    for (
      let index = endRing > toleranceRings ? (endRing - toleranceRings + 1) | 0 : 0;
      index < limit;
      index++
    ) {
      const error = (index - endRing) / toleranceRings;
      supports[sectorStart + index * SLOPE_COUNT + slopeIndex] += slopeWeight * (1 - error * error);
    }
  }
}

/** Returns each segment's edge support: about 1 on a clear edge, more if the colours agree too. */
export function accumulateSegmentSupports(
  edgePoints: readonly EdgePoint[],
  getMismatch: ColorMismatch,
  { origin, direction }: Axis,
): Float32Array {
  const supports = new Float32Array(SECTOR_COUNT * STATE_COUNT);
  const edge: PolarEdge = { sector: 0, ring: 0, angle: 0, toleranceRings: 0, weight: 0 };
  const { abs, atan, atan2, log, max, sqrt } = Math;
  edgePoints.forEach((point) => {
    const x = point.x - origin.x;
    const y = point.y - origin.y;
    if (x * x + y * y > OUTER_RADIUS_MM * OUTER_RADIUS_MM) return;
    const { normalX, normalY } = point;
    const radiusMm = sqrt(x * x + y * y);
    const tangentDistanceMm = x * normalX + y * normalY;
    const radialCosine = abs(tangentDistanceMm) / radiusMm;
    if (radiusMm < INNER_RADIUS_MM || radialCosine < MIN_RADIAL_COSINE) return;
    const azimuth = atan2(y * direction.x - x * direction.y, x * direction.x + y * direction.y);
    edge.sector = azimuth / SECTOR_RADIANS + SECTOR_COUNT / 2;
    if (edge.sector < 0 || edge.sector >= SECTOR_COUNT) return;

    const outwardMm = tangentDistanceMm > 0 ? COLOR_PROBE_MM : -COLOR_PROBE_MM;
    const mismatchStep =
      getMismatch(point.x + outwardMm * normalX, point.y + outwardMm * normalY) -
      getMismatch(point.x - outwardMm * normalX, point.y - outwardMm * normalY);
    const sectorShare = (point.weightMm * radialCosine) / (radiusMm * SECTOR_RADIANS);
    edge.weight = sectorShare * (1 + COLOR_WEIGHT * mismatchStep);
    edge.ring = log(radiusMm / INNER_RADIUS_MM) / RING_LOG_STEP;
    edge.angle = atan((y * normalX - x * normalY) / tangentDistanceMm);
    edge.toleranceRings = max(
      MIN_TOLERANCE_RINGS,
      DISTANCE_TOLERANCE_MM / (radiusMm * radialCosine * RING_LOG_STEP),
    );
    addEdgeSupport(supports, edge);
  });
  return supports;
}

/** Per ring, the outermost ring whose edges are distinct from its own. */
const INNER_RINGS = Array.from({ length: RING_COUNT }, (_, ring) =>
  Math.floor(
    ring -
      Math.max(
        MIN_TOLERANCE_RINGS + 1,
        MIN_EDGE_SEPARATION_MM / (getRingRadiusMm(ring) * RING_LOG_STEP),
      ),
  ),
);

/** Writes, per ring, the support of the strongest edge of `sector` between the pole and that ring. */
export function writeEnclosedSupports(
  supports: Float32Array,
  sector: number,
  output: Float32Array,
): void {
  let strongest = 0;
  let innerRing = MAX_ENCLOSING_SLOPE / 2;
  for (let ring = 0; ring < RING_COUNT; ring++) {
    for (; innerRing <= INNER_RINGS[ring]; innerRing++) {
      // Even slopes only: their segments have a midpoint on a ring.
      for (let slope = -MAX_ENCLOSING_SLOPE; slope <= MAX_ENCLOSING_SLOPE; slope += 2) {
        const support =
          supports[
            sector * STATE_COUNT + (innerRing + slope / 2) * SLOPE_COUNT + slope + MAX_SLOPE
          ];
        if (support > strongest) strongest = support;
      }
    }
    output[ring] = strongest;
  }
}
