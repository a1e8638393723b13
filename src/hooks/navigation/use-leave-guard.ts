import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useUnsavedWork } from './use-unsaved-work';

export type LeaveGuard = {
  isPrompting: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Lets later navigation pass without a prompt. Call it after a save, before navigating. */
  allowLeave: () => void;
};

/** Intercepts the header button, Android's back button and iOS's back swipe while `isEnabled`. */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  useUnsavedWork(isEnabled);
  usePreventRemove(isEnabled, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isPrompting: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
  };
}
