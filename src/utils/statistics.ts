/** Nearest-rank percentile, with `fraction` from 0 to 1. NaN when `values` is empty. */
export function getPercentile(values: ArrayLike<number>, fraction: number): number {
  const sorted = new Float64Array(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(fraction * sorted.length))] ?? NaN;
}

export function getMedian(values: ArrayLike<number>): number {
  return getPercentile(values, 0.5);
}

export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
