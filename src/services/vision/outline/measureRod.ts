import { createRectangle, type Point } from '../../../utils/geometry';
import type { Outline } from '../../../utils/measureDiameter';
import { getMedian } from '../../../utils/statistics';
import { convertFromAxisCoordinates, getPerpendicular } from '../../../utils/vector';
import { findMaximumIndex } from '../peaks';
import { getBandOffsetMm, type BandSampler } from './contrastBand';
import type { Rod } from './findRod';

/** About one per millimetre, so that the median ignores lettering at the side. */
const PROFILE_COUNT = 40;
/** Covers the error of a binned side, and stops short of the label's print. */
const SIDE_BAND_MM = 0.4;

/** Returns the distance from the axis of the side near `offsetMm`, at the frame's resolution. */
function refineSide(sampleBand: BandSampler, { axis, lengthMm }: Rod, offsetMm: number): number {
  const normals = Array.from({ length: PROFILE_COUNT }, (_, index) => ({
    origin: convertFromAxisCoordinates(axis, {
      x: lengthMm * ((index + 0.5) / PROFILE_COUNT - 0.5),
      y: offsetMm,
    }),
    direction: getPerpendicular(axis.direction),
  }));
  const band = sampleBand(normals, SIDE_BAND_MM);
  const { contrasts, columnCount } = band;
  const shiftsMm = normals.map((_, row) =>
    getBandOffsetMm(band, findMaximumIndex(contrasts, row * columnCount, (row + 1) * columnCount)),
  );
  return offsetMm + getMedian(shiftsMm);
}

/** Returns the outline in card coordinates, with the line across the middle of the rod. */
export function measureRod(sampleBand: BandSampler, rod: Rod): Outline {
  const { axis, lengthMm, widthMm } = rod;
  const leftMm = refineSide(sampleBand, rod, -widthMm / 2);
  const rightMm = refineSide(sampleBand, rod, widthMm / 2);
  const convertToCard = (point: Point): Point => convertFromAxisCoordinates(axis, point);
  const corners = createRectangle(
    { width: lengthMm, height: rightMm - leftMm },
    { x: -lengthMm / 2, y: leftMm },
  );
  return {
    points: corners.map(convertToCard),
    line: [convertToCard({ x: 0, y: leftMm }), convertToCard({ x: 0, y: rightMm })],
    shape: 'cylinder',
  };
}
