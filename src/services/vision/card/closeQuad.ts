import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import { getCrossingPosition, getCrossingSine, getPointOnLine } from '../../../utils/lineFit';
import { getDirection } from '../../../utils/vector';
import { getShapeError, type CardQuad } from './cardShape';
import { findEdgePixel, type EdgeMap } from './detectEdges';
import { scoreArm, type Arm, type OpenQuad } from './findOpenQuads';
import { getSupport, scoreSide, type EdgeLine } from './lineSupport';
import type { ScoredQuad } from './scoreQuad';

/** Opposite sides converge by up to 30 degrees in a steeply oblique view. */
const MAX_OPPOSITE_SINE = 0.5;
/** Factor by which such a view changes the length of the arms. */
const MAX_FORESHORTENING = 1.65;
/** Score of a fourth side that is inferred from its corners. A line has to do better. */
const HIDDEN_SIDE_SCORE = 0.25;
/** The end of an arm is searched for within this fraction of its expected length. */
const ARM_END_RANGE = 0.22;
/** Distance from the corner at which the rounding turns an edge out of alignment. */
const ROUNDING_MM = 2;
/** Length of the edge that is examined on each side of the rounding. */
const CORNER_WINDOW_MM = 6;
/** Score lost per unit of log(1 + shape error); mild, as a side can still be relocated. */
const PROPOSAL_SHAPE_WEIGHT = 0.15;

/** A fourth side, given by the lengths in pixels at which it ends the two arms. */
type ClosingSide = { firstLengthPx: number; secondLengthPx: number; score: number };

/** Completes `openQuad` with each fitting line, and with the side that joins the arms' ends. */
export function closeQuad(openQuad: OpenQuad, lines: EdgeLine[], edges: EdgeMap): ScoredQuad[] {
  const { first, second, isBaseLong, baseScore } = openQuad;
  const hiddenSide = {
    firstLengthPx: findArmLength(openQuad, first, second, edges),
    secondLengthPx: findArmLength(openQuad, second, first, edges),
    score: HIDDEN_SIDE_SCORE,
  };
  return findVisibleSides(openQuad, lines)
    .concat(hiddenSide)
    .map(({ firstLengthPx, secondLengthPx, score }) => {
      const firstEnd = getPointOnLine(first.line, first.position + first.sign * firstLengthPx);
      const secondEnd = getPointOnLine(second.line, second.position + second.sign * secondLengthPx);
      const corners: CardQuad = isBaseLong
        ? [first.corner, second.corner, secondEnd, firstEnd]
        : [second.corner, secondEnd, firstEnd, first.corner];
      const scoreSum =
        baseScore + score + scoreArm(first, firstLengthPx) + scoreArm(second, secondLengthPx);
      return {
        corners,
        score: scoreSum / 4 - PROPOSAL_SHAPE_WEIGHT * Math.log1p(getShapeError(corners, edges)),
      };
    });
}

function findVisibleSides(
  { first, second, armLengthPx }: OpenQuad,
  lines: EdgeLine[],
): ClosingSide[] {
  const base = { origin: first.corner, direction: getDirection(first.corner, second.corner) };
  const sides: ClosingSide[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    if (Math.abs(getCrossingSine(base, line)) > MAX_OPPOSITE_SINE) continue;
    const firstLengthPx = first.sign * (getCrossingPosition(first.line, line) - first.position);
    const secondLengthPx = second.sign * (getCrossingPosition(second.line, line) - second.position);
    const lengthRatio = (firstLengthPx + secondLengthPx) / (2 * armLengthPx);
    if (!(lengthRatio > 1 / MAX_FORESHORTENING && lengthRatio < MAX_FORESHORTENING)) continue;
    const score = scoreSide(
      line,
      getCrossingPosition(line, first.line),
      getCrossingPosition(line, second.line),
    );
    if (score > HIDDEN_SIDE_SCORE) sides.push({ firstLengthPx, secondLengthPx, score });
  }
  return sides;
}

/** Returns the length in pixels at which the edge along `arm` stops and turns towards `otherArm`. */
function findArmLength(
  { armLengthPx, isBaseLong }: OpenQuad,
  arm: Arm,
  otherArm: Arm,
  edges: EdgeMap,
): number {
  const { line, sign } = arm;
  const inward = getDirection(arm.corner, otherArm.corner);
  const pxPerMm = armLengthPx / (isBaseLong ? CARD_SIZE_MM.height : CARD_SIZE_MM.width);
  const windowPx = sign * CORNER_WINDOW_MM * pxPerMm;
  const rangePx = Math.round(ARM_END_RANGE * armLengthPx);
  let bestScore = -Infinity;
  let bestLengthPx = armLengthPx;

  for (let offsetPx = -rangePx; offsetPx <= rangePx; offsetPx++) {
    const cornerPosition = arm.position + sign * (armLengthPx + offsetPx);
    const edgeEnd = cornerPosition - sign * ROUNDING_MM * pxPerMm;
    let score =
      getSupport(line, edgeEnd - windowPx, edgeEnd) -
      getSupport(line, edgeEnd, edgeEnd + windowPx) -
      Math.abs(offsetPx) / armLengthPx;
    // The fourth side's support adds at most 1.
    if (score + 1 <= bestScore) continue;
    for (let step = 0.5; step < CORNER_WINDOW_MM; step++) {
      const insetPx = (ROUNDING_MM + step) * pxPerMm;
      const x = line.origin.x + cornerPosition * line.direction.x + insetPx * inward.x;
      const y = line.origin.y + cornerPosition * line.direction.y + insetPx * inward.y;
      if (findEdgePixel(edges, x, y, inward.x, inward.y) >= 0) score += 1 / CORNER_WINDOW_MM;
    }
    if (score > bestScore) {
      bestScore = score;
      bestLengthPx = armLengthPx + offsetPx;
    }
  }
  return bestLengthPx;
}
