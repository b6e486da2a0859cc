import type { Point } from '../../../utils/geometry';
import type { Axis } from '../../../utils/vector';
import { findMaximumIndex } from '../peaks';
import {
  getGridPoint,
  MAX_SLOPE,
  RING_COUNT,
  SECTOR_COUNT,
  SECTOR_RADIANS,
  SLOPE_ANGLES,
  SLOPE_COUNT,
  STATE_COUNT,
} from './polarGrid';
import { writeEnclosedSupports } from './segmentEvidence';

/** Per unit of enclosed edge support: the silhouette is the first edge, its shadow the second. */
const ENCLOSED_EDGE_COST = 0.3;
/** Offsets the advantage of small contours, whose short segments match skin texture by chance. */
const GAIN_PER_RING = 0.003;
/** Per squared radian of turn. Bridges a stretch with no edge by a smooth arc. */
const BEND_COST = 0.6;
/** Allows the corner of a flat tip. */
const MAX_CONVEX_TURN_RADIANS = 0.75;
/** Only absorbs quantisation, so that the contour cannot follow the areola or print outwards. */
const MAX_CONCAVE_TURN_RADIANS = 0.1;

/** A path that trails the best by this many clear segments does not recover. */
const BEAM_WIDTH = 4;
const UNREACHABLE_SCORE = -Infinity;

/** A segment with less support is interpolated rather than seen. */
export const MIN_VISIBLE_SUPPORT = 0.3;

/** An open polyline from one side of the base, round the tip, to the other, in card coordinates. */
export type Contour = {
  points: Point[];
  /** The edge support of the segment that starts at each point. */
  supports: number[];
};

/** Per slope index, the slope indices that may precede it and the cost of each turn. */
const TRANSITIONS = SLOPE_ANGLES.map((angle) =>
  SLOPE_ANGLES.flatMap((previousAngle, slopeIndex) => {
    const turn = SECTOR_RADIANS + previousAngle - angle;
    if (turn < -MAX_CONCAVE_TURN_RADIANS || turn > MAX_CONVEX_TURN_RADIANS) return [];
    return { slopeIndex, cost: BEND_COST * turn * turn };
  }),
);

/** Returns the rings at which a path ends with a score within `BEAM_WIDTH` of the best. */
function selectBeamRings(scores: Float32Array): number[] {
  const ringScores = Array.from(
    { length: RING_COUNT },
    (_, ring) => scores[findMaximumIndex(scores, ring * SLOPE_COUNT, (ring + 1) * SLOPE_COUNT)],
  );
  const minScore = Math.max(...ringScores) - BEAM_WIDTH;
  return ringScores.map((_, ring) => ring).filter((ring) => ringScores[ring] >= minScore);
}

/** Viterbi beam search. Returns the final scores, and per segment its predecessor's slope index. */
function scorePaths(supports: Float32Array): { scores: Float32Array; predecessors: Uint8Array } {
  const predecessors = new Uint8Array(supports.length);
  const enclosedSupports = new Float32Array(RING_COUNT);
  const previousScores = new Float32Array(STATE_COUNT);
  const scores = new Float32Array(STATE_COUNT);

  function extendPaths(sector: number, startRing: number): void {
    const previousStart = startRing * SLOPE_COUNT;
    const maxSlope = Math.min(MAX_SLOPE, RING_COUNT - 1 - startRing);
    for (let slope = Math.max(-MAX_SLOPE, -startRing); slope <= maxSlope; slope++) {
      const transitions = TRANSITIONS[slope + MAX_SLOPE];
      let bestScore = UNREACHABLE_SCORE;
      let bestSlopeIndex = 0;
      for (let index = 0, count = transitions.length; index < count; index++) {
        const { slopeIndex, cost } = transitions[index];
        const score = previousScores[previousStart + slopeIndex] - cost;
        if (score > bestScore) {
          bestScore = score;
          bestSlopeIndex = slopeIndex;
        }
      }
      const state = (startRing + slope) * SLOPE_COUNT + slope + MAX_SLOPE;
      const segment = sector * STATE_COUNT + state;
      const middleRing = startRing + slope / 2;
      const enclosedCost = ENCLOSED_EDGE_COST * enclosedSupports[(middleRing + 0.5) | 0];
      scores[state] = bestScore + supports[segment] + GAIN_PER_RING * middleRing - enclosedCost;
      predecessors[segment] = bestSlopeIndex;
    }
  }

  for (let sector = 0; sector < SECTOR_COUNT; sector++) {
    previousScores.set(scores);
    scores.fill(UNREACHABLE_SCORE);
    writeEnclosedSupports(supports, sector, enclosedSupports);
    for (const startRing of selectBeamRings(previousScores)) extendPaths(sector, startRing);
  }
  return { scores, predecessors };
}

/** Returns the best-supported, nearly convex contour around `pole`. */
export function traceContour(segmentSupports: Float32Array, pole: Axis): Contour {
  const { scores, predecessors } = scorePaths(segmentSupports);
  const finalState = findMaximumIndex(scores);
  let ring = Math.floor(finalState / SLOPE_COUNT);
  let slopeIndex = finalState % SLOPE_COUNT;
  const contour: Contour = { points: [getGridPoint(pole, SECTOR_COUNT, ring)], supports: [] };
  for (let sector = SECTOR_COUNT - 1; sector >= 0; sector--) {
    const segment = sector * STATE_COUNT + ring * SLOPE_COUNT + slopeIndex;
    ring -= slopeIndex - MAX_SLOPE;
    slopeIndex = predecessors[segment];
    contour.points.unshift(getGridPoint(pole, sector, ring));
    contour.supports.unshift(segmentSupports[segment]);
  }
  return contour;
}
