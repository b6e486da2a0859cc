import { getDistance, type Size } from '../../../utils/geometry';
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
const LINES_PER_PX = 0.3;
/** Length counts up to this fraction of the mean side, since most longer lines are background. */
const MAX_RANKED_LENGTH_FRACTION = 0.15;
/** Directions are counted in bins of 10 degrees. */
const DIRECTION_BIN_COUNT = 18;
/** Rank discount per stronger parallel segment, so that stripes cannot take the whole budget. */
const PARALLEL_DISCOUNT = 0.15;
/** Cheap tests that spare most pairs of segments a joint fit. */
const MAX_MERGE_SINE = 0.1;
const MAX_MERGE_OFFSET_PX = 8;
/** The four ends of two collinear segments are this close to their joint fit. */
const MAX_MERGE_RESIDUAL_PX = 0.8;
/** Segments that cover less of their joint span are collinear by chance. */
const MIN_MERGE_COVERAGE = 0.2;

/** Joins the collinear `segments` of an interrupted edge and returns the most promising lines. */
export function findLines(segments: Segment[], imageSize: Size): Axis[] {
  const meanSidePx = getMeanSidePx(imageSize);
  const maxLengthPx = MAX_RANKED_LENGTH_FRACTION * meanSidePx;
  const groups: Segment[] = [];
  selectSegments(segments, SEGMENTS_PER_PX * meanSidePx, maxLengthPx).forEach((segment) =>
    addToGroups(groups, segment),
  );
  return selectSegments(groups, LINES_PER_PX * meanSidePx, maxLengthPx).map(({ line }) => line);
}

/** Returns `count` strong segments of varied directions, strongest first. */
function selectSegments(segments: Segment[], count: number, maxLengthPx: number): Segment[] {
  const ranked = selectBest(
    segments.map((segment) => ({
      segment,
      score: segment.strength * Math.min(1, maxLengthPx / segment.moments.weight),
    })),
  );
  const parallelCounts = new Float32Array(DIRECTION_BIN_COUNT);
  ranked.forEach((entry) => {
    const { x, y } = entry.segment.line.direction;
    const bin = Math.round(DIRECTION_BIN_COUNT * (Math.atan2(y, x) / Math.PI + 1));
    entry.score /= 1 + PARALLEL_DISCOUNT * parallelCounts[bin % DIRECTION_BIN_COUNT];
    parallelCounts[(bin - 1) % DIRECTION_BIN_COUNT] += 0.5;
    parallelCounts[bin % DIRECTION_BIN_COUNT] += 1;
    parallelCounts[(bin + 1) % DIRECTION_BIN_COUNT] += 0.5;
  });
  return selectBest(ranked, count).map(({ segment }) => segment);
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
  if (moments.weight < MIN_MERGE_COVERAGE * getDistance(points[0], points[3])) return null;
  return {
    line,
    ends: [
      convertFromAxisCoordinates(line, points[0]),
      convertFromAxisCoordinates(line, points[3]),
    ],
    moments,
    strength: first.strength + second.strength,
  };
}
