import { recoverCameraPose } from '../../../utils/cameraPose';
import { CARD_CORNER_RADIUS_MM, CARD_SIZE_MM } from '../../../utils/cardCalibration';
import { getCardSide, getShapeError, type CardQuad, type CardSide } from './cardShape';
import {
  createArcProbes,
  createCornerProbes,
  createSideProbes,
  measureEvidence,
} from './edgeEvidence';
import type { FrameSampler } from './frameSampler';

// The weights are relative to the mean evidence of the four rounded corners.
/** Part of a larger object has three good sides and one missing. */
const WEAKEST_SIDE_WEIGHT = 0.35;
/** The clearest side shows what evidence this photo can give, so more is asked of a clean one. */
const CLEAREST_SIDE_WEIGHT = 0.15;
/** Edges that run into the tip of a corner belong to a tile, a sheet or a printed stripe. */
const SHARP_TIP_WEIGHT = 0.5;
/** Per deviation of shape error. */
const SHAPE_WEIGHT = 0.08;
/** Per squared sine of the tilt: many shapes are an oblique view of a card, so it needs more. */
const TILT_WEIGHT = 0.25;

/** ISO/IEC 7810 allows 0.3 mm; wear, thickness and errors in the sides add as much again. */
const RADIUS_TOLERANCE_MM = 0.6;
/** Probes about 0.5 mm apart on an arc and 3 mm apart on a side are nearly independent. */
const ARC_PROBE_COUNT = 7;
const SIDE_PROBE_COUNT = 24;
/** Over this distance from the corner, the extended sides are clear of the rounded outline. */
const TIP_LENGTH_MM = 0.8;

const PROBES_BY_RADIUS = [-1, 0, 1].map((sign) =>
  createArcProbes(CARD_CORNER_RADIUS_MM + sign * RADIUS_TOLERANCE_MM, ARC_PROBE_COUNT),
);
const LONG_AND_SHORT_SIDE_PROBES = [CARD_SIZE_MM.width, CARD_SIZE_MM.height].map((lengthMm) =>
  createSideProbes(CARD_CORNER_RADIUS_MM, lengthMm - CARD_CORNER_RADIUS_MM, SIDE_PROBE_COUNT),
);
const TIP_PROBES = createCornerProbes(TIP_LENGTH_MM / 2, TIP_LENGTH_MM, 2).flat();

export type ScoredQuad = { corners: CardQuad; score: number };

/** Scores `corners` on the full-resolution frame: about 1 for a clear card, -Infinity at worst. */
export function scoreQuad(sampler: FrameSampler, corners: CardQuad): ScoredQuad {
  const shapeError = getShapeError(corners, sampler.image);
  if (shapeError === Infinity) return { corners, score: -Infinity };

  const sides = corners.map((_, index) => getCardSide(corners, index));
  const sideEvidence = sides.map(({ toImage }, index) =>
    measureEvidence(sampler, toImage, LONG_AND_SHORT_SIDE_PROBES[index % 2]),
  );
  const { tiltDegrees } = recoverCameraPose(sides[0].toImage, sampler.image);
  const score =
    sides.reduce((sum, side) => sum + scoreCorner(sampler, side), 0) / sides.length +
    WEAKEST_SIDE_WEIGHT * Math.min(...sideEvidence) -
    CLEAREST_SIDE_WEIGHT * Math.max(...sideEvidence) -
    SHAPE_WEIGHT * shapeError -
    TILT_WEIGHT * Math.sin((tiltDegrees * Math.PI) / 180) ** 2;
  return { corners, score };
}

function scoreCorner(sampler: FrameSampler, { toImage }: CardSide): number {
  const arcEvidence = PROBES_BY_RADIUS.map((probes) => measureEvidence(sampler, toImage, probes));
  return (
    Math.max(...arcEvidence) - SHARP_TIP_WEIGHT * measureEvidence(sampler, toImage, TIP_PROBES)
  );
}
