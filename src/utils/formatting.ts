import { format } from 'date-fns/format';
import type { Measurement, Side } from './measurement';
import { findSharedSizeMm, getTableCoverage, type Sizing } from './sizing';

export const SIDE_LABELS: Record<Side, string> = { left: 'Left', right: 'Right' };
export const ABOVE_TABLE_TEXT = 'Above table — ask a lactation consultant.';

export function formatDiameter(diameterMm: number): string {
  return `${diameterMm.toFixed(1)} mm`;
}

export function formatRange({ rangeMinMm, rangeMaxMm }: Sizing): string {
  return rangeMinMm === rangeMaxMm ? `${rangeMinMm}` : `${rangeMinMm}–${rangeMaxMm}`;
}

export function formatSharedSize(sizeMm: number): string {
  return `One size may suit both: ${sizeMm} mm.`;
}

export function formatTimestamp(isoTimestamp: string): string {
  return format(isoTimestamp, 'd MMM yyyy, h:mm aaa');
}

/** `measurements` holds one side, or left then right. The text has no note and no date. */
export function formatSummary(measurements: Measurement[]): string {
  const sentences = measurements.map((measurement, index) => {
    const { side, diameterMm, startingSizeMm } = measurement;
    const reading = `${SIDE_LABELS[side]}: ${formatDiameter(diameterMm)}${index === 0 ? ' measured' : ''}`;
    return getTableCoverage(diameterMm) === 'above-table'
      ? `${reading}. ${ABOVE_TABLE_TEXT}`
      : `${reading}, try ${startingSizeMm} mm (range ${formatRange(measurement)}).`;
  });
  const [left, right] = measurements;
  const sharedSizeMm = right ? findSharedSizeMm(left, right) : null;
  if (sharedSizeMm !== null) sentences.push(formatSharedSize(sharedSizeMm));
  return `Flange size summary — ${sentences.join(' ')} Estimate only; not medical advice.`;
}
