import type { Measurement } from '../../src/utils/measurement';
import { recommendSize } from '../../src/utils/sizing';

/** A higher `index` gives a later timestamp. */
export function createMeasurement(index: number, fields: Partial<Measurement> = {}): Measurement {
  const createdAt = new Date(Date.UTC(2026, 0, 1, index)).toISOString();
  const serial = String(index).padStart(12, '0');
  return {
    id: `00000000-0000-4000-8000-${serial}`,
    sessionId: `11111111-0000-4000-8000-${serial}`,
    side: 'left',
    method: 'typed',
    ...recommendSize(fields.diameterMm ?? 17),
    note: '',
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}
