import { useIsFocused } from '@react-navigation/native';
import type { Setlist, Song } from '@steady-set/core/setlist/records';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ListRenderItemInfo } from 'react-native';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { useRowDraftStore, useStores } from '../../hooks/useStores';
import { EmptyState } from '../ui/EmptyState';
import { ExpandedSongRow } from './ExpandedSongRow';
import { getRowExtent } from './rowLayout';
import { SongListActions } from './SongListActions';
import { SongRow } from './SongRow';
import { useSongRowHeight } from './SongSummary';
import { useDragProps } from './useDragProps';
import { useSongListScroll } from './useSongListScroll';

const INITIAL_ROW_COUNT = 14;
// A dragged row changes its own fill instead.
const NO_CELL_ANIMATIONS = { opacity: 1, transform: [] };

interface SongListProps {
  setlist: Setlist;
  onSelectSong: (song: Song) => void;
  /** Set it when the list sits on the card colour, as in a sheet. */
  isOnCard?: boolean;
  /** Set it to false when the screen shows `SongListActions` elsewhere. */
  hasActions?: boolean;
}

/** A song that sync deleted keeps its row until its edit ends. */
function includeDraftSong(songs: readonly Song[], draftSong: Song | null): Song[] {
  const rows = [...songs];
  if (draftSong && !songs.some((song) => song.id === draftSong.id))
    rows.splice(draftSong.position, 0, draftSong);
  return rows;
}

function SongRows({ setlist, onSelectSong, isOnCard = false }: SongListProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  // Stage's list stays mounted under Setlist detail; only the visible one shows the form.
  const isFocused = useIsFocused();
  const draftSong = useRowDraftStore(({ draft }) =>
    isFocused && draft?.song.setlistId === setlist.id ? draft.song : null,
  );
  const songs = useMemo(
    () => includeDraftSong(setlist.songs, draftSong),
    [setlist.songs, draftSong],
  );
  const expandedIndex = draftSong ? songs.findIndex((song) => song.id === draftSong.id) : -1;

  const rowHeight = useSongRowHeight();
  const [expandedHeight, setExpandedHeight] = useState(rowHeight);
  const metrics = { rowHeight, expandedIndex, expandedHeight };
  const { listRef, listProps, viewportHeight, setFieldOffset } = useSongListScroll(songs, metrics);
  const { resetWindowSize, ...dragProps } = useDragProps(Math.max(1, viewportHeight / rowHeight));

  function getRowKey(song: Song, index: number): string {
    // The list finds drop positions through onLayout, which a browser sends for a resized row but
    // not for a moved one. A new key makes it measure that row again.
    return Platform.OS === 'web' ? `${song.id}:${getRowExtent(metrics, index).offset}` : song.id;
  }

  function moveSong({ from, to }: ReorderableListReorderEvent): void {
    resetWindowSize();
    const song = songs[from];
    if (song) library.getState().moveSong(setlist.id, song.id, to);
  }

  function renderRow({ item, index }: ListRenderItemInfo<Song>): ReactElement {
    return index === expandedIndex ? (
      <ExpandedSongRow
        songs={songs}
        index={index}
        isOnCard={isOnCard}
        onHeightChange={setExpandedHeight}
        onFocusField={setFieldOffset}
      />
    ) : (
      <SongRow
        song={item}
        index={index}
        isLast={index === songs.length - 1}
        height={rowHeight}
        listGesture={dragProps.panGesture}
        onSelect={onSelectSong}
      />
    );
  }

  return (
    <ReorderableList
      {...listProps}
      {...dragProps}
      ref={listRef}
      testID="song-list"
      data={songs}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemLayout={(_, index) => ({ index, ...getRowExtent(metrics, index) })}
      onReorder={moveSong}
      cellAnimations={NO_CELL_ANIMATIONS}
      shouldUpdateActiveItem
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      ListEmptyComponent={
        <EmptyState
          icon="musical-notes-outline"
          title={t('setlists.noSongsTitle')}
          hint={t('setlists.noSongsHint')}
        />
      }
    />
  );
}

/** The songs of a setlist, on Setlist detail and on Stage. It fills its parent. */
export const SongList = memo(function SongList({
  hasActions = true,
  ...props
}: SongListProps): ReactElement {
  return (
    <View className="flex-1">
      <SongRows key={props.setlist.id} {...props} />
      {hasActions && (
        <View className="px-4 py-2">
          <SongListActions setlist={props.setlist} />
        </View>
      )}
    </View>
  );
});
