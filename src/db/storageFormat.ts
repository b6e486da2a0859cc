import { SIDES, type Measurement } from '../utils/measurement';

export const FORMAT_VERSION = 1;
export const MEASUREMENTS_KEY = 'dovelet.measurements';
export const BACKUP_KEY = 'dovelet.measurements.backup';
export const SETTINGS_KEY = 'dovelet.settings';

/** `records` can hold invalid entries, and any object can have fields unknown to this release. */
export type MeasurementDocument = { version: number; records: unknown[] };

const LENGTH_FIELDS = ['diameterMm', 'startingSizeMm', 'rangeMinMm', 'rangeMaxMm'];
const TEXT_FIELDS = ['id', 'sessionId', 'note'];
const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt'];

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isPositiveNumber(value: unknown): boolean {
  return typeof value === 'number' && Number.isFinite(value) && value > 0;
}

function isTimestamp(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

/** Returns null for malformed JSON and for a JSON primitive. */
export function parseJsonObject(text: string): Record<string, unknown> | null {
  try {
    const value: unknown = JSON.parse(text);
    return isObject(value) ? value : null;
  } catch {
    return null;
  }
}

export function isMeasurementDocument(value: unknown): value is MeasurementDocument {
  return isObject(value) && value.version === FORMAT_VERSION && Array.isArray(value.records);
}

export function isMeasurement(value: unknown): value is Measurement {
  return (
    isObject(value) &&
    SIDES.some((side) => side === value.side) &&
    (value.method === 'photo' || value.method === 'typed') &&
    TEXT_FIELDS.every((field) => typeof value[field] === 'string') &&
    LENGTH_FIELDS.every((field) => isPositiveNumber(value[field])) &&
    TIMESTAMP_FIELDS.every((field) => isTimestamp(value[field]))
  );
}
