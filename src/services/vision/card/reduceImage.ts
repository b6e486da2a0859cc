import type { RgbaImage } from '../../../utils/frame';
import type { Size } from '../../../utils/geometry';

/** 480 x 360: a card that fills 4% of the frame still has 1.2 pixels per millimetre. */
const REDUCED_PIXEL_COUNT = 172800;

/** Bits per channel in a packed pixel. The two spare bits let four pixels be summed at once. */
export const CHANNEL_BITS = 10;

export type ReducedImage = Size & {
  /** Packed red, green and blue, with blue in the lowest bits. */
  pixels: Int32Array;
};

/** Averages four frame pixels per output pixel, so the cost does not depend on the frame size. */
export function reduceImage(image: RgbaImage): ReducedImage {
  const { data } = image;
  const scale = Math.min(1, Math.sqrt(REDUCED_PIXEL_COUNT / (image.width * image.height)));
  const width = Math.round(image.width * scale);
  const height = Math.round(image.height * scale);
  const columnOffsets = createSampleOffsets(image.width, 2 * width, 4);
  const rowOffsets = createSampleOffsets(image.height, 2 * height, 4 * image.width);
  const pixels = new Int32Array(width * height);
  const bits = CHANNEL_BITS;

  for (let y = 0, index = 0; y < height; y++) {
    const top = rowOffsets[2 * y];
    const bottom = rowOffsets[2 * y + 1];
    for (let x = 0; x < width; x++, index++) {
      const left = columnOffsets[2 * x];
      const right = columnOffsets[2 * x + 1];
      const a = top + left;
      const b = top + right;
      const c = bottom + left;
      const d = bottom + right;
      const red = (data[a] + data[b] + data[c] + data[d]) >> 2;
      const green = (data[a + 1] + data[b + 1] + data[c + 1] + data[d + 1]) >> 2;
      const blue = (data[a + 2] + data[b + 2] + data[c + 2] + data[d + 2]) >> 2;
      pixels[index] = (((red << bits) | green) << bits) | blue;
    }
  }
  return { width, height, pixels };
}

/** Byte offsets of `sampleCount` evenly spaced pixels on an axis of `pixelCount` pixels. */
function createSampleOffsets(pixelCount: number, sampleCount: number, stride: number): Int32Array {
  return new Int32Array(sampleCount).map(
    (_, index) => Math.floor(((index + 0.5) * pixelCount) / sampleCount) * stride,
  );
}
