import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  sortBySide,
  type Measurement,
  type MeasurementMethod,
  type Side,
} from '../utils/measurement';
import { recommendSize } from '../utils/sizing';

/** The unsaved results between leaving Home and returning to it. */
export type SessionState = {
  /** At most one per side, left first. */
  measurements: Measurement[];
  recordDiameter(sides: readonly Side[], diameterMm: number, method: MeasurementMethod): void;
  clearSession(): void;
};

export function createSessionStore(createId: () => string): StoreApi<SessionState> {
  return createStore<SessionState>((setState, getState) => ({
    measurements: [],
    recordDiameter(sides, diameterMm, method): void {
      const { measurements } = getState();
      const sessionId = measurements[0]?.sessionId ?? createId();
      const createdAt = new Date().toISOString();
      const recorded = sides.map((side) => ({
        id: createId(),
        sessionId,
        side,
        method,
        ...recommendSize(diameterMm),
        note: '',
        createdAt,
        updatedAt: createdAt,
      }));
      const retained = measurements.filter(({ side }) => !sides.includes(side));
      setState({ measurements: sortBySide([...retained, ...recorded]) });
    },
    clearSession: () => setState({ measurements: [] }),
  }));
}
