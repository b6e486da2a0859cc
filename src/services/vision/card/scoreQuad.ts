import { CARD_CORNER_RADIUS_MM } from '../../../utils/cardCalibration';
import type { RgbaImage } from '../../../utils/frame';
import type { Quad } from '../../../utils/geometry';
import { applyHomography, type Homography } from '../../../utils/homography';
import { sampleRgb } from '../sampling';
import { getShapeCost } from './cardShape';
import { getSides, getSquaredDifference } from './refineQuad';

const PROBE_MM = 0.35;
const PROBE_FLOOR = 5;
const TANGENT_WEIGHT = 6;
const SIDE_PROBES = 24;
const ARC_SLACK = 0.3;

export function measureQuad(image: RgbaImage, corners: Quad): Record<string, number[]> {
  const colors = new Float32Array(12);
  const probe = (h: Homography, x: number, y: number, angle: number): number => {
    const nx = Math.sin(angle) * PROBE_MM,
      ny = Math.cos(angle) * PROBE_MM;
    const c = applyHomography(h, { x, y }),
      n = applyHomography(h, { x: x + nx, y: y + ny }),
      t = applyHomography(h, { x: x + ny, y: y - nx });
    if (c.x < 0 || c.y < 0 || c.x > image.width || c.y > image.height) return 0;
    sampleRgb(image, n.x, n.y, colors, 0);
    sampleRgb(image, 2 * c.x - n.x, 2 * c.y - n.y, colors, 3);
    sampleRgb(image, t.x, t.y, colors, 6);
    sampleRgb(image, 2 * c.x - t.x, 2 * c.y - t.y, colors, 9);
    const across = getSquaredDifference(colors, 0, 1);
    return (
      across / (across + TANGENT_WEIGHT * getSquaredDifference(colors, 2, 3) + PROBE_FLOOR ** 2)
    );
  };
  const mean = (v: number[]): number => v.reduce((a, b) => a + b) / v.length;
  const sides = getSides(corners),
    r = CARD_CORNER_RADIUS_MM;
  const result = {
    side: sides.map(({ lengthMm, toImage }) =>
      mean(
        Array.from({ length: SIDE_PROBES }, (_, i) =>
          probe(toImage, r + ((lengthMm - 2 * r) * i) / (SIDE_PROBES - 1), 0, 0),
        ),
      ),
    ),
    arc: sides.map(({ toImage }) =>
      Math.max(
        ...[-1, 0, 1].map((k) => {
          const q = r + (k * ARC_SLACK) / 0.414;
          return mean(
            [20, 32, 45, 58, 70].map((d) => {
              const a = (d * Math.PI) / 180;
              return probe(toImage, q - q * Math.sin(a), q - q * Math.cos(a), a);
            }),
          );
        }),
      ),
    ),
    over: sides.flatMap(({ lengthMm, toImage }) =>
      [0, 1].map((e) =>
        mean([0.5, -1, -2, -3.5].map((x) => probe(toImage, e ? lengthMm - x : x, 0, 0))),
      ),
    ),
    stub: sides.flatMap(({ lengthMm, toImage }) =>
      [0, 1].map((e) => mean([3, 4, 5].map((x) => probe(toImage, e ? lengthMm - x : x, 0, 0)))),
    ),
  };
  colors.fill(0);
  return result;
}

export function scoreQuad(image: RgbaImage, corners: Quad): number {
  const shape = getShapeCost(corners, image);
  if (shape === Infinity) return -Infinity;
  const mean = (v: number[]): number => v.reduce((a, b) => a + b) / v.length;
  const m = measureQuad(image, corners);
  return mean(m.side) + mean(m.arc) - 0.5 * mean(m.over) - 0.1 * shape;
}
