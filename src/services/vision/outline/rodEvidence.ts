import type { Axis } from '../../../utils/vector';
import { findPeakIndices } from '../peaks';
import type { EdgePoint } from './edgePoints';
import { OFFSET_BIN_COUNT, OFFSET_STEP_MM, TAP_OFFSET_BIN } from './findRodDirections';

/** The apparent length of an AA cell seen from close by. */
export const MAX_ROD_LENGTH_MM = 60;
/** Rows are 1 mm apart along the axis, and extend 10 mm past the farthest possible end. */
const TAP_ROW = MAX_ROD_LENGTH_MM + 10;
const ROW_COUNT = 2 * TAP_ROW + 1;
/** A side's edge points run within about 12 degrees of the axis. */
const MAX_SIDE_SINE = 0.2;
/** An end's edge points run within about 40 degrees of the perpendicular: perspective curves it. */
const MIN_END_SINE = 0.75;
/** An end's arc deviates by up to this many rows from a straight line. */
const END_SPREAD_ROWS = 1;
/** Bounds the number of pairs of sides on a barcode or a lined panel. */
const MAX_SIDE_COUNT = 12;

/** Positions are whole millimetres along the axis from the tap. Bins are offsets across it. */
export type RodEvidence = {
  /** The best-supported lines parallel to the axis. */
  sideBins: number[];
  /** The total supported length of two sides between the tap and `positionMm`. */
  getSideLengthMm: (positionMm: number, leftBin: number, rightBin: number) => number;
  /** The support, from 0 to 1, of an edge that joins two sides at `positionMm`. */
  getEndSupport: (positionMm: number, leftBin: number, rightBin: number) => number;
};

type EdgeGrids = Record<'sideGrid' | 'endGrid', Float32Array>;

/** Bins the edge points that run along `axis`, and those that run across it. */
function binEdgePoints(edgePoints: readonly EdgePoint[], { origin, direction }: Axis): EdgeGrids {
  const sideGrid = new Float32Array(ROW_COUNT * OFFSET_BIN_COUNT);
  const endGrid = new Float32Array(ROW_COUNT * OFFSET_BIN_COUNT);
  edgePoints.forEach((point) => {
    const x = point.x - origin.x;
    const y = point.y - origin.y;
    const offset = (y * direction.x - x * direction.y) / OFFSET_STEP_MM + TAP_OFFSET_BIN;
    if (offset < 0 || offset >= OFFSET_BIN_COUNT - 1) return;
    const row = (x * direction.x + y * direction.y + ROW_COUNT / 2) | 0;
    if (row < END_SPREAD_ROWS || row >= ROW_COUNT - END_SPREAD_ROWS) return;

    const cell = row * OFFSET_BIN_COUNT + (offset | 0);
    const sine = Math.abs(point.normalX * direction.x + point.normalY * direction.y);
    if (sine < MAX_SIDE_SINE) {
      sideGrid[cell] += point.weightMm;
      sideGrid[cell + 1] += point.weightMm;
    } else if (sine > MIN_END_SINE) {
      for (let step = -END_SPREAD_ROWS; step <= END_SPREAD_ROWS; step++) {
        const index = cell + step * OFFSET_BIN_COUNT;
        if (point.confidence > endGrid[index]) endGrid[index] = point.confidence;
        if (point.confidence > endGrid[index + 1]) endGrid[index + 1] = point.confidence;
      }
    }
  });
  return { sideGrid, endGrid };
}

export function collectRodEvidence(edgePoints: readonly EdgePoint[], tapAxis: Axis): RodEvidence {
  const { sideGrid, endGrid } = binEdgePoints(edgePoints, tapAxis);
  // Prefix sums, along the axis for sides and across it for ends, make each query constant-time.
  for (let index = OFFSET_BIN_COUNT, count = sideGrid.length; index < count; index++) {
    sideGrid[index] += sideGrid[index - OFFSET_BIN_COUNT];
    endGrid[index] += endGrid[index - 1];
  }
  const tapRowStart = TAP_ROW * OFFSET_BIN_COUNT;
  return {
    sideBins: findPeakIndices(Array.from(sideGrid.subarray(-OFFSET_BIN_COUNT))).slice(
      0,
      MAX_SIDE_COUNT,
    ),
    getSideLengthMm: (positionMm, leftBin, rightBin) => {
      const rowStart = tapRowStart + positionMm * OFFSET_BIN_COUNT;
      const leftMm = sideGrid[rowStart + leftBin] - sideGrid[tapRowStart + leftBin];
      const rightMm = sideGrid[rowStart + rightBin] - sideGrid[tapRowStart + rightBin];
      return positionMm > 0 ? leftMm + rightMm : -leftMm - rightMm;
    },
    getEndSupport: (positionMm, leftBin, rightBin) => {
      const rowStart = tapRowStart + positionMm * OFFSET_BIN_COUNT;
      return (
        (endGrid[rowStart + rightBin - 1] - endGrid[rowStart + leftBin]) / (rightBin - 1 - leftBin)
      );
    },
  };
}
