import { fitCircle, type Circle } from '../../../utils/circle';
import { getCircleSupport, getWeakestArcSupport, selectCircleInliers } from './circleSupport';
import type { BandSampler } from './contrastBand';
import type { EdgePoint } from './edgePoints';
import { fitRadialPeaks, RIM_BAND_MM } from './fitRadialPeaks';

/** Print and lettering put a peak near a circle on fewer rays than this share. */
const MIN_INLIER_SHARE = 0.68;
/** Either of these proves a full circle. A hemispherical tip reaches about 0.75 and 0.3. */
const COMPLETE_INLIER_SHARE = 0.87;
const COMPLETE_ARC_SUPPORT = 0.42;
/** A fit that keeps less of the first circle's support has missed an edge too soft to give peaks. */
const MIN_RETAINED_SUPPORT = 0.75;
/** Misplaced card corners make a disc oval by up to this, too much for the fit to radial peaks. */
const OVAL_TOLERANCE_MM = 0.6;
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

  const support = circle ? getCircleSupport(nearbyPoints, circle) : 0;
  const hasLostEdge = support < MIN_RETAINED_SUPPORT * getCircleSupport(nearbyPoints, candidate);
  if (hasLostEdge && hasEveryArc(candidate)) return { ...candidate, isComplete: true };
  if (circle && (isExact || hasEveryArc(circle))) {
    return { ...circle, isComplete: true };
  }
  if (circle && inlierShare >= MIN_INLIER_SHARE) return { ...circle, isComplete: false };

  const looseFit = fitCircle(selectCircleInliers(nearbyPoints, candidate, OVAL_TOLERANCE_MM));
  return looseFit && hasEveryArc(looseFit, OVAL_TOLERANCE_MM)
    ? { ...looseFit, isComplete: false }
    : null;
}
