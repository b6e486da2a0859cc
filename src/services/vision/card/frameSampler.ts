import type { RgbaImage } from '../../../utils/frame';

/** Enough for the longest profile across an edge. */
const MAX_SAMPLE_COUNT = 32;
/**
 * Contrast is the RGB distance in 8-bit levels, less this fraction of its squared grey component,
 * because shadows, glare and the grain of cloth, wood or stone vary mostly in brightness.
 */
export const BRIGHTNESS_DISCOUNT = 0.85;

/** The frame, and the only buffer that receives its full-resolution RGB samples. */
export type FrameSampler = { image: RgbaImage; colors: Float32Array };

export function createFrameSampler(image: RgbaImage): FrameSampler {
  return { image, colors: new Float32Array(3 * MAX_SAMPLE_COUNT) };
}

/** Squared contrast between two of the samples in `colors`. */
export function getSquaredContrast(
  colors: Float32Array,
  firstIndex: number,
  secondIndex: number,
): number {
  const red = colors[3 * firstIndex] - colors[3 * secondIndex];
  const green = colors[3 * firstIndex + 1] - colors[3 * secondIndex + 1];
  const blue = colors[3 * firstIndex + 2] - colors[3 * secondIndex + 2];
  const sum = red + green + blue;
  return red * red + green * green + blue * blue - (BRIGHTNESS_DISCOUNT / 3) * sum * sum;
}
