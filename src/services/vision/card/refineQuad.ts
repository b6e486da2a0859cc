import { addPoint, createMoments, fitLine } from '../../../utils/lineFit';
import { convertToAxisCoordinates, getDirection, type Axis } from '../../../utils/vector';
import { getCardSide, shiftSide, type CardQuad } from './cardShape';
import { findEdgePoints, type EdgePoint, type EdgeSearch } from './findEdgePoints';
import type { FrameSampler } from './frameSampler';

/** Covers the error of a line from a reduced image, and stops short of a magnetic stripe. */
export const PROPOSAL_SEARCH: EdgeSearch = { profileCount: 24, stepMm: 0.3, stepCount: 5 };
/** Keeps a side that was moved from returning to the stronger edge that it has left. */
export const NARROW_SEARCH: EdgeSearch = { profileCount: 24, stepMm: 0.2, stepCount: 2 };
/** Dense and narrow, for sides that are already on the right edge. */
export const FINAL_SEARCH: EdgeSearch = { profileCount: 80, stepMm: 0.15, stepCount: 5 };

/** Fraction of the votes that a line loses per millimetre moved, so that a hidden side stays. */
const SHIFT_COST_PER_MM = 0.02;
/** Share of a vote that goes to the two adjacent offsets, since real edges are slightly bent. */
const ADJACENT_VOTE = 0.8;
/** Points further from the line, in search steps, belong to another edge. */
const INLIER_DISTANCE_STEPS = 1.5;
/** The fit starts within a step of the edge and converges quickly. */
const FIT_ITERATION_COUNT = 3;
/** A line needs more inlier weight than one point can have. */
const MIN_INLIER_WEIGHT = 1.5;

/** Moves each side to the straight edge near it in the full-resolution frame. */
export function refineQuad(sampler: FrameSampler, corners: CardQuad, search: EdgeSearch): CardQuad {
  return corners.reduce(
    (refined, _, index) => refineSide(sampler, refined, index, search),
    corners,
  );
}

/** The same for the one side that starts at corner `index`. */
export function refineSide(
  sampler: FrameSampler,
  corners: CardQuad,
  index: number,
  search: EdgeSearch,
): CardQuad {
  const side = getCardSide(corners, index);
  const points = findEdgePoints(sampler, side, search);
  let line = findDominantLine(points, side.lengthMm, search);
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    line = fitInliers(points, line, INLIER_DISTANCE_STEPS * search.stepMm);
  }
  const slope = line.direction.y / line.direction.x;
  const startShiftMm = line.origin.y - slope * line.origin.x;
  return shiftSide(corners, index, startShiftMm, startShiftMm + slope * side.lengthMm);
}

/** Hough transform over the side's offset at its middle and its rise to one end, both in steps. */
function findDominantLine(
  points: EdgePoint[],
  lengthMm: number,
  { profileCount, stepMm, stepCount }: EdgeSearch,
): Axis {
  const centerBin = stepCount + 2;
  const votes = new Float32Array(2 * centerBin + 1);
  let best = { score: -Infinity, rise: 0, offset: 0 };
  for (let rise = -stepCount; rise <= stepCount; rise++) {
    votes.fill(0);
    for (let index = 0; index < points.length; index++) {
      const { x, y, weight } = points[index];
      const position = centerBin + 0.5 + y / stepMm - rise * ((2 * x) / lengthMm - 1);
      const bin = position | 0;
      if (bin < 1 || bin >= 2 * centerBin) continue;
      votes[bin - 1] += weight * ADJACENT_VOTE * (bin + 1 - position);
      votes[bin] += weight;
      votes[bin + 1] += weight * ADJACENT_VOTE * (position - bin);
    }
    for (let offset = -stepCount; offset <= stepCount; offset++) {
      const shiftMm = stepMm * (Math.abs(rise) + Math.abs(offset));
      const score = votes[centerBin + offset] / profileCount - SHIFT_COST_PER_MM * shiftMm;
      if (score > best.score) best = { score, rise, offset };
    }
  }
  const origin = { x: 0, y: (best.offset - best.rise) * stepMm };
  return {
    origin,
    direction: getDirection(origin, { x: lengthMm, y: (best.offset + best.rise) * stepMm }),
  };
}

/** One iteration of reweighted least squares with Tukey's biweight. */
function fitInliers(points: EdgePoint[], line: Axis, maxDistanceMm: number): Axis {
  const moments = createMoments();
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const residual = convertToAxisCoordinates(line, point).y / maxDistanceMm;
    const closeness = 1 - residual * residual;
    if (closeness > 0) addPoint(moments, point.x, point.y, point.weight * closeness * closeness);
  }
  return moments.weight >= MIN_INLIER_WEIGHT ? fitLine(moments) : line;
}
