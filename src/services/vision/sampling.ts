import type { RgbaImage } from '../../utils/frame';

/**
 * Writes the bilinearly interpolated red, green and blue values (0 to 255) at the continuous frame
 * coordinates (`x`, `y`) to `output`, from index `offset`. Coordinates outside the frame, and NaN,
 * are clamped to the border.
 */
export function sampleRgb(
  image: RgbaImage,
  x: number,
  y: number,
  output: Float32Array,
  offset: number,
): void {
  const { data, width, height } = image;
  // Pixel centres are at half-integer coordinates. Math calls are slow without a JIT.
  const column = x > 0.5 ? (x < width - 0.5 ? x - 0.5 : width - 1) : 0;
  const row = y > 0.5 ? (y < height - 0.5 ? y - 0.5 : height - 1) : 0;
  const left = column | 0;
  const top = row | 0;
  const fractionX = column - left;
  const fractionY = row - top;

  const topLeft = (top * width + left) * 4;
  const topRight = fractionX > 0 ? topLeft + 4 : topLeft;
  const rowStride = fractionY > 0 ? width * 4 : 0;
  for (let channel = 0; channel < 3; channel++) {
    const upperLeft = data[topLeft + channel];
    const lowerLeft = data[topLeft + rowStride + channel];
    const upper = upperLeft + (data[topRight + channel] - upperLeft) * fractionX;
    const lower = lowerLeft + (data[topRight + rowStride + channel] - lowerLeft) * fractionX;
    output[offset + channel] = upper + (lower - upper) * fractionY;
  }
}
