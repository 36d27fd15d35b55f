import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useUnloadWarning } from './useUnloadWarning';

interface LeaveGuardOptions {
  hasChanges: boolean;
  /** Returns false to stay on the screen, for example when a field is invalid. */
  onSave: () => boolean | Promise<boolean>;
  onDiscard?: () => void;
}

/** All but `allowLeave` are the props of `UnsavedChangesDialog`. */
interface LeaveGuard {
  /** Lets the next navigation through. Call it before leaving after the screen's own Save. */
  allowLeave: () => void;
  isVisible: boolean;
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

/** Intercepts the header, the swipe, Android's and the browser's Back, and a reload. */
export function useLeaveGuard({ hasChanges, onSave, onDiscard }: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  useUnloadWarning(hasChanges);
  // React Navigation does not intercept the same action twice.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  async function saveAndLeave(): Promise<void> {
    setBlockedAction(null);
    if (blockedAction && (await onSave())) navigation.dispatch(blockedAction);
  }

  function discardAndLeave(): void {
    setBlockedAction(null);
    if (!blockedAction) return;
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return {
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
    isVisible: blockedAction !== null,
    onSave: () => void saveAndLeave(),
    onDiscard: discardAndLeave,
    onClose: () => setBlockedAction(null),
  };
}
