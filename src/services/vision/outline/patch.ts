import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { RgbaImage } from '../../../utils/frame';
import type { Point, Size } from '../../../utils/geometry';
import type { Homography } from '../../../utils/homography';
import { writeOpponentColor } from './color';

/** Fine enough to separate the two edges of a thin ring; the final edges come from the frame. */
export const PATCH_STEP_MM = 0.3;
/** Reaches the far side of the widest target from a tap on its near side. */
const PATCH_RADIUS_MM = 40;
/** A raised target can appear this far past the card's edge. */
export const CARD_MARGIN_MM = 8;

/** The surroundings of the tap on a square grid in card coordinates. */
export type Patch = Size & {
  /** Card coordinates of the centre of the first cell. */
  originMm: Point;
  /** Row-major opponent colours, three values per cell. */
  colors: Float32Array;
};

function getGridRange(tapMm: number, cardSideMm: number): { startMm: number; count: number } {
  // The grid is anchored at the card's centre, so that it is the same for every tap and handedness.
  const centerMm = cardSideMm / 2;
  const limitMm = centerMm + CARD_MARGIN_MM;
  const first = Math.ceil(Math.max(tapMm - centerMm - PATCH_RADIUS_MM, -limitMm) / PATCH_STEP_MM);
  const last = Math.floor(Math.min(tapMm - centerMm + PATCH_RADIUS_MM, limitMm) / PATCH_STEP_MM);
  return { startMm: centerMm + first * PATCH_STEP_MM, count: last - first + 1 };
}

/** Each cell is the mean of four frame pixels, so the cost does not depend on the frame's size. */
export function rectifyPatch(image: RgbaImage, cardToImage: Homography, tapMm: Point): Patch {
  const { startMm: leftMm, count: width } = getGridRange(tapMm.x, CARD_SIZE_MM.width);
  const { startMm: topMm, count: height } = getGridRange(tapMm.y, CARD_SIZE_MM.height);
  const colors = new Float32Array(width * height * 3);
  const [a, b, c, d, e, f, g, h, i] = cardToImage;
  const { data } = image;
  const rowStride = image.width * 4;
  const tapWeight = g * tapMm.x + h * tapMm.y + i;
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  const spreadPx = Math.max(
    0.5,
    (Math.sqrt(Math.abs(determinant / tapWeight ** 3)) * PATCH_STEP_MM) / SPREAD,
  );
  const maxX = image.width - spreadPx - 0.5;
  const maxY = image.height - spreadPx - 0.5;

  for (let row = 0, offset = 0; row < height; row++) {
    const yMm = topMm + row * PATCH_STEP_MM;
    for (let column = 0; column < width; column++, offset += 3) {
      const xMm = leftMm + column * PATCH_STEP_MM;
      const weight = g * xMm + h * yMm + i;
      let x = (a * xMm + b * yMm + c) / weight;
      let y = (d * xMm + e * yMm + f) / weight;
      x = x > spreadPx ? (x < maxX ? x : maxX) : spreadPx;
      y = y > spreadPx ? (y < maxY ? y : maxY) : spreadPx;
      const left = (x - spreadPx) << 2;
      const right = (x + spreadPx) << 2;
      const top = ((y - spreadPx) | 0) * rowStride;
      const bottom = ((y + spreadPx) | 0) * rowStride;
      const p0 = top + left;
      const p1 = top + right;
      const p2 = bottom + left;
      const p3 = bottom + right;
      writeOpponentColor(
        (data[p0] + data[p1] + data[p2] + data[p3]) / 4,
        (data[p0 + 1] + data[p1 + 1] + data[p2 + 1] + data[p3 + 1]) / 4,
        (data[p0 + 2] + data[p1 + 2] + data[p2 + 2] + data[p3 + 2]) / 4,
        colors,
        offset,
      );
    }
  }
  return { width, height, originMm: { x: leftMm, y: topMm }, colors };
}
const SPREAD = 3.5;

/** Returns the offset in `colors` of the cell nearest to the card coordinates (`xMm`, `yMm`). */
export function getColorOffset(
  { width, height, originMm }: Patch,
  xMm: number,
  yMm: number,
): number {
  const column = ((xMm - originMm.x) / PATCH_STEP_MM + 0.5) | 0;
  const row = ((yMm - originMm.y) / PATCH_STEP_MM + 0.5) | 0;
  const clampedColumn = column > 0 ? (column < width ? column : width - 1) : 0;
  const clampedRow = row > 0 ? (row < height ? row : height - 1) : 0;
  return (clampedRow * width + clampedColumn) * 3;
}
