import { createRectangle } from '../../../utils/geometry';
import {
  fitLine,
  getPositionOnLine,
  getSignedDistance,
  mergeMoments,
  type InfiniteLine,
} from '../../../utils/infiniteLine';
import { findEdgePixel, type EdgeMap } from './detectEdges';
import type { Segment } from './traceSegments';

const MAX_SEGMENT_COUNT = 400;
const MAX_LINE_COUNT = 120;
const MAX_MERGE_SINE = 0.1;
const MAX_MERGE_RESIDUAL_PX = 0.8;

export type EdgeLine = InfiniteLine & {
  /** Position of the first entry of `supportSums`. */
  firstPosition: number;
  /** Prefix sums, at one-pixel steps, of the positions that have an aligned edge pixel. */
  supportSums: Uint16Array;
};

export function findLines(segments: Segment[], edges: EdgeMap): EdgeLine[] {
  const strongest = segments.sort((a, b) => b.strength - a.strength).slice(0, MAX_SEGMENT_COUNT);
  const groups: (Segment & { line: InfiniteLine })[] = [];
  strongest.forEach((segment) => {
    const own = fitLine(segment.moments);
    for (let index = 0; index < groups.length; index++) {
      const group = groups[index];
      const sine = own.directionX * group.line.directionY - own.directionY * group.line.directionX;
      if (sine > MAX_MERGE_SINE || sine < -MAX_MERGE_SINE) continue;
      if (Math.abs(getSignedDistance(group.line, own)) > 8) continue;
      const moments = mergeMoments(group.moments, segment.moments);
      const line = fitLine(moments);
      if (
        [group.start, group.end, segment.start, segment.end].some(
          (p) => Math.abs(getSignedDistance(line, p)) > MAX_MERGE_RESIDUAL_PX,
        )
      )
        continue;
      group.moments = moments;
      group.line = line;
      group.strength += segment.strength;
      return;
    }
    groups.push({ ...segment, line: own });
  });
  return groups
    .sort((a, b) => b.strength - a.strength)
    .slice(0, MAX_LINE_COUNT)
    .map(({ line }) => measureSupport(line, edges));
}

/** Fraction of `line` between two positions, in either order, that runs along an edge. */
export function getSupport(line: EdgeLine, from: number, to: number): number {
  const { supportSums, firstPosition } = line;
  const last = supportSums.length - 1;
  const a = (from - firstPosition) | 0;
  const b = (to - firstPosition) | 0;
  return (
    (supportSums[b < 0 ? 0 : b > last ? last : b] - supportSums[a < 0 ? 0 : a > last ? last : a]) /
    (b - a || 1)
  );
}

function measureSupport(line: InfiniteLine, edges: EdgeMap): EdgeLine {
  const { x, y, directionX, directionY } = line;
  const positions = createRectangle(edges).map((corner) => getPositionOnLine(line, corner));
  const firstPosition = Math.min(...positions);
  const count = Math.ceil(Math.max(...positions) - firstPosition);
  const supportSums = new Uint16Array(count);
  for (let index = 0, sum = 0; index < count; index++) {
    const position = firstPosition + index;
    if (
      findEdgePixel(
        edges,
        x + position * directionX,
        y + position * directionY,
        directionX,
        directionY,
      ) >= 0
    )
      sum++;
    supportSums[index] = sum;
  }
  return { x, y, directionX, directionY, firstPosition, supportSums };
}
