import { createCircleGrid, type Circle } from '../../../utils/circle';
import { getMedian } from '../../../utils/statistics';
import { getCellOffset, type Patch } from './patch';

/** About 50 samples, enough for a stable median. */
const SAMPLE_GRID_STEPS = 4;
/** Only this darkest share of the samples is used, since the rest may be highlights. */
const MATTE_SHARE = 0.6;
/** Shading darkens a rounded target's flanks far more than it brightens any part. In log luma. */
const DARKER_TOLERANCE = 1.5;
const BRIGHTER_TOLERANCE = 0.8;
/** Chromaticity noise of a grey surface, in contrast units. */
const CHROMA_TOLERANCE = 0.08;
/** Variation over one surface, as shares of its saturation. Hue is the more stable. */
const SATURATION_VARIATION = 0.2;
const HUE_VARIATION = 0.08;
/** A highlight adds white: per unit of log luma, saturation may fall by this amount plus this share. */
const HIGHLIGHT_DESATURATION = 0.3;
const HIGHLIGHT_DESATURATION_SHARE = 0.7;

/** Returns 0 where the card coordinates have the target's colour, rising to 1 where they do not. */
export type ColorMismatch = (xMm: number, yMm: number) => number;

/** Models the target's colour, under shading and highlights, from the median colour in `region`. */
export function learnTargetColor(patch: Patch, region: Circle): ColorMismatch {
  const offsets = createCircleGrid(region, SAMPLE_GRID_STEPS)
    .map(({ x, y }) => getCellOffset(x, y))
    .sort((a, b) => patch[a] - patch[b])
    .filter((_, rank, { length }) => rank < MATTE_SHARE * length);
  const [luma, redGreen, yellowBlue] = [0, 1, 2].map((channel) =>
    getMedian(offsets.map((offset) => patch[offset + channel])),
  );
  const saturation = Math.hypot(redGreen, yellowBlue);
  const hueAngle = Math.atan2(yellowBlue, redGreen);
  const hueX = Math.cos(hueAngle);
  const hueY = Math.sin(hueAngle);
  const saturationTolerance = CHROMA_TOLERANCE + SATURATION_VARIATION * saturation;
  const hueTolerance = CHROMA_TOLERANCE + HUE_VARIATION * saturation;
  const { abs } = Math;

  return (xMm, yMm) => {
    const offset = getCellOffset(xMm, yMm);
    const lumaChange = patch[offset] - luma;
    const saturationChange = patch[offset + 1] * hueX + patch[offset + 2] * hueY - saturation;
    // Any saturation change between zero and that of a pure highlight is free.
    const halfRange =
      (-lumaChange * (HIGHLIGHT_DESATURATION + HIGHLIGHT_DESATURATION_SHARE * saturation)) / 2;
    const excess = abs(saturationChange - halfRange) - abs(halfRange);

    const lumaError = lumaChange / (lumaChange > 0 ? BRIGHTER_TOLERANCE : DARKER_TOLERANCE);
    const saturationError = excess > 0 ? excess / saturationTolerance : 0;
    const hueError = (patch[offset + 2] * hueX - patch[offset + 1] * hueY) / hueTolerance;
    const squaredError =
      lumaError * lumaError + saturationError * saturationError + hueError * hueError;
    return 1 - 1 / (1 + squaredError * squaredError);
  };
}
