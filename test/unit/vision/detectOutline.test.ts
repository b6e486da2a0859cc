import { resolve } from 'node:path';
import sharp from 'sharp';
import { createVariants, measureVariant } from '../../../benchmark/accuracy/invariance';
import { decodeFrame, readManifest } from '../../../benchmark/accuracy/manifest';
import { runPipeline } from '../../../benchmark/accuracy/pipeline';
import * as patchModule from '../../../src/services/vision/outline/patch';
import { CARD_SIZE_MM } from '../../../src/utils/cardCalibration';
import {
  createRectangle,
  getDistance,
  getMidpoint,
  isPointInPolygon,
} from '../../../src/utils/geometry';
import { CIRCLE_CENTER, decodeSample } from '../../support/frames';
import { createPinholeCamera } from '../../support/pinholeCamera';

const cases = readManifest(resolve(__dirname, '../../fixtures/targets/manifest.json'));

const PIXELS_PER_MM = 8;
const camera = createPinholeCamera({ distanceMm: 1200 / PIXELS_PER_MM });

/** Draws SVG `shapes`, given in card millimetres, on a card that `camera` sees from above. */
async function drawScene(shapes = '') {
  const { width, height } = camera.frame;
  const { x, y } = camera.corners[0];
  const svg = `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="#567"/>
    <g transform="translate(${x} ${y}) scale(${PIXELS_PER_MM})" fill="#a65">
      <rect width="85.6" height="53.98" rx="3.18" fill="#ddd"/>${shapes}
    </g></svg>`;
  const data = await sharp(Buffer.from(svg)).blur(1).ensureAlpha().raw().toBuffer();
  return { width, height, data };
}

/** A breast that overhangs the edge y = 0 by 2 mm, with a nipple at x = 42.8 in the same colour. */
function drawNipple({ widthMm, tipMm, flareMm = 0, flareLengthMm = flareMm, yawDegrees = 0 }) {
  const radius = widthMm / 2;
  const neckMm = 2 + flareLengthMm;
  const controlMm = neckMm - flareLengthMm / 2;
  const capMm = Math.min(radius, 0.7 * (tipMm - neckMm));
  return `<ellipse cx="42.8" cy="-58" rx="80" ry="60"/>
    <path transform="translate(42.8) rotate(${yawDegrees})" d="M ${-radius - flareMm} -8 V 2
      Q ${-radius} ${controlMm} ${-radius} ${neckMm} V ${tipMm - capMm} a ${radius} ${capMm} 0 0 0 ${widthMm} 0
      V ${neckMm} Q ${radius} ${controlMm} ${radius + flareMm} 2 V -8 Z"/>`;
}

function tapScene(image, x, y, corners = camera.corners) {
  return runPipeline(image, { corners, tap: camera.projectPoint({ x, y }) });
}

function getLineLengthMm({ line: [start, end] }) {
  return getDistance(start, end) / PIXELS_PER_MM;
}

function expectWithin(actual, expected, tolerance) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance - 1e-9);
  expect(actual).toBeLessThanOrEqual(expected + tolerance + 1e-9);
}

