import type { Song } from '@steady-set/core/setlist/records';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useLibraryStore } from '../../hooks/useStores';
import { SongList } from '../setlist/SongList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SaveAsSongDialog } from './SaveAsSongDialog';
import { useActiveSetlist } from './useActiveSetlist';
import { useLeaveStage } from './useLeaveStage';

function NoSetlistState({ onSaveAsSong }: { onSaveAsSong: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasSetlists = useLibraryStore((state) => state.setlists.length > 0);
  const leaveStage = useLeaveStage();
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon="list-outline"
        title={t('stage.noSetlist.title')}
        hint={t('stage.noSetlist.hint')}
      >
        <Button
          testID="stage-choose-setlist"
          label={hasSetlists ? t('stage.noSetlist.choose') : t('stage.noSetlist.create')}
          onPress={() => leaveStage('Setlists')}
        />
        <Button
          testID="stage-save-as-song"
          variant="secondary"
          label={t('stage.saveAs.title')}
          onPress={onSaveAsSong}
        />
      </EmptyState>
    </ScrollView>
  );
}

interface SetlistPanelProps {
  onSelectSong: (song: Song) => void;
  /** Shown beside the setlist's name. */
  badge?: ReactNode;
  isOnCard?: boolean;
}

/** The active setlist: the content of the phone's sheet and of the tablet's side panel. */
export function SetlistPanel({ badge, ...listProps }: SetlistPanelProps): ReactElement {
  const { t } = useTranslation();
  const setlist = useActiveSetlist();
  const [isSaveOpen, setIsSaveOpen] = useState(false);
  return (
    <View testID="stage-setlist" className="flex-1">
      {setlist ? (
        <>
          <View className="min-h-12 flex-row items-center gap-1 pl-4 pr-1.5">
            <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
              {setlist.name}
            </Text>
            {badge}
            <IconButton
              testID="stage-save-as-song"
              icon="duplicate-outline"
              size={22}
              color="secondary"
              label={t('stage.saveAs.title')}
              onPress={() => setIsSaveOpen(true)}
            />
          </View>
          <SongList setlist={setlist} {...listProps} />
        </>
      ) : (
        <NoSetlistState onSaveAsSong={() => setIsSaveOpen(true)} />
      )}
      <SaveAsSongDialog isVisible={isSaveOpen} onClose={() => setIsSaveOpen(false)} />
    </View>
  );
}
