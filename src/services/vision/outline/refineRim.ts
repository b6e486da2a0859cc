import {
  createCircleGrid,
  createCircleNormals,
  fitCircle,
  type Circle,
} from '../../../utils/circle';
import { getDistance, type Point } from '../../../utils/geometry';
import { getCircleSupport, getWeakestArcSupport, selectCircleInliers } from './circleSupport';
import {
  BAND_STEP_MM,
  getBandOffsetMm,
  getBandPoint,
  type BandSampler,
  type ContrastBand,
} from './contrastBand';
import type { EdgePoint } from './edgePoints';
import { findMaximumIndex, findPeakIndices } from './peaks';

const RAY_COUNT = 64;
/** Reaches a coin's edge from a first circle that lies on its shadow or inside its raised rim. */
const RIM_BAND_MM = 1.8;
/** A first circle that partly follows the shadow is off centre by up to this. */
const MAX_CENTER_SHIFT_MM = 1;
/** A peak's prominence is taken against the contrast this many columns away, past the edge's blur. */
const PROMINENCE_SPAN = 3;
/** Prominence of about this many levels is noise. */
const NOISE_PROMINENCE_LEVELS = 8;
/** The outermost circle with this share of the best circle's votes is the edge of a ring or coin. */
const MIN_OUTER_VOTE_SHARE = 0.55;
/** Scatter of the peaks of one circular edge. */
const RIM_TOLERANCE_MM = 0.15;
/** Print and lettering put a peak near a circle on fewer rays than this share. */
const MIN_INLIER_SHARE = 0.68;
/** Either of these proves a full circle. A hemispherical tip reaches about 0.75 and 0.3. */
const COMPLETE_INLIER_SHARE = 0.87;
const COMPLETE_ARC_SUPPORT = 0.42;
/** Drops the weakest peaks, which only cost time. */
const MIN_PEAK_WEIGHT = 0.07;
/** Spreads a peak's vote over the scatter of one edge. */
const ADJACENT_BIN_WEIGHT = 0.7;
/** A fit that keeps less of the first circle's support has missed an edge too soft to give peaks. */
const MIN_RETAINED_SUPPORT = 0.75;
/** Misplaced card corners make a disc oval by up to this, too much for the fit to radial peaks. */
const OVAL_TOLERANCE_MM = 0.6;

const BIN_COUNT = 2 * Math.round((RIM_BAND_MM + MAX_CENTER_SHIFT_MM) / BAND_STEP_MM) + 1;

/** An incomplete rim is a disc that partly blends into the card, or the round tip of another shape. */
export type Rim = Circle & { isComplete: boolean };

type RadialPeak = { point: Point; direction: Point; offsetMm: number; weight: number };

/** Returns the contrast peaks of every ray. Sharp edges weigh more than a shadow's soft edge. */
function findRadialPeaks(band: ContrastBand): RadialPeak[] {
  const { normals, columnCount, contrasts } = band;
  const peaks: RadialPeak[] = [];
  normals.forEach(({ direction }, row) => {
    for (let column = PROMINENCE_SPAN; column < columnCount - PROMINENCE_SPAN; column++) {
      const index = row * columnCount + column;
      const contrast = contrasts[index];
      if (contrast <= contrasts[index - 1] || contrast < contrasts[index + 1]) continue;
      const baseline =
        (contrasts[index - PROMINENCE_SPAN] + contrasts[index + PROMINENCE_SPAN]) / 2;
      const weight = (contrast - baseline) / (contrast + NOISE_PROMINENCE_LEVELS);
      if (weight < MIN_PEAK_WEIGHT) continue;
      peaks.push({
        point: getBandPoint(band, index),
        direction,
        offsetMm: getBandOffsetMm(band, index),
        weight,
      });
    }
  });
  return peaks;
}

/** Histogram of the peaks' radial offsets about a centre that is moved by `shiftMm`. */
function accumulateRadiusVotes(peaks: readonly RadialPeak[], shiftMm: Point): number[] {
  const votes: number[] = new Array(BIN_COUNT).fill(0);
  for (let index = 0; index < peaks.length; index++) {
    const { direction, offsetMm, weight } = peaks[index];
    const shiftedMm = offsetMm - shiftMm.x * direction.x - shiftMm.y * direction.y;
    const bin = (shiftedMm / BAND_STEP_MM + BIN_COUNT / 2) | 0;
    votes[bin - 1] += weight * ADJACENT_BIN_WEIGHT;
    votes[bin] += weight;
    votes[bin + 1] += weight * ADJACENT_BIN_WEIGHT;
  }
  return votes;
}

