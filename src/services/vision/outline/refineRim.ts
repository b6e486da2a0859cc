import { fitCircle, type Circle } from '../../../utils/circle';
import { getWeakestArcSupport, selectCircleInliers } from './circleSupport';
import type { BandSampler } from './contrastBand';
import type { EdgePoint } from './edgePoints';
import { fitRadialPeaks, RIM_BAND_MM } from './fitRadialPeaks';

/** Print and lettering put a peak near a circle on fewer rays than this share. */
const MIN_INLIER_SHARE = 0.68;
/** Either of these proves a full circle. A hemispherical tip reaches about 0.75 and 0.3. */
const COMPLETE_INLIER_SHARE = 0.87;
const COMPLETE_ARC_SUPPORT = 0.42;
/** Covers an edge too soft to give radial peaks, and a disc that misplaced corners make oval. */
const OVAL_TOLERANCE_MM = 0.6;
/** A fit this far inside a circle with this support has taken a coin's raised rim for its soft edge. */
const MIN_RIM_WIDTH_MM = 0.3;
const OUTER_EDGE_ARC_SUPPORT = 0.55;
/** Lettering and skin texture form rough circles up to this size, so a smaller disc must be exact. */
const MAX_LETTER_RADIUS_MM = 5;

/** An incomplete rim is a disc that partly blends into the card, or the round tip of another shape. */
export type Rim = Circle & { isComplete: boolean };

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
  const isExact = inlierShare >= COMPLETE_INLIER_SHARE;
  if (candidate.radius < MAX_LETTER_RADIUS_MM && !isExact) return null;

  if (circle && (isExact || hasEveryArc(circle))) {
    const isInnerRim =
      candidate.radius - circle.radius > MIN_RIM_WIDTH_MM &&
      getWeakestArcSupport(nearbyPoints, candidate) >= OUTER_EDGE_ARC_SUPPORT;
    return { ...(isInnerRim ? candidate : circle), isComplete: true };
  }
  if (circle && inlierShare >= MIN_INLIER_SHARE) return { ...circle, isComplete: false };

  const looseFit = fitCircle(selectCircleInliers(nearbyPoints, candidate, OVAL_TOLERANCE_MM));
  return looseFit && hasEveryArc(looseFit, OVAL_TOLERANCE_MM)
    ? { ...looseFit, isComplete: false }
    : null;
}
