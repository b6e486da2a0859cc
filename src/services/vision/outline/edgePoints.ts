import type { Point } from '../../../utils/geometry';
import { PATCH_STEP_MM, type Patch } from './patch';
import { interpolatePeak } from './peaks';

/** Weaker steps are mostly sensor noise. */
const MIN_EDGE_CONTRAST = 0.05;
/** The contrast at which an edge has half weight. Saturation keeps bold print from dominating. */
const HALF_WEIGHT_CONTRAST = 0.12;

/** A point of an edge in card coordinates. The sign of its unit normal is arbitrary. */
export type EdgePoint = Point & {
  normalX: number;
  normalY: number;
  /** The length of edge that the point represents, scaled by a confidence from 0 to 1. */
  weightMm: number;
};

type Gradients = { magnitudes: Float32Array; xComponents: Float32Array; yComponents: Float32Array };

/** Di Zenzo's colour gradient: the dominant eigenvector of the Sobel structure tensor. */
function computeGradients({ width, height, colors }: Patch): Gradients {
  const magnitudes = new Float32Array(width * height);
  const xComponents = new Float32Array(width * height);
  const yComponents = new Float32Array(width * height);
  const rowStride = width * 3;
  const { sqrt } = Math;
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1, end = index + width - 2; index < end; index++) {
      let xx = 0;
      let xy = 0;
      let yy = 0;
      for (let offset = index * 3, last = offset + 2; offset <= last; offset++) {
        const above = offset - rowStride;
        const below = offset + rowStride;
        const diagonal = colors[below + 3] - colors[above - 3];
        const antidiagonal = colors[above + 3] - colors[below - 3];
        const x = diagonal + antidiagonal + 2 * (colors[offset + 3] - colors[offset - 3]);
        const y = diagonal - antidiagonal + 2 * (colors[below] - colors[above]);
        xx += x * x;
        xy += x * y;
        yy += y * y;
      }
      if (xx + yy < 8 * MIN_EDGE_CONTRAST * MIN_EDGE_CONTRAST) continue;
      const anisotropy = sqrt((xx - yy) * (xx - yy) + 4 * xy * xy);
      magnitudes[index] = sqrt(anisotropy) / 4;
      xComponents[index] = xx >= yy ? xx - yy + anisotropy : 2 * xy;
      yComponents[index] = xx >= yy ? 2 * xy : yy - xx + anisotropy;
    }
  }
  return { magnitudes, xComponents, yComponents };
}

/** Returns the sub-cell maxima of the colour gradient along its own direction. */
export function findEdgePoints(patch: Patch): EdgePoint[] {
  const { width, height, originMm } = patch;
  const { magnitudes, xComponents, yComponents } = computeGradients(patch);
  const edgePoints: EdgePoint[] = [];
  for (let row = 2; row < height - 2; row++) {
    for (let column = 2, index = row * width + 2; column < width - 2; column++, index++) {
      const contrast = magnitudes[index];
      if (contrast < MIN_EDGE_CONTRAST) continue;
      const x = xComponents[index];
      const y = yComponents[index];
      const isAlongX = x * x >= y * y;
      const before = magnitudes[isAlongX ? index - 1 : index - width];
      const after = magnitudes[isAlongX ? index + 1 : index + width];
      if (!(contrast > before && contrast >= after)) continue;

      const shift = interpolatePeak(before, contrast, after);
      const norm = Math.sqrt(x * x + y * y);
      const lengthMm = (PATCH_STEP_MM * norm) / Math.abs(isAlongX ? x : y);
      edgePoints.push({
        x: originMm.x + (isAlongX ? column + shift : column) * PATCH_STEP_MM,
        y: originMm.y + (isAlongX ? row : row + shift) * PATCH_STEP_MM,
        normalX: x / norm,
        normalY: y / norm,
        weightMm:
          lengthMm / (1 + (HALF_WEIGHT_CONTRAST * HALF_WEIGHT_CONTRAST) / (contrast * contrast)),
      });
    }
  }
  [magnitudes, xComponents, yComponents].forEach((buffer) => buffer.fill(0));
  return edgePoints;
}
