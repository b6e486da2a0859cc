/** Offset, from -0.5 to 0.5, of the vertex of the parabola through a peak and its neighbours. */
export function interpolatePeak(before: number, peak: number, after: number): number {
  const curvature = before - 2 * peak + after;
  return peak >= before && peak >= after && curvature < 0 ? (before - after) / (2 * curvature) : 0;
}

/** Returns the index of the greatest of `values` from `start` up to, but excluding, `end`. */
export function findMaximumIndex(
  values: ArrayLike<number>,
  start = 0,
  end = values.length,
): number {
  let bestIndex = start;
  let bestValue = values[start];
  for (let index = start + 1; index < end; index++) {
    if (values[index] > bestValue) {
      bestIndex = index;
      bestValue = values[index];
    }
  }
  return bestIndex;
}

/** Returns the indices of the local maxima of the cyclic sequence `values`, highest first. */
export function findPeakIndices(values: readonly number[]): number[] {
  const count = values.length;
  return values
    .map((_, index) => index)
    .filter(
      (index) =>
        values[index] > values[(index + 1) % count] &&
        values[index] >= values[(index + count - 1) % count],
    )
    .sort((a, b) => values[b] - values[a]);
}
