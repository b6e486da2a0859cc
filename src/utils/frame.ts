import type { Size } from './geometry';

export type FrameGeometry = Size & { focalLengthPx?: number };
/** Upright, row-major pixels with four bytes each. Alpha is ignored. */
export type RgbaImage = FrameGeometry & { data: Uint8Array | Uint8ClampedArray };

/** 35 mm-equivalent focal length of a typical phone's main camera. */
const ASSUMED_FOCAL_LENGTH_MM = 26;
const FULL_FRAME_DIAGONAL_MM = 43.27;

export function getFocalLengthPx({ width, height, focalLengthPx }: FrameGeometry): number {
  return (
    focalLengthPx ?? (ASSUMED_FOCAL_LENGTH_MM / FULL_FRAME_DIAGONAL_MM) * Math.hypot(width, height)
  );
}
