import { getPercentile, getMean } from '../../../utils/statistics';
import { convertToAxisCoordinates, type Axis } from '../../../utils/vector';
import type { Contour } from './traceContour';

/** The range of the tip's distance from the entry edge. A longer target is a battery or print. */
const MIN_TIP_DEPTH_MM = 4;
const MAX_TIP_DEPTH_MM = 32;
/** The contour runs back to this share of the tip's depth, unlike a loop around a highlight. */
const MAX_BASE_DEPTH_SHARE = 0.5;
/** Mean support of the middle third. The magnetic stripe has two flanks but no tip. */
const MIN_TIP_SUPPORT = 0.35;
/** The mean support of a contour through noise or print is lower. */
const MIN_CONTOUR_SUPPORT = 0.45;
/** A breast may only touch the card's edge. This share of the contour must then be this clear. */
const MIN_CLEAR_SHARE = 0.7;
const CLEAR_SUPPORT = 0.7;
/** It must then also come this close to the edge, which a coin or battery on the card rarely does. */
const MAX_UNCOVERED_BASE_DEPTH_MM = 2;

/** True when `contour` can be the silhouette of a nipple that enters the card over `entryEdge`. */
export function isPlausibleContour(
  { points, supports }: Contour,
  entryEdge: Axis,
  isEdgeCovered: boolean,
): boolean {
  const depthsMm = points.map((point) => convertToAxisCoordinates(entryEdge, point).x);
  const tipDepthMm = Math.max(...depthsMm);
  if (tipDepthMm < MIN_TIP_DEPTH_MM || tipDepthMm > MAX_TIP_DEPTH_MM) return false;
  const baseDepthMm = Math.min(...depthsMm);
  if (baseDepthMm > MAX_BASE_DEPTH_SHARE * tipDepthMm) return false;

  const flankCount = Math.round(supports.length / 3);
  if (getMean(supports.slice(flankCount, -flankCount)) < MIN_TIP_SUPPORT) return false;
  return isEdgeCovered
    ? getMean(supports) >= MIN_CONTOUR_SUPPORT
    : baseDepthMm <= MAX_UNCOVERED_BASE_DEPTH_MM &&
        getPercentile(supports, 1 - MIN_CLEAR_SHARE) >= CLEAR_SUPPORT;
}
