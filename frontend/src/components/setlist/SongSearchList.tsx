import type { Song } from '@steady-set/core/setlist/records';
import { searchSongs, type SongMatch } from '@steady-set/core/setlist/search';
import { memo, useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useLibraryStore } from '../../hooks/useStores';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { getSongLabel, SongSummary, useSongRowHeight } from './SongSummary';

interface ResultRowProps extends SongMatch {
  onPressSong: (song: Song) => void;
  height: number;
  isSelected: boolean | undefined;
}

const ResultRow = memo(function ResultRow({
  song,
  setlistName,
  height,
  isSelected,
  onPressSong,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const isCheckbox = isSelected !== undefined;
  const label = getSongLabel(song, setlistName, t);
  return (
    <View className="flex-row items-center gap-2" style={{ height }}>
      <Touchable
        testID="song-search-result"
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onPressSong(song)}
        className="flex-1 flex-row items-center gap-3 self-stretch"
      >
        {isCheckbox && (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'accent' : 'secondary'}
          />
        )}
        <SongSummary song={song} detail={setlistName} />
      </Touchable>
    </View>
  );
});

interface SongSearchListProps {
  onPressSong: (song: Song) => void;
  /** Turns the rows into checkboxes. */
  selectedSongIds?: readonly string[];
  autoFocus?: boolean;
  /** Receives the first match when the user presses Enter. */
  onSubmitSong?: (song: Song) => void;
}

/** A search over the songs of all setlists, the active setlist first. It belongs in a sheet. */
export function SongSearchList({
  selectedSongIds,
  autoFocus,
  onSubmitSong,
  onPressSong,
}: SongSearchListProps): ReactElement {
  const { t } = useTranslation();
  const setlists = useLibraryStore((state) => state.setlists);
  const activeSetlistId = useLibraryStore((state) => state.activeSetlistId);
  const rowHeight = useSongRowHeight();
  const listRef = useRef<FlatList<SongMatch>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const orderedSetlists = useMemo(
    () => [
      ...setlists.filter(({ id }) => id === activeSetlistId),
      ...setlists.filter(({ id }) => id !== activeSetlistId),
    ],
    [setlists, activeSetlistId],
  );
  const matches = useMemo(
    () => searchSongs(orderedSetlists, deferredQuery),
    [orderedSetlists, deferredQuery],
  );

  function submitFirstMatch(): void {
    // `matches` can lag behind the text.
    const [match] = query.trim() === '' ? [] : searchSongs(orderedSetlists, query);
    if (match) onSubmitSong?.(match.song);
  }

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View className="flex-1 gap-2">
      <Input
        testID="song-search"
        role="searchbox"
        label={t('setlists.search')}
        placeholder={t('setlists.search')}
        isOnCard
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        value={query}
        onChangeText={changeQuery}
        autoFocus={autoFocus}
        onSubmitEditing={submitFirstMatch}
      />
      <FlatList
        ref={listRef}
        data={matches}
        // Rows hold no state, so each keystroke can reuse them instead of mounting new ones.
        keyExtractor={(_, index) => String(index)}
        getItemLayout={(_, index) => ({ index, offset: index * rowHeight, length: rowHeight })}
        renderItem={({ item }) => (
          <ResultRow
            {...item}
            onPressSong={onPressSong}
            height={rowHeight}
            isSelected={selectedSongIds?.includes(item.song.id)}
          />
        )}
        // Each keystroke renders every mounted row.
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t('setlists.noMatchesTitle')}
            hint={t('setlists.noMatchesHint')}
          />
        }
      />
    </View>
  );
}
