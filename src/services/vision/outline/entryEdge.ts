import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import { createCircleGrid } from '../../../utils/circle';
import type { Point } from '../../../utils/geometry';
import { convertToAxisCoordinates, translatePoint, type Axis } from '../../../utils/vector';
import { sumEdgeWeightsMm, type EdgePoint } from './edgePoints';
import { getMean } from './mean';
import type { ColorMismatch } from './targetColor';
import type { Contour } from './traceContour';

/** Per millimetre, in units of colour mismatch: of two edges that skin reaches, the nearer wins. */
const PATH_LENGTH_COST = 0.3;
/** The path runs this far past the card's edge, where a skin-coloured card ends but skin does not. */
const PATH_OVERSHOOT_MM = 4;
/** The breast hides at least this length of the card's edge. */
const HIDDEN_EDGE_LENGTH_MM = 20;
/** Edge points within this distance and this cosine of the card's edge show that it is visible. */
const CARD_EDGE_TOLERANCE_MM = 0.5;
const MIN_CARD_EDGE_COSINE = 0.97;
/** The colour at the card's edge is sampled over less than the narrowest nipple's width. */
const BASE_SAMPLE_RADIUS_MM = 4;
/** Limit on the edge's visible share plus the colour mismatch there. Either alone can mislead. */
const MAX_DETACHMENT = 0.9;
/** The range of the tip's distance from the entry edge. A longer target is a battery or print. */
const MIN_TIP_DEPTH_MM = 5;
const MAX_TIP_DEPTH_MM = 32;
/** The contour's ends come at least this close to the entry edge. */
const MAX_BASE_DEPTH_MM = 7;
/** The mean support of a contour through noise or print is lower. */
const MIN_CONTOUR_SUPPORT = 0.45;
/** A contour with this mean support needs no covered edge: the breast may only touch the card. */
const CLEAR_CONTOUR_SUPPORT = 0.9;

const CARD_EDGES: readonly Axis[] = [
  { origin: { x: 0, y: 0 }, direction: { x: 1, y: 0 } },
  { origin: { x: 0, y: 0 }, direction: { x: 0, y: 1 } },
  { origin: { x: CARD_SIZE_MM.width, y: 0 }, direction: { x: -1, y: 0 } },
  { origin: { x: 0, y: CARD_SIZE_MM.height }, direction: { x: 0, y: -1 } },
];

/**
 * Returns the card edge to which the target's colour extends from `center`, as the inward normal
 * that starts on that edge and passes through `center`.
 */
export function findEntryEdge(getMismatch: ColorMismatch, center: Point): Axis {
  const candidates = CARD_EDGES.map((edge) => {
    const { direction } = edge;
    const depthMm = convertToAxisCoordinates(edge, center).x;
    let cost = PATH_LENGTH_COST * depthMm;
    for (let distanceMm = 0; distanceMm < depthMm + PATH_OVERSHOOT_MM; distanceMm++) {
      const { x, y } = translatePoint(center, direction, -distanceMm);
      cost += getMismatch(x, y);
    }
    return { origin: translatePoint(center, direction, -depthMm), direction, cost };
  });
  return candidates.sort((a, b) => a.cost - b.cost)[0];
}

/** True when something of the target's colour covers the card's edge at the origin of `entryEdge`. */
function isEdgeCovered(
  edgePoints: readonly EdgePoint[],
  getMismatch: ColorMismatch,
  { origin, direction }: Axis,
): boolean {
  const visiblePoints = edgePoints.filter((point) => {
    const x = point.x - origin.x;
    const y = point.y - origin.y;
    return (
      Math.abs(x * direction.x + y * direction.y) < CARD_EDGE_TOLERANCE_MM &&
      Math.hypot(x, y) < HIDDEN_EDGE_LENGTH_MM / 2 &&
      Math.abs(point.normalX * direction.x + point.normalY * direction.y) > MIN_CARD_EDGE_COSINE
    );
  });
  const visibleShare = sumEdgeWeightsMm(visiblePoints) / HIDDEN_EDGE_LENGTH_MM;
  const samples = createCircleGrid(
    { center: origin, radius: BASE_SAMPLE_RADIUS_MM },
    BASE_SAMPLE_RADIUS_MM,
  );
  return visibleShare + getMean(samples.map(({ x, y }) => getMismatch(x, y))) < MAX_DETACHMENT;
}

/** True when `contour` is the silhouette of something that reaches over `entryEdge` onto the card. */
export function isAttached(
  contour: Contour,
  entryEdge: Axis,
  edgePoints: readonly EdgePoint[],
  getMismatch: ColorMismatch,
): boolean {
  const depthsMm = contour.points.map((point) => convertToAxisCoordinates(entryEdge, point).x);
  const tipDepthMm = Math.max(...depthsMm);
  if (tipDepthMm < MIN_TIP_DEPTH_MM || tipDepthMm > MAX_TIP_DEPTH_MM) return false;
  if (Math.min(...depthsMm) > MAX_BASE_DEPTH_MM) return false;

  const support = getMean(contour.supports);
  return (
    support >= CLEAR_CONTOUR_SUPPORT ||
    (support >= MIN_CONTOUR_SUPPORT && isEdgeCovered(edgePoints, getMismatch, entryEdge))
  );
}
