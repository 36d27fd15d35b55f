import { useNavigation } from '@react-navigation/native';
import type { Song } from '@steady-set/core/setlist/records';
import { DEFAULT_SONG_CONTENT } from '@steady-set/core/setlist/song';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Header } from '../ui/Header';
import { UnsavedChangesDialog } from '../ui/UnsavedChangesDialog';
import { AccentsGroup } from './AccentsGroup';
import { ClickFields } from './ClickFields';
import { DeleteSongButton } from './DeleteSongButton';
import { EditorColumns } from './EditorColumns';
import { PatternGroup } from './PatternGroup';
import { PreviewBar } from './PreviewBar';
import { SectionsGroup } from './SectionsGroup';
import { StartAndEndGroup } from './StartAndEndGroup';
import { SwingGroup } from './SwingGroup';
import { TempoUnitGroup } from './TempoUnitGroup';
import { useSaveSong } from './useSaveSong';
import { useSongForm } from './useSongForm';
import { VersionsGroup } from './VersionsGroup';

const TALL_NOTES_STYLE = { minHeight: 320 };

interface SongEditorProps {
  setlistId: string;
  /** The song as it was when the editor opened; `null` for a new one. */
  initialSong: Song | null;
}

export function SongEditor({ setlistId, initialSong }: SongEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useStores();
  const showToast = useShowToast();
  const { isLandscape, isTablet } = useLayout();
  const { control, draft, hasChanges, changeDraft, replaceContent, validateContent } = useSongForm(
    initialSong ?? DEFAULT_SONG_CONTENT,
  );
  const saveSong = useSaveSong(setlistId, initialSong);
  const bpmInputRef = useRef<TextInput>(null);
  const [sectionIndex, setSectionIndex] = useState<number | null>(null);
  const [versions] = useState(() =>
    initialSong ? library.getState().listReplacedVersions(setlistId, initialSong.id) : [],
  );

  async function submitForm(): Promise<boolean> {
    const content = await validateContent();
    if (content) return saveSong(content);
    // The field with the error may be scrolled out of view.
    showToast({ status: 'danger', message: t('song.notSaved') });
    return false;
  }

  const { allowLeave, ...leaveDialogProps } = useLeaveGuard({ hasChanges, onSave: submitForm });

  function closeEditor(): void {
    allowLeave();
    navigation.goBack();
  }

  async function saveAndClose(): Promise<void> {
    if (await submitForm()) closeEditor();
  }

  const fieldsProps = { song: draft, onChange: changeDraft };
  const fields = (
    <>
      <FormTextField
        testID="song-name"
        control={control}
        name="name"
        label={t('setlists.name')}
        autoFocus={!initialSong}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => bpmInputRef.current?.focus()}
      />
      <ClickFields {...fieldsProps} bpmInputRef={bpmInputRef} />
      <FormTextField
        multiline
        testID="song-notes"
        control={control}
        name="notes"
        label={t('setlists.notes')}
        placeholder={t('song.notesPlaceholder')}
        style={isTablet && !isLandscape && TALL_NOTES_STYLE}
      />
    </>
  );
  const groups = (
    <View>
      <PatternGroup {...fieldsProps} hasPlayhead={sectionIndex === null} />
      {draft.signature === '6/8' && <TempoUnitGroup {...fieldsProps} />}
      <AccentsGroup {...fieldsProps} />
      <SwingGroup {...fieldsProps} />
      <StartAndEndGroup {...fieldsProps} />
      <SectionsGroup {...fieldsProps} expandedIndex={sectionIndex} onExpand={setSectionIndex} />
      {versions.length > 0 && (
        <VersionsGroup
          versions={versions}
          hasUnsavedChanges={hasChanges}
          onRestore={replaceContent}
        />
      )}
    </View>
  );

  return (
    <>
      <Header
        title={initialSong ? t('song.editTitle') : t('song.newTitle')}
        leading={
          <Button
            testID="song-cancel"
            variant="link"
            label={t('common.cancel')}
            onPress={() => navigation.goBack()}
          />
        }
        trailing={
          <Button
            testID="song-save"
            variant="link"
            label={t('common.save')}
            onPress={() => void saveAndClose()}
          />
        }
      />
      <EditorColumns
        fields={fields}
        groups={groups}
        deleteButton={
          initialSong && <DeleteSongButton song={initialSong} onDeleted={closeEditor} />
        }
        previewBar={<PreviewBar song={draft} sectionIndex={sectionIndex} />}
      />
      <UnsavedChangesDialog {...leaveDialogProps} />
    </>
  );
}
