import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import { createCircleGrid } from '../../../utils/circle';
import { getDistance, type Point } from '../../../utils/geometry';
import { getMean } from '../../../utils/statistics';
import { convertToAxisCoordinates, translatePoint, type Axis } from '../../../utils/vector';
import { sumEdgeWeightsMm, type EdgePoint } from './edgePoints';
import type { ColorMismatch } from './targetColor';

/** Per millimetre, in units of colour mismatch: of two edges that skin reaches, the nearer wins. */
const PATH_LENGTH_COST = 0.3;
/** The path runs this far past the card's edge, where a skin-coloured card ends but skin does not. */
const PATH_OVERSHOOT_MM = 4;
/** The breast hides at least this length of the card's edge. */
const HIDDEN_EDGE_LENGTH_MM = 20;
/** The colour at the card's edge is sampled over less than the narrowest nipple's width. */
const BASE_SAMPLE_RADIUS_MM = 4;
/** Limit on the edge's visible share plus the colour mismatch there. Either alone can mislead. */
const MAX_DETACHMENT = 0.9;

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
export function isEdgeCovered(
  cardOutlinePoints: readonly EdgePoint[],
  getMismatch: ColorMismatch,
  entryEdge: Axis,
): boolean {
  const center = entryEdge.origin;
  const visiblePoints = cardOutlinePoints.filter(
    (point) => getDistance(point, center) < HIDDEN_EDGE_LENGTH_MM / 2,
  );
  const visibleShare = sumEdgeWeightsMm(visiblePoints) / HIDDEN_EDGE_LENGTH_MM;
  const samples = createCircleGrid(
    { center, radius: BASE_SAMPLE_RADIUS_MM },
    BASE_SAMPLE_RADIUS_MM,
  );
  return visibleShare + getMean(samples.map(({ x, y }) => getMismatch(x, y))) < MAX_DETACHMENT;
}
