import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const UNLOCK_HOLD_MS = 1000;

/** Fills its parent from the left over the duration of the hold. */
function HoldProgress(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: UNLOCK_HOLD_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);
  const style = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <Animated.View style={[{ flex: 1, transformOrigin: 'left' }, style]}>
        <View className="flex-1 bg-accent/30" />
      </Animated.View>
    </View>
  );
}

interface LockButtonProps {
  isLocked: boolean;
  onChange: (isLocked: boolean) => void;
}

/** A tap locks; only a hold unlocks. One element does both, so releasing a hold cannot relock. */
export function LockButton({ isLocked, onChange }: LockButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  return (
    <Touchable
      testID="focus-lock"
      role="switch"
      aria-checked={isLocked}
      aria-label={isLocked ? t('focus.holdToUnlock') : t('focus.lock')}
      accessibilityActions={isLocked ? [{ name: 'unlock', label: t('focus.unlock') }] : []}
      onAccessibilityAction={() => onChange(false)}
      delayLongPress={UNLOCK_HOLD_MS}
      onPress={() => onChange(true)}
      onLongPress={() => onChange(!isLocked)}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      className={`h-touch min-w-touch flex-row items-center justify-center gap-1.5 overflow-hidden rounded-sheet ${isLocked ? 'mr-2.5 bg-accent/15 px-3' : ''}`}
    >
      {isLocked && isHeld && <HoldProgress />}
      {isLocked && (
        <Text
          variant="control"
          tone="accent"
          allowFontScaling={false}
          style={{ pointerEvents: 'none' }}
        >
          {t('focus.holdToUnlock')}
        </Text>
      )}
      <Icon
        name={isLocked ? 'lock-closed' : 'lock-open-outline'}
        size={isLocked ? 20 : 24}
        color={isLocked ? 'accent' : 'primary'}
      />
    </Touchable>
  );
}
