import { createRectangle } from '../../../utils/geometry';
import { convertToAxisCoordinates, type Axis } from '../../../utils/vector';
import { findEdgePixel, type EdgeMap } from './detectEdges';
import { getMeanSidePx } from './reduceImage';

/** How far past a corner an edge is followed, as a fraction of the image's mean side. */
const OVERRUN_FRACTION = 0.03;
/** Penalty per end for an edge that continues: a card's edges stop, and those of tiles do not. */
const OVERRUN_WEIGHT = 0.45;
/** Support around a corner: under half from the card's own edge, and some by chance. */
const MAX_CORNER_SUPPORT = 0.75;

/** A line that can tell in constant time how much of any interval runs along an edge. */
export type EdgeLine = Axis & {
  /** Prefix sums, at one-pixel steps from `firstPosition`, of the aligned edge pixels. */
  supportSums: Uint16Array;
  firstPosition: number;
  overrunPx: number;
};

export function createEdgeLine(line: Axis, edges: EdgeMap): EdgeLine {
  const { origin, direction } = line;
  const positions = createRectangle(edges).map(
    (corner) => convertToAxisCoordinates(line, corner).x,
  );
  const firstPosition = Math.min(...positions);
  const count = Math.ceil(Math.max(...positions) - firstPosition);
  const supportSums = new Uint16Array(count);
  for (let index = 0, sum = 0; index < count; index++) {
    const x = origin.x + (firstPosition + index) * direction.x;
    const y = origin.y + (firstPosition + index) * direction.y;
    if (findEdgePixel(edges, x, y, direction.x, direction.y) >= 0) sum++;
    supportSums[index] = sum;
  }
  return {
    origin,
    direction,
    supportSums,
    firstPosition,
    overrunPx: OVERRUN_FRACTION * getMeanSidePx(edges),
  };
}

/** Fraction of `line` between the positions `from` and `to`, in either order, that is an edge. */
export function getSupport(line: EdgeLine, from: number, to: number): number {
  const { supportSums, firstPosition } = line;
  const lastIndex = supportSums.length - 1;
  const fromIndex = (from - firstPosition) | 0;
  const toIndex = (to - firstPosition) | 0;
  // Clamped inline because calls are slow without a JIT.
  const fromSum = supportSums[fromIndex < 0 ? 0 : fromIndex > lastIndex ? lastIndex : fromIndex];
  const toSum = supportSums[toIndex < 0 ? 0 : toIndex > lastIndex ? lastIndex : toIndex];
  return (toSum - fromSum) / (toIndex - fromIndex || 1);
}

/** At most 1, for an edge that runs from position `from` to position `to` and no further. */
export function scoreSide(line: EdgeLine, from: number, to: number): number {
  const overrun = to > from ? line.overrunPx : -line.overrunPx;
  const overrunSupport =
    getSupport(line, from - overrun, from) + getSupport(line, to, to + overrun);
  return getSupport(line, from, to) - OVERRUN_WEIGHT * overrunSupport;
}

/** Whether an edge runs straight through `position`. */
export function isContinuous(line: EdgeLine, position: number): boolean {
  return (
    getSupport(line, position - line.overrunPx, position + line.overrunPx) > MAX_CORNER_SUPPORT
  );
}
