import { resolve } from 'node:path';
import sharp from 'sharp';
import { decodeFrame, readManifest } from '../../../benchmark/accuracy/manifest';
import { getCornerErrorMm } from '../../../benchmark/accuracy/scoring';
import { detectCard } from '../../../src/services/vision/detectCard';
import { calibrateCard } from '../../../src/utils/cardCalibration';
import { decodeSample } from '../../support/frames';
import { createPinholeCamera } from '../../support/pinholeCamera';

const cases = readManifest(resolve(__dirname, '../../fixtures/cards/manifest.json'));
const camera = createPinholeCamera({ distanceMm: 150, tiltDegrees: 10, rollDegrees: 25 });

/** An SVG polygon: a rounded rectangle that is concentric with the card, as `view` sees it. */
function drawRectangle(
  view,
  { widthMm = 85.6, heightMm = 53.98, radiusMm = 3.18, fill = '#eee' } = {},
) {
  const points = [0, 1, 2, 3].flatMap((quadrant) => {
    const centerX = 42.8 + (quadrant % 3 === 0 ? 1 : -1) * (widthMm / 2 - radiusMm);
    const centerY = 26.99 + (quadrant < 2 ? 1 : -1) * (heightMm / 2 - radiusMm);
    return Array.from({ length: 13 }, (_, step) => {
      const angle = ((quadrant + step / 12) * Math.PI) / 2;
      return view.projectPoint({
        x: centerX + radiusMm * Math.cos(angle),
        y: centerY + radiusMm * Math.sin(angle),
      });
    });
  });
  return `<polygon fill="${fill}" points="${points.map(({ x, y }) => `${x},${y}`).join(' ')}"/>`;
}

async function renderFrame(...shapes) {
  const { width, height } = camera.frame;
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="#bbb"/>${shapes.join('')}</svg>`;
  return { width, height, data: await sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer() };
}

const createUniformFrame = (width, height, level) => ({
  width,
  height,
  data: new Uint8Array(4 * width * height).fill(level),
});

function expectCorners(image, expectedCorners, toleranceMm) {
  const corners = detectCard(image);
  if (expectedCorners === null) {
    expect(corners).toBeNull();
  } else {
    expect(corners).not.toBeNull();
    expect(getCornerErrorMm(expectedCorners, corners)).toBeLessThan(toleranceMm);
  }
}

describe.each(cases)('fixture $id', ({ file, width, height, corners }) => {
  const createResizedVariant = (scale) => [
    `resized by ${scale}`,
    (pipeline) => pipeline.resize(width * scale),
    ({ x, y }) => ({ x: x * scale, y: y * scale }),
  ];

  test.each([
    ['unchanged', undefined, (point) => point],
    ['rotated', (pipeline) => pipeline.rotate(90), ({ x, y }) => ({ x: height - y, y: x })],
    ['mirrored', (pipeline) => pipeline.flop(), ({ x, y }) => ({ x: width - x, y })],
    createResizedVariant(0.6),
    createResizedVariant(2.5),
  ])(
    `gives ${corners ? 'corners within 1 mm' : 'null'} when %s`,
    async (_, transform, mapPoint) => {
      expectCorners(await decodeFrame(file, transform), corners && corners.map(mapPoint), 1);
    },
  );
});

test('locates the corners of the circle sample within 0.02 mm, a fifth of a pixel', async () => {
  const { corners } = createPinholeCamera({ distanceMm: 1200 / 9, rollDegrees: -4 });
  expectCorners(await decodeSample('circle'), corners, 0.02);
});

describe('drawn cards', () => {
  test.each([
    ['at 45 degrees to the frame', { distanceMm: 140, rollDegrees: 45 }, 1200],
    ['that spans the width of the frame', { distanceMm: 88 }, 1200],
    ['tilted by 50 degrees', { distanceMm: 130, tiltDegrees: 50, azimuthDegrees: 20 }, 1200],
    ['through a 2x lens', { distanceMm: 280, tiltDegrees: 25, azimuthDegrees: 70 }, 2400],
  ])('finds a card %s', async (_, pose, focalLengthPx) => {
    const view = createPinholeCamera(pose, focalLengthPx);
    expectCorners(await renderFrame(drawRectangle(view)), view.corners, 0.1);
  });

  test('returns a card that fills 4% of the frame, which calibration reports as too small', async () => {
    const view = createPinholeCamera({ distanceMm: 294, rollDegrees: 10 });
    const image = await renderFrame(drawRectangle(view));
    expectCorners(image, view.corners, 0.1);
    expect(calibrateCard(detectCard(image), image)).toEqual({ ok: false, reason: 'too-small' });
  });

  test.each([1.2, 2, 3])('includes a faint printed border of %d mm', async (borderMm) => {
    const print = { widthMm: 85.6 - 2 * borderMm, heightMm: 53.98 - 2 * borderMm, fill: '#138' };
    const image = await renderFrame(
      drawRectangle(camera, { fill: '#ccc' }),
      drawRectangle(camera, print),
    );
    expectCorners(image, camera.corners, 0.1);
  });

  test('leaves out a holder around the card', async () => {
    const holder = drawRectangle(camera, { widthMm: 90.6, heightMm: 58.98, fill: '#444' });
    expectCorners(await renderFrame(holder, drawRectangle(camera)), camera.corners, 0.1);
  });

  test.each([
    ['sharp corners', { radiusMm: 0 }],
    ['a side ratio of 1.3', { widthMm: 70 }],
    ['a side ratio of 2', { widthMm: 108 }],
  ])('gives null for a rectangle with %s', async (_, shape) => {
    expect(detectCard(await renderFrame(drawRectangle(camera, shape)))).toBeNull();
  });
});

describe('frames without content', () => {
  test.each([
    [0, 0],
    [1, 1],
    [8, 8],
    [2000, 2],
    [32, 32],
    [32, 20000],
    [4000, 3000],
  ])('gives null for a black or white frame of %d x %d', (width, height) => {
    expect(detectCard(createUniformFrame(width, height, 0))).toBeNull();
    expect(detectCard(createUniformFrame(width, height, 255))).toBeNull();
  });

  test.each([
    [40, 40],
    [320, 240],
    [1200, 1600],
  ])('gives null for %d x %d pixels of noise', (width, height) => {
    const image = createUniformFrame(width, height, 0);
    for (let index = 0, state = 1; index < image.data.length; index++) {
      state = (state * 48271) % 2147483647;
      image.data[index] = state >> 8;
    }
    expect(detectCard(image)).toBeNull();
  });
});

test('leaves the frame unchanged and zeroes every image-sized buffer that it allocates', async () => {
  const image = await decodeFrame(cases.find(({ id }) => id === 'tiles').file);
  const originalData = Buffer.from(image.data);
  const buffers = [];
  const constructors = { Uint8Array, Uint16Array, Int32Array, Float32Array };
  const construct = (target, parameters) => {
    buffers.push(Reflect.construct(target, parameters));
    return buffers.at(-1);
  };
  for (const [name, constructor] of Object.entries(constructors)) {
    globalThis[name] = new Proxy(constructor, { construct });
  }
  try {
    detectCard(image);
  } finally {
    Object.assign(globalThis, constructors);
  }

  const imageBuffers = buffers.filter(({ length }) => length > 10_000);
  expect(imageBuffers.length).toBeGreaterThan(0);
  expect(imageBuffers.filter((buffer) => buffer.some((value) => value !== 0)).length).toBe(0);
  expect(originalData.equals(Buffer.from(image.data))).toBe(true);
});
