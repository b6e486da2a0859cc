import { getCardEdgeDistanceMm } from '../../../utils/cardCalibration';
import type { Point } from '../../../utils/geometry';
import { convertFromAxisCoordinates, type Axis } from '../../../utils/vector';
import type { EdgePoint } from './edgePoints';
import {
  findRodDirections,
  MAX_ROD_WIDTH_MM,
  OFFSET_STEP_MM,
  TAP_OFFSET_BIN,
} from './findRodDirections';
import { collectRodEvidence, MAX_ROD_LENGTH_MM, type RodEvidence } from './rodEvidence';

/** Narrower than an AAA cell, wider than a signature panel. */
const MIN_ROD_WIDTH_MM = 9;
/** Length over width: 3.5 for an AA cell and 4.3 for an AAA cell. */
const MIN_ROD_ASPECT = 3;
const MAX_ROD_ASPECT = 4.6;
/** A rod is extended while its sides have more than this mean support. */
const NEUTRAL_SIDE_SUPPORT = 0.25;
/** A longer lapse of support means that another object covers the lines, which are then print. */
const MAX_SCORE_DROP_MM = 2;
/** A fully supported end scores as much as this length of fully supported sides. */
const END_SCORE_MM = 18;
/** Lettering supports an end anywhere, so the support this far to either side is subtracted. */
const CLUTTER_OFFSET_MM = 4;
const INNER_CLUTTER_WEIGHT = 0.6;
const OUTER_CLUTTER_WEIGHT = 0.2;
/** Without this much support left, a stripe could end anywhere, such as at the tap. */
const MIN_END_SUPPORT = 0.15;
/** Sides that go on over this range past an end are printed lines, and count against that end. */
const OVERRUN_START_MM = 1;
const OVERRUN_END_MM = 8;
/** The stripe, the panel and the text run within this sine of the card's long edge. */
const PRINT_DIRECTION_SINE = 0.012;
const PRINT_DIRECTION_COST_MM = 20;
/** About half the score of a battery on a plain card. */
const MIN_ROD_SCORE_MM = 27;

/** A battery's silhouette in card coordinates. The origin of `axis` is its centre. */
export type Rod = { axis: Axis; lengthMm: number; widthMm: number; scoreMm: number };

type RodEnd = { positionMm: number; scoreMm: number };

/** Follows two sides from the tap, in the direction of `sign`, to the best-supported end. */
function findEnd(evidence: RodEvidence, leftBin: number, rightBin: number, sign: 1 | -1): RodEnd {
  const getSideLengthMm = (distanceMm: number): number =>
    evidence.getSideLengthMm(sign * distanceMm, leftBin, rightBin);
  const getEndSupport = (distanceMm: number): number =>
    evidence.getEndSupport(sign * distanceMm, leftBin, rightBin);

  const end = { positionMm: 0, scoreMm: -Infinity };
  let maxSideScoreMm = 0;
  for (let distanceMm = 0; distanceMm < MAX_ROD_LENGTH_MM; distanceMm++) {
    const sideScoreMm = getSideLengthMm(distanceMm) / 2 - NEUTRAL_SIDE_SUPPORT * distanceMm;
    if (sideScoreMm > maxSideScoreMm) maxSideScoreMm = sideScoreMm;
    if (sideScoreMm < maxSideScoreMm - MAX_SCORE_DROP_MM) break;

    const endSupport =
      getEndSupport(distanceMm) -
      INNER_CLUTTER_WEIGHT * getEndSupport(distanceMm - CLUTTER_OFFSET_MM) -
      OUTER_CLUTTER_WEIGHT * getEndSupport(distanceMm + CLUTTER_OFFSET_MM);
    const overrunMm =
      getSideLengthMm(distanceMm + OVERRUN_END_MM) - getSideLengthMm(distanceMm + OVERRUN_START_MM);
    const scoreMm = sideScoreMm + END_SCORE_MM * endSupport - overrunMm;
    if (endSupport >= MIN_END_SUPPORT && scoreMm > end.scoreMm) {
      end.positionMm = sign * distanceMm;
      end.scoreMm = scoreMm;
    }
  }
  return end;
}

function findRodsAlongAxis(edgePoints: readonly EdgePoint[], tapAxis: Axis): Rod[] {
  const { direction } = tapAxis;
  const evidence = collectRodEvidence(edgePoints, tapAxis);
  const directionCostMm =
    Math.abs(direction.y) < PRINT_DIRECTION_SINE ? PRINT_DIRECTION_COST_MM : 0;
  const leftBins = evidence.sideBins.filter((bin) => bin <= TAP_OFFSET_BIN + 1);
  const rightBins = evidence.sideBins.filter((bin) => bin >= TAP_OFFSET_BIN - 1);
  return leftBins.flatMap((leftBin) =>
    rightBins.flatMap((rightBin) => {
      const widthMm = (rightBin - leftBin) * OFFSET_STEP_MM;
      if (widthMm < MIN_ROD_WIDTH_MM || widthMm > MAX_ROD_WIDTH_MM) return [];
      const start = findEnd(evidence, leftBin, rightBin, -1);
      const end = findEnd(evidence, leftBin, rightBin, 1);
      const origin = convertFromAxisCoordinates(tapAxis, {
        x: (start.positionMm + end.positionMm) / 2,
        y: (leftBin - TAP_OFFSET_BIN) * OFFSET_STEP_MM + widthMm / 2,
      });
      return {
        axis: { origin, direction },
        lengthMm: end.positionMm - start.positionMm,
        widthMm,
        scoreMm: start.scoreMm + end.scoreMm - directionCostMm,
      };
    }),
  );
}

function isPlausibleRod({ axis, lengthMm, widthMm, scoreMm }: Rod): boolean {
  return (
    scoreMm >= MIN_ROD_SCORE_MM &&
    lengthMm >= MIN_ROD_ASPECT * widthMm &&
    lengthMm < Math.min(MAX_ROD_ASPECT * widthMm, MAX_ROD_LENGTH_MM) &&
    getCardEdgeDistanceMm(axis.origin) > 0
  );
}

/** Returns the best-supported rectangle of a battery's proportions that contains `tapMm`. */
export function findRod(edgePoints: readonly EdgePoint[], tapMm: Point): Rod | null {
  const rods = findRodDirections(edgePoints, tapMm)
    .flatMap((direction) => findRodsAlongAxis(edgePoints, { origin: tapMm, direction }))
    .filter(isPlausibleRod);
  return rods.sort((a, b) => b.scoreMm - a.scoreMm)[0] ?? null;
}