function expectValidOutline({ points, line }) {
  expect(points.length).toBeLessThanOrEqual(100);
  expect([...points, ...line].every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
  expect(isPointInPolygon(getMidpoint(line), points)).toBe(true);
}

describe.each(cases)('fixture $id', (imageCase) => {
  const { file, corners, target } = imageCase;

  test('gives the shape, a valid outline and the diameter within 0.5 mm', async () => {
    const { outline, diameterMm } = runPipeline(await decodeFrame(file), {
      corners,
      tap: target.tap,
    });
    expectWithin(diameterMm, target.diameterMm, 0.5);
    expect(outline.shape).toBe(['coin', 'circle'].includes(target.kind) ? 'flat' : 'cylinder');
    expectValidOutline(outline);
  });
});

describe.each(['hard-shadow', 'coin-with-shadow', 'battery-across-print'])(
  'variants of %s',
  (id) => {
    const imageCase = cases.find((candidate) => candidate.id === id);
    let originalMm;
    beforeAll(async () => {
      originalMm = await measureVariant(imageCase, { tap: imageCase.target.tap });
    });

    test.each(Object.entries(createVariants(imageCase, imageCase.target)))(
      'stay within 0.3 mm: %s',
      async (_, variant) => {
        expectWithin(await measureVariant(imageCase, variant), originalMm, 0.3);
      },
    );
  },
);

describe('discs', () => {
  test('reads the circle sample as exactly 20.0 for taps from its centre to its edge', async () => {
    const image = await decodeSample('circle');
    const { corners } = runPipeline(image, {});
    for (let radiusPx = 0; radiusPx <= 90; radiusPx += 10) {
      const tap = {
        x: CIRCLE_CENTER.x + radiusPx * Math.cos(radiusPx),
        y: CIRCLE_CENTER.y + radiusPx * Math.sin(radiusPx),
      };
      expect(runPipeline(image, { corners, tap })).toMatchObject({
        diameterMm: 20,
        outline: { shape: 'flat' },
      });
    }
  });

  test.each([6, 13.3, 38])('reads a printed circle of %d mm exactly', async (diameterMm) => {
    const image = await drawScene(`<circle cx="30" cy="25" r="${diameterMm / 2}"/>`);
    expect(tapScene(image, 31, 26).diameterMm).toBe(diameterMm);
  });

  test.each([0.5, 2, 4])(
    'reads the outer diameter of a ring with a %d mm stroke',
    async (strokeMm) => {
      const image = await drawScene(
        `<circle cx="30" cy="25" r="12"/><circle cx="30" cy="25" r="${12 - strokeMm}" fill="#ddd"/>`,
      );
      expectWithin(tapScene(image, 32, 25).diameterMm, 24, 0.1);
      expectWithin(tapScene(image, 42 - strokeMm / 2, 25).diameterMm, 24, 0.1);
    },
  );

  test("takes a disc that touches the card's edge as flat", async () => {
    const image = await drawScene('<circle cx="40" cy="9.3" r="9"/>');
    expect(tapScene(image, 40, 9)).toMatchObject({ diameterMm: 18, outline: { shape: 'flat' } });
  });

  test('finds a disc that misplaced corners make oval', async () => {
    const image = await drawScene('<circle cx="40" cy="25" r="14"/>');
    const corners = createRectangle({ width: 87.6, height: 52.5 }).map(camera.projectPoint);
    expectWithin(tapScene(image, 40, 25, corners).diameterMm, 28, 0.8);
  });
});

describe('drawn nipples', () => {
  test.each([
    ['small', { widthMm: 8.5, tipMm: 9 }],
    ['long and narrow', { widthMm: 10, tipMm: 24 }],
    ['short and wide', { widthMm: 34, tipMm: 11 }],
    ['barely protruding', { widthMm: 15, tipMm: 6 }],
    ['oblique', { widthMm: 16, tipMm: 18, yawDegrees: 30 }],
    ['sharply flared', { widthMm: 16, tipMm: 14, flareMm: 3 }],
    ['widely flared', { widthMm: 16, tipMm: 18, flareMm: 8 }],
    ['gradually flared', { widthMm: 13, tipMm: 20, flareMm: 4, flareLengthMm: 11 }],
  ])('spans the shaft of one that is %s', async (_, shape) => {
    const { outline } = tapScene(await drawScene(drawNipple(shape)), 41, shape.tipMm / 2);
    expectWithin(getLineLengthMm(outline), shape.widthMm, 0.3);
    expect(outline.shape).toBe('cylinder');
    expectValidOutline(outline);
  });

  describe('taps', () => {
    let image;
    beforeAll(async () => {
      image = await drawScene(drawNipple({ widthMm: 20, tipMm: 16, flareMm: 2 }));
    });

    test.each([
      ['at the tip', 42.8, 15.7],
      ['on the left flank', 33, 6],
      ['on the right flank', 52.6, 6],
      ['at the base', 45, 1],
      ["past the card's edge", 42, -4],
    ])('gives the same line for a tap %s', (_, x, y) => {
      expectWithin(getLineLengthMm(tapScene(image, x, y).outline), 20, 0.15);
    });

    test.each([
      ['on the card beside it', 57, 8],
      ['on the card beyond its tip', 42.8, 20],
      ['on the breast beside it', 68, -6],
    ])('gives null for a tap %s', (_, x, y) => {
      expect(tapScene(image, x, y).outline).toBeNull();
    });
  });
});

test.each([16, 40, 64])(
  'measures the width of a rod along the card for a tap at x = %d mm',
  async (x) => {
    const image = await drawScene('<rect x="15" y="20" width="50" height="14"/>');
    const { outline } = tapScene(image, x, 26);
    expectWithin(getLineLengthMm(outline), 14, 0.1);
    expect(outline.shape).toBe('cylinder');
  },
);

describe('frames without a target', () => {
  test.each([
    ['the middle of a bare card', 42, 27],
    ['the edge of a bare card', 42, 1],
    ['a corner of a bare card', 3, 3],
    ['the background beside the card', -3, 20],
    ["the frame's corner", 42.8 - 600 / PIXELS_PER_MM, 26.99 - 800 / PIXELS_PER_MM],
    ['NaN', NaN, NaN],
  ])('gives null for a tap on %s', async (_, x, y) => {
    expect(tapScene(await drawScene(), x, y).outline).toBeNull();
  });

  test.each([
    ['black', 1, 1],
    ['white', 8, 6],
    ['noisy', 16, 12],
    ['noisy', 1200, 1600],
    ['black', 1200, 1600],
    ['white', 4000, 3000],
  ])('gives null for a %s frame of %d x %d', async (content, width, height) => {
    const data = new Uint8Array(4 * width * height).fill(content === 'white' ? 255 : 0);
    if (content === 'noisy') data.set(data.map((_, index) => 1e6 * Math.sin(index * index)));
    const corners = createRectangle({
      width,
      height: (width * CARD_SIZE_MM.height) / CARD_SIZE_MM.width,
    });
    for (const tap of [corners[0], { x: width / 2, y: width / 10 }]) {
      const result = runPipeline({ width, height, data }, { corners, tap });
      expect(result).toMatchObject({
        outline: null,
        stageCosts: { detectOutline: expect.any(Number) },
      });
    }
  });
});

test('leaves the frame unchanged and zeroes its rectified copy', async () => {
  const image = await drawScene(drawNipple({ widthMm: 16, tipMm: 14 }));
  const originalData = Buffer.from(image.data);
  const rectifyPatch = jest.spyOn(patchModule, 'rectifyPatch');

  expect(tapScene(image, 42, 8).outline).not.toBeNull();
  expect(rectifyPatch.mock.results[0].value.every((value) => value === 0)).toBe(true);
  expect(originalData.equals(image.data)).toBe(true);
});
