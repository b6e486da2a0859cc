import {
  createCircleGrid,
  createCircleNormals,
  fitCircle,
  type Circle,
} from '../../../utils/circle';
import { getDistance, type Point } from '../../../utils/geometry';
import { findMaximumIndex, findPeakIndices } from '../peaks';
import {
  BAND_STEP_MM,
  getBandOffsetMm,
  getBandPoint,
  type BandSampler,
  type ContrastBand,
} from './contrastBand';

/** About one ray per millimetre of a coin's edge. */
const RAY_COUNT = 64;
/** Reaches a coin's edge from a first circle that lies on its shadow or inside its raised rim. */
export const RIM_BAND_MM = 2.2;
/** A first circle that partly follows the shadow is off centre by up to this. */
const MAX_CENTER_SHIFT_MM = 1.4;
/** A peak's prominence is taken against the contrast this many columns away, past the edge's blur. */
const PROMINENCE_SPAN = 3;
/** Prominence of about this many levels is noise. */
const NOISE_PROMINENCE_LEVELS = 8;
/** The outermost circle with this share of the best circle's votes is the edge of a ring or coin. */
const MIN_OUTER_VOTE_SHARE = 0.55;
/** Scatter of the peaks of one circular edge. */
const RIM_TOLERANCE_MM = 0.15;
/** Drops the weakest peaks, which only cost time. */
const MIN_PEAK_WEIGHT = 0.07;
/** Spreads a peak's vote over the scatter of one edge. */
const ADJACENT_BIN_WEIGHT = 0.7;

const BIN_COUNT = 2 * Math.round((RIM_BAND_MM + MAX_CENTER_SHIFT_MM) / BAND_STEP_MM) + 1;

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
export function fitRadialPeaks(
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
