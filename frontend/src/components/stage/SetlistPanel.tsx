// The parts of the active setlist, shared by the phone's sheet and the tablet's side panel.
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useLibraryStore } from '../../hooks/useStores';
import { SongList } from '../setlist/SongList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { SaveAsSongDialog } from './SaveAsSongDialog';
import { useActiveSetlist } from './useActiveSetlist';
import { useLeaveStage } from './useLeaveStage';

function SaveAsSongButton({ isIconOnly = false }: { isIconOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    testID: 'stage-save-as-song',
    label: t('stage.saveAs.title'),
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} icon="save-outline" size={22} color="secondary" />
      ) : (
        <Button {...buttonProps} icon="save-outline" variant="secondary" />
      )}
      <SaveAsSongDialog isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function SetlistHeading({ children }: { children: ReactNode }): ReactElement {
  const setlist = useActiveSetlist();
  return (
    <View className="min-h-12 flex-row items-center justify-end pl-4 pr-1.5">
      {setlist && (
        <>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="flex-1"
          >
            {setlist.name}
          </Text>
          <SaveAsSongButton isIconOnly />
        </>
      )}
      {children}
    </View>
  );
}

export function SetlistSongs(
  props: Omit<ComponentProps<typeof SongList>, 'setlist' | 'rowTestID'>,
): ReactElement {
  const { t } = useTranslation();
  const setlist = useActiveSetlist();
  const hasSetlists = useLibraryStore((state) => state.setlists.length > 0);
  const leaveStage = useLeaveStage();
  if (setlist) return <SongList rowTestID="stage-song-row" setlist={setlist} {...props} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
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
        <SaveAsSongButton />
      </EmptyState>
    </ScrollView>
  );
}
