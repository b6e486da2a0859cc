import type { CardCalibration } from '../utils/cardCalibration';
import { createDefaultLine, getPixelsPerMm } from '../utils/cardScale';
import type { RgbaImage } from '../utils/frame';
import { getMidpoint, isPointInPolygon, type Line, type Point } from '../utils/geometry';
import { getCrossSection, type Outline, type TargetShape } from '../utils/measureDiameter';
import { getBoundingRegion, type Region } from '../utils/viewTransform';
import { detectOutline } from './vision/detectOutline';

const FOCUS_REGION_MM = 45;
/** Keeps a run of 0.1 mm nudges from repeating a detection that has just found nothing. */
const MIN_REDETECTION_DISTANCE_MM = 0.5;

export type MarkingContext = {
  image: RgbaImage;
  calibration: CardCalibration;
  /** Applies where no outline is found. */
  defaultShape: TargetShape;
};

/** The line on Mark Diameter. `points` is empty when no outline was found. */
export type Marking = Outline & {
  /** The part of the frame to zoom to. Only a tap changes it. */
  focusRegion: Region;
  /** Where detection last ran. */
  seed: Point;
  isDefaultLine: boolean;
  isShapeOverridden: boolean;
};

export function createMarking(
  { image, calibration, defaultShape }: MarkingContext,
  tap: Point,
): Marking {
  const outline = detectOutline(image, calibration, tap);
  const target = outline ?? {
    points: [],
    shape: defaultShape,
    line: createDefaultLine(calibration, tap, defaultShape),
  };
  const center = getMidpoint(target.line);
  const pixelsPerMm = getPixelsPerMm(calibration, center, { x: 1, y: 0 });
  return {
    ...target,
    focusRegion: getBoundingRegion([center], (FOCUS_REGION_MM / 2) * pixelsPerMm),
    seed: tap,
    isDefaultLine: outline === null,
    isShapeOverridden: false,
  };
}

/** Decides the outline and shape again when the line's midpoint has left the outline. */
export function moveMarkingEnd(
  { image, calibration, defaultShape }: MarkingContext,
  marking: Marking,
  index: number,
  position: Point,
): Marking {
  const line: Line = index === 0 ? [position, marking.line[1]] : [marking.line[0], position];
  const moved = { ...marking, line, isDefaultLine: false };
  const seed = getMidpoint(line);
  const seedDistanceMm = getCrossSection(calibration, [marking.seed, seed], 'flat').diameterMm;
  if (isPointInPolygon(seed, marking.points) || seedDistanceMm < MIN_REDETECTION_DISTANCE_MM)
    return moved;

  const outline = detectOutline(image, calibration, seed);
  const shape = marking.isShapeOverridden ? marking.shape : (outline?.shape ?? defaultShape);
  return { ...moved, seed, shape, points: outline?.points ?? [] };
}

/** The user's choice holds until the next tap. An unmoved default line keeps its reading. */
export function overrideMarkingShape(
  { calibration }: MarkingContext,
  marking: Marking,
  shape: TargetShape,
): Marking {
  const line = marking.isDefaultLine
    ? createDefaultLine(calibration, marking.seed, shape)
    : marking.line;
  return { ...marking, line, shape, isShapeOverridden: true };
}
