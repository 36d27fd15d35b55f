import type { Song } from '@steady-set/core/setlist/records';
import { getNotesPreview } from '@steady-set/core/setlist/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLibraryStore, useStores } from '../../hooks/useStores';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';
import { DragHandle } from './DragHandle';
import { getSongLabel, SongSummary } from './SongSummary';
import { useMoveActions } from './useMoveActions';
import type { DragController } from './useSongDrag';

interface SongRowProps {
  testID: string;
  song: Song;
  index: number;
  isLast: boolean;
  height: number;
  dragController: DragController;
  onSelect: (song: Song) => void;
}

export const SongRow = memo(function SongRow({
  testID,
  song,
  index,
  isLast,
  height,
  dragController,
  onSelect,
}: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const { openDraft, closeDraft } = useStores().rowDraft.getState();
  const isActive = useLibraryStore((state) => state.activeSongId === song.id);
  const moveActions = useMoveActions(song, index, isLast).filter((action) => !action.disabled);
  const notesPreview = getNotesPreview(song.notes);
  const label = getSongLabel(song, notesPreview, t);

  return (
    <View className="flex-row pl-4 pr-1" style={{ height }}>
      <Touchable
        testID={testID}
        aria-label={label}
        aria-current={isActive}
        accessibilityState={{ selected: isActive }}
        accessibilityHint={t('setlists.loadSongHint')}
        accessibilityActions={moveActions.map((action) => ({
          name: action.name,
          label: action.label,
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
        }
        onPress={() => closeDraft(() => onSelect(song))}
        className="flex-1 flex-row items-center gap-3 pr-2"
      >
        <View
          className={`h-3.5 w-3.5 rounded-full ${isActive ? 'bg-success' : 'border border-decoration'}`}
        />
        <SongSummary song={song} detail={notesPreview} isActive={isActive} />
      </Touchable>
      <IconButton
        testID="song-expand"
        icon="chevron-down"
        size={20}
        color="secondary"
        label={t('setlists.editSong', { name: song.name })}
        aria-expanded={false}
        onPress={() => openDraft(song)}
      />
      <DragHandle songId={song.id} controller={dragController} />
    </View>
  );
});
