import { CARD_CORNER_RADIUS_MM, CARD_SIZE_MM } from '../../../utils/cardCalibration';
import type { RgbaImage } from '../../../utils/frame';
import { mapQuad, type Quad } from '../../../utils/geometry';
import {
  applyHomography,
  createRectangleHomography,
  type Homography,
} from '../../../utils/homography';
import {
  addPoint,
  createLineThrough,
  createMoments,
  fitLine,
  getPointOnLine,
  getSignedDistance,
  intersectLines,
  type InfiniteLine,
} from '../../../utils/infiniteLine';
import { sampleRgb } from '../sampling';

export type Side = { lengthMm: number; toImage: Homography };
export type Search = { profileCount: number; stepMm: number; stepCount: number };
const PEAK_FLOOR = 4;
const END_MM = 1.5;
const SHIFT_COST = 0.02;
const PEAK_POWER = 0.5;
const TUKEY_STEPS = 1.5;

export function getSides(corners: Quad): Side[] {
  return corners.map((_, first) => {
    const size =
      first % 2 ? { width: CARD_SIZE_MM.height, height: CARD_SIZE_MM.width } : CARD_SIZE_MM;
    return {
      lengthMm: size.width,
      toImage: createRectangleHomography(
        size,
        mapQuad(corners, (_, i) => corners[(first + i) % 4]),
      ),
    };
  });
}

export function refineQuad(image: RgbaImage, corners: Quad, search: Search): Quad {
  const lines = getSides(corners).map((side) => fitSide(image, side, search));
  return mapQuad(corners, (_, i) => intersectLines(lines[(i + 3) % 4], lines[i]));
}

function fitSide(
  image: RgbaImage,
  { lengthMm, toImage }: Side,
  { profileCount, stepMm, stepCount }: Search,
): InfiniteLine {
  const half = stepCount + 2,
    count = 2 * half + 1;
  const colors = new Float32Array(3 * count),
    gradient = new Float32Array(count);
  const peaks: { x: number; y: number; weight: number }[] = [];
  for (let p = 0; p < profileCount; p++) {
    const t = p / (profileCount - 1);
    const x = END_MM + (lengthMm - 2 * END_MM) * (0.3 * t + 0.7 * t * t * (3 - 2 * t));
    const arc = Math.max(0, CARD_CORNER_RADIUS_MM - Math.min(x, lengthMm - x));
    const inset = CARD_CORNER_RADIUS_MM - Math.sqrt(CARD_CORNER_RADIUS_MM ** 2 - arc * arc);
    const a = applyHomography(toImage, { x, y: inset }),
      b = applyHomography(toImage, { x, y: inset + stepMm });
    for (let i = 0; i < count; i++)
      sampleRgb(
        image,
        a.x + (b.x - a.x) * (i - half),
        a.y + (b.y - a.y) * (i - half),
        colors,
        3 * i,
      );
    let max = 0;
    for (let i = 1; i < count - 1; i++) {
      gradient[i] = Math.sqrt(getSquaredDifference(colors, i - 1, i + 1));
      if (gradient[i] > max) max = gradient[i];
    }
    for (let i = 2; i < count - 2; i++) {
      const g = gradient[i],
        before = gradient[i - 1],
        after = gradient[i + 1];
      if (g <= before || g < after || g < 0.15 * max) continue;
      peaks.push({
        x,
        y: (i - half + (after - before) / (2 * (2 * g - before - after))) * stepMm,
        weight: ((g / max) ** PEAK_POWER * g) / (g + PEAK_FLOOR),
      });
    }
  }
  colors.fill(0);
  let best = -Infinity,
    bestSlope = 0,
    bestOffset = 0;
  const votes = gradient;
  for (let slope = -stepCount; slope <= stepCount; slope++) {
    votes.fill(0);
    for (let i = 0; i < peaks.length; i++) {
      const peak = peaks[i];
      const bin = peak.y / stepMm - slope * ((2 * peak.x) / lengthMm - 1) + half;
      const near = (bin + 0.5) | 0;
      if (near < 1 || near > count - 2) continue;
      votes[near] += peak.weight;
      votes[near - 1] += peak.weight * (near + 0.5 - bin) * 0.8;
      votes[near + 1] += peak.weight * (bin - near + 0.5) * 0.8;
    }
    for (let i = 0; i < count; i++) {
      const score =
        votes[i] / profileCount - SHIFT_COST * stepMm * (Math.abs(slope) + Math.abs(i - half));
      if (score > best) {
        best = score;
        bestSlope = slope;
        bestOffset = i - half;
      }
    }
  }
  let line = createLineThrough(
    { x: 0, y: (bestOffset - bestSlope) * stepMm },
    { x: lengthMm, y: (bestOffset + bestSlope) * stepMm },
  );
  for (let iteration = 0; iteration < 3; iteration++) {
    const moments = createMoments();
    for (let i = 0; i < peaks.length; i++) {
      const r = getSignedDistance(line, peaks[i]) / (TUKEY_STEPS * stepMm);
      if (r * r < 1) addPoint(moments, peaks[i].x, peaks[i].y, peaks[i].weight * (1 - r * r) ** 2);
    }
    if (moments.weight > 1.5) line = fitLine(moments);
  }
  return createLineThrough(
    applyHomography(toImage, line),
    applyHomography(toImage, getPointOnLine(line, 1)),
  );
}

export function getSquaredDifference(colors: Float32Array, a: number, b: number): number {
  const red = colors[3 * a] - colors[3 * b],
    green = colors[3 * a + 1] - colors[3 * b + 1],
    blue = colors[3 * a + 2] - colors[3 * b + 2];
  return red * red + green * green + blue * blue;
}
