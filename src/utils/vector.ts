import type { Point } from './geometry';

/** A directed line. `direction` has unit length. */
export type Axis = { origin: Point; direction: Point };

export function createDirection(angleRadians: number): Point {
  return { x: Math.cos(angleRadians), y: Math.sin(angleRadians) };
}

/** Returns the unit vector from `start` to `end`, or the x axis when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  return createDirection(Math.atan2(end.y - start.y, end.x - start.x));
}

/** Rotates by the quarter turn that takes the x axis to the y axis. */
export function getPerpendicular({ x, y }: Point): Point {
  return { x: -y, y: x };
}

export function translatePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

export function getMeanPoint(points: readonly Point[]): Point {
  return points.reduce((sum, point) => translatePoint(sum, point, 1 / points.length), {
    x: 0,
    y: 0,
  });
}

/** In axis coordinates, x runs along `direction` and y along its perpendicular. */
export function convertToAxisCoordinates({ origin, direction }: Axis, point: Point): Point {
  const x = point.x - origin.x;
  const y = point.y - origin.y;
  return { x: x * direction.x + y * direction.y, y: y * direction.x - x * direction.y };
}

export function convertFromAxisCoordinates({ origin, direction }: Axis, { x, y }: Point): Point {
  return {
    x: origin.x + x * direction.x - y * direction.y,
    y: origin.y + x * direction.y + y * direction.x,
  };
}
