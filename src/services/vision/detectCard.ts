import type { RgbaImage } from '../../utils/frame';
import type { Quad } from '../../utils/geometry';
import { createFrameSampler, type FrameSampler } from './card/frameSampler';
import { includeBorder } from './card/includeBorder';
import { proposeQuads } from './card/proposeQuads';
import { halveImage, reduceImage, type ReducedImage } from './card/reduceImage';
import { FINAL_SEARCH, PROPOSAL_SEARCH, refineQuad } from './card/refineQuad';
import { relocateSides } from './card/relocateSides';
import { scoreQuad, type ScoredQuad } from './card/scoreQuad';
import { selectBest } from './card/selectBest';

/** In a smaller frame a card's rounded corner is under two pixels wide. */
const MIN_FRAME_SIDE_PX = 32;
/** Tiles, phones and coasters score less; a card with one hidden corner scores more. */
const MIN_SCORE = 0.45;
/** Needs clear corners and the right shape, so the finer image rarely gives a better candidate. */
const CONCLUSIVE_SCORE = 0.7;
/** Candidates per scale whose sides are searched for again. More find no further cards. */
const RELOCATED_CANDIDATE_COUNT = 2;
/** Relocation rarely lifts a candidate that is further behind the best. */
const RELOCATION_SCORE_MARGIN = 0.25;

/**
 * Returns the corners of the ID-1 card in `image`, where its extended straight edges meet, or null
 * when there is no convincing card. docs/card-detection.md explains the stages.
 */
export function detectCard(image: RgbaImage): Quad | null {
  if (Math.min(image.width, image.height) < MIN_FRAME_SIDE_PX) return null;

  const sampler = createFrameSampler(image);
  const fineImage = reduceImage(image);
  const coarseImage = halveImage(fineImage);
  try {
    const candidates = findCandidates(sampler, coarseImage);
    if (!candidates.some(({ score }) => score >= CONCLUSIVE_SCORE)) {
      candidates.push(...findCandidates(sampler, fineImage));
    }
    const best = selectBest(candidates, 1).find(({ score }) => score >= MIN_SCORE);
    return best ? refineQuad(sampler, includeBorder(sampler, best), FINAL_SEARCH) : null;
  } finally {
    [sampler.colors, fineImage.pixels, coarseImage.pixels].forEach((buffer) => buffer.fill(0));
  }
}

function findCandidates(sampler: FrameSampler, reducedImage: ReducedImage): ScoredQuad[] {
  const candidates = proposeQuads(reducedImage)
    .map((corners) => refineQuad(sampler, corners, PROPOSAL_SEARCH))
    .map((corners) => scoreQuad(sampler, corners));
  return selectBest(candidates, RELOCATED_CANDIDATE_COUNT, RELOCATION_SCORE_MARGIN).map(
    (candidate) => relocateSides(sampler, candidate),
  );
}
