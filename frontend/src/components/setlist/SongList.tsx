import { useIsFocused } from '@react-navigation/native';
import type { Setlist, Song } from '@steady-set/core/setlist/records';
import { SONG_FIELD_NAMES } from '@steady-set/core/setlist/song';
import { memo, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { useRowDraftStore, useStores } from '../../hooks/useStores';
import { EmptyState } from '../ui/EmptyState';
import { DraggedRow, ShiftedRow } from './DragRows';
import { ExpandedSongRow } from './ExpandedSongRow';
import { getRowExtent, getShiftDirection } from './rowLayout';
import { SongListActions } from './SongListActions';
import { SongRow } from './SongRow';
import { useSongRowHeight } from './SongSummary';
import { useSongDrag } from './useSongDrag';
import { useSongListScroll } from './useSongListScroll';

const INITIAL_ROW_COUNT = 14;
/** In viewports: the visible one, three above and three below. */
const IDLE_WINDOW_SIZE = 7;
/** A browser hit-tests every unclipped row on each touch. The path is list > content > cell. */
const CLIP_CELLS_CLASS = 'web:[&>*>*>*]:overflow-hidden';

interface SongListProps {
  setlist: Setlist;
  onSelectSong: (song: Song) => void;
  /** Stage's list stays mounted under Setlist detail, so each list names its own rows. */
  rowTestID: string;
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

type ShiftedSongRowProps = ComponentProps<typeof SongRow> & { shift: number; isHidden: boolean };

/** A reorder copies every song of the setlist, so songs are compared by their content. */
function areRowPropsEqual(
  { song: previousSong, ...previousProps }: ShiftedSongRowProps,
  { song, ...props }: ShiftedSongRowProps,
): boolean {
  return (
    shallow(previousProps, props) &&
    previousSong.id === song.id &&
    SONG_FIELD_NAMES.every((name) => previousSong[name] === song[name])
  );
}

/** Memoized with its animated view, so that a drag renders only the rows that it shifts. */
const ShiftedSongRow = memo(function ShiftedSongRow({
  shift,
  isHidden,
  ...rowProps
}: ShiftedSongRowProps): ReactElement {
  return (
    <ShiftedRow index={rowProps.index} shift={shift} isHidden={isHidden}>
      <SongRow {...rowProps} />
    </ShiftedRow>
  );
}, areRowPropsEqual);

function SongRows({
  setlist,
  onSelectSong,
  rowTestID,
  isOnCard = false,
}: SongListProps): ReactElement {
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
  const { listRef, listProps, viewportHeight, getViewport, scrollToOffset, setFieldOffset } =
    useSongListScroll(songs, metrics);
  const { drag, dragController } = useSongDrag({
    songs,
    metrics,
    getViewport,
    scrollToOffset,
    onDrop: (songId, toIndex) => library.getState().moveSong(setlist.id, songId, toIndex),
  });
  // The gesture belongs to the row at `fromIndex`, so the window grows to keep that row mounted.
  const dragDistance = drag ? Math.abs(drag.toIndex - drag.fromIndex) * rowHeight : 0;
  const windowSize = IDLE_WINDOW_SIZE + 2 * Math.floor(dragDistance / Math.max(viewportHeight, 1));

  function renderRow({ item, index }: ListRenderItemInfo<Song>): ReactElement {
    const shiftProps = {
      index,
      shift: drag ? getShiftDirection(index, drag.fromIndex, drag.toIndex) * rowHeight : 0,
      isHidden: index === drag?.fromIndex,
    };
    return index === expandedIndex ? (
      <ShiftedRow {...shiftProps}>
        <ExpandedSongRow
          songs={songs}
          index={index}
          isOnCard={isOnCard}
          onHeightChange={setExpandedHeight}
          onFocusField={setFieldOffset}
        />
      </ShiftedRow>
    ) : (
      <ShiftedSongRow
        {...shiftProps}
        testID={rowTestID}
        song={item}
        isLast={index === songs.length - 1}
        height={rowHeight}
        dragController={dragController}
        onSelect={onSelectSong}
      />
    );
  }

  return (
    // A drag slides rows out of their cells.
    <View className={`flex-1 overflow-hidden ${drag ? '' : CLIP_CELLS_CLASS}`}>
      <FlatList
        {...listProps}
        ref={listRef}
        testID="song-list"
        data={songs}
        renderItem={renderRow}
        keyExtractor={(song) => song.id}
        getItemLayout={(_, index) => ({ index, ...getRowExtent(metrics, index) })}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={windowSize}
        // Android would detach the dragged row's handle once it scrolls out of view.
        removeClippedSubviews={false}
        scrollEnabled={drag === null}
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
      {drag && (
        <DraggedRow drag={drag} translation={dragController.translation} height={rowHeight} />
      )}
    </View>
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
        <View className="border-t border-divider px-4 py-2">
          <SongListActions setlist={props.setlist} />
        </View>
      )}
    </View>
  );
});
