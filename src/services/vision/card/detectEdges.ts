import type { FrameGeometry } from '../../../utils/frame';
import { interpolatePeak } from '../peaks';
import { BRIGHTNESS_DISCOUNT } from './frameSampler';
import { CHANNEL_BITS, type ReducedImage } from './reduceImage';

/** A grey step of three levels. It is low because straightness rejects noise later. */
const MIN_EDGE_CONTRAST = 2;
/** Response of the Sobel kernel to a step of one level. */
const SOBEL_GAIN = 4;
/** Cosine of 20 degrees, the direction error of a faint edge pixel. */
const MIN_ALIGNMENT_COSINE = 0.94;

/** Per-pixel arrays; all are zero at a pixel that is not on an edge. */
export type EdgeMap = FrameGeometry & {
  /** As defined at `BRIGHTNESS_DISCOUNT`. */
  contrast: Float32Array;
  /** Unit tangent, of arbitrary sign. */
  tangentX: Float32Array;
  tangentY: Float32Array;
  /** Sub-pixel position. */
  pointX: Float32Array;
  pointY: Float32Array;
};

/** The colour structure tensor as xx + yy, xx - yy and 2 xy. */
type TensorField = Record<'energy' | 'cosine' | 'sine', Float32Array>;

/** Thins the colour gradient by non-maximum suppression along its dominant axis. */
export function detectEdges(image: ReducedImage): EdgeMap {
  const { width, height, focalLengthPx } = image;
  const { energy, cosine, sine } = computeTensorField(image);
  const contrast = new Float32Array(energy.length);
  const tangentX = new Float32Array(energy.length);
  const tangentY = new Float32Array(energy.length);
  const pointX = new Float32Array(energy.length);
  const pointY = new Float32Array(energy.length);
  const minEnergy = (MIN_EDGE_CONTRAST * SOBEL_GAIN) ** 2;
  const { sqrt } = Math;

  for (let index = width, end = energy.length - width; index < end; index++) {
    const peak = energy[index];
    if (peak < minEnergy) continue;
    const doubleCosine = cosine[index];
    const isVertical = doubleCosine > 0;
    const stride = isVertical ? 1 : width;
    const before = energy[index - stride];
    if (peak <= before) continue;
    const after = energy[index + stride];
    if (peak < after) continue;

    const doubleSine = sine[index];
    const norm = sqrt(doubleCosine * doubleCosine + doubleSine * doubleSine) || 1;
    const shift = interpolatePeak(before, peak, after);
    const x = index % width;
    contrast[index] = sqrt(peak) / SOBEL_GAIN;
    tangentX[index] = sqrt((1 - doubleCosine / norm) / 2) * (doubleSine > 0 ? -1 : 1);
    tangentY[index] = sqrt((1 + doubleCosine / norm) / 2);
    pointX[index] = x + 0.5 + (isVertical ? shift : 0);
    pointY[index] = (index - x) / width + 0.5 + (isVertical ? 0 : shift);
  }
  [energy, cosine, sine].forEach((array) => array.fill(0));
  return { width, height, focalLengthPx, contrast, tangentX, tangentY, pointX, pointY };
}

/** An edge map is a line drawing of the photo, so it is zeroed like a copy of it. */
export function clearEdgeMap({ contrast, tangentX, tangentY, pointX, pointY }: EdgeMap): void {
  [contrast, tangentX, tangentY, pointX, pointY].forEach((array) => array.fill(0));
}

/** Index of an edge pixel within one pixel of (`x`, `y`) along the unit direction, or -1. */
export function findEdgePixel(
  edges: EdgeMap,
  x: number,
  y: number,
  directionX: number,
  directionY: number,
): number {
  const { width, height, tangentX, tangentY } = edges;
  if (!(x >= 1 && y >= 1 && x < width - 1 && y < height - 1)) return -1;
  const column = x | 0;
  const row = y | 0;
  let index = row * width + column;
  let alignment = tangentX[index] * directionX + tangentY[index] * directionY;
  if (alignment > MIN_ALIGNMENT_COSINE || alignment < -MIN_ALIGNMENT_COSINE) return index;

  if (directionX * directionX < 0.5) index += x - column < 0.5 ? -1 : 1;
  else index += y - row < 0.5 ? -width : width;
  alignment = tangentX[index] * directionX + tangentY[index] * directionY;
  return alignment > MIN_ALIGNMENT_COSINE || alignment < -MIN_ALIGNMENT_COSINE ? index : -1;
}

/** Di Zenzo's tensor of Sobel gradients: it also responds to a hue change at equal brightness. */
function computeTensorField({ width, height, pixels }: ReducedImage): TensorField {
  const energy = new Float32Array(pixels.length);
  const cosine = new Float32Array(pixels.length);
  const sine = new Float32Array(pixels.length);
  const greenShift = CHANNEL_BITS;
  const redShift = 2 * CHANNEL_BITS;
  const discount = BRIGHTNESS_DISCOUNT / 3;
  const mask = (1 << CHANNEL_BITS) - 1;

  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      const topLeft = pixels[index - width - 1];
      const topRight = pixels[index - width + 1];
      const bottomLeft = pixels[index + width - 1];
      const bottomRight = pixels[index + width + 1];
      const left = topLeft + 2 * pixels[index - 1] + bottomLeft;
      const right = topRight + 2 * pixels[index + 1] + bottomRight;
      const top = topLeft + 2 * pixels[index - width] + topRight;
      const bottom = bottomLeft + 2 * pixels[index + width] + bottomRight;

      const redX = (right >> redShift) - (left >> redShift);
      const redY = (bottom >> redShift) - (top >> redShift);
      const greenX = ((right >> greenShift) & mask) - ((left >> greenShift) & mask);
      const greenY = ((bottom >> greenShift) & mask) - ((top >> greenShift) & mask);
      const blueX = (right & mask) - (left & mask);
      const blueY = (bottom & mask) - (top & mask);
      const sumX = redX + greenX + blueX;
      const sumY = redY + greenY + blueY;
      const xx = redX * redX + greenX * greenX + blueX * blueX - discount * sumX * sumX;
      const yy = redY * redY + greenY * greenY + blueY * blueY - discount * sumY * sumY;
      energy[index] = xx + yy;
      cosine[index] = xx - yy;
      sine[index] = 2 * (redX * redY + greenX * greenY + blueX * blueY - discount * sumX * sumY);
    }
  }
  return { energy, cosine, sine };
}
