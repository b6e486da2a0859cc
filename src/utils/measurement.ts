import type { Sizing } from './sizing';

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];
export type MeasurementMethod = 'photo' | 'typed';
/** What a photo is taken of. */
export type Subject = Side | 'practice';

/** Counted in grapheme clusters, so that an emoji or an accented letter is one character. */
export const MAX_NOTE_LENGTH = 200;

export type Measurement = Sizing & {
  id: string;
  /** Shared by the records that were saved together. */
  sessionId: string;
  side: Side;
  method: MeasurementMethod;
  note: string;
  createdAt: string;
  updatedAt: string;
};

export function sortBySide(measurements: Measurement[]): Measurement[] {
  return SIDES.flatMap((side) => measurements.filter((measurement) => measurement.side === side));
}

/** Returns `measurement` and, if its session has one, the record of the other side, left first. */
export function findSessionPair(measurement: Measurement, saved: Measurement[]): Measurement[] {
  const other = saved.find(
    ({ sessionId, side }) => sessionId === measurement.sessionId && side !== measurement.side,
  );
  return other ? sortBySide([measurement, other]) : [measurement];
}
