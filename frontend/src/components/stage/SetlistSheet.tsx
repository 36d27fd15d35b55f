import BottomSheet, { useBottomSheet } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { Song } from '@steady-set/core/setlist/records';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePlaybackStore, useStageStore, useStores } from '../../hooks/useStores';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { InstantTouchable } from '../ui/InstantTouchable';
import { SetlistHeading, SetlistSongs } from './SetlistPanel';
import { SongBar } from './SongBar';

const SNAP_POINTS = ['100%'];
const SLIDE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic) };
/** The screens that edit the list. The sheet stays open beneath them. */
const EDITING_ROUTES: readonly string[] = ['SongEditor', 'MissingTempos'];

/** Returns a function that closes the sheet, after Save / Discard if a row has edits. */
function useCloseSheet(): () => void {
  const { rowDraft } = useStores();
  const { close } = useBottomSheet();
  return useCallback(() => rowDraft.getState().closeDraft(() => close()), [rowDraft, close]);
}

/** The sheet covers the transport, and a song can end while the list is being reordered. */
function SheetPlayButton(): ReactElement {
  const { t } = useTranslation();
  const isPlaying = usePlaybackStore((state) => state.source === 'stage');
  const togglePlayback = useStageStore((state) => state.togglePlayback);
  return (
    <InstantTouchable
      testID="stage-sheet-play"
      aria-label={isPlaying ? t('common.stop') : t('common.play')}
      onActivate={() => togglePlayback()}
      className="min-h-touch min-w-touch items-center justify-center"
    >
      <Icon name={isPlaying ? 'stop-circle' : 'play-circle'} size={40} />
    </InstantTouchable>
  );
}

// The library's own handle and background are announced as sliders that have no value.
function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <View testID="stage-sheet-handle" className="pt-1.5">
      <View className="h-1 w-10 self-center rounded-full bg-decoration" />
      <SetlistHeading>
        <SheetPlayButton />
        <IconButton
          testID="stage-sheet-close"
          icon="close"
          color="secondary"
          label={t('common.close')}
          onPress={closeSheet}
        />
      </SetlistHeading>
    </View>
  );
}

function SheetBackground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />;
}

function SheetContent(): ReactElement {
  const insets = useSafeAreaInsets();
  const closeSheet = useCloseSheet();
  const selectSong = useStageStore((state) => state.selectSong);

  const selectSongAndClose = useCallback(
    (song: Song) => {
      selectSong(song);
      closeSheet();
    },
    [selectSong, closeSheet],
  );

  useAndroidBack(closeSheet);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <SetlistSongs isOnCard onSelectSong={selectSongAndClose} />
    </View>
  );
}

/**
 * The phone's setlist, which covers `children` while it is open. The sheet is mounted only then,
 * so launch and Next render no rows, and the song bar is in position on the first frame.
 */
export function SetlistSheet({ children }: { children: ReactNode }): ReactElement {
  const { rowDraft } = useStores();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const unmountSheet = useCallback(() => {
    setIsOpen(false);
    // A swipe closes the sheet before an edited row can be asked about.
    rowDraft.getState().closeDraft();
  }, [rowDraft]);

  // A song that is loaded from another screen must not arrive with its controls covered.
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const routeName = navigation.getState()?.routes.at(-1)?.name ?? '';
        const isEditing = EDITING_ROUTES.includes(routeName) || rowDraft.getState().draft !== null;
        if (!isEditing) setIsOpen(false);
      }),
    [navigation, rowDraft],
  );

  return (
    <View className="flex-1">
      <View
        accessibilityElementsHidden={isOpen}
        importantForAccessibility={isOpen ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        className="flex-1"
      >
        <View className="flex-1 px-4">{children}</View>
        <SongBar isOpen={isOpen} onOpen={openSheet} />
      </View>
      {isOpen && (
        <BottomSheet
          snapPoints={SNAP_POINTS}
          animationConfigs={SLIDE_ANIMATION}
          enablePanDownToClose
          enableDynamicSizing={false}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={unmountSheet}
        >
          <SheetContent />
        </BottomSheet>
      )}
    </View>
  );
}
