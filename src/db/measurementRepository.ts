import { Mutex } from 'async-mutex';
import type { Measurement } from '../utils/measurement';
import type { KeyValueStore } from './keyValueStore';
import {
  BACKUP_KEY,
  FORMAT_VERSION,
  isMeasurement,
  isMeasurementDocument,
  MEASUREMENTS_KEY,
  parseJsonObject,
  type MeasurementDocument,
} from './storageFormat';

/** Android cannot read back a value over about 2 MB. */
const MAX_VALUE_BYTES = 1_500_000;

export class StorageLimitError extends Error {}

export type MeasurementEdit = Pick<Measurement, 'side' | 'note'>;

/** Each method resolves with the valid stored records, newest first, or rejects if storage fails. */
export type MeasurementRepository = {
  listMeasurements(): Promise<Measurement[]>;
  upsertMeasurements(measurements: Measurement[]): Promise<Measurement[]>;
  updateMeasurement(id: string, edit: MeasurementEdit): Promise<Measurement[]>;
  deleteMeasurement(id: string): Promise<Measurement[]>;
  deleteAllMeasurements(): Promise<Measurement[]>;
};

type StoredValue = { document: MeasurementDocument; malformedText: string | null };

function parseStoredValue(text: string | null): StoredValue {
  const value = parseJsonObject(text ?? '');
  if (typeof value?.version === 'number' && value.version > FORMAT_VERSION) {
    throw new Error(`Stored format version ${value.version} is newer than ${FORMAT_VERSION}.`);
  }
  return isMeasurementDocument(value)
    ? { document: value, malformedText: null }
    : { document: { version: FORMAT_VERSION, records: [] }, malformedText: text };
}

function assertWithinLimit(text: string): void {
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new StorageLimitError(`A value of ${byteCount} bytes exceeds ${MAX_VALUE_BYTES} bytes.`);
  }
}

async function appendBackup(store: KeyValueStore, malformedText: string): Promise<void> {
  const backup = await store.get(BACKUP_KEY);
  // An earlier mutation can have written the backup and then failed.
  if (backup?.endsWith(malformedText)) return;
  const text = backup === null ? malformedText : `${backup}\n${malformedText}`;
  assertWithinLimit(text);
  await store.set(BACKUP_KEY, text);
}

/** Creation times of the records that have passed validation. Records are never mutated. */
const creationTimesMs = new WeakMap<object, number>();

function validateRecord(record: unknown): record is Measurement {
  if (creationTimesMs.has(record as object)) return true;
  if (!isMeasurement(record)) return false;
  creationTimesMs.set(record, Date.parse(record.createdAt));
  return true;
}

function selectMeasurements(records: unknown[]): Measurement[] {
  return records
    .filter(validateRecord)
    .sort((a, b) => creationTimesMs.get(b)! - creationTimesMs.get(a)!);
}

function hasId(record: unknown, id: string): record is Measurement {
  return (record as Partial<Measurement> | null)?.id === id && isMeasurement(record);
}

function mergeFields(records: unknown[], id: string, fields: Partial<Measurement>): unknown[] {
  return records.map((record) => (hasId(record, id) ? { ...record, ...fields } : record));
}

function upsertRecord(records: unknown[], measurement: Measurement): unknown[] {
  return records.some((record) => hasId(record, measurement.id))
    ? mergeFields(records, measurement.id, measurement)
    : [...records, measurement];
}

export function createMeasurementRepository(store: KeyValueStore): MeasurementRepository {
  const mutex = new Mutex();
  let cache: { text: string | null; value: StoredValue } | undefined;

  /** Always reads the store, but parses only a text that differs from the last one seen. */
  async function readStoredValue(): Promise<StoredValue> {
    const text = await store.get(MEASUREMENTS_KEY);
    if (cache?.text !== text) cache = { text, value: parseStoredValue(text) };
    return cache.value;
  }

  function mutateRecords(mutate: (records: unknown[]) => unknown[]): Promise<Measurement[]> {
    return mutex.runExclusive(async () => {
      const { document, malformedText } = await readStoredValue();
      const records = mutate(document.records);
      const updated = { ...document, records };
      const text = JSON.stringify(updated);
      // A deletion is exempt, because it is the way back under the limit.
      if (records.length >= document.records.length) assertWithinLimit(text);
      if (malformedText) await appendBackup(store, malformedText);
      await store.set(MEASUREMENTS_KEY, text);
      cache = { text, value: { document: updated, malformedText: null } };
      return selectMeasurements(records);
    });
  }

  return {
    listMeasurements: () =>
      mutex.runExclusive(async () =>
        selectMeasurements((await readStoredValue()).document.records),
      ),
    upsertMeasurements: (measurements) =>
      mutateRecords((records) => measurements.reduce(upsertRecord, records)),
    updateMeasurement: (id, edit) =>
      mutateRecords((records) => {
        if (!records.some((record) => hasId(record, id)))
          throw new Error(`No record has id ${id}.`);
        return mergeFields(records, id, { ...edit, updatedAt: new Date().toISOString() });
      }),
    deleteMeasurement: (id) =>
      mutateRecords((records) => records.filter((record) => !hasId(record, id))),
    deleteAllMeasurements: () =>
      mutex.runExclusive(async () => {
        await store.remove(BACKUP_KEY);
        await store.remove(MEASUREMENTS_KEY);
        return [];
      }),
  };
}
