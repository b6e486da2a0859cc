import type { ReactNode } from 'react';
import type { LeaveGuard } from '../../hooks/useLeaveGuard';
import { Button } from './Button';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before an action that destroys something. */
export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  onCancel,
  ...content
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      {...content}
      actions={<Button label={confirmLabel} tone="danger" onPress={onConfirm} />}
      onDismiss={onCancel}
    />
  );
}

type DiscardSheetProps = { guard: LeaveGuard; title: string; text: string };

export function DiscardSheet({ guard, ...content }: DiscardSheetProps): ReactNode {
  return (
    guard.isPending && (
      <ConfirmSheet
        {...content}
        confirmLabel="Discard"
        onConfirm={guard.confirmLeave}
        onCancel={guard.cancelLeave}
      />
    )
  );
}
