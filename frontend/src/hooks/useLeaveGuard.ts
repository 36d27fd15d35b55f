import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useDeferredAction } from './useDeferredAction';
import { useUnloadWarning } from './useUnloadWarning';

interface LeaveGuardOptions {
  hasChanges: boolean;
  /** Returns false to stay on the screen, for example when a field is invalid. */
  onSave: () => boolean | Promise<boolean>;
}

/** All but `allowLeave` are the props of `UnsavedChangesDialog`. */
interface LeaveGuard {
  /** Lets the next navigation through. Call it before leaving after the screen's own Save. */
  allowLeave: () => void;
  isVisible: boolean;
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
  onClosed: () => void;
}

/** Intercepts the header, the swipe, Android's and the browser's Back, and a reload. */
export function useLeaveGuard({ hasChanges, onSave }: LeaveGuardOptions): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);
  const { deferAction, runDeferredAction } = useDeferredAction();

  useUnloadWarning(hasChanges);
  // React Navigation does not intercept the same action twice.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (await onSave()) navigation.dispatch(action);
  }

  /** On iOS the screen presents the dialog, so it must stay until the dialog has gone. */
  function closeDialog(onClosed: (action: NavigationAction) => unknown): void {
    if (blockedAction) deferAction(() => onClosed(blockedAction));
    setBlockedAction(null);
  }

  return {
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
    isVisible: blockedAction !== null,
    onSave: () => closeDialog(saveAndLeave),
    onDiscard: () => closeDialog((action) => navigation.dispatch(action)),
    onClose: () => setBlockedAction(null),
    onClosed: runDeferredAction,
  };
}
