import type { Vector3 } from '../../../utils/cameraPose';
import {
  convertToAxisCoordinates,
  createDirection,
  getMeanPoint,
  type Axis,
} from '../../../utils/vector';
import { findMaximumIndex } from '../peaks';
import { cutSections, SECTION_STEP_MM, type Section } from './sections';
import type { Contour } from './traceContour';

/** The axis is sought within 36 degrees of the normal of the entry edge. */
const YAW_STEP_DEGREES = 2;
const YAW_STEP_COUNT = 18;
/** Per squared radian of yaw. Decides for a round contour, which is symmetric about any axis. */
const YAW_COST = 1;
/** Scale of the Cauchy loss: larger deviations from symmetry are bumps or tracing errors. */
const ASYMMETRY_SCALE_MM = 0.35;
/** Rewards flanks that are parallel to the axis; a squarish tip is symmetric about its diagonal too. */
const FLANK_WEIGHT = 0.7;
/** The power of the alignment that halves the weight of a flank at 15 degrees to the axis. */
const FLANK_ALIGNMENT_POWER = 20;
/** Bounds the length of contour that a section at the tip represents. */
const MIN_ALIGNMENT = 0.25;
/** A contour that scores less about every axis has been traced wrongly. */
const MIN_SYMMETRY_SCORE = -0.3;

function scoreSymmetry(sections: readonly Section[]): number {
  let centerSum = 0;
  let centerWeight = Number.EPSILON;
  sections.forEach(({ centerMm, support, alignment }) => {
    const weight = Math.min(1, support) * alignment;
    centerSum += weight * centerMm;
    centerWeight += weight;
  });

  // The initial loss penalises an axis that pairs only a few points.
  let loss = 1;
  let lossWeight = Number.EPSILON;
  let flankLengthMm = 0;
  sections.forEach(({ centerMm, support, alignment }) => {
    const weight = Math.min(1, support) / Math.max(MIN_ALIGNMENT, alignment);
    const deviation = ((centerMm - centerSum / centerWeight) * alignment) / ASYMMETRY_SCALE_MM;
    loss += weight * Math.log1p(deviation * deviation);
    lossWeight += weight;
    flankLengthMm += weight * alignment ** FLANK_ALIGNMENT_POWER * SECTION_STEP_MM;
  });
  return FLANK_WEIGHT * Math.log1p(flankLengthMm) - loss / lossWeight;
}

/**
 * Returns the axis of the solid of revolution whose silhouette is `contour`, pointing at the tip.
 * Null when the contour is symmetric about no axis.
 */
export function findSymmetryAxis(
  contour: Contour,
  entryEdge: Axis,
  cameraMm: Vector3,
): Axis | null {
  const origin = getMeanPoint(contour.points);
  const normalAngle = Math.atan2(entryEdge.direction.y, entryEdge.direction.x);
  const candidates = Array.from({ length: 2 * YAW_STEP_COUNT + 1 }, (_, index) => {
    const yaw = ((index - YAW_STEP_COUNT) * YAW_STEP_DEGREES * Math.PI) / 180;
    const axis = { origin, direction: createDirection(normalAngle + yaw) };
    // An oblique view touches the two flanks at different heights, which shears the silhouette.
    const camera = convertToAxisCoordinates(axis, cameraMm);
    const shear = (camera.x * camera.y) / (cameraMm.z ** 2 + camera.y ** 2);
    return { axis, score: scoreSymmetry(cutSections(contour, axis, shear)) - YAW_COST * yaw * yaw };
  });
  const best = candidates[findMaximumIndex(candidates.map(({ score }) => score))];
  return best.score >= MIN_SYMMETRY_SCORE ? best.axis : null;
}
