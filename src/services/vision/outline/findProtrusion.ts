import { CARD_SIZE_MM, getCardEdgeDistanceMm } from '../../../utils/cardCalibration';
import { createCircleGrid } from '../../../utils/circle';
import { clampValue, getDistance, type Point } from '../../../utils/geometry';
import {
  convertFromAxisCoordinates,
  convertToAxisCoordinates,
  getMeanPoint,
  type Axis,
} from '../../../utils/vector';
import type { SceneEdges } from './cardOutline';
import { findEntryEdge, isEdgeCovered } from './entryEdge';
import { isPlausibleContour } from './isPlausibleContour';
import type { Patch } from './patch';
import { accumulateSegmentSupports } from './segmentEvidence';
import { learnTargetColor } from './targetColor';
import { MIN_VISIBLE_SUPPORT, traceContour, type Contour } from './traceContour';

/** Small enough that most of the sample is on the target when the tap is near its edge. */
const TAP_SAMPLE_RADIUS_MM = 1.5;
/** Fits inside the narrowest nipple. */
const POLE_SAMPLE_RADIUS_MM = 4;
/** Two mean-shift steps with this window move a tap on the edge clear of the grid's inner ring. */
const SHIFT_RADIUS_MM = 5;
/** Halfway between the tapped colour and any other. */
const MAX_START_MISMATCH = 0.5;
/** The breast overhangs the card by about this much. */
const MIN_START_INSET_MM = 1;
/** The contour is traced again from its own centre, so that it does not depend on the tap. */
const MAX_PASS_COUNT = 3;
const CONVERGED_SHIFT_MM = 1;
/** The pole lies this share of the way from the tip to the entry edge, so that it faces the flanks. */
const POLE_DEPTH_SHARE = 0.65;
/** In widths of the target. From farther back, the flanks near the tip are too steep for the grid. */
const MAX_POLE_SETBACK = 0.85;

/** A target that enters the card over `entryEdge`. */
export type Protrusion = { contour: Contour; entryEdge: Axis };

/** Mean shift over the parts of the card that have the tapped colour. */
function findStartPoint(patch: Patch, tapMm: Point): Point {
  const getMismatch = learnTargetColor(patch, { center: tapMm, radius: TAP_SAMPLE_RADIUS_MM });
  const shiftPoint = (center: Point): Point => {
    const matches = createCircleGrid({ center, radius: SHIFT_RADIUS_MM }, SHIFT_RADIUS_MM).filter(
      (point) =>
        getCardEdgeDistanceMm(point) >= MIN_START_INSET_MM &&
        getMismatch(point.x, point.y) < MAX_START_MISMATCH,
    );
    return getMeanPoint([center, ...matches]);
  };
  return shiftPoint(
    shiftPoint({
      x: clampValue(tapMm.x, 0, CARD_SIZE_MM.width),
      y: clampValue(tapMm.y, 0, CARD_SIZE_MM.height),
    }),
  );
}

/** Returns the centre of the visible part of the contour, or null when none of it is visible. */
function findCenter({ contour, entryEdge }: Protrusion): Point | null {
  const visiblePoints = contour.points
    .filter(
      (_, index) =>
        Math.min(contour.supports[index - 1] ?? 1, contour.supports[index] ?? 1) >
        MIN_VISIBLE_SUPPORT,
    )
    .map((point) => convertToAxisCoordinates(entryEdge, point));
  if (visiblePoints.length === 0) return null;
  const tipDepthMm = Math.max(...visiblePoints.map(({ x }) => x));
  const offsetsMm = visiblePoints.map(({ y }) => y);
  const widthMm = Math.max(...offsetsMm) - Math.min(...offsetsMm);
  return convertFromAxisCoordinates(entryEdge, {
    x: tipDepthMm - Math.min(POLE_DEPTH_SHARE * tipDepthMm, MAX_POLE_SETBACK * widthMm),
    y: Math.max(...offsetsMm) - widthMm / 2,
  });
}

/** Traces the rounded target near `tapMm`. Null unless it enters the card over an edge. */
export function findProtrusion(
  patch: Patch,
  { edgePoints, cardOutlinePoints }: SceneEdges,
  tapMm: Point,
): Protrusion | null {
  function traceFromCenter(center: Point, passCount: number): Protrusion | null {
    const getMismatch = learnTargetColor(patch, { center, radius: POLE_SAMPLE_RADIUS_MM });
    const entryEdge = findEntryEdge(getMismatch, center);
    const pole = { origin: center, direction: entryEdge.direction };
    const contour = traceContour(accumulateSegmentSupports(edgePoints, getMismatch, pole), pole);
    const protrusion = { contour, entryEdge };

    const nextCenter = findCenter(protrusion);
    if (!nextCenter) return null;
    if (passCount < MAX_PASS_COUNT && getDistance(center, nextCenter) > CONVERGED_SHIFT_MM) {
      return traceFromCenter(nextCenter, passCount + 1);
    }
    const isCovered = isEdgeCovered(cardOutlinePoints, getMismatch, entryEdge);
    const isBackgroundTap = !isCovered && getCardEdgeDistanceMm(tapMm) < 0;
    return !isBackgroundTap && isPlausibleContour(contour, entryEdge, isCovered)
      ? protrusion
      : null;
  }
  return traceFromCenter(findStartPoint(patch, tapMm), 1);
}
