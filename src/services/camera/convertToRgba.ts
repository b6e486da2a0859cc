import type { RawPixelData } from 'react-native-nitro-image';
import type { RgbaImage } from '../../utils/frame';

/**
 * Takes ownership of `buffer`: it is either reordered in place and returned, or zeroed, so that no
 * second copy of the pixels outlives the call.
 */
export function convertToRgba({ buffer, width, height, pixelFormat }: RawPixelData): RgbaImage {
  const source = new Uint8Array(buffer);
  // A format's name lists its bytes in memory order.
  const stride = pixelFormat.length;
  const byteCount = width * height * stride;
  if (pixelFormat === 'unknown' || source.length !== byteCount) {
    source.fill(0);
    throw new Error(
      `Cannot read ${source.length} bytes as ${width} x ${height} pixels of format ${pixelFormat}.`,
    );
  }
  if (pixelFormat === 'RGBA' || pixelFormat === 'RGBX') return { data: source, width, height };

  const data = stride === 4 ? source : new Uint8Array(width * height * 4);
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  for (let input = 0, output = 0; input < byteCount; input += stride, output += 4) {
    const red = source[input + redOffset];
    const green = source[input + greenOffset];
    const blue = source[input + blueOffset];
    data[output] = red;
    data[output + 1] = green;
    data[output + 2] = blue;
  }
  if (data !== source) source.fill(0);
  return { data, width, height };
}
