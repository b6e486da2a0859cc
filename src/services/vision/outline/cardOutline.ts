import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { EdgePoint } from './edgePoints';

/** Covers the error of the card's corners, and its visible thickness. */
const OUTLINE_TOLERANCE_MM = 0.7;
/** A point of the outline runs within about 14 degrees of its edge. */
const MIN_OUTLINE_COSINE = 0.97;

function isOnEitherEdge(positionMm: number, normal: number, sideMm: number): boolean {
  if (normal < MIN_OUTLINE_COSINE && normal > -MIN_OUTLINE_COSINE) return false;
  const distanceMm = positionMm < sideMm / 2 ? positionMm : sideMm - positionMm;
  return distanceMm < OUTLINE_TOLERANCE_MM && distanceMm > -OUTLINE_TOLERANCE_MM;
}

export type SceneEdges = {
  /** The visible parts of the card's own outline, which must not be taken for part of a target. */
  cardOutlinePoints: EdgePoint[];
  /** Every other edge. */
  edgePoints: EdgePoint[];
};

export function separateCardOutline(points: readonly EdgePoint[]): SceneEdges {
  const edges: SceneEdges = { cardOutlinePoints: [], edgePoints: [] };
  points.forEach((point) => {
    const isOutline =
      isOnEitherEdge(point.x, point.normalX, CARD_SIZE_MM.width) ||
      isOnEitherEdge(point.y, point.normalY, CARD_SIZE_MM.height);
    (isOutline ? edges.cardOutlinePoints : edges.edgePoints).push(point);
  });
  return edges;
}
