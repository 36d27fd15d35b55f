import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import { createDialTracker } from '@steady-set/core/stage/dial';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useDevice, useStageStore } from '../../hooks/useStores';
import { formatTempo } from '../../hooks/useTempoText';
import { DialFace } from './DialFace';
import { TempoField } from './TempoField';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TurnGestureOptions {
  radius: number;
  onTurn: (detentCount: number) => void;
  isPressed: SharedValue<boolean>;
}

function createTurnGesture({ radius, onTurn, isPressed }: TurnGestureOptions): PanGesture {
  // The worklets compiler copies captured variables into each callback, so they share an object.
  const drag = { trackPointer: createDialTracker() };
  return Gesture.Pan()
    .withTestId('stage-dial')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      drag.trackPointer = createDialTracker();
      drag.trackPointer(x - radius, y - radius);
      isPressed.set(true);
    })
    .onUpdate(({ x, y }) => {
      const detentCount = drag.trackPointer(x - radius, y - radius);
      if (detentCount !== 0) onTurn(detentCount);
    })
    .onFinalize(() => isPressed.set(false));
}

interface DialSliderProps {
  size: number;
  isPressed: SharedValue<boolean>;
}

function DialSlider({ size, isPressed }: DialSliderProps): ReactElement {
  const { t } = useTranslation();
  const song = useStageStore((state) => state.workingSong);
  const nudgeBpm = useStageStore((state) => state.nudgeBpm);
  const tempoText = formatTempo(song, t);
  return (
    <View
      testID="stage-dial"
      accessible
      role="slider"
      aria-label={t('stage.tempoDial')}
      aria-valuemin={BPM_RANGE.min}
      aria-valuemax={BPM_RANGE.max}
      aria-valuenow={song.bpm}
      aria-valuetext={tempoText.accessibilityLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nudgeBpm(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <DialFace size={size} bpm={song.bpm} isPressed={isPressed} />
    </View>
  );
}

/** Does not subscribe to the tempo: each render of GestureDetector reconfigures its handler. */
export function TempoDial({ size }: { size: number }): ReactElement {
  const { haptics } = useDevice();
  const nudgeBpm = useStageStore((state) => state.nudgeBpm);
  const isPressed = useSharedValue(false);

  const turnGesture = useMemo(
    () =>
      createTurnGesture({
        radius: size / 2,
        isPressed,
        onTurn(detentCount) {
          nudgeBpm(detentCount);
          haptics.trigger('detent');
        },
      }),
    [size, isPressed, nudgeBpm, haptics],
  );

  return (
    <View style={{ width: size, height: size }}>
      <GestureDetector gesture={turnGesture}>
        <View collapsable={false}>
          <DialSlider size={size} isPressed={isPressed} />
        </View>
      </GestureDetector>
      <TempoField dialSize={size} />
    </View>
  );
}
