import type { RgbaImage } from '../../../utils/frame';
import type { Point } from '../../../utils/geometry';
import { applyHomography, type Homography } from '../../../utils/homography';
import { convertFromAxisCoordinates, translatePoint, type Axis } from '../../../utils/vector';
import { interpolatePeak } from '../peaks';
import { sampleRgb } from '../sampling';

/** About one pixel of a typical frame. */
export const BAND_STEP_MM = 0.1;
/** Each profile averages two parallel scans this far to either side, against noise. */
const SCAN_OFFSET_MM = 0.13;
/** Favours a change of material over a shadow's edge, which changes only luma. */
const BAND_CHROMA_WEIGHT = 1.2;
/** The RGB values of both scans at one position. */
const SAMPLE_STRIDE = 6;

/** The frame's contrast, in 8-bit levels, along the normals of an approximate boundary. */
export type ContrastBand = {
  /** One per row, in card coordinates. */
  normals: readonly Axis[];
  /** Odd: the middle column lies on the approximate boundary. */
  columnCount: number;
  contrasts: Float32Array;
};

export type BandSampler = (normals: readonly Axis[], halfWidthMm: number) => ContrastBand;

/** Combines the luma step between two samples with the part of the RGB step that no gain explains. */
function getContrast(profile: Float32Array, first: number, second: number): number {
  const red0 = profile[first] + profile[first + 3];
  const green0 = profile[first + 1] + profile[first + 4];
  const blue0 = profile[first + 2] + profile[first + 5];
  const red1 = profile[second] + profile[second + 3];
  const green1 = profile[second + 1] + profile[second + 4];
  const blue1 = profile[second + 2] + profile[second + 5];
  const sum0 = red0 + green0 + blue0;
  const sum1 = red1 + green1 + blue1;
  const chromaScale = (2 * BAND_CHROMA_WEIGHT) / (sum0 + sum1 + 1);
  const red = (red1 * sum0 - red0 * sum1) * chromaScale;
  const green = (green1 * sum0 - green0 * sum1) * chromaScale;
  const blue = (blue1 * sum0 - blue0 * sum1) * chromaScale;
  const luma = 0.299 * (red1 - red0) + 0.587 * (green1 - green0) + 0.114 * (blue1 - blue0);
  return Math.sqrt(luma * luma + red * red + green * green + blue * blue) / 2;
}

export function createBandSampler(image: RgbaImage, cardToImage: Homography): BandSampler {
  function sampleProfile(normal: Axis, profile: Float32Array): void {
    const stepCount = profile.length / SAMPLE_STRIDE - 1;
    const reachMm = (stepCount * BAND_STEP_MM) / 2;
    [-SCAN_OFFSET_MM, SCAN_OFFSET_MM].forEach((y, scanIndex) => {
      const [start, end] = [-reachMm, reachMm].map((x) =>
        applyHomography(cardToImage, convertFromAxisCoordinates(normal, { x, y })),
      );
      const stepX = (end.x - start.x) / stepCount;
      const stepY = (end.y - start.y) / stepCount;
      for (let index = 0; index <= stepCount; index++) {
        const offset = index * SAMPLE_STRIDE + scanIndex * 3;
        sampleRgb(image, start.x + index * stepX, start.y + index * stepY, profile, offset);
      }
    });
  }

  return (normals, halfWidthMm) => {
    const columnCount = 2 * Math.round(halfWidthMm / BAND_STEP_MM) + 1;
    const contrasts = new Float32Array(normals.length * columnCount);
    const profile = new Float32Array((columnCount + 2) * SAMPLE_STRIDE);
    normals.forEach((normal, row) => {
      sampleProfile(normal, profile);
      for (let column = 0; column < columnCount; column++) {
        contrasts[row * columnCount + column] = getContrast(
          profile,
          column * SAMPLE_STRIDE,
          (column + 2) * SAMPLE_STRIDE,
        );
      }
    });
    profile.fill(0);
    return { normals, columnCount, contrasts };
  };
}

/** Distance along its normal of the cell at `index`, interpolated if the cell is a peak of its row. */
export function getBandOffsetMm({ columnCount, contrasts }: ContrastBand, index: number): number {
  const column = index % columnCount;
  const isInterior = column > 0 && column < columnCount - 1;
  const shift = isInterior
    ? interpolatePeak(contrasts[index - 1], contrasts[index], contrasts[index + 1])
    : 0;
  return (column + shift - (columnCount - 1) / 2) * BAND_STEP_MM;
}

/** Card coordinates of the cell at `index`. */
export function getBandPoint(band: ContrastBand, index: number): Point {
  const { origin, direction } = band.normals[Math.floor(index / band.columnCount)];
  return translatePoint(origin, direction, getBandOffsetMm(band, index));
}
