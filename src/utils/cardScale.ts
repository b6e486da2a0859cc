import { CARD_SIZE_MM, type CardCalibration } from './cardCalibration';
import { getDistance, type Line, type Point, type Quad } from './geometry';
import { applyHomography } from './homography';
import { getCrossSection, type TargetShape } from './measureDiameter';

const DEFAULT_LINE_MM = 10;
/** The reading is nearly proportional to the length, so each iteration gains about one digit. */
const LENGTH_ITERATION_COUNT = 4;

/** Local scale of the card plane at the frame position `point`, along the unit vector `direction`. */
export function getPixelsPerMm(
  { imageToCard }: CardCalibration,
  point: Point,
  direction: Point,
): number {
  const neighbor = { x: point.x + direction.x, y: point.y + direction.y };
  return (
    1 / getDistance(applyHomography(imageToCard, point), applyHomography(imageToCard, neighbor))
  );
}

/** Mean scale from the perimeter, which is defined even when `corners` cannot be calibrated. */
export function estimatePixelsPerMm(corners: Quad): number {
  const perimeterPx = corners.reduce(
    (sum, corner, index) => sum + getDistance(corner, corners[(index + 1) % 4]),
    0,
  );
  return perimeterPx / (2 * (CARD_SIZE_MM.width + CARD_SIZE_MM.height));
}

/**
 * Returns a line centred on `tap` that reads 10.0 mm as `shape`. It is parallel to the nearest card
 * edge, and so crosses a nipple that enters the card from that edge.
 */
export function createDefaultLine(
  calibration: CardCalibration,
  tap: Point,
  shape: TargetShape,
): Line {
  const { x, y } = applyHomography(calibration.imageToCard, tap);
  const isAlongX = Math.min(y, CARD_SIZE_MM.height - y) <= Math.min(x, CARD_SIZE_MM.width - x);
  const getEnd = (offsetMm: number): Point =>
    applyHomography(
      calibration.cardToImage,
      isAlongX ? { x: x + offsetMm, y } : { x, y: y + offsetMm },
    );
  const createLine = (lengthMm: number): Line => [getEnd(-lengthMm / 2), getEnd(lengthMm / 2)];

  let lengthMm = DEFAULT_LINE_MM;
  for (let iteration = 0; iteration < LENGTH_ITERATION_COUNT; iteration++) {
    lengthMm *=
      DEFAULT_LINE_MM / getCrossSection(calibration, createLine(lengthMm), shape).diameterMm;
  }
  return createLine(lengthMm);
}
