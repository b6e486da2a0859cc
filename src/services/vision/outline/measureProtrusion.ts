import type { Line, Point } from '../../../utils/geometry';
import type { Outline } from '../../../utils/measureDiameter';
import {
  convertFromAxisCoordinates,
  convertToAxisCoordinates,
  type Axis,
} from '../../../utils/vector';
import { cutSections, type Section } from './sections';
import { MIN_VISIBLE_SUPPORT, type Contour } from './traceContour';

/** The widening rate is taken over this many sections to either side, against noise. */
const RATE_SPAN = 4;
/** The tip ends, and the shaft begins, where the width grows by less than this per millimetre. */
const MAX_SHAFT_RATE = 0.6;
/** The flare begins where the widening rate rises again by this much. */
const FLARE_RATE_RISE = 0.18;
/** A section this close to the widest may replace it; a narrower one would measure the tip. */
const MAX_WIDTH_DEFICIT_MM = 0.5;
/** The outline is closed by a half ellipse that reaches this far behind the last section. */
const BASE_ARC_DEPTH_MM = 1.5;
const BASE_ARC_POINT_COUNT = 12;
/** A contour that widens faster than this all along shows only the tip; its widest part is hidden. */
const MAX_END_RATE = 1;
/** A tap this far outside the contour still selects it. */
const TAP_MARGIN_MM = 1;

/** Returns the sections from the tip to where the flanks vanish or flare into the areola. */
function selectShaft(allSections: readonly Section[]): Section[] {
  const visibilities = allSections.map(({ support }) => support >= MIN_VISIBLE_SUPPORT);
  const sections = allSections.slice(0, visibilities.lastIndexOf(true) + 1);
  let minRate = Infinity;
  let minRateIndex = 0;
  for (let index = 1; index < sections.length; index++) {
    const front = sections[Math.max(0, index - RATE_SPAN)];
    const back = sections[Math.min(sections.length - 1, index + RATE_SPAN)];
    const rate = Math.max(0, (back.widthMm - front.widthMm) / (front.positionMm - back.positionMm));
    if (rate <= minRate) {
      minRate = rate;
      minRateIndex = index;
    }

    if (minRate < MAX_SHAFT_RATE && rate > minRate + FLARE_RATE_RISE)
      return sections.slice(0, minRateIndex + 1);
  }
  return minRate < MAX_END_RATE ? sections : [];
}

/** `tap` is in axis coordinates. The shaft counts as extending back over the base. */
function isTapOnShaft(shaft: readonly Section[], tap: Point): boolean {
  return shaft.some(
    ({ positionMm, centerMm, widthMm }) =>
      tap.x <= positionMm + TAP_MARGIN_MM &&
      Math.abs(tap.y - centerMm) <= widthMm / 2 + TAP_MARGIN_MM,
  );
}

function getSectionLine(axis: Axis, { positionMm: x, centerMm, widthMm }: Section): Line {
  return [
    convertFromAxisCoordinates(axis, { x, y: centerMm - widthMm / 2 }),
    convertFromAxisCoordinates(axis, { x, y: centerMm + widthMm / 2 }),
  ];
}

function closeContour({ points }: Contour, axis: Axis, base: Section): Point[] {
  const baseArc = Array.from({ length: BASE_ARC_POINT_COUNT }, (_, index) => {
    const angle = (Math.PI * index) / (BASE_ARC_POINT_COUNT - 1);
    return convertFromAxisCoordinates(axis, {
      x: base.positionMm - BASE_ARC_DEPTH_MM * Math.sin(angle),
      y: base.centerMm + (base.widthMm / 2) * Math.cos(angle),
    });
  });
  return [
    ...points.filter((point) => convertToAxisCoordinates(axis, point).x > base.positionMm),
    ...baseArc,
  ];
}

/** Returns the outline in card coordinates, with the line across the widest section of the shaft. */
export function measureProtrusion(
  contour: Contour,
  axis: Axis,
  tapMm: Point,
  isMeasurable: (lineMm: Line) => boolean,
): Outline | null {
  const shaft = selectShaft(cutSections(contour, axis));
  if (!isTapOnShaft(shaft, convertToAxisCoordinates(axis, tapMm))) return null;
  const lines = [...shaft]
    .sort((a, b) => b.widthMm - a.widthMm)
    .filter(({ widthMm }, _, [widest]) => widthMm >= widest.widthMm - MAX_WIDTH_DEFICIT_MM)
    .map((section) => getSectionLine(axis, section));
  return {
    points: closeContour(contour, axis, shaft[shaft.length - 1]),
    line: lines.find(isMeasurable) ?? lines[0],
    shape: 'cylinder',
  };
}
