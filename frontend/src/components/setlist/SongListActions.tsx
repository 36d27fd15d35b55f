import { useNavigation } from '@react-navigation/native';
import { MAX_SONGS_PER_SETLIST, type Setlist } from '@steady-set/core/setlist/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useLibraryStore, useStores } from '../../hooks/useStores';
import { AddButton } from '../ui/AddButton';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CopySongsSheet } from './CopySongsSheet';

/** Add song, copy songs, and the link to missing tempos. */
export function SongListActions({ setlist }: { setlist: Setlist }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeDraft } = useStores().rowDraft.getState();
  const checkEdit = useEditFeedback();
  const hasSongsToCopy = useLibraryStore((state) =>
    state.setlists.some(({ songs }) => songs.length > 0),
  );
  const [isCopySheetVisible, setIsCopySheetVisible] = useState(false);
  const missingTempoCount = setlist.songs.filter((song) => song.tempoNotSet).length;

  function openScreen(route: 'SongEditor' | 'MissingTempos'): void {
    closeDraft(() => navigation.navigate(route, { setlistId: setlist.id }));
  }

  function addSong(): void {
    if (setlist.songs.length < MAX_SONGS_PER_SETLIST) openScreen('SongEditor');
    else checkEdit({ ok: false, error: 'tooManySongs' });
  }

  return (
    <View className="gap-2">
      {missingTempoCount > 0 && (
        <Touchable
          testID="setlist-missing-tempos"
          onPress={() => openScreen('MissingTempos')}
          className="min-h-touch flex-row items-center gap-2 rounded-button bg-warning/15 px-3"
        >
          <Icon name="speedometer-outline" size={20} color="warning" />
          <Text
            variant="notice"
            tone="warning"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="flex-1 py-1"
          >
            {t('setlists.setMissingTempos', { count: missingTempoCount })}
          </Text>
          <Icon name="chevron-forward" size={20} color="warning" />
        </Touchable>
      )}
      <View className="flex-row flex-wrap items-center justify-between">
        <AddButton
          testID="add-song"
          label={t('setlists.addSong')}
          onPress={addSong}
          className="shrink"
        />
        {hasSongsToCopy && (
          <Button
            testID="copy-songs"
            variant="link"
            icon="search"
            label={t('setlists.copySongs')}
            aria-label={t('setlists.copySongsTitle')}
            onPress={() => closeDraft(() => setIsCopySheetVisible(true))}
            // When the link wraps, the padding centres its icon under the disc.
            className="shrink pl-3"
          />
        )}
      </View>
      <CopySongsSheet
        setlistId={setlist.id}
        isVisible={isCopySheetVisible}
        onClose={() => setIsCopySheetVisible(false)}
      />
    </View>
  );
}
