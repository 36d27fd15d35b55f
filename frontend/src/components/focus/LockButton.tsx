import { useEffect, type ReactElement } from 'react';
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
import { UNLOCK_HOLD_MS, useLockPress } from './useLockPress';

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
    <View className="absolute inset-0">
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

/** One element both locks and unlocks, so releasing a hold cannot relock. */
export function LockButton({ isLocked, onChange }: LockButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isUnlocking, pressProps } = useLockPress(isLocked, onChange);
  return (
    <Touchable
      testID="focus-lock"
      role="switch"
      aria-checked={isLocked}
      aria-label={isLocked ? t('focus.holdToUnlock') : t('focus.lock')}
      accessibilityActions={isLocked ? [{ name: 'unlock', label: t('focus.unlock') }] : []}
      onAccessibilityAction={() => onChange(false)}
      {...pressProps}
      className="h-touch min-w-touch justify-center"
    >
      <View
        className={`h-9 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-sheet ${isLocked ? 'mr-2.5 bg-accent/15 px-3' : ''}`}
        style={{ pointerEvents: 'none' }}
      >
        {isUnlocking && <HoldProgress />}
        {isLocked && (
          <Text variant="control" tone="accent" allowFontScaling={false}>
            {t('focus.holdToUnlock')}
          </Text>
        )}
        <Icon
          name={isLocked ? 'lock-closed' : 'lock-open-outline'}
          size={isLocked ? 20 : 24}
          color={isLocked ? 'accent' : 'primary'}
        />
      </View>
    </Touchable>
  );
}
