import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveConfirmation {
  isPending: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** While `isRequired`, holds every way out of the screen: button, iOS swipe and Android back. */
export function useLeaveConfirmation(isRequired: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  return {
    isPending: pendingAction !== null,
    confirmLeave: () => pendingAction && navigation.dispatch(pendingAction),
    cancelLeave: () => setPendingAction(null),
  };
}
