import type { Homography } from '../../../utils/homography';
import { createDirection, type Axis } from '../../../utils/vector';
import { sampleRgb } from '../sampling';
import { getSquaredContrast, type FrameSampler } from './frameSampler';

/** Spans a blurred edge, yet tells a rounded corner from a sharp one, which is 1.3 mm away. */
const PROBE_RADIUS_MM = 0.3;
/** With this weight an edge that is 22 degrees off the expected direction counts half. */
const TANGENT_WEIGHT = 6;
/** Contrast that counts half. It keeps smooth shading from counting. */
const HALF_EVIDENCE_CONTRAST = 3;
/** Probes keep this close to an arc's middle, where straight edges give no evidence. */
const ARC_HALF_ANGLE_RADIANS = 0.45;

/** A point of the expected outline in side coordinates, directed along the outline's normal. */
export type Probe = Axis;

/** Returns `count` evenly spaced probes on the side y = 0. */
export function createSideProbes(startMm: number, endMm: number, count: number): Probe[] {
  return Array.from({ length: count }, (_, index) => ({
    origin: { x: startMm + ((endMm - startMm) * index) / (count - 1), y: 0 },
    direction: { x: 0, y: 1 },
  }));
}

/** Returns `count` probes on each of the two sides that meet at the origin. */
export function createCornerProbes(startMm: number, endMm: number, count: number): Probe[][] {
  const probes = createSideProbes(startMm, endMm, count);
  return [
    probes,
    probes.map(({ origin }) => ({ origin: { x: 0, y: origin.x }, direction: { x: 1, y: 0 } })),
  ];
}

/** Returns `count` probes on the arc that rounds the corner at the origin. */
export function createArcProbes(radiusMm: number, count: number): Probe[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = Math.PI / 4 + ARC_HALF_ANGLE_RADIANS * ((2 * index) / (count - 1) - 1);
    const direction = createDirection(angle);
    return {
      origin: { x: radiusMm * (1 - direction.x), y: radiusMm * (1 - direction.y) },
      direction,
    };
  });
}

/**
 * Mean evidence, from 0 to 1, of an edge through `probes`, moved by `shiftMm` along y. A probe
 * compares the colour change across the outline with that along it, so a faint clean edge counts
 * for more than strong texture.
 */
export function measureEvidence(
  { image, colors }: FrameSampler,
  toImage: Homography,
  probes: Probe[],
  shiftMm = 0,
): number {
  let sum = 0;
  for (let index = 0; index < probes.length; index++) {
    const { origin, direction } = probes[index];
    let offsetX = PROBE_RADIUS_MM * direction.x;
    let offsetY = PROBE_RADIUS_MM * direction.y;
    // Four samples a quarter turn apart. The homography is inlined to allocate no points.
    for (let turn = 0; turn < 4; turn++) {
      const xMm = origin.x + offsetX;
      const yMm = origin.y + offsetY + shiftMm;
      const weight = toImage[6] * xMm + toImage[7] * yMm + toImage[8];
      const x = (toImage[0] * xMm + toImage[1] * yMm + toImage[2]) / weight;
      const y = (toImage[3] * xMm + toImage[4] * yMm + toImage[5]) / weight;
      sampleRgb(image, x, y, colors, 3 * turn);
      const previousX = offsetX;
      offsetX = -offsetY;
      offsetY = previousX;
    }
    const across = getSquaredContrast(colors, 0, 2);
    const along = getSquaredContrast(colors, 1, 3);
    sum +=
      across / (across + TANGENT_WEIGHT * along + HALF_EVIDENCE_CONTRAST * HALF_EVIDENCE_CONTRAST);
  }
  return sum / probes.length;
}
