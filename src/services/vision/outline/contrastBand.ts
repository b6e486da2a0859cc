import type { RgbaImage } from '../../../utils/frame';
import type { Point } from '../../../utils/geometry';
import { applyHomography, type Homography } from '../../../utils/homography';
import { convertFromAxisCoordinates, translatePoint, type Axis } from '../../../utils/vector';
import { sampleRgb } from '../sampling';
import { interpolatePeak } from './peaks';

/** About one pixel of a typical frame. */
export const BAND_STEP_MM = 0.1;
/** Each profile averages two parallel scans this far to either side, against noise. */
const SCAN_OFFSET_MM = 0.13;
const BAND_BLACK = 16;
const BAND_CHROMA = 1.5;
const BAND_SPAN = 1;

/** The frame's contrast along the normals of an approximate boundary. */
export type ContrastBand = {
  /** One per row, in card coordinates, pointing out of the target. */
  normals: readonly Axis[];
  /** Odd: the middle column lies on the approximate boundary. */
  columnCount: number;
  contrasts: Float32Array;
};

export type BandSampler = (normals: readonly Axis[], halfWidthMm: number) => ContrastBand;

export function sampleContrastBand(
  image: RgbaImage,
  cardToImage: Homography,
  normals: readonly Axis[],
  halfWidthMm: number,
): ContrastBand {
  const columnCount = 2 * Math.round(halfWidthMm / BAND_STEP_MM) + 1;
  const sampleCount = columnCount + 2 * BAND_SPAN;
  const reachMm = ((sampleCount - 1) / 2) * BAND_STEP_MM;
  const contrasts = new Float32Array(normals.length * columnCount);
  const profile = new Float32Array(sampleCount * 6);
  normals.forEach((normal, row) => {
    [-SCAN_OFFSET_MM, SCAN_OFFSET_MM].forEach((y, scan) => {
      const start = applyHomography(
        cardToImage,
        convertFromAxisCoordinates(normal, { x: -reachMm, y }),
      );
      const end = applyHomography(
        cardToImage,
        convertFromAxisCoordinates(normal, { x: reachMm, y }),
      );
      const stepX = (end.x - start.x) / (sampleCount - 1);
      const stepY = (end.y - start.y) / (sampleCount - 1);
      for (let index = 0; index < sampleCount; index++) {
        sampleRgb(
          image,
          start.x + index * stepX,
          start.y + index * stepY,
          profile,
          index * 6 + scan * 3,
        );
      }
    });
    for (let column = 0; column < columnCount; column++) {
      const i = column * 6;
      const o = i + 12 * BAND_SPAN;
      const r0 = profile[i] + profile[i + 3],
        g0 = profile[i + 1] + profile[i + 4],
        b0 = profile[i + 2] + profile[i + 5];
      const r1 = profile[o] + profile[o + 3],
        g1 = profile[o + 1] + profile[o + 4],
        b1 = profile[o + 2] + profile[o + 5];
      const sum = r0 + g0 + b0 + r1 + g1 + b1 + 1;
      const gain = (r1 + g1 + b1 - r0 - g0 - b0) / sum;
      const luma = 0.299 * (r1 - r0) + 0.587 * (g1 - g0) + 0.114 * (b1 - b0);
      const r = r1 - r0 - gain * (r0 + r1),
        g = g1 - g0 - gain * (g0 + g1),
        b = b1 - b0 - gain * (b0 + b1);
      contrasts[row * columnCount + column] =
        Math.sqrt(luma * luma + BAND_CHROMA * BAND_CHROMA * (r * r + g * g + b * b)) / 2;
    }
  });
  profile.fill(0);
  return { normals, columnCount, contrasts };
}

/** Returns the card coordinates of a cell, moved to the sub-column peak if the cell is one. */
export function locateBandPoint(
  { normals, columnCount, contrasts }: ContrastBand,
  row: number,
  column: number,
): Point {
  const index = row * columnCount + column;
  const isInterior = column > 0 && column < columnCount - 1;
  const shift = isInterior
    ? interpolatePeak(contrasts[index - 1], contrasts[index], contrasts[index + 1])
    : 0;
  const { origin, direction } = normals[row];
  return translatePoint(origin, direction, (column + shift - (columnCount - 1) / 2) * BAND_STEP_MM);
}
