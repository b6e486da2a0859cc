import type { ReactNode } from 'react';
import { Sheet } from '../common/Sheet';
import { HoldingDiagram } from './HoldingDiagram';

const SIDE_STEPS = [
  'Measure before pumping.',
  'Hold the card level against your breast, like a shelf, number side down.',
  'Let your nipple rest on it without pressing. Use the edge away from the magnetic stripe.',
  'Hold the phone flat above the card, with all four corners visible.',
  'Any credit, gift or hotel key card works. A plain one that contrasts with your skin is best.',
];

const PRACTICE_STEPS = [
  'Lay a credit, gift or hotel key card on a table, number side down.',
  'Put a coin, or a battery on its side, on the card, away from the magnetic stripe.',
  'Hold the phone flat above the card, with all four corners visible.',
  'A plain card that contrasts with the coin or battery is best.',
];

export function HoldingSheet({
  isPractice,
  onDismiss,
}: {
  isPractice: boolean;
  onDismiss(): void;
}): ReactNode {
  return (
    <Sheet
      title="How to hold it"
      items={isPractice ? PRACTICE_STEPS : SIDE_STEPS}
      dismissLabel="Got it"
      onDismiss={onDismiss}
    >
      <HoldingDiagram isPractice={isPractice} />
    </Sheet>
  );
}
