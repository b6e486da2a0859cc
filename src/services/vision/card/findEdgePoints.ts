import { CARD_CORNER_RADIUS_MM } from '../../../utils/cardCalibration';
import type { Point } from '../../../utils/geometry';
import { applyHomography } from '../../../utils/homography';
import { interpolatePeak } from '../peaks';
import { sampleRgb } from '../sampling';
import type { CardSide } from './cardShape';
import { getSquaredContrast, type FrameSampler } from './frameSampler';

/** Closer to a corner, the rounding is too steep to locate the side. */
const END_MARGIN_MM = 1.5;
/** Gradient peaks below this fraction of a profile's strongest are noise or sharpening halos. */
const MIN_PEAK_FRACTION = 0.15;
/** Contrast at which a peak counts half: about the noise of a dim photo. */
const NOISE_CONTRAST = 3;

/** `profileCount` profiles cross a side, each reaching `stepCount` steps inwards and outwards. */
export type EdgeSearch = { profileCount: number; stepMm: number; stepCount: number };

/** In side coordinates, with the corner rounding taken out of y. `weight` is from 0 to 1. */
export type EdgePoint = Point & { weight: number };

/** Returns the sub-sample colour gradient peaks of full-resolution profiles across `side`. */
export function findEdgePoints(
  sampler: FrameSampler,
  side: CardSide,
  { profileCount, stepMm, stepCount }: EdgeSearch,
): EdgePoint[] {
  const spacingMm = (side.lengthMm - 2 * END_MARGIN_MM) / (profileCount - 1);
  const points: EdgePoint[] = [];
  const gradients = new Float32Array(2 * stepCount + 3);
  for (let profileIndex = 0; profileIndex < profileCount; profileIndex++) {
    const x = END_MARGIN_MM + profileIndex * spacingMm;
    const maxGradient = sampleGradients(sampler, side, x, stepMm, gradients);
    for (let index = 1; index < gradients.length - 1; index++) {
      const before = gradients[index - 1];
      const peak = gradients[index];
      const after = gradients[index + 1];
      if (peak <= before || peak < after || peak < MIN_PEAK_FRACTION * maxGradient) continue;
      points.push({
        x,
        y: (index - 1 - stepCount + interpolatePeak(before, peak, after)) * stepMm,
        weight: (Math.sqrt(peak / maxGradient) * peak) / (peak + NOISE_CONTRAST),
      });
    }
  }
  gradients.fill(0);
  return points;
}

/** Fills `gradients` along a profile centred on the card's outline at `x`; returns their maximum. */
function sampleGradients(
  { image, colors }: FrameSampler,
  { lengthMm, toImage }: CardSide,
  x: number,
  stepMm: number,
  gradients: Float32Array,
): number {
  const arcOffsetMm = Math.max(0, CARD_CORNER_RADIUS_MM - Math.min(x, lengthMm - x));
  const y = CARD_CORNER_RADIUS_MM - Math.sqrt(CARD_CORNER_RADIUS_MM ** 2 - arcOffsetMm ** 2);
  const center = applyHomography(toImage, { x, y });
  const next = applyHomography(toImage, { x, y: y + stepMm });
  const sampleCount = gradients.length + 2;
  for (let index = 0, step = (1 - sampleCount) / 2; index < sampleCount; index++, step++) {
    sampleRgb(
      image,
      center.x + (next.x - center.x) * step,
      center.y + (next.y - center.y) * step,
      colors,
      3 * index,
    );
  }
  let maxGradient = 0;
  for (let index = 0; index < gradients.length; index++) {
    gradients[index] = Math.sqrt(getSquaredContrast(colors, index, index + 2));
    if (gradients[index] > maxGradient) maxGradient = gradients[index];
  }
  return maxGradient;
}
