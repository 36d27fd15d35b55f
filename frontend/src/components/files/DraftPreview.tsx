import { getRowValues } from '@steady-set/core/files/importEdits';
import type { ImportDraft, ImportRow } from '@steady-set/core/files/importResult';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { KEYBOARD_CLEARANCE } from '../../constants/tokens';
import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useLayout } from '../../hooks/useLayout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { UnsavedChangesDialog } from '../ui/UnsavedChangesDialog';
import { ColumnSheet } from './ColumnSheet';
import { DraftSummary } from './DraftSummary';
import { ImportFooter } from './ImportFooter';
import { NoticeSheet } from './ImportNotices';
import { ImportSongRow } from './ImportSongRow';
import { useDraftEditor } from './useDraftEditor';

interface DraftPreviewProps {
  draft: ImportDraft;
  onImported: (setlistId: string) => void;
  onCancel: () => void;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

export function DraftPreview({ draft, onImported, onCancel }: DraftPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  const showToast = useShowToast();
  const { hasTwoColumns } = useLayout();
  const listRef = useRef<FlatList<ImportRow>>(null);
  const isImportedRef = useRef(false);
  const editor = useDraftEditor(draft);
  const { edits, tempoUnit, editRow } = editor;
  const { rows, notices, table } = editor.draft;
  const [overlay, setOverlay] = useState<'notices' | 'columns' | 'cancel' | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  /** Returns the new setlist's id, or `undefined` after showing why nothing was added. */
  function importSetlist(): string | undefined {
    if (isImportedRef.current) return undefined;
    const invalidIndex = editor.findInvalidRowIndex();
    if (editor.nameError || invalidIndex >= 0) {
      if (editor.nameError) listRef.current?.scrollToOffset({ offset: 0 });
      else listRef.current?.scrollToIndex({ index: invalidIndex, viewPosition: 0.3 });
      showToast({ status: 'danger', message: t('files.preview.invalidField') });
      return undefined;
    }
    const result = library.getState().addSetlists([editor.createSetlist()]);
    isImportedRef.current = result.ok;
    return checkEdit(result) ? result.value[0] : undefined;
  }

  const { allowLeave, ...leaveDialogProps } = useLeaveGuard({
    hasChanges: editor.hasChanges,
    onSave: () => importSetlist() !== undefined,
  });

  function discardImport(): void {
    closeOverlay();
    allowLeave();
    onCancel();
  }

  function confirmImport(): void {
    closeOverlay();
    const setlistId = importSetlist();
    if (setlistId === undefined) return;
    allowLeave();
    onImported(setlistId);
  }

  const summary = (
    <DraftSummary
      editor={editor}
      onShowNotices={() => setOverlay('notices')}
      onShowColumns={() => setOverlay('columns')}
    />
  );
  const hasSongs = rows.some((row, index) => getRowValues(row, edits[index]).isIncluded);
  return (
    <>
      <View className="w-full max-w-[1040px] flex-1 flex-row self-center">
        {hasTwoColumns && (
          <View className="w-[42%] border-r border-divider">
            <ScrollView keyboardShouldPersistTaps="handled">{summary}</ScrollView>
          </View>
        )}
        <View className="flex-1">
          <FlatList
            ref={listRef}
            testID="import-list"
            data={rows}
            renderItem={({ item, index }) => (
              <ImportSongRow
                row={item}
                index={index}
                edit={edits[index]}
                tempoUnit={tempoUnit}
                onEdit={editRow}
              />
            )}
            ListHeaderComponent={hasTwoColumns ? null : summary}
            renderScrollComponent={renderScrollView}
            onScrollToIndexFailed={({ index, averageItemLength }) =>
              listRef.current?.scrollToOffset({ offset: index * averageItemLength })
            }
            initialNumToRender={12}
            windowSize={11}
            // On Android, clipping a row closes the keyboard of its focused field.
            removeClippedSubviews={false}
            keyboardShouldPersistTaps="handled"
            indicatorStyle="white"
          />
        </View>
      </View>
      <ImportFooter
        confirmLabel={t('files.preview.confirm')}
        canConfirm={hasSongs || rows.length === 0}
        onConfirm={confirmImport}
        onCancel={editor.hasChanges ? () => setOverlay('cancel') : onCancel}
      />
      {/* Outside the list: in a browser, a list nested in another one does not scroll. */}
      <NoticeSheet notices={notices} isVisible={overlay === 'notices'} onClose={closeOverlay} />
      {table && draft.table && (
        <ColumnSheet
          table={table}
          initialTable={draft.table}
          isVisible={overlay === 'columns'}
          onAssign={editor.setColumnRole}
          onClose={closeOverlay}
        />
      )}
      <UnsavedChangesDialog {...leaveDialogProps} />
      {/* Cancel may show the next file without navigating, which the leave guard cannot see. */}
      <UnsavedChangesDialog
        isVisible={overlay === 'cancel'}
        onSave={confirmImport}
        onDiscard={discardImport}
        onClose={closeOverlay}
      />
    </>
  );
}
