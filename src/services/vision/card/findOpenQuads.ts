import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { Point, Size } from '../../../utils/geometry';
import { getCrossingPosition, getCrossingSine, getPointOnLine } from '../../../utils/lineFit';
import { MIN_AREA_FRACTION } from './cardShape';
import { getSupport, isContinuous, scoreSide, type EdgeLine } from './lineSupport';
import { getMeanSidePx } from './reduceImage';
import { selectBest } from './selectBest';

/** Perspective turns a right angle by up to 37 degrees in a steeply oblique view. */
const MIN_CORNER_SINE = 0.8;
/** A card that touches the frame's border has its extended corner this far outside. */
const BORDER_MARGIN_PX = 8;
/** An arm needs this support over the short side of the smallest card; a thumb hides the rest. */
const MIN_ARM_SUPPORT = 0.2;
/** That short side, as a fraction of the image's mean side. */
const ARM_TEST_FRACTION = 0.12;
/** The least that a thumb leaves of a short side. */
const MIN_BASE_SCORE = 0.25;
/** Sum of three side scores below which an open quad is not worth ranking. */
const MIN_OPEN_QUAD_SCORE = 1;
/** Count per pixel of the image's mean side. It bounds the time spent on fourth sides. */
const OPEN_QUADS_PER_PX = 0.28;
const SIDE_RATIO = CARD_SIZE_MM.width / CARD_SIZE_MM.height;

/** A side that leaves the base at `corner`, along `sign` times the direction of `line`. */
export type Arm = {
  line: EdgeLine;
  sign: number;
  corner: Point;
  /** Positions of `corner` on `line` and on the base. */
  position: number;
  basePosition: number;
};

/** Three sides of a card. The base runs clockwise from the corner of `first` to that of `second`. */
export type OpenQuad = {
  first: Arm;
  second: Arm;
  isBaseLong: boolean;
  /** Expected from the card's side ratio, ignoring perspective. */
  armLengthPx: number;
  baseScore: number;
  score: number;
};

/** Three sides make a hypothesis because the breast can hide nearly all of the fourth. */
export function findOpenQuads(lines: EdgeLine[], imageSize: Size): OpenQuad[] {
  const minAreaPx = MIN_AREA_FRACTION * imageSize.width * imageSize.height;
  const openQuads = lines.flatMap((base) =>
    [1, -1].flatMap((baseSign) =>
      pairArms(base, findArms(base, baseSign, lines, imageSize), minAreaPx),
    ),
  );
  return selectBest(openQuads, OPEN_QUADS_PER_PX * getMeanSidePx(imageSize));
}

/** Returns the arms to the right of `baseSign` times the direction of `base`, in that order. */
function findArms(base: EdgeLine, baseSign: number, lines: EdgeLine[], imageSize: Size): Arm[] {
  const testLengthPx = ARM_TEST_FRACTION * getMeanSidePx(imageSize);
  const arms: Arm[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index];
    const sine = getCrossingSine(base, line);
    if (sine < MIN_CORNER_SINE && sine > -MIN_CORNER_SINE) continue;
    const sign = sine > 0 ? baseSign : -baseSign;
    const position = getCrossingPosition(line, base);
    if (getSupport(line, position, position + sign * testLengthPx) < MIN_ARM_SUPPORT) continue;
    const basePosition = getCrossingPosition(base, line);
    if (isContinuous(line, position) || isContinuous(base, basePosition)) continue;
    const corner = getPointOnLine(line, position);
    const insetPx = Math.min(
      corner.x,
      corner.y,
      imageSize.width - corner.x,
      imageSize.height - corner.y,
    );
    if (insetPx < -BORDER_MARGIN_PX) continue;
    arms.push({ line, sign, corner, position, basePosition });
  }
  return arms.sort((a, b) => baseSign * (a.basePosition - b.basePosition));
}

function pairArms(base: EdgeLine, arms: Arm[], minAreaPx: number): OpenQuad[] {
  const openQuads: OpenQuad[] = [];
  arms.forEach((first, firstIndex) => {
    for (let index = firstIndex + 1; index < arms.length; index++) {
      const second = arms[index];
      const baseLengthPx = Math.abs(second.basePosition - first.basePosition);
      if (baseLengthPx * baseLengthPx * SIDE_RATIO < minAreaPx) continue;
      const baseScore = scoreSide(base, first.basePosition, second.basePosition);
      if (baseScore < MIN_BASE_SCORE) continue;

      for (let orientation = 0; orientation < 2; orientation++) {
        const isBaseLong = orientation === 0;
        const armLengthPx = isBaseLong ? baseLengthPx / SIDE_RATIO : baseLengthPx * SIDE_RATIO;
        if (baseLengthPx * armLengthPx < minAreaPx) continue;
        const score = baseScore + scoreArm(first, armLengthPx) + scoreArm(second, armLengthPx);
        if (score < MIN_OPEN_QUAD_SCORE) continue;
        openQuads.push({ first, second, isBaseLong, armLengthPx, baseScore, score });
      }
    }
  });
  return openQuads;
}

export function scoreArm({ line, position, sign }: Arm, lengthPx: number): number {
  return scoreSide(line, position, position + sign * lengthPx);
}
