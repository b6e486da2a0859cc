import { createStore, type StoreApi } from 'zustand/vanilla';
import { StorageLimitError, type MeasurementRepository } from '../db/measurementRepository';
import type { Measurement } from '../utils/measurement';

export type StorageFailure = 'storage-limit' | 'storage-error';
export type RepositoryOperation = (repository: MeasurementRepository) => Promise<Measurement[]>;

/** The saved results, as of the last repository operation that succeeded. */
export type HistoryState = {
  measurements: Measurement[];
  /** Resolves with null on success. */
  runOperation(operation: RepositoryOperation): Promise<StorageFailure | null>;
};

export function createHistoryStore(repository: MeasurementRepository): StoreApi<HistoryState> {
  return createStore<HistoryState>((setState) => ({
    measurements: [],
    async runOperation(operation): Promise<StorageFailure | null> {
      try {
        setState({ measurements: await operation(repository) });
        return null;
      } catch (error) {
        return error instanceof StorageLimitError ? 'storage-limit' : 'storage-error';
      }
    },
  }));
}
