import {
  CARD_SIZE_MM,
  getCardEdgeDistanceMm,
  type CardCalibration,
} from '../../utils/cardCalibration';
import { estimatePixelsPerMm } from '../../utils/cardScale';
import type { RgbaImage } from '../../utils/frame';
import { createRectangle, mapQuad, type Line, type Point } from '../../utils/geometry';
import { applyHomography, type Homography } from '../../utils/homography';
import { measureDiameter, type Outline } from '../../utils/measureDiameter';
import { separateCardOutline, type SceneEdges } from './outline/cardOutline';
import { createBandSampler, type BandSampler } from './outline/contrastBand';
import { clearEdgePoints, findEdgePoints } from './outline/edgePoints';
import { findCircle } from './outline/findCircle';
import { findProtrusion } from './outline/findProtrusion';
import { findRod } from './outline/findRod';
import { findSymmetryAxis } from './outline/findSymmetryAxis';
import { measureDisc } from './outline/measureDisc';
import { measureProtrusion } from './outline/measureProtrusion';
import { measureRod } from './outline/measureRod';
import { rectifyPatch, type Patch } from './outline/patch';
import { refineContour } from './outline/refineContour';
import { refineRim, type Rim } from './outline/refineRim';

/** The top of a tall target can appear this far past the card's edge. */
const MAX_TAP_OVERHANG_MM = 12;
/** A coarser frame cannot resolve the millimetre that separates two sizes. */
const MIN_PIXELS_PER_MM = 1;

type Scene = SceneEdges & {
  calibration: CardCalibration;
  tapMm: Point;
  patch: Patch;
  sampleBand: BandSampler;
};

function projectLine(cardToImage: Homography, [start, end]: Line): Line {
  return [applyHomography(cardToImage, start), applyHomography(cardToImage, end)];
}

function detectRim({ tapMm, edgePoints, sampleBand }: Scene): Rim | null {
  const circle = findCircle(edgePoints, tapMm);
  return circle && refineRim(sampleBand, edgePoints, circle);
}

function detectProtrusion(scene: Scene): Outline | null {
  const { calibration, tapMm, patch, sampleBand } = scene;
  const protrusion = findProtrusion(patch, scene, tapMm);
  if (!protrusion) return null;
  const contour = refineContour(sampleBand, protrusion.contour);
  const axis = findSymmetryAxis(contour, protrusion.entryEdge, calibration.cameraPositionMm);
  const isMeasurable = (lineMm: Line): boolean =>
    measureDiameter(calibration, projectLine(calibration.cardToImage, lineMm), 'cylinder').ok;
  return axis && measureProtrusion(contour, axis, tapMm, isMeasurable);
}

function detectRod({ tapMm, edgePoints, sampleBand }: Scene): Outline | null {
  const rod = findRod(edgePoints, tapMm);
  return rod && measureRod(sampleBand, rod);
}

/** Tries a disc (coin or printed circle), a protrusion (nipple) and a rod (battery). */
function detectTarget(scene: Scene): Outline | null {
  const rim = detectRim(scene);
  const disc = rim && measureDisc(scene.patch, rim, scene.calibration.cameraPositionMm);
  // An incomplete rim may be the round tip of a protrusion, which therefore takes precedence.
  return rim?.isComplete ? disc : (detectProtrusion(scene) ?? disc ?? detectRod(scene));
}

/**
 * Returns the outline and diameter line, in frame pixels, of the target under `tap`, or null when
 * there is none. docs/outline-detection.md explains the stages.
 */
export function detectOutline(
  image: RgbaImage,
  calibration: CardCalibration,
  tap: Point,
): Outline | null {
  const { cardToImage, imageToCard } = calibration;
  const tapMm = applyHomography(imageToCard, tap);
  if (!(getCardEdgeDistanceMm(tapMm) > -MAX_TAP_OVERHANG_MM)) return null;

  const projectPoint = (pointMm: Point): Point => applyHomography(cardToImage, pointMm);
  const pixelsPerMm = estimatePixelsPerMm(mapQuad(createRectangle(CARD_SIZE_MM), projectPoint));
  if (pixelsPerMm < MIN_PIXELS_PER_MM) return null;

  const patch = rectifyPatch(image, cardToImage, pixelsPerMm);
  const allEdgePoints = findEdgePoints(patch);
  try {
    const edges = separateCardOutline(allEdgePoints);
    const sampleBand = createBandSampler(image, cardToImage);
    const outlineMm = detectTarget({ calibration, tapMm, patch, sampleBand, ...edges });
    return (
      outlineMm && {
        points: outlineMm.points.map(projectPoint),
        line: projectLine(cardToImage, outlineMm.line),
        shape: outlineMm.shape,
      }
    );
  } finally {
    patch.fill(0);
    clearEdgePoints(allEdgePoints);
  }
}
