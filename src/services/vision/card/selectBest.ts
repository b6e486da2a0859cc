/** Returns up to `count` of the `items` within `scoreMargin` of the best, best first. */
export function selectBest<Item extends { score: number }>(
  items: Item[],
  count = Infinity,
  scoreMargin = Infinity,
): Item[] {
  const sorted = items
    .filter(({ score }) => Number.isFinite(score))
    .sort((a, b) => b.score - a.score);
  return sorted.slice(0, count).filter(({ score }) => score >= sorted[0].score - scoreMargin);
}
