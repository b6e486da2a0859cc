import * as fc from 'fast-check';

const CARD_CORNERS_MM = [
  { x: 0, y: 0 },
  { x: 85.6, y: 0 },
  { x: 85.6, y: 53.98 },
  { x: 0, y: 53.98 },
];

export const createNumberArbitrary = (min, max) =>
  fc.integer({ min: 0, max: 10_000 }).map((step) => min + ((max - min) * step) / 10_000);

export const poseArbitrary = fc.record({
  distanceMm: createNumberArbitrary(110, 180),
  tiltDegrees: createNumberArbitrary(0, 30),
  azimuthDegrees: createNumberArbitrary(0, 360),
  rollDegrees: createNumberArbitrary(0, 360),
});

function rotatePair(a, b, degrees) {
  const angle = (degrees * Math.PI) / 180;
  return [a * Math.cos(angle) - b * Math.sin(angle), a * Math.sin(angle) + b * Math.cos(angle)];
}

/** A forward camera model, independent of src/, aimed at the card's centre. z is height in mm. */
export function createPinholeCamera(
  { distanceMm, tiltDegrees = 0, azimuthDegrees = 0, rollDegrees = 0 },
  focalLengthPx = 1200,
) {
  const frame = { width: 1200, height: 1600, focalLengthPx };
  const projectPoint = ({ x, y, z = 0 }) => {
    const [radial, lateral] = rotatePair(x - 42.8, y - 26.99, -azimuthDegrees);
    const [tilted, depth] = rotatePair(radial, -z, -tiltDegrees);
    const [right, down] = rotatePair(tilted, lateral, rollDegrees);
    const scale = focalLengthPx / (depth + distanceMm);
    return { x: frame.width / 2 + right * scale, y: frame.height / 2 + down * scale };
  };
  const [height, footDistance] = rotatePair(distanceMm, 0, tiltDegrees);
  const [footX, footY] = rotatePair(footDistance, 0, azimuthDegrees);
  return {
    frame,
    projectPoint,
    corners: CARD_CORNERS_MM.map(projectPoint),
    position: { x: 42.8 + footX, y: 26.99 + footY, z: height },
  };
}

/** The points where viewing rays touch a cylinder that rests on the card with its axis along y. */
export function getTangentPoints({ position }, center, diameterMm) {
  const radius = diameterMm / 2;
  const direction = Math.atan2(position.z - radius, position.x - center.x);
  const spread = Math.acos(radius / Math.hypot(position.z - radius, position.x - center.x));
  return [direction + spread, direction - spread].map((angle) => ({
    x: center.x + radius * Math.cos(angle),
    y: center.y,
    z: radius + radius * Math.sin(angle),
  }));
}
