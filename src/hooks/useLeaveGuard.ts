import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowEvent } from './useWindowEvent';

export type LeaveGuard = { isPending: boolean; confirmLeave(): void; cancelLeave(): void };

/**
 * While `hasUnsavedChanges`, suspends any navigation that removes the current route until the user
 * decides. An action of type `submitActionType` is how the screen submits, and passes.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean, submitActionType?: string): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (action.type === submitActionType) navigation.dispatch(action);
    else setPendingAction(action);
  });

  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedChanges) event.preventDefault();
  });

  return {
    isPending: pendingAction !== null,
    confirmLeave(): void {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
  };
}
