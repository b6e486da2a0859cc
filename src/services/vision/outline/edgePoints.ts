import type { Point } from '../../../utils/geometry';
import { interpolatePeak } from '../peaks';
import { PATCH_HEIGHT, PATCH_ORIGIN_MM, PATCH_STEP_MM, PATCH_WIDTH, type Patch } from './patch';

/** Weaker steps are mostly sensor noise. */
const MIN_EDGE_CONTRAST = 0.05;
/** The contrast at which an edge has half weight. Saturation keeps bold print from dominating. */
const HALF_WEIGHT_CONTRAST = 0.12;
/** The response of the Sobel operator to a unit step. */
const SOBEL_GAIN = 4;

/** A point of an edge in card coordinates. The sign of its unit normal is arbitrary. */
export type EdgePoint = Point & {
  normalX: number;
  normalY: number;
  /** Rises from 0 to 1 with the contrast. */
  confidence: number;
  /** The length of edge that the point represents, scaled by `confidence`. */
  weightMm: number;
};

/** Per patch cell. The direction is not normalised. */
type Gradients = Record<'contrasts' | 'directionsX' | 'directionsY', Float32Array>;

/** Di Zenzo's colour gradient: the dominant eigenvector of the Sobel structure tensor. */
function computeGradients(patch: Patch): Gradients {
  const cellCount = PATCH_WIDTH * PATCH_HEIGHT;
  const contrasts = new Float32Array(cellCount);
  const directionsX = new Float32Array(cellCount);
  const directionsY = new Float32Array(cellCount);
  const rowStride = PATCH_WIDTH * 3;
  const minEnergy = (SOBEL_GAIN * MIN_EDGE_CONTRAST) ** 2;
  const { sqrt } = Math;
  for (let index = PATCH_WIDTH + 1, end = cellCount - index; index < end; index++) {
    let xx = 0;
    let xy = 0;
    let yy = 0;
    for (let offset = index * 3, lastOffset = offset + 2; offset <= lastOffset; offset++) {
      const above = offset - rowStride;
      const below = offset + rowStride;
      const diagonal = patch[below + 3] - patch[above - 3];
      const antidiagonal = patch[above + 3] - patch[below - 3];
      const x = diagonal + antidiagonal + 2 * (patch[offset + 3] - patch[offset - 3]);
      const y = diagonal - antidiagonal + 2 * (patch[below] - patch[above]);
      xx += x * x;
      xy += x * y;
      yy += y * y;
    }
    if (xx + yy < minEnergy) continue;
    const anisotropy = sqrt((xx - yy) * (xx - yy) + 4 * xy * xy);
    contrasts[index] = sqrt(anisotropy) / SOBEL_GAIN;
    directionsX[index] = xx >= yy ? xx - yy + anisotropy : 2 * xy;
    directionsY[index] = xx >= yy ? 2 * xy : yy - xx + anisotropy;
  }
  return { contrasts, directionsX, directionsY };
}

/** Returns the sub-cell maxima of the colour gradient across each edge. */
export function findEdgePoints(patch: Patch): EdgePoint[] {
  const { contrasts, directionsX, directionsY } = computeGradients(patch);
  const edgePoints: EdgePoint[] = [];
  for (let row = 2; row < PATCH_HEIGHT - 2; row++) {
    for (let column = 2; column < PATCH_WIDTH - 2; column++) {
      const index = row * PATCH_WIDTH + column;
      const contrast = contrasts[index];
      if (contrast < MIN_EDGE_CONTRAST) continue;
      const x = directionsX[index];
      const y = directionsY[index];
      const isAlongX = x * x >= y * y;
      const before = contrasts[isAlongX ? index - 1 : index - PATCH_WIDTH];
      const after = contrasts[isAlongX ? index + 1 : index + PATCH_WIDTH];
      if (!(contrast > before && contrast >= after)) continue;

      const shift = interpolatePeak(before, contrast, after);
      const norm = Math.sqrt(x * x + y * y);
      const lengthMm = (PATCH_STEP_MM * norm) / (isAlongX ? x : y);
      const ratio = HALF_WEIGHT_CONTRAST / contrast;
      const confidence = 1 / (1 + ratio * ratio);
      edgePoints.push({
        x: PATCH_ORIGIN_MM.x + (isAlongX ? column + shift : column) * PATCH_STEP_MM,
        y: PATCH_ORIGIN_MM.y + (isAlongX ? row : row + shift) * PATCH_STEP_MM,
        normalX: x / norm,
        normalY: y / norm,
        confidence,
        weightMm: Math.abs(lengthMm) * confidence,
      });
    }
  }
  [contrasts, directionsX, directionsY].forEach((buffer) => buffer.fill(0));
  return edgePoints;
}

export function sumEdgeWeightsMm(edgePoints: readonly EdgePoint[]): number {
  return edgePoints.reduce((sum, { weightMm }) => sum + weightMm, 0);
}

/** Edge points form a line drawing of the photo, so their positions are erased after use. */
export function clearEdgePoints(edgePoints: readonly EdgePoint[]): void {
  edgePoints.forEach((point) => {
    point.x = 0;
    point.y = 0;
  });
}
