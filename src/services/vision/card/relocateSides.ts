import { CARD_CORNER_RADIUS_MM } from '../../../utils/cardCalibration';
import { getCardSide, shiftSide, type CardSide } from './cardShape';
import { createArcProbes, createCornerProbes, measureEvidence } from './edgeEvidence';
import type { FrameSampler } from './frameSampler';
import { NARROW_SEARCH, refineSide } from './refineQuad';
import { scoreQuad, type ScoredQuad } from './scoreQuad';

/** Reaches the card's edge from a magnetic stripe or from the outline of the breast. */
const MAX_SHIFT_MM = 11;
/** Under a probe's diameter, so that no corner falls between two steps. */
const SHIFT_STEP_MM = 0.5;
/** Texture gives about this much evidence. */
const MIN_CORNER_EVIDENCE = 0.4;
/** The part of each side, from the corner, that is straight and rarely hidden with the rest. */
const STRAIGHT_START_MM = 2.8;
const STRAIGHT_END_MM = 4.8;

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
    const startShiftMm = findCornerShiftMm(sampler, getCardSide(best.corners, index));
    const endShiftMm = findCornerShiftMm(sampler, getCardSide(best.corners, (index + 1) % 4, -1));
    if (Math.max(Math.abs(startShiftMm), Math.abs(endShiftMm)) <= SHIFT_STEP_MM) continue;
    const corners = shiftSide(best.corners, index, startShiftMm, endShiftMm);
    const relocated = scoreQuad(sampler, refineSide(sampler, corners, index, NARROW_SEARCH));
    if (relocated.score > best.score) best = relocated;
  }
  return best;
}

/** Returns the y of the best rounded corner on the line x = 0, or 0 when there is none. */
function findCornerShiftMm(sampler: FrameSampler, { toImage }: CardSide): number {
  const stepCount = Math.round(MAX_SHIFT_MM / SHIFT_STEP_MM);
  let bestEvidence = MIN_CORNER_EVIDENCE;
  let bestShiftMm = 0;
  // Nearest first (0, -1, 1, -2, ...): a corner that is already right then prunes the search.
  for (let step = 0; Math.abs(step) <= stepCount; step = step < 0 ? -step : -step - 1) {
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
      bestShiftMm = shiftMm;
    }
  }
  return bestShiftMm;
}
