import type { RgbaImage } from '../../utils/frame';
import { mapQuad, type Quad } from '../../utils/geometry';
import { clearEdgeMap, detectEdges } from './card/detectEdges';
import { findLines } from './card/findLines';
import { proposeQuads } from './card/proposeQuads';
import { reduceImage } from './card/reduceImage';
import { refineQuad } from './card/refineQuad';
import { scoreQuad } from './card/scoreQuad';
import { traceSegments } from './card/traceSegments';

const MIN_SCORE = 1.1;
const C_N = 24;
const C_STEP = 0.25;
const C_COUNT = 5;
const F_N = 80;
const F_STEP = 0.12;
const F_COUNT = 4;

export function detectCard(image: RgbaImage): Quad | null {
  const reduced = reduceImage(image);
  const edges = detectEdges(reduced);
  reduced.pixels.fill(0);
  const lines = findLines(traceSegments(edges), edges);
  const proposals = proposeQuads(lines, edges, edges).map((quad) =>
    mapQuad(quad, ({ x, y }) => ({
      x: (x * image.width) / edges.width,
      y: (y * image.height) / edges.height,
    })),
  );
  clearEdgeMap(edges);
  const candidates = proposals.map((proposal) => {
    const corners = refineQuad(image, proposal, {
      profileCount: C_N,
      stepMm: C_STEP,
      stepCount: C_COUNT,
    });
    return { corners, score: scoreQuad(image, corners) };
  });
  const best = candidates
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((a, b) => b.score - a.score)[0];
  return best
    ? refineQuad(image, best.corners, { profileCount: F_N, stepMm: F_STEP, stepCount: F_COUNT })
    : null;
}
