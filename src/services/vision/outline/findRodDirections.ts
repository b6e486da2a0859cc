import type { Point } from '../../../utils/geometry';
import { createDirection } from '../../../utils/vector';
import { findMaximumIndex, findPeakIndices, interpolatePeak } from '../peaks';
import type { EdgePoint } from './edgePoints';
import { PATCH_STEP_MM } from './patch';

/** The apparent width of an AA cell seen obliquely from close by. */
export const MAX_ROD_WIDTH_MM = 18;
/** One patch cell, the finest spacing of two edges. */
export const OFFSET_STEP_MM = PATCH_STEP_MM;
/** Lines are binned by their signed distance from the tap; this bin passes through the tap. */
export const TAP_OFFSET_BIN = Math.ceil(MAX_ROD_WIDTH_MM / OFFSET_STEP_MM);
export const OFFSET_BIN_COUNT = 2 * TAP_OFFSET_BIN + 1;

/** One bin per degree. */
const ANGLE_COUNT = 180;
/** An edge point votes this many degrees to either side of its own direction, which is noisy. */
const VOTE_SPREAD_DEGREES = 4;
/** Limits the votes of the card's long printed lines to about a battery's length. */
const VOTE_RADIUS_MM = 28;
/** Enough for the battery, the card's lines of print and a striped pattern. */
const DIRECTION_COUNT = 3;

function getLineDirection(angleBin: number): Point {
  return createDirection((angleBin * Math.PI) / ANGLE_COUNT);
}

const DIRECTIONS = Array.from({ length: ANGLE_COUNT }, (_, bin) => getLineDirection(bin));

/** Hough transform over angle and distance from the tap. */
function accumulateLineVotes(edgePoints: readonly EdgePoint[], tapMm: Point): Float32Array {
  const votes = new Float32Array(ANGLE_COUNT * OFFSET_BIN_COUNT);
  edgePoints.forEach((point) => {
    const x = point.x - tapMm.x;
    const y = point.y - tapMm.y;
    if (x * x + y * y > VOTE_RADIUS_MM * VOTE_RADIUS_MM) return;
    const nearestBin = Math.round(
      (Math.atan2(point.normalX, -point.normalY) / Math.PI + 2) * ANGLE_COUNT,
    );
    for (let step = -VOTE_SPREAD_DEGREES; step <= VOTE_SPREAD_DEGREES; step++) {
      const angleBin = (nearestBin + step) % ANGLE_COUNT;
      const direction = DIRECTIONS[angleBin];
      const offset = (y * direction.x - x * direction.y) / OFFSET_STEP_MM + TAP_OFFSET_BIN;
      if (offset < 0 || offset >= OFFSET_BIN_COUNT - 1) continue;
      const index = angleBin * OFFSET_BIN_COUNT + (offset | 0);
      votes[index] += point.weightMm;
      votes[index + 1] += point.weightMm;
    }
  });
  return votes;
}

/** Returns the directions along which strong straight edges run on both sides of the tap. */
export function findRodDirections(edgePoints: readonly EdgePoint[], tapMm: Point): Point[] {
  const votes = accumulateLineVotes(edgePoints, tapMm);
  const getBestVote = (start: number): number =>
    votes[findMaximumIndex(votes, start, start + TAP_OFFSET_BIN + 1)];
  const scores = DIRECTIONS.map(
    (_, bin) =>
      getBestVote(bin * OFFSET_BIN_COUNT) * getBestVote(bin * OFFSET_BIN_COUNT + TAP_OFFSET_BIN),
  );
  const getScore = (bin: number): number => scores[(bin + ANGLE_COUNT) % ANGLE_COUNT];
  return findPeakIndices(scores)
    .slice(0, DIRECTION_COUNT)
    .map((bin) =>
      getLineDirection(bin + interpolatePeak(getScore(bin - 1), getScore(bin), getScore(bin + 1))),
    );
}
