import { resamplePolyline, smoothPolyline } from '../../../utils/polyline';
import { getDirection, getPerpendicular } from '../../../utils/vector';
import { findMaximumIndex } from '../peaks';
import { getBandPoint, type BandSampler, type ContrastBand } from './contrastBand';
import type { Contour } from './traceContour';

/** About two points per millimetre of a typical contour. */
const CONTOUR_POINT_COUNT = 88;
/** Covers the error of the traced contour. */
const CONTOUR_BAND_MM = 0.5;
/** Rows whose best contrast is below about this many levels have little influence on the path. */
const NOISE_CONTRAST_LEVELS = 6;
/** Per squared column of change between rows: print next to the target must not pull the path. */
const COLUMN_STEP_COST = 0.15;
const MAX_COLUMN_STEP = 2;
/** Per squared column from the middle: where no edge is visible, the traced contour stands. */
const COLUMN_OFFSET_COST = 0.005;
/** Passes that round the traced contour's corners, and that average the refined points' noise. */
const SMOOTHING_PASS_COUNT = 3;

/** Returns, per row, the cell of the smooth path with the highest contrast (Viterbi). */
function findBestPath({ normals, columnCount, contrasts }: ContrastBand): number[] {
  const scores = new Float32Array(contrasts.length);
  const predecessors = new Uint16Array(contrasts.length);
  for (let rowStart = 0; rowStart < contrasts.length; rowStart += columnCount) {
    const scale =
      contrasts[findMaximumIndex(contrasts, rowStart, rowStart + columnCount)] +
      NOISE_CONTRAST_LEVELS;
    for (let column = 0; column < columnCount; column++) {
      const index = rowStart + column;
      let bestScore = rowStart === 0 ? 0 : -Infinity;
      for (let step = -MAX_COLUMN_STEP; rowStart > 0 && step <= MAX_COLUMN_STEP; step++) {
        if (column + step < 0 || column + step >= columnCount) continue;
        const score = scores[index - columnCount + step] - COLUMN_STEP_COST * step * step;
        if (score > bestScore) {
          bestScore = score;
          predecessors[index] = index - columnCount + step;
        }
      }
      const offset = column - (columnCount - 1) / 2;
      scores[index] = bestScore + contrasts[index] / scale - COLUMN_OFFSET_COST * offset * offset;
    }
  }
  const path = [findMaximumIndex(scores, scores.length - columnCount)];
  while (path.length < normals.length) path.unshift(predecessors[path[0]]);
  return path;
}

/** Moves the contour onto the silhouette at the frame's resolution. */
export function refineContour(sampleBand: BandSampler, contour: Contour): Contour {
  const samples = resamplePolyline(contour.points, CONTOUR_POINT_COUNT);
  const normals = smoothPolyline(samples, SMOOTHING_PASS_COUNT).map((origin, index, points) => ({
    origin,
    direction: getPerpendicular(
      getDirection(points[index + 1] ?? origin, points[index - 1] ?? origin),
    ),
  }));
  const band = sampleBand(normals, CONTOUR_BAND_MM);
  return {
    points: smoothPolyline(
      findBestPath(band).map((index) => getBandPoint(band, index)),
      SMOOTHING_PASS_COUNT,
    ),
    supports: samples.map(({ segmentIndex }) => contour.supports[segmentIndex]),
  };
}
