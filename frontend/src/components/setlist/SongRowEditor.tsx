import { zodResolver } from '@hookform/resolvers/zod';
import { getSavedBpmText, rowFormSchema } from '@steady-set/core/setlist/rowForm';
import { applySongPatch } from '@steady-set/core/setlist/song';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BUTTON_FONT_SCALE } from '../../constants/tokens';
import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useStores } from '../../hooks/useStores';
import { getDraftValues, hasDraftChanges, type RowDraft } from '../../store/rowDraftStore';
import { SignatureControl } from '../controls/SignatureControl';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

const resolver = zodResolver(rowFormSchema);

interface SongRowEditorProps {
  draft: RowDraft;
  /** Receives the field's distance from the top of the form. */
  onFocusField: (fieldOffset: number) => void;
  /** Shown beside Save. */
  children: ReactNode;
}

/** The inline form. Its values live in the row draft store; the form adds validation. */
export function SongRowEditor({ draft, onFocusField, children }: SongRowEditorProps): ReactElement {
  const { t } = useTranslation();
  const { changeDraft, saveDraft } = useStores().rowDraft.getState();
  const checkEdit = useEditFeedback();
  const notesOffsetRef = useRef(0);
  const values = getDraftValues(draft);
  const { control, handleSubmit, trigger } = useForm({
    resolver,
    values,
    resetOptions: { keepErrors: true },
  });

  // Also on mount, so that a remounted row shows the errors that its draft already has.
  useEffect(() => {
    void trigger();
  }, [trigger, draft]);

  const submitForm = handleSubmit(() => {
    const result = saveDraft();
    if (result) checkEdit(result);
  });

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2">
        <FormTextField
          testID="row-name"
          control={control}
          name="name"
          label={t('setlists.name')}
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
          isOnCard
          returnKeyType="done"
          onChangeText={(name) => changeDraft({ name })}
          onFocus={() => onFocusField(0)}
          className="flex-[3]"
        />
        <FormTextField
          testID="row-bpm"
          control={control}
          name="bpmText"
          label={t('setlists.bpm')}
          maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
          isOnCard
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={(bpmText) => changeDraft({ bpmText })}
          onFocus={() => onFocusField(0)}
          onBlur={() => changeDraft({ bpmText: getSavedBpmText(draft.song, values.bpmText) })}
          className="min-w-20 flex-1"
        />
      </View>
      <SignatureControl
        testIDPrefix="row"
        song={applySongPatch(draft.song, { signature: values.signature })}
        onChange={({ signature = values.signature }) => changeDraft({ signature })}
      />
      <View
        onLayout={({ nativeEvent }) => {
          notesOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        <FormTextField
          testID="row-notes"
          control={control}
          name="notes"
          label={t('setlists.notes')}
          isOnCard
          multiline
          onChangeText={(notes) => changeDraft({ notes })}
          onFocus={() => onFocusField(notesOffsetRef.current)}
          // Longer notes scroll inside the field, so the caret stays above the keyboard.
          style={{ minHeight: 64, maxHeight: 96 }}
        />
      </View>
      <View className="flex-row items-center justify-between gap-2">
        {children}
        <Button
          testID="row-save"
          icon="checkmark"
          label={t('common.save')}
          disabled={!hasDraftChanges(draft)}
          onPress={() => void submitForm()}
        />
      </View>
    </View>
  );
}