/**
 * Returns the centre shift that concentrates the votes most. A coin's edge and raised rim are
 * concentric, as are a ring's two edges, but a shadow is not.
 */
function findBestShift(peaks: readonly RadialPeak[], searchArea: Circle, stepMm: number): Point {
  const shifts = createCircleGrid(searchArea, Math.round(searchArea.radius / stepMm));
  const concentrations = shifts.map((shift) =>
    accumulateRadiusVotes(peaks, shift).reduce((sum, vote) => sum + vote * vote * vote, 0),
  );
  return shifts[findMaximumIndex(concentrations)];
}

function findOuterCircle(peaks: readonly RadialPeak[], { center, radius }: Circle): Circle {
  const coarseStepMm = 2 * BAND_STEP_MM;
  const coarseShift = findBestShift(
    peaks,
    { center: { x: 0, y: 0 }, radius: MAX_CENTER_SHIFT_MM },
    coarseStepMm,
  );
  const bestShift = findBestShift(
    peaks,
    { center: coarseShift, radius: coarseStepMm },
    BAND_STEP_MM,
  );
  const votes = accumulateRadiusVotes(peaks, bestShift);
  const minVote = MIN_OUTER_VOTE_SHARE * Math.max(...votes);
  const outerBin = Math.max(...findPeakIndices(votes).filter((bin) => votes[bin] >= minVote));
  return {
    center: { x: center.x + bestShift.x, y: center.y + bestShift.y },
    radius: radius + (outerBin - (BIN_COUNT - 1) / 2) * BAND_STEP_MM,
  };
}

/** Returns the circle through the outer radial peaks near `candidate`, and the share of rays on it. */
function fitRadialPeaks(
  sampleBand: BandSampler,
  candidate: Circle,
): { circle: Circle | null; inlierShare: number } {
  const peaks = findRadialPeaks(sampleBand(createCircleNormals(candidate, RAY_COUNT), RIM_BAND_MM));
  const points = peaks.map(({ point }) => point);
  const selectInliers = ({ center, radius }: Circle): Point[] =>
    points.filter((point) => Math.abs(getDistance(point, center) - radius) < RIM_TOLERANCE_MM);

  const firstFit = fitCircle(selectInliers(findOuterCircle(peaks, candidate)));
  const inliers = firstFit ? selectInliers(firstFit) : [];
  return { circle: fitCircle(inliers), inlierShare: inliers.length / RAY_COUNT };
}

/** Fits the disc's outer edge at the frame's resolution. Null when `candidate` is not near a disc. */
export function refineRim(
  sampleBand: BandSampler,
  edgePoints: readonly EdgePoint[],
  candidate: Circle,
): Rim | null {
  const nearbyPoints = selectCircleInliers(edgePoints, candidate, RIM_BAND_MM);
  const hasEveryArc = (circle: Circle, toleranceMm?: number): boolean =>
    getWeakestArcSupport(nearbyPoints, circle, toleranceMm) >= COMPLETE_ARC_SUPPORT;
  const { circle, inlierShare } = fitRadialPeaks(sampleBand, candidate);

  const support = circle ? getCircleSupport(nearbyPoints, circle) : 0;
  const hasLostEdge = support < MIN_RETAINED_SUPPORT * getCircleSupport(nearbyPoints, candidate);
  if (hasLostEdge && hasEveryArc(candidate)) return { ...candidate, isComplete: true };
  if (circle && (inlierShare >= COMPLETE_INLIER_SHARE || hasEveryArc(circle)))
    return { ...circle, isComplete: true };
  if (circle && inlierShare >= MIN_INLIER_SHARE) return { ...circle, isComplete: false };

  const looseFit = fitCircle(selectCircleInliers(nearbyPoints, candidate, OVAL_TOLERANCE_MM));
  return looseFit && hasEveryArc(looseFit, OVAL_TOLERANCE_MM)
    ? { ...looseFit, isComplete: false }
    : null;
}
