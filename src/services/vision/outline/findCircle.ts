import { getCardEdgeDistanceMm } from '../../../utils/cardCalibration';
import { fitCircle, type Circle } from '../../../utils/circle';
import { getDistance, type Point } from '../../../utils/geometry';
import { MAX_PHOTO_DIAMETER_MM, MIN_PHOTO_DIAMETER_MM } from '../../../utils/measureDiameter';
import { findMaximumIndex } from '../peaks';
import { getCircleSupport, selectCircleInliers } from './circleSupport';
import type { EdgePoint } from './edgePoints';

const MIN_RADIUS_MM = MIN_PHOTO_DIAMETER_MM / 2;
const MAX_RADIUS_MM = MAX_PHOTO_DIAMETER_MM / 2;
/** Matches the scatter of the votes that noise in the edge normals causes. */
const CELL_SIZE_MM = 0.8;
/** A tap on the rim counts as a tap on the disc. */
const TAP_TOLERANCE_MM = 0.5;
/** Enough for a coin's edge, its raised rim and its shadow. */
const CANDIDATE_COUNT = 3;
/** Inlier distances of the successive refits. */
const FIT_TOLERANCES_MM = [0.9, 0.5, 0.3];
/** The weighted fraction of the circumference that must lie on edges. */
const MIN_CIRCLE_SUPPORT = 0.38;
/** A larger circle with this share of the best support wins: it is a ring's or a coin's outer edge. */
const MIN_OUTER_SUPPORT_SHARE = 0.75;
/** A coin's top face can appear this far past the card's edge. */
const MAX_DISC_OVERHANG_MM = 1;

const GRID_SIZE = 2 * Math.ceil((MAX_RADIUS_MM + TAP_TOLERANCE_MM) / CELL_SIZE_MM) + 1;
const LAYER_SIZE = GRID_SIZE * GRID_SIZE;
const LAYER_COUNT = Math.floor((MAX_RADIUS_MM - MIN_RADIUS_MM) / CELL_SIZE_MM) + 1;

type Candidate = Circle & { support: number };

/** Hough transform over centre and radius, restricted to the circles that contain `tapMm`. */
function accumulateVotes(edgePoints: readonly EdgePoint[], tapMm: Point): Float32Array {
  const votes = new Float32Array(LAYER_COUNT * LAYER_SIZE);
  edgePoints.forEach(({ x, y, normalX, normalY, weightMm }) => {
    const offsetX = x - tapMm.x;
    const offsetY = y - tapMm.y;
    const sign = offsetX * normalX + offsetY * normalY > 0 ? -1 : 1;
    for (let layer = LAYER_COUNT - 1; layer >= 0; layer--) {
      const radius = MIN_RADIUS_MM + layer * CELL_SIZE_MM;
      const centerX = offsetX + sign * radius * normalX;
      const centerY = offsetY + sign * radius * normalY;
      const limit = radius + TAP_TOLERANCE_MM;
      if (centerX * centerX + centerY * centerY > limit * limit) break;
      const column = (centerX / CELL_SIZE_MM + GRID_SIZE / 2) | 0;
      const row = (centerY / CELL_SIZE_MM + GRID_SIZE / 2) | 0;
      votes[layer * LAYER_SIZE + row * GRID_SIZE + column] += weightMm;
    }
  });
  return votes;
}

function getLayerPeak(votes: Float32Array, layer: number, tapMm: Point): Candidate {
  const index = findMaximumIndex(votes, layer * LAYER_SIZE, (layer + 1) * LAYER_SIZE);
  const getOffsetMm = (cell: number): number =>
    ((cell % GRID_SIZE) - (GRID_SIZE - 1) / 2) * CELL_SIZE_MM;
  const radius = MIN_RADIUS_MM + layer * CELL_SIZE_MM;
  return {
    center: {
      x: tapMm.x + getOffsetMm(index),
      y: tapMm.y + getOffsetMm(Math.floor(index / GRID_SIZE)),
    },
    radius,
    // Votes grow with the circumference, but scatter more with the radius.
    support: votes[index] / Math.sqrt(radius),
  };
}

function refitCandidate(edgePoints: readonly EdgePoint[], initial: Circle): Candidate {
  const nearbyPoints = selectCircleInliers(edgePoints, initial, 2 * CELL_SIZE_MM);
  const { center, radius } = FIT_TOLERANCES_MM.reduce(
    (circle, toleranceMm) =>
      fitCircle(selectCircleInliers(nearbyPoints, circle, toleranceMm)) ?? circle,
    initial,
  );
  return { center, radius, support: getCircleSupport(nearbyPoints, { center, radius }) };
}

/** Returns the largest well-supported circle that contains `tapMm` and lies on the card. */
export function findCircle(edgePoints: readonly EdgePoint[], tapMm: Point): Circle | null {
  const votes = accumulateVotes(edgePoints, tapMm);
  const candidates = Array.from({ length: LAYER_COUNT }, (_, layer) =>
    getLayerPeak(votes, layer, tapMm),
  )
    .sort((a, b) => b.support - a.support)
    .slice(0, CANDIDATE_COUNT)
    .map((peak) => refitCandidate(edgePoints, peak))
    .filter(
      ({ center, radius, support }) =>
        support >= MIN_CIRCLE_SUPPORT &&
        getDistance(center, tapMm) <= radius + TAP_TOLERANCE_MM &&
        getCardEdgeDistanceMm(center) >= radius - MAX_DISC_OVERHANG_MM,
    );
  const minSupport =
    MIN_OUTER_SUPPORT_SHARE * Math.max(...candidates.map(({ support }) => support));
  return (
    candidates.sort((a, b) => b.radius - a.radius).find(({ support }) => support >= minSupport) ??
    null
  );
}
