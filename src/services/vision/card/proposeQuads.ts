import { CARD_SIZE_MM } from '../../../utils/cardCalibration';
import { getDistance, mapQuad } from '../../../utils/geometry';
import type { CardQuad } from './cardShape';
import { closeQuad } from './closeQuad';
import { clearEdgeMap, detectEdges } from './detectEdges';
import { findLines } from './findLines';
import { findOpenQuads } from './findOpenQuads';
import { createEdgeLine } from './lineSupport';
import type { ReducedImage } from './reduceImage';
import type { ScoredQuad } from './scoreQuad';
import { selectBest } from './selectBest';
import { traceSegments } from './traceSegments';

/** Bounds the time spent at full resolution. */
const MAX_PROPOSAL_COUNT = 10;
/** A partly hidden card scores up to this much less than a complete rectangle near it. */
const PROPOSAL_SCORE_MARGIN = 0.25;
/** Proposals whose corners are all this close are refined to the same edges. */
const DUPLICATE_DISTANCE_MM = 1.5;

/** Returns the quads most likely to be the card, in frame coordinates, to about a millimetre. */
export function proposeQuads(image: ReducedImage): CardQuad[] {
  const edges = detectEdges(image);
  try {
    const lines = findLines(traceSegments(edges), edges).map((line) => createEdgeLine(line, edges));
    const quads = findOpenQuads(lines, edges).flatMap((openQuad) =>
      closeQuad(openQuad, lines, edges),
    );
    return selectDistinctQuads(quads).map((corners) =>
      mapQuad(corners, ({ x, y }) => ({ x: x * image.scaleX, y: y * image.scaleY })),
    );
  } finally {
    clearEdgeMap(edges);
  }
}

function selectDistinctQuads(quads: ScoredQuad[]): CardQuad[] {
  const distinctQuads: CardQuad[] = [];
  for (const { corners } of selectBest(quads, Infinity, PROPOSAL_SCORE_MARGIN)) {
    if (distinctQuads.length === MAX_PROPOSAL_COUNT) break;
    if (!distinctQuads.some((other) => isDuplicate(corners, other))) distinctQuads.push(corners);
  }
  return distinctQuads;
}

function isDuplicate(first: CardQuad, second: CardQuad): boolean {
  const tolerancePx =
    (DUPLICATE_DISTANCE_MM * getDistance(first[0], first[1])) / CARD_SIZE_MM.width;
  return [0, 2].some((offset) =>
    first.every((corner, index) => getDistance(corner, second[(index + offset) % 4]) < tolerancePx),
  );
}
