import { useRef, useState } from 'react';
import type { RepositoryOperation, StorageFailure } from '../services/historyStore';
import { useServices } from './useServices';

type StorageMutation = {
  failure: StorageFailure | null;
  /** Resolves with true once stored. A call made while another is pending resolves with false. */
  runMutation(operation: RepositoryOperation): Promise<boolean>;
};

export function useStorageMutation(): StorageMutation {
  const { historyStore } = useServices();
  const [failure, setFailure] = useState<StorageFailure | null>(null);
  const isPendingRef = useRef(false);

  async function runMutation(operation: RepositoryOperation): Promise<boolean> {
    if (isPendingRef.current) return false;
    isPendingRef.current = true;
    const result = await historyStore.getState().runOperation(operation);
    isPendingRef.current = false;
    setFailure(result);
    return result === null;
  }

  return { failure, runMutation };
}
