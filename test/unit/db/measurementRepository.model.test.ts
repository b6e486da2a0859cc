import * as fc from 'fast-check';
import { createMeasurementRepository } from '../../../src/db/measurementRepository';
import { createMeasurement } from '../../support/measurements';
import { createMemoryStore } from '../../support/memoryStore';

// Each operation has its effect on the repository and on the model, a map from id to note.
const recordArbitrary = fc.nat(7).map((index) => createMeasurement(index));
const saveArbitrary = fc.array(recordArbitrary, { minLength: 1, maxLength: 2 }).map((records) => ({
  runOperation: (repository) => repository.upsertMeasurements(records),
  updateModel: (model) => records.forEach(({ id, note }) => model.set(id, note)),
}));
const editArbitrary = fc
  .tuple(recordArbitrary, fc.string({ unit: 'grapheme' }))
  .map(([{ id }, note]) => ({
    runOperation: (repository) => repository.updateMeasurement(id, { side: 'right', note }),
    updateModel: (model) => model.set(id, note),
  }));
const deleteArbitrary = recordArbitrary.map(({ id }) => ({
  runOperation: (repository) => repository.deleteMeasurement(id),
  updateModel: (model) => model.delete(id),
}));
const deleteAllArbitrary = fc.constant({
  runOperation: (repository) => repository.deleteAllMeasurements(),
  updateModel: (model) => model.clear(),
});
const operationArbitrary = fc.oneof(
  { arbitrary: saveArbitrary, weight: 8 },
  { arbitrary: editArbitrary, weight: 4 },
  { arbitrary: deleteArbitrary, weight: 4 },
  { arbitrary: deleteAllArbitrary, weight: 1 },
);

test('no confirmed save is lost and no deleted record returns, whichever reads and writes fail', async () => {
  const batchesArbitrary = fc.array(fc.array(operationArbitrary, { maxLength: 4 }), {
    minLength: 5,
  });
  const failuresArbitrary = fc.array(fc.constantFrom(false, false, false, true), {
    minLength: 100,
  });
  let confirmedCount = 0;
  await fc.assert(
    fc.asyncProperty(batchesArbitrary, failuresArbitrary, async (batches, failures) => {
      const store = createMemoryStore();
      const model = new Map();
      let callIndex = 0;
      // A batch runs concurrently, and the app restarts between batches.
      for (const batch of batches) {
        const repository = createMeasurementRepository(store);
        store.shouldFail = () => failures[callIndex++ % failures.length];
        const outcomes = await Promise.allSettled(
          batch.map(({ runOperation }) => runOperation(repository)),
        );
        const confirmed = batch.filter((_, index) => outcomes[index].status === 'fulfilled');
        confirmed.forEach(({ updateModel }) => updateModel(model));
        confirmedCount += confirmed.length;

        store.shouldFail = () => false;
        const stored = await createMeasurementRepository(store).listMeasurements();
        expect(stored.map(({ id, note }) => [id, note]).sort()).toEqual([...model].sort());
      }
    }),
  );
  expect(confirmedCount).toBeGreaterThan(500);
});
