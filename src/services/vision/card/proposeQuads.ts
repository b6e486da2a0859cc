import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { FrameGeometry } from '../../../utils/frame';
import { getDistance, type Point, type Quad } from '../../../utils/geometry';
import {
  createLineThrough,
  getPointOnLine,
  getPositionOnLine,
  intersectLines,
} from '../../../utils/infiniteLine';
import { getShapeCost, MIN_AREA_FRACTION } from './cardShape';
import { findEdgePixel, type EdgeMap } from './detectEdges';
import { getSupport, type EdgeLine } from './findLines';

const MIN_CORNER_SINE = 0.8;
const REACH = 50;
const MIN_REACH_SUPPORT = 0.2;
const OVERRUN_PX = 12;
const OVERRUN_WEIGHT = 0.3;
const MIN_BASE_SUPPORT = 0.4;
const MAX_OPEN_COUNT = 80;
const MAX_QUAD_COUNT = 12;
const COARSE_SHAPE_WEIGHT = 0.07;
const DUPLICATE_PX = 3;
const RATIO = CARD_SIZE_MM.width / CARD_SIZE_MM.height;

type Arm = {
  line: EdgeLine;
  corner: Point;
  basePosition: number;
  position: number;
  sign: number;
  overrun: number;
};
type Open = { first: Arm; second: Arm; ratio: number; baseScore: number; score: number };

export function proposeQuads(lines: EdgeLine[], edges: EdgeMap, frame: FrameGeometry): Quad[] {
  const opens: Open[] = [];
  const minArea = MIN_AREA_FRACTION * frame.width * frame.height;
  lines.forEach((base) => {
    for (let side = -1; side <= 1; side += 2) {
      const arms: Arm[] = [];
      for (let i = 0; i < lines.length; i++) {
        const line = lines[i];
        const sine = base.directionX * line.directionY - base.directionY * line.directionX;
        if (sine < MIN_CORNER_SINE && sine > -MIN_CORNER_SINE) continue;
        const corner = intersectLines(base, line);
        if (
          corner.x < -8 ||
          corner.y < -8 ||
          corner.x > frame.width + 8 ||
          corner.y > frame.height + 8
        )
          continue;
        const position = getPositionOnLine(line, corner);
        const sign = sine > 0 ? side : -side;
        if (getSupport(line, position, position + sign * REACH) < MIN_REACH_SUPPORT) continue;
        arms.push({
          line,
          corner,
          position,
          sign,
          basePosition: getPositionOnLine(base, corner),
          overrun: getSupport(line, position, position - sign * OVERRUN_PX),
        });
      }
      arms.sort((a, b) => side * (a.basePosition - b.basePosition));
      for (let i = 0; i < arms.length; i++)
        for (let j = i + 1; j < arms.length; j++) {
          const first = arms[i],
            second = arms[j];
          const length = side * (second.basePosition - first.basePosition);
          if (length * length * RATIO < minArea) continue;
          const support = getSupport(base, first.basePosition, second.basePosition);
          if (support < MIN_BASE_SUPPORT) continue;
          const baseScore = scoreSide(base, first.basePosition, second.basePosition);
          for (let k = 0; k < 2; k++) {
            const ratio = k ? RATIO : 1 / RATIO;
            if (length * length * ratio < minArea) continue;
            const score =
              baseScore +
              scoreSide(first.line, first.position, first.position + first.sign * length * ratio) +
              scoreSide(
                second.line,
                second.position,
                second.position + second.sign * length * ratio,
              );
            if (score > 1) opens.push({ first, second, ratio, baseScore, score });
          }
        }
    }
  });
  const quads: { corners: Quad; score: number }[] = [];
  opens
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_OPEN_COUNT)
    .forEach(({ first, second, ratio, baseScore }) => {
      const length = getDistance(first.corner, second.corner) * ratio;
      const add = (a: Point, b: Point, closing: number): void => {
        const corners: Quad =
          ratio < 1 ? [first.corner, second.corner, b, a] : [second.corner, b, a, first.corner];
        const score =
          (baseScore +
            closing +
            scoreSide(first.line, first.position, getPositionOnLine(first.line, a)) +
            scoreSide(second.line, second.position, getPositionOnLine(second.line, b))) /
            4 -
          COARSE_SHAPE_WEIGHT * getShapeCost(corners, frame);
        if (score > 0) quads.push({ corners, score });
      };
      const base = createLineThrough(first.corner, second.corner);
      lines.forEach((line) => {
        if (Math.abs(line.directionX * base.directionX + line.directionY * base.directionY) < 0.87)
          return;
        const a = intersectLines(first.line, line),
          b = intersectLines(second.line, line);
        const depth =
          ((getPositionOnLine(first.line, a) - first.position) * first.sign +
            (getPositionOnLine(second.line, b) - second.position) * second.sign) /
          2 /
          length;
        if (!(depth > 0.6 && depth < 1.6)) return;
        const closing = scoreSide(line, getPositionOnLine(line, a), getPositionOnLine(line, b));
        if (closing > 0.1) add(a, b, closing);
      });
      const pxPerMm = length / (ratio < 1 ? CARD_SIZE_MM.height : CARD_SIZE_MM.width);
      add(
        findArmEnd(edges, first, length, pxPerMm, base.directionX, base.directionY),
        findArmEnd(edges, second, length, pxPerMm, -base.directionX, -base.directionY),
        HIDDEN_SCORE,
      );
    });
  const result: Quad[] = [];
  quads
    .sort((a, b) => b.score - a.score)
    .forEach(({ corners }) => {
      if (
        result.length < MAX_QUAD_COUNT &&
        !result.some((other) =>
          [0, 2].some((shift) =>
            other.every((p, i) => getDistance(p, corners[(i + shift) % 4]) < DUPLICATE_PX),
          ),
        )
      )
        result.push(corners);
    });
  return result;
}
const HIDDEN_SCORE = 0.1;

function scoreSide(line: EdgeLine, from: number, to: number): number {
  const overrun = to > from ? OVERRUN_PX : -OVERRUN_PX;
  return (
    getSupport(line, from, to) -
    OVERRUN_WEIGHT * (getSupport(line, from - overrun, from) + getSupport(line, to, to + overrun))
  );
}

function findArmEnd(
  edges: EdgeMap,
  arm: Arm,
  length: number,
  pxPerMm: number,
  dx: number,
  dy: number,
): Point {
  let best = -Infinity,
    bestPosition = 0;
  for (let distance = 0.8 * length; distance < 1.25 * length; distance++) {
    const position = arm.position + arm.sign * distance;
    const unit = arm.sign * pxPerMm;
    let score =
      getSupport(arm.line, position - 8 * unit, position - 2 * unit) -
      getSupport(arm.line, position - 2 * unit, position + 4 * unit) -
      Math.abs(distance / length - 1);
    const p = getPointOnLine(arm.line, position);
    for (let mm = 2.5; mm < 8; mm++)
      if (findEdgePixel(edges, p.x + dx * mm * pxPerMm, p.y + dy * mm * pxPerMm, dx, dy) >= 0)
        score += 1 / 6;
    if (score > best) {
      best = score;
      bestPosition = position;
    }
  }
  return getPointOnLine(arm.line, bestPosition);
}
