import { getShapeError, shiftSide, type CardQuad } from './cardShape';
import type { FrameSampler } from './frameSampler';
import { NARROW_SEARCH, refineQuad } from './refineQuad';
import { scoreQuad, type ScoredQuad } from './scoreQuad';
import { selectBest } from './selectBest';

/** Spaced so that a narrow search around each covers borders up to about 3.5 mm. */
const BORDER_WIDTHS_MM = [1, 1.5, 2, 2.5, 3];
/** The card's own edge is often fainter than the print inside it, so it may score less. */
const MIN_SCORE_RATIO = 0.65;
/** In deviations: the noise in the shape error of a refined quad. */
const SHAPE_ERROR_TOLERANCE = 0.4;

/**
 * Returns the concentric outline around `candidate` if it is the inside of a printed border. A
 * border changes the side ratio, so the outer outline must be as close to a card's shape as the
 * inner one, which that of a sleeve or holder is not.
 */
export function includeBorder(sampler: FrameSampler, candidate: ScoredQuad): CardQuad {
  const shapeError = getShapeError(candidate.corners, sampler.image);
  const isCardShaped = (corners: CardQuad): boolean =>
    getShapeError(corners, sampler.image) < shapeError + SHAPE_ERROR_TOLERANCE;
  const outlines = BORDER_WIDTHS_MM.map((widthMm) => expandQuad(candidate.corners, widthMm))
    .filter(isCardShaped)
    .map((corners) => refineQuad(sampler, corners, NARROW_SEARCH))
    .map((corners) => scoreQuad(sampler, corners))
    .filter(({ score }) => score >= MIN_SCORE_RATIO * candidate.score);
  return (selectBest(outlines, 1)[0] ?? candidate).corners;
}

function expandQuad(corners: CardQuad, widthMm: number): CardQuad {
  return corners.reduce(
    (expanded, _, index) => shiftSide(expanded, index, -widthMm, -widthMm),
    corners,
  );
}
