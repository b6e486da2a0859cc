import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { RgbaImage } from '../../../utils/frame';
import type { Point } from '../../../utils/geometry';
import type { Homography } from '../../../utils/homography';

/** Separates a target's edge from that of a narrow shadow. Final edges come from the frame. */
export const PATCH_STEP_MM = 0.3;
/** Covers the flanks of a raised target that appear past the card's edge. */
const PATCH_MARGIN_MM = 6;
/** Added to brightness before a ratio is taken, so that noise in dark areas is not amplified. */
const BLACK_OFFSET_LEVELS = 16;
/** A shadow changes brightness far more than chromaticity, so chromaticity has more weight. */
const RED_GREEN_WEIGHT = 1.5;
/** Lower than the red-green weight, because mixed lighting tints shadows along this axis. */
const YELLOW_BLUE_WEIGHT = 1.2;

export const PATCH_WIDTH = Math.ceil((CARD_SIZE_MM.width + 2 * PATCH_MARGIN_MM) / PATCH_STEP_MM);
export const PATCH_HEIGHT = Math.ceil((CARD_SIZE_MM.height + 2 * PATCH_MARGIN_MM) / PATCH_STEP_MM);
/** The first cell's centre. The grid is centred on the card, so either handedness gives the same cells. */
export const PATCH_ORIGIN_MM: Point = {
  x: (CARD_SIZE_MM.width - (PATCH_WIDTH - 1) * PATCH_STEP_MM) / 2,
  y: (CARD_SIZE_MM.height - (PATCH_HEIGHT - 1) * PATCH_STEP_MM) / 2,
};

/**
 * The card and its margin on a row-major grid in card coordinates, with three values per cell: log
 * luma, and red-green and yellow-blue chromaticity. Distance in this colour space ("contrast") does
 * not depend on exposure; 0.1 is about a 10% change in brightness.
 */
export type Patch = Float32Array;

/** Each cell is the mean of four frame pixels, so the cost does not depend on the frame's size. */
export function rectifyPatch(
  { data, width, height }: RgbaImage,
  cardToImage: Homography,
  pixelsPerMm: number,
): Patch {
  const patch = new Float32Array(PATCH_WIDTH * PATCH_HEIGHT * 3);
  const [a, b, c, d, e, f, g, h, i] = cardToImage;
  // Two-point Gauss quadrature samples a cell at 1 / sqrt(12) of its side from the centre.
  const spreadPx = Math.max(0.5, (pixelsPerMm * PATCH_STEP_MM) / Math.sqrt(12));
  const maxX = width - spreadPx - 0.5;
  const maxY = height - spreadPx - 0.5;
  const rowStride = width * 4;
  const { log } = Math;

  for (let row = 0, offset = 0; row < PATCH_HEIGHT; row++) {
    const yMm = PATCH_ORIGIN_MM.y + row * PATCH_STEP_MM;
    for (let column = 0; column < PATCH_WIDTH; column++, offset += 3) {
      const xMm = PATCH_ORIGIN_MM.x + column * PATCH_STEP_MM;
      const weight = g * xMm + h * yMm + i;
      let x = (a * xMm + b * yMm + c) / weight;
      let y = (d * xMm + e * yMm + f) / weight;
      if (!(x > spreadPx)) x = spreadPx;
      if (!(y > spreadPx)) y = spreadPx;
      if (x > maxX) x = maxX;
      if (y > maxY) y = maxY;

      const left = (x - spreadPx) << 2;
      const right = (x + spreadPx) << 2;
      const top = ((y - spreadPx) | 0) * rowStride;
      const bottom = ((y + spreadPx) | 0) * rowStride;
      const p0 = top + left;
      const p1 = top + right;
      const p2 = bottom + left;
      const p3 = bottom + right;
      const red = (data[p0] + data[p1] + data[p2] + data[p3]) / 4;
      const green = (data[p0 + 1] + data[p1 + 1] + data[p2 + 1] + data[p3 + 1]) / 4;
      const blue = (data[p0 + 2] + data[p1 + 2] + data[p2 + 2] + data[p3 + 2]) / 4;

      const intensity = (red + green + blue) / 3 + BLACK_OFFSET_LEVELS;
      patch[offset] = log(0.299 * red + 0.587 * green + 0.114 * blue + BLACK_OFFSET_LEVELS);
      patch[offset + 1] = (RED_GREEN_WEIGHT * (red - green)) / intensity;
      patch[offset + 2] = (YELLOW_BLUE_WEIGHT * ((red + green) / 2 - blue)) / intensity;
    }
  }
  return patch;
}

/** Returns the offset in a patch of the cell nearest to the card coordinates (`xMm`, `yMm`). */
export function getCellOffset(xMm: number, yMm: number): number {
  const column = ((xMm - PATCH_ORIGIN_MM.x) / PATCH_STEP_MM + 0.5) | 0;
  const row = ((yMm - PATCH_ORIGIN_MM.y) / PATCH_STEP_MM + 0.5) | 0;
  const clampedColumn = column > 0 ? (column < PATCH_WIDTH ? column : PATCH_WIDTH - 1) : 0;
  const clampedRow = row > 0 ? (row < PATCH_HEIGHT ? row : PATCH_HEIGHT - 1) : 0;
  return (clampedRow * PATCH_WIDTH + clampedColumn) * 3;
}
