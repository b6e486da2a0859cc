import { getCardEdgeDistanceMm, type CardCalibration } from '../../utils/cardCalibration';
import type { RgbaImage } from '../../utils/frame';
import type { Point } from '../../utils/geometry';
import { applyHomography } from '../../utils/homography';
import type { Outline } from '../../utils/measureDiameter';
import { sampleContrastBand, type BandSampler } from './outline/contrastBand';
import { findEdgePoints } from './outline/edgePoints';
import { findCircle } from './outline/findCircle';
import { measureDisc } from './outline/measureDisc';
import { CARD_MARGIN_MM, rectifyPatch } from './outline/patch';

/** Returns the outline and diameter line, in frame pixels, of the target under `tap`. */
export function detectOutline(
  image: RgbaImage,
  calibration: CardCalibration,
  tap: Point,
): Outline | null {
  const { cardToImage, imageToCard, cameraPositionMm } = calibration;
  const tapMm = applyHomography(imageToCard, tap);
  if (!(getCardEdgeDistanceMm(tapMm) > -CARD_MARGIN_MM)) return null;

  const sampleBand: BandSampler = (normals, halfWidthMm) =>
    sampleContrastBand(image, cardToImage, normals, halfWidthMm);
  const patch = rectifyPatch(image, cardToImage, tapMm);
  const edgePoints = findEdgePoints(patch);
  patch.colors.fill(0);
  const circle = findCircle(edgePoints, tapMm);
  const outline = circle && measureDisc(sampleBand, circle, cameraPositionMm);
  if (!outline) return null;
  const project = (point: Point): Point => applyHomography(cardToImage, point);
  return {
    points: outline.points.map(project),
    line: [project(outline.line[0]), project(outline.line[1])],
    shape: outline.shape,
  };
}
