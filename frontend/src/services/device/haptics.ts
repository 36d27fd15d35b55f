import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

import { logFailure } from './logFailure';
import type { Haptics } from './types';

const IMPACT_STYLES = {
  tap: ImpactFeedbackStyle.Light,
  next: ImpactFeedbackStyle.Medium,
  beat: ImpactFeedbackStyle.Medium,
  downbeat: ImpactFeedbackStyle.Heavy,
} as const;

export function createHaptics(): Haptics {
  return {
    trigger(kind) {
      const feedback = kind === 'detent' ? selectionAsync() : impactAsync(IMPACT_STYLES[kind]);
      logFailure('Haptic feedback', feedback);
    },
  };
}
