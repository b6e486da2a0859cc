import { readFileSync } from 'node:fs';
import {
  createMeasurementRepository,
  StorageLimitError,
} from '../../../src/db/measurementRepository';
import { readAgeConfirmation } from '../../../src/db/settingsRepository';
import { createMeasurement } from '../../support/measurements';
import { createMemoryStore } from '../../support/memoryStore';

const KEY = 'dovelet.measurements';
const BACKUP_KEY = 'dovelet.measurements.backup';
const [first, second, third] = [0, 1, 2].map((index) => createMeasurement(index));

const serializeRecords = (records, fields = {}) =>
  JSON.stringify({ version: 1, records, ...fields });

function createSubject(storedText?) {
  const store = createMemoryStore(storedText === undefined ? {} : { [KEY]: storedText });
  return { store, repository: createMeasurementRepository(store) };
}

describe('frozen sample of format version 1', () => {
  const readSample = (name) =>
    readFileSync(require.resolve(`../../fixtures/storage/${name}-v1.json`), 'utf8');

  test('every measurement opens whole, newest first', async () => {
    const text = readSample('measurements');
    expect(await createSubject(text).repository.listMeasurements()).toEqual(
      JSON.parse(text).records.reverse(),
    );
  });

  test('the settings open', async () => {
    expect(
      await readAgeConfirmation(createMemoryStore({ 'dovelet.settings': readSample('settings') })),
    ).toBe(true);
  });
});

test('a write that cannot read the list fails and changes nothing', async () => {
  const { store, repository } = createSubject(serializeRecords([first]));
  store.shouldFail = (name) => name === 'get';
  await expect(repository.upsertMeasurements([second])).rejects.toThrow('Injected');
  expect(store.values.get(KEY)).toBe(serializeRecords([first]));
});

test.each(['{"version":1,"records":[{"id"', 'null', '[]', '{"version":1}'])(
  'the malformed value %s is appended to the backup once',
  async (text) => {
    const { store, repository } = createSubject(text);
    store.values.set(BACKUP_KEY, 'earlier');
    expect(await repository.listMeasurements()).toEqual([]);
    for (const failingKey of [BACKUP_KEY, KEY]) {
      store.shouldFail = (name, key) => name === 'set' && key === failingKey;
      await expect(repository.upsertMeasurements([first])).rejects.toThrow('Injected');
      expect(store.values.get(KEY)).toBe(text);
    }
    store.shouldFail = () => false;
    expect(await repository.upsertMeasurements([first])).toEqual([first]);
    expect(store.values.get(BACKUP_KEY)).toBe(`earlier\n${text}`);
  },
);

test('invalid records and unknown fields are written back unchanged', async () => {
  const invalidRecords = [
    null,
    7,
    { ...second, side: 'middle' },
    { ...second, createdAt: 'never' },
  ];
  const extended = { ...first, pumpModel: 'x' };
  const { store, repository } = createSubject(
    serializeRecords([...invalidRecords, extended], { owner: 1 }),
  );
  expect(await repository.upsertMeasurements([third])).toEqual([third, extended]);
  await repository.updateMeasurement(first.id, { side: 'right', note: '"}]<b>' });
  expect(JSON.parse(store.values.get(KEY))).toEqual({
    version: 1,
    owner: 1,
    records: [
      ...invalidRecords,
      { ...extended, side: 'right', note: '"}]<b>', updatedAt: expect.any(String) },
      third,
    ],
  });
});

test('a newer format version is never overwritten', async () => {
  const text = serializeRecords([first], { version: 2 });
  const { store, repository } = createSubject(text);
  await expect(repository.upsertMeasurements([second])).rejects.toThrow('version 2');
  expect(store.values.get(KEY)).toBe(text);
});

test('concurrent saves neither lose nor duplicate a record', async () => {
  const { repository } = createSubject();
  await Promise.all(
    [first, second, second, third].map((record) => repository.upsertMeasurements([record])),
  );
  expect(await repository.listMeasurements()).toEqual([third, second, first]);
});

test('both sides are one write', async () => {
  const { store, repository } = createSubject();
  jest.spyOn(store, 'set');
  expect(await repository.upsertMeasurements([first, second])).toHaveLength(2);
  expect(store.set).toHaveBeenCalledTimes(1);
});

test('a write past 1.5 MB of UTF-8 is refused, but a deletion is not', async () => {
  const records = Array.from({ length: 1800 }, (_, index) =>
    createMeasurement(index, { note: '搾'.repeat(200) }),
  );
  const text = serializeRecords(records);
  const { store, repository } = createSubject(text);
  expect(text.length).toBeLessThan(1_500_000);
  await expect(repository.upsertMeasurements([createMeasurement(1800)])).rejects.toThrow(
    StorageLimitError,
  );
  expect(store.values.get(KEY)).toBe(text);
  expect(await repository.deleteMeasurement(first.id)).toHaveLength(1799);
});

test('deleting all removes the backup too', async () => {
  const { store, repository } = createSubject('malformed');
  await repository.upsertMeasurements([first]);
  expect(store.values.size).toBe(2);
  await repository.deleteAllMeasurements();
  expect(store.values.size).toBe(0);
});
