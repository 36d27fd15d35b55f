import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useShowToast } from '../../hooks/useShowToast';
import { useRowDraftStore, useStores } from '../../hooks/useStores';
import { useUnloadWarning } from '../../hooks/useUnloadWarning';
import { hasDraftChanges } from '../../store/rowDraftStore';
import { UnsavedChangesDialog } from '../ui/UnsavedChangesDialog';

/** The Save / Discard prompt for an edited song row. The app mounts it once. */
export function RowDraftPrompt(): ReactElement {
  const { t } = useTranslation();
  const { saveDraft, discardDraft, clearPendingAction } = useStores().rowDraft.getState();
  const pendingAction = useRowDraftStore((state) => state.pendingAction);
  const checkEdit = useEditFeedback();
  const showToast = useShowToast();
  const { deferAction, runDeferredAction } = useDeferredAction();
  useUnloadWarning(useRowDraftStore((state) => hasDraftChanges(state.draft)));

  function saveAndContinue(): void {
    if (!pendingAction) return;
    clearPendingAction();
    const result = saveDraft();
    if (!result) showToast({ status: 'danger', message: t('setlists.errors.invalidRow') });
    else if (checkEdit(result)) deferAction(pendingAction);
  }

  function discardAndContinue(): void {
    if (!pendingAction) return;
    clearPendingAction();
    discardDraft();
    deferAction(pendingAction);
  }

  return (
    <UnsavedChangesDialog
      isVisible={pendingAction !== null}
      onSave={saveAndContinue}
      onDiscard={discardAndContinue}
      onClose={clearPendingAction}
      onClosed={runDeferredAction}
    />
  );
}
