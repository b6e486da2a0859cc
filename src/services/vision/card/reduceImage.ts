import { getFocalLengthPx, type FrameGeometry, type RgbaImage } from '../../../utils/frame';
import type { Size } from '../../../utils/geometry';

/** 480 x 360: a card that fills 4% of the frame still has 1.2 pixels per millimetre. */
const REDUCED_PIXEL_COUNT = 172800;

/** Bits per channel in a packed pixel. The two spare bits let four pixels be summed at once. */
export const CHANNEL_BITS = 10;

export type ReducedImage = FrameGeometry & {
  /** Packed red, green and blue, with blue in the lowest bits. */
  pixels: Int32Array;
  /** Frame pixels per pixel of this image. */
  scaleX: number;
  scaleY: number;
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
  const scaleX = image.width / width;
  const scaleY = image.height / height;
  return { width, height, focalLengthPx: getFocalLengthPx(image) * scale, pixels, scaleX, scaleY };
}

/** Averages blocks of 2 x 2 pixels, which removes fine texture and noise. */
export function halveImage(image: ReducedImage): ReducedImage {
  const { pixels: source, width: stride } = image;
  const width = image.width >> 1;
  const height = image.height >> 1;
  const pixels = new Int32Array(width * height);
  const channelsMask = (((0xff << CHANNEL_BITS) | 0xff) << CHANNEL_BITS) | 0xff;
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0, top = 2 * y * stride; x < width; x++, index++, top += 2) {
      const sum = source[top] + source[top + 1] + source[top + stride] + source[top + stride + 1];
      pixels[index] = (sum >> 2) & channelsMask;
    }
  }
  const scaleX = 2 * image.scaleX;
  const scaleY = 2 * image.scaleY;
  return { width, height, focalLengthPx: getFocalLengthPx(image) / 2, pixels, scaleX, scaleY };
}

/** The geometric mean of the sides: the unit of lengths that scale with the image. */
export function getMeanSidePx({ width, height }: Size): number {
  return Math.sqrt(width * height);
}

/** Byte offsets of `sampleCount` evenly spaced pixels on an axis of `pixelCount` pixels. */
function createSampleOffsets(pixelCount: number, sampleCount: number, stride: number): Int32Array {
  return new Int32Array(sampleCount).map(
    (_, index) => Math.floor(((index + 0.5) * pixelCount) / sampleCount) * stride,
  );
}
