import BottomSheet from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import type { Song } from '@steady-set/core/setlist/records';
import {
  createContext,
  use,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStageStore } from '../../hooks/useStores';
import { selectCanSaveToSong } from '../../store/stage/stageState';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { CurrentSong } from './CurrentSong';
import { PositionBadge } from './PositionBadge';
import { SaveToSongButton } from './SaveToSongButton';
import { SetlistPanel } from './SetlistPanel';
import { SHEET_HANDLE_HEIGHT } from './stageMetrics';

const EXPANDED_INDEX = 1;

// The library passes no custom props to its handle, and a new handle component would remount it.
const SheetContext = createContext({ isExpanded: false, toggleSheet: () => {} });

function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const { isExpanded, toggleSheet } = use(SheetContext);
  const canSaveToSong = useStageStore(selectCanSaveToSong);
  return (
    <View className="px-4 py-1.5" style={{ height: SHEET_HANDLE_HEIGHT }}>
      <View className="h-1 w-10 self-center rounded-full bg-decoration" />
      <View className="flex-1 flex-row items-center gap-3">
        <Touchable
          testID="stage-sheet-toggle"
          aria-expanded={isExpanded}
          accessibilityHint={t('stage.sheetHint')}
          onPress={toggleSheet}
          className="-mt-2.5 flex-1 flex-row items-center gap-2 self-stretch pt-2.5"
        >
          <CurrentSong />
          {!canSaveToSong && (
            <>
              <PositionBadge testID="stage-position" />
              <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={20} color="secondary" />
            </>
          )}
        </Touchable>
        <SaveToSongButton />
      </View>
    </View>
  );
}

// The library's own background has the role of a slider, with no value.
function SheetBackground(): ReactElement {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />;
}

/** The phone's setlist. It expands to the top of its parent. */
export function SetlistSheet(): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const selectSong = useStageStore((state) => state.selectSong);
  const snapPoints = useMemo(() => [SHEET_HANDLE_HEIGHT + insets.bottom, '100%'], [insets.bottom]);

  const sheetState = useMemo(
    () => ({
      isExpanded,
      toggleSheet(): void {
        if (isExpanded) return sheetRef.current?.collapse();
        setIsExpanded(true);
        sheetRef.current?.expand();
      },
    }),
    [isExpanded],
  );

  const selectSongAndCollapse = useCallback(
    (song: Song) => {
      selectSong(song);
      sheetRef.current?.collapse();
    },
    [selectSong],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        sheetRef.current?.collapse();
        return true;
      });
      return () => subscription.remove();
    }, [isExpanded]),
  );

  function handleSnapStart(_fromIndex: number, toIndex: number): void {
    if (toIndex === EXPANDED_INDEX) setIsExpanded(true);
    else if (isExpanded) Keyboard.dismiss();
  }

  return (
    <SheetContext value={sheetState}>
      <BottomSheet
        ref={sheetRef}
        snapPoints={snapPoints}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onAnimate={handleSnapStart}
        onChange={(index) => setIsExpanded(index === EXPANDED_INDEX)}
      >
        <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
          {/* Unmounted while collapsed, so that Next renders no rows and no hidden row takes focus. */}
          {isExpanded && <SetlistPanel isOnCard onSelectSong={selectSongAndCollapse} />}
        </View>
      </BottomSheet>
    </SheetContext>
  );
}
