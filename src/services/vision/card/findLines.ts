import type { Size } from '../../../utils/geometry';
import { fitLine, getCrossingSine, mergeMoments } from '../../../utils/lineFit';
import {
  convertFromAxisCoordinates,
  convertToAxisCoordinates,
  type Axis,
} from '../../../utils/vector';
import { getMeanSidePx } from './reduceImage';
import { selectBest } from './selectBest';
import type { Segment } from './traceSegments';

/** Counts per pixel of the image's mean side. They bound the time spent on a busy background. */
const SEGMENTS_PER_PX = 1.2;
const LINES_PER_PX = 0.28;
/** Cheap tests that spare most pairs of segments a joint fit. */
const MAX_MERGE_SINE = 0.1;
const MAX_MERGE_OFFSET_PX = 8;
/** The four ends of two collinear segments are this close to their joint fit. */
const MAX_MERGE_RESIDUAL_PX = 0.8;

/** Joins the collinear `segments` of an interrupted edge and returns the strongest lines. */
export function findLines(segments: Segment[], imageSize: Size): Axis[] {
  const meanSidePx = getMeanSidePx(imageSize);
  const groups: Segment[] = [];
  selectBest(segments, SEGMENTS_PER_PX * meanSidePx).forEach((segment) =>
    addToGroups(groups, segment),
  );
  return selectBest(groups, LINES_PER_PX * meanSidePx).map(({ line }) => line);
}

function addToGroups(groups: Segment[], segment: Segment): void {
  for (let index = 0; index < groups.length; index++) {
    const merged =
      isNearlyCollinear(groups[index].line, segment.line) && mergeSegments(groups[index], segment);
    if (merged) {
      groups[index] = merged;
      return;
    }
  }
  groups.push(segment);
}

function isNearlyCollinear(first: Axis, second: Axis): boolean {
  return (
    Math.abs(getCrossingSine(first, second)) <= MAX_MERGE_SINE &&
    Math.abs(convertToAxisCoordinates(first, second.origin).y) <= MAX_MERGE_OFFSET_PX
  );
}

function mergeSegments(first: Segment, second: Segment): Segment | null {
  const moments = mergeMoments(first.moments, second.moments);
  const line = fitLine(moments);
  const points = first.ends.concat(second.ends).map((end) => convertToAxisCoordinates(line, end));
  if (points.some(({ y }) => Math.abs(y) > MAX_MERGE_RESIDUAL_PX)) return null;

  points.sort((a, b) => a.x - b.x);
  return {
    line,
    ends: [
      convertFromAxisCoordinates(line, points[0]),
      convertFromAxisCoordinates(line, points[3]),
    ],
    moments,
    score: first.score + second.score,
  };
}
