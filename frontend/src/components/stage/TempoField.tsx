import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import { COLORS, FONT_SIZES } from '../../constants/tokens';
import { useIntegerInput } from '../../hooks/useIntegerInput';
import { useStageStore, useStores } from '../../hooks/useStores';
import { useTempoText } from '../../hooks/useTempoText';
import { TempoUnit } from '../controls/TempoUnit';
import { Text } from '../ui/Text';
import { useSoundingTempo } from './useSoundingTempo';

// Proportions of the dial's diameter. The field leaves a ring around it that turns the dial.
const FIELD_WIDTH = 0.68;
const FIELD_HEIGHT = 0.38;
const FIELD_TOP = 0.28;
const FONT_SIZE = 0.31;
const SONG_TEMPO_TOP = 0.19;
const UNIT_FONT_SIZE = 0.08;

function DialCaption({ top, children }: { top: number; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden className="absolute self-center" style={{ top, pointerEvents: 'none' }}>
      {children}
    </View>
  );
}

/** The number in the dial. It is read-only while a section or the speed trainer sets the tempo. */
export function TempoField({ dialSize }: { dialSize: number }): ReactElement {
  const { t } = useTranslation();
  const tempo = useSoundingTempo();
  const { note, unit } = useTempoText()(tempo);
  const songBpm = useStageStore((state) => state.workingSong.bpm);
  const changeWorkingSong = useStageStore((state) => state.changeWorkingSong);
  const inputProps = useIntegerInput({
    value: tempo.bpm,
    range: BPM_RANGE,
    onChange: (bpm) => changeWorkingSong({ bpm }),
    commitOn: 'blur',
  });
  const songTempoColor = tempo.tempoNotSet ? COLORS.secondary : COLORS.primary;

  // On a phone, neither a press on Play nor Android's back button blurs a field. Without these
  // effects the field would show a typed tempo while the old one plays.
  const inputRef = useRef<TextInput>(null);
  const { playback } = useStores();
  useEffect(
    () =>
      playback.subscribe(({ source }, previousState) => {
        if (source === 'stage' && previousState.source !== 'stage') inputRef.current?.blur();
      }),
    [playback],
  );
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  return (
    <>
      <TextInput
        {...inputProps}
        ref={inputRef}
        testID="stage-bpm"
        aria-label={`${t('stage.tempo')}, ${unit}`}
        readOnly={tempo.isOverridden}
        allowFontScaling={false}
        disableFullscreenUI
        inputAccessoryViewButtonLabel={t('common.done')}
        keyboardAppearance="dark"
        selectionColor={COLORS.accent}
        className="absolute self-center rounded-input p-0 font-display"
        style={{
          top: dialSize * FIELD_TOP,
          width: dialSize * FIELD_WIDTH,
          height: dialSize * FIELD_HEIGHT,
          fontSize: dialSize * FONT_SIZE,
          fontVariant: ['tabular-nums'],
          textAlign: 'center',
          includeFontPadding: false,
          color: tempo.isOverridden ? COLORS.accent : songTempoColor,
        }}
      />
      <DialCaption top={dialSize * (FIELD_TOP + FIELD_HEIGHT)}>
        <TempoUnit
          testID="stage-tempo-unit"
          note={note}
          fontSize={Math.max(FONT_SIZES.label, dialSize * UNIT_FONT_SIZE)}
        />
      </DialCaption>
      {/* The dial, Tap, − and + still change the song's own tempo, so it stays visible. */}
      {tempo.isOverridden && (
        <DialCaption top={dialSize * SONG_TEMPO_TOP}>
          <Text
            testID="stage-song-tempo"
            variant="control"
            tone="secondary"
            allowFontScaling={false}
          >
            {t('stage.songTempo', { bpm: songBpm })}
          </Text>
        </DialCaption>
      )}
    </>
  );
}
