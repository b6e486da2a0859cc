/** Image coordinates are continuous pixels; (0, 0) is the top-left corner of the top-left pixel. */
export type Point = { x: number; y: number };
/** Four corners in order around the shape, in either winding. */
export type Quad = readonly [Point, Point, Point, Point];
export type Line = readonly [Point, Point];
export type Size = { width: number; height: number };

export function getDistance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getMidpoint([start, end]: Line): Point {
  return interpolatePoint(start, end, 0.5);
}

export function mapQuad(quad: Quad, transform: (corner: Point, index: number) => Point): Quad {
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

/** Returns the corners of an axis-aligned rectangle, clockwise from `origin`, its top-left corner. */
export function createRectangle({ width, height }: Size, origin: Point = { x: 0, y: 0 }): Quad {
  const { x, y } = origin;
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** Shoelace formula. The result is positive for a polygon that is clockwise with y pointing down. */
export function getSignedArea(polygon: readonly Point[]): number {
  const doubleArea = polygon.reduce((sum, point, index) => {
    const next = polygon[(index + 1) % polygon.length];
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  return doubleArea / 2;
}

/** False for a concave, self-intersecting, degenerate or non-finite quad. */
export function isConvex(quad: Quad): boolean {
  const turns = quad.map((corner, index) =>
    getSignedArea([corner, quad[(index + 1) % 4], quad[(index + 2) % 4]]),
  );
  return turns.every((turn) => turn > 0) || turns.every((turn) => turn < 0);
}

/** Even-odd ray casting. */
export function isPointInPolygon({ x, y }: Point, polygon: readonly Point[]): boolean {
  return polygon.reduce((isInside, start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    const crossesRay =
      start.y > y !== end.y > y &&
      x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y);
    return isInside !== crossesRay;
  }, false);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Reorders `quad` to run clockwise from its top-left corner, the one with the least x + y. */
export function orderClockwise(quad: Quad): Quad {
  const sums = quad.map(({ x, y }) => x + y);
  const firstIndex = sums.indexOf(Math.min(...sums));
  const step = getSignedArea(quad) > 0 ? 1 : 3;
  return mapQuad(quad, (_, index) => quad[(firstIndex + step * index) % 4]);
}
