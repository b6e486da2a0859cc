import type { Image, PixelFormat } from 'react-native-nitro-image';

type FakeImage = Pick<
  Image,
  'width' | 'height' | 'resizeAsync' | 'toRawPixelDataAsync' | 'dispose'
>;

/** Upright scene: top left, top right, bottom right and bottom left. */
export const QUADRANT_COLORS = [
  [200, 10, 20],
  [30, 190, 40],
  [50, 60, 180],
  [170, 160, 70],
];

/** Throws on access to any member that `members` lacks, which includes every file-writing method. */
export function restrictMembers(members) {
  return new Proxy(members, {
    get(target, name) {
      if (name in target || name === 'then') return target[name];
      throw new Error(`Unexpected native member ${String(name)}.`);
    },
  });
}

function encodePixels(width, height, pixelFormat, quarterTurnCount) {
  const channels = pixelFormat === 'unknown' ? 'XXXX' : pixelFormat;
  const pixels = QUADRANT_COLORS.map((color) =>
    Buffer.from([...channels].map((channel) => color['RGB'.indexOf(channel)] ?? 1)),
  );
  const bytes = Buffer.alloc(width * height * channels.length);
  for (let y = 0; y < height; y++) {
    const offsets = [0, Math.floor(width / 2), width].map((x) => (y * width + x) * channels.length);
    (y < height / 2 ? [0, 1] : [3, 2]).forEach((quadrant, half) =>
      bytes.fill(pixels[(quadrant + quarterTurnCount) % 4], offsets[half], offsets[half + 1]),
    );
  }
  return new Uint8Array(bytes).buffer;
}

/**
 * Models the least favourable behaviour of nitro-image on either platform: raw pixels ignore the
 * orientation until a resize (iOS), and a same-size resize shares its input's bitmap (Android).
 */
export function createImageFactory(pixelFormat: PixelFormat) {
  const bitmaps = [];
  const buffers = [];
  const resizeRatios = [];

  function createImage(
    width,
    height,
    quarterTurnCount = 0,
    bitmap = { isRecycled: false },
  ): FakeImage {
    bitmaps.push(bitmap);
    const assertUsable = () => {
      if (bitmap.isRecycled) throw new Error('The bitmap is recycled.');
    };
    return restrictMembers({
      width,
      height,
      bitmap,
      dispose: () => (bitmap.isRecycled = true),
      async resizeAsync(newWidth, newHeight) {
        assertUsable();
        resizeRatios.push(width / newWidth);
        return createImage(
          newWidth,
          newHeight,
          0,
          newWidth === width && newHeight === height ? bitmap : undefined,
        );
      },
      async toRawPixelDataAsync(allowGpu) {
        assertUsable();
        expect(allowGpu).toBe(false);
        const size = quarterTurnCount % 2 ? { width: height, height: width } : { width, height };
        buffers.push(encodePixels(size.width, size.height, pixelFormat, quarterTurnCount));
        return { buffer: buffers.at(-1), ...size, pixelFormat };
      },
    });
  }

  return {
    createImage,
    buffers,
    resizeRatios,
    countLiveBitmaps: () => new Set(bitmaps.filter(({ isRecycled }) => !isRecycled)).size,
  };
}
