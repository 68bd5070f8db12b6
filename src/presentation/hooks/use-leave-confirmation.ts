import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveConfirmation {
  isPending: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** While `isRequired`, intercepts the screen's removal by button, iOS swipe or Android back. */
export function useLeaveConfirmation(isRequired: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  function confirmLeave(): void {
    if (pendingAction !== null) {
      navigation.dispatch(pendingAction);
    }
  }

  return {
    isPending: pendingAction !== null,
    confirmLeave,
    cancelLeave: () => setPendingAction(null),
  };
}
