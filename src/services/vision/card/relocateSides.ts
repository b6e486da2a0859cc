import { CARD_CORNER_RADIUS_MM } from '../../../utils/cardCalibration';
import { mapQuad, type Point } from '../../../utils/geometry';
import { applyHomography } from '../../../utils/homography';
import { getCardSide, type CardQuad, type CardSide } from './cardShape';
import { createArcProbes, createCornerProbes, measureEvidence } from './edgeEvidence';
import type { EdgeSearch } from './findEdgePoints';
import type { FrameSampler } from './frameSampler';
import { refineQuad } from './refineQuad';
import { scoreQuad, type ScoredQuad } from './scoreQuad';

/** Reaches the card's edge from a magnetic stripe or from the outline of the breast. */
const MAX_SHIFT_MM = 12;
/** Under a probe's diameter, so that no corner falls between two steps. */
const SHIFT_STEP_MM = 0.4;
/** Texture gives about this much evidence. */
const MIN_CORNER_EVIDENCE = 0.4;
/** The part of each side, from the corner, that is straight and rarely hidden with the rest. */
const STRAIGHT_START_MM = 2.8;
const STRAIGHT_END_MM = 4.8;
/** Narrow, so that a side cannot return to the stronger edge that it has left. */
const RELOCATED_SEARCH: EdgeSearch = { profileCount: 24, stepMm: 0.2, stepCount: 2 };

/** Fewer probes than for scoring, since these are measured at every step. */
const ARC_PROBES = createArcProbes(CARD_CORNER_RADIUS_MM, 5);
const STRAIGHT_PROBES = createCornerProbes(STRAIGHT_START_MM, STRAIGHT_END_MM, 3);

/**
 * Moves each side in turn to the rounded corners found along its two neighbours, where that raises
 * the score. This recovers an edge that is too hidden or too faint to have been found as a line.
 */
export function relocateSides(sampler: FrameSampler, candidate: ScoredQuad): ScoredQuad {
  let best = candidate;
  for (let index = 0; index < 4; index++) {
    const corners = relocateSide(sampler, best.corners, index);
    if (!corners) continue;
    const relocated = scoreQuad(sampler, refineQuad(sampler, corners, RELOCATED_SEARCH));
    if (relocated.score > best.score) best = relocated;
  }
  return best;
}

/** Returns null when neither end of the side that starts at corner `startIndex` moves. */
function relocateSide(
  sampler: FrameSampler,
  corners: CardQuad,
  startIndex: number,
): CardQuad | null {
  const endIndex = (startIndex + 1) % 4;
  const start = findShiftedCorner(sampler, getCardSide(corners, startIndex));
  const end = findShiftedCorner(sampler, getCardSide(corners, endIndex, -1));
  if (!start && !end) return null;
  const shiftedCorners = { [startIndex]: start, [endIndex]: end };
  return mapQuad(corners, (corner, index) => shiftedCorners[index] ?? corner);
}

/** Returns the best rounded corner on the line x = 0, or null when it is absent or at y = 0. */
function findShiftedCorner(sampler: FrameSampler, { toImage }: CardSide): Point | null {
  const stepCount = Math.round(MAX_SHIFT_MM / SHIFT_STEP_MM);
  let bestEvidence = MIN_CORNER_EVIDENCE;
  let bestStep = 0;
  // Nearest first (0, -1, 1, -2, ...): a corner that is already right then prunes the search.
  for (let step = 0; step <= stepCount && step >= -stepCount; step = step < 0 ? -step : -step - 1) {
    const shiftMm = step * SHIFT_STEP_MM;
    // A geometric mean: the arc and both sides are required, and the arc alone gives a bound.
    const arcFactor = Math.sqrt(measureEvidence(sampler, toImage, ARC_PROBES, shiftMm));
    if (arcFactor <= bestEvidence) continue;
    const straightProduct =
      measureEvidence(sampler, toImage, STRAIGHT_PROBES[0], shiftMm) *
      measureEvidence(sampler, toImage, STRAIGHT_PROBES[1], shiftMm);
    const evidence = arcFactor * straightProduct ** 0.25;
    if (evidence > bestEvidence) {
      bestEvidence = evidence;
      bestStep = step;
    }
  }
  return Math.abs(bestStep) > 1
    ? applyHomography(toImage, { x: 0, y: bestStep * SHIFT_STEP_MM })
    : null;
}
