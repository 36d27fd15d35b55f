import type { Setlist } from '@steady-set/core/setlist/records';
import { joinSummary } from '@steady-set/core/text/summary';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const PREVIEW_SONG_COUNT = 16;

interface SetlistRowProps {
  setlist: Setlist;
  isActive: boolean;
  onOpen: (setlistId: string) => void;
  onOpenMenu: (setlistId: string) => void;
}

export const SetlistRow = memo(function SetlistRow({
  setlist,
  isActive,
  onOpen,
  onOpenMenu,
}: SetlistRowProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const previewSongs = isTablet ? setlist.songs.slice(0, PREVIEW_SONG_COUNT) : [];
  return (
    <View className="mx-4 flex-row border-b border-divider">
      <Touchable
        testID="setlist-row"
        onPress={() => onOpen(setlist.id)}
        className="min-h-16 flex-1 flex-row items-center gap-3.5 py-2.5"
      >
        <Icon name={isActive ? 'musical-notes' : 'musical-notes-outline'} color="accent" />
        <View className="flex-1 gap-0.5">
          <Text variant="button" numberOfLines={2}>
            {setlist.name}
          </Text>
          <Text variant="label" tone="secondary">
            {t('common.songCount', { count: setlist.songs.length })}
            {isActive && (
              <Text variant="control" tone="success">{` · ${t('setlists.active')}`}</Text>
            )}
          </Text>
          {previewSongs.length > 0 && (
            <Text variant="label" tone="secondary" numberOfLines={2} className="mt-1">
              {joinSummary(previewSongs.map((song) => song.name))}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton
        testID="setlist-options"
        icon="ellipsis-horizontal"
        size={20}
        color="secondary"
        label={t('setlists.optionsFor', { name: setlist.name })}
        onPress={() => onOpenMenu(setlist.id)}
        className="-mr-2.5"
      />
    </View>
  );
});
