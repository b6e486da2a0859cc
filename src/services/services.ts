import type { StoreApi } from 'zustand/vanilla';
import { createMeasurementRepository } from '../db/measurementRepository';
import type { Dependencies } from './dependencies';
import { createHistoryStore, type HistoryState } from './historyStore';
import { createSessionStore, type SessionState } from './sessionStore';

export type Services = Dependencies & {
  historyStore: StoreApi<HistoryState>;
  sessionStore: StoreApi<SessionState>;
};

export function createServices(dependencies: Dependencies): Services {
  return {
    ...dependencies,
    historyStore: createHistoryStore(createMeasurementRepository(dependencies.store)),
    sessionStore: createSessionStore(dependencies.createId),
  };
}
