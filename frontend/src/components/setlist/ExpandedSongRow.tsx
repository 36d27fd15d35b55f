import { useNavigation } from '@react-navigation/native';
import type { Song } from '@steady-set/core/setlist/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TOUCH_TARGETS } from '../../constants/tokens';
import { useRowDraftStore, useStores } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SongMenu } from './SongMenu';
import { SongRowEditor } from './SongRowEditor';

interface ExpandedSongRowProps {
  songs: readonly Song[];
  index: number;
  isOnCard: boolean;
  onHeightChange: (height: number) => void;
  /** Receives the field's distance from the top of the row. */
  onFocusField: (fieldOffset: number) => void;
}

export function ExpandedSongRow({
  songs,
  index,
  isOnCard,
  onHeightChange,
  onFocusField,
}: ExpandedSongRowProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeDraft } = useStores().rowDraft.getState();
  const draft = useRowDraftStore((state) => state.draft);
  if (!draft) return null;

  const { song } = draft;
  const openSongEditor = (): void =>
    navigation.navigate('SongEditor', { setlistId: song.setlistId, songId: song.id });

  return (
    <View
      testID="row-editor"
      className="px-2 py-1"
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View
        className={`rounded-card border bg-card px-3 pb-3 ${isOnCard ? 'border-divider' : 'border-card'}`}
      >
        <View className="-mr-3 h-touch flex-row items-center">
          <Text role="heading" variant="row" numberOfLines={1} className="flex-1">
            {song.name}
          </Text>
          <IconButton
            testID="row-collapse"
            icon="chevron-up"
            size={20}
            color="secondary"
            label={t('common.close')}
            aria-expanded
            onPress={() => closeDraft()}
          />
          <SongMenu song={song} songs={songs} index={index} />
        </View>
        <SongRowEditor
          draft={draft}
          onFocusField={(fieldOffset) => onFocusField(TOUCH_TARGETS.touch + fieldOffset)}
        >
          <Button
            testID="row-open-editor"
            variant="link"
            label={t('setlists.allSongSettings')}
            onPress={() => closeDraft(openSongEditor)}
            className="shrink"
          />
        </SongRowEditor>
      </View>
    </View>
  );
}
