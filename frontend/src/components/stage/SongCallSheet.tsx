import type { Song } from '@steady-set/core/setlist/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useStageStore } from '../../hooks/useStores';
import type { CallTiming } from '../../store/stage/types';
import { SongSearchList } from '../setlist/SongSearchList';
import { Button } from '../ui/Button';
import type { OverlayProps } from '../ui/Overlay';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function NextCallRow(): ReactElement | null {
  const { t } = useTranslation();
  const calledSong = useStageStore((state) => (state.isNextSongCalled ? state.nextSong : null));
  const cancelNextCall = useStageStore((state) => state.cancelNextCall);
  if (!calledSong) return null;
  return (
    <View className="flex-row items-center gap-3">
      <Text
        variant="notice"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="flex-1"
      >
        {t('stage.nextUp', { name: calledSong.name })}
      </Text>
      <Button
        testID="call-cancel-next"
        variant="link"
        label={t('stage.call.remove')}
        onPress={cancelNextCall}
      />
    </View>
  );
}

function SongCallForm({ onClose }: Pick<OverlayProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const callSong = useStageStore((state) => state.callSong);
  const [timing, setTiming] = useState<CallTiming>('now');

  function selectSong(song: Song): void {
    callSong(song, timing);
    onClose();
  }

  return (
    <>
      <Segments
        testID="call-timing"
        label={t('stage.call.timing')}
        options={[
          { value: 'now', label: t('stage.call.now') },
          { value: 'next', label: t('stage.call.next') },
        ]}
        value={timing}
        onChange={setTiming}
      />
      <NextCallRow />
      <SongSearchList autoFocus onPressSong={selectSong} onSubmitSong={selectSong} />
    </>
  );
}

/** Finds a song in any setlist and plays it out of order. Enter selects the first match. */
export function SongCallSheet(props: Pick<OverlayProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet testID="call-sheet" title={t('stage.call.title')} isFullHeight {...props}>
      <SongCallForm onClose={props.onClose} />
    </Sheet>
  );
}
