import { clampToRange } from '@steady-set/core/clamp';
import { useWindowDimensions } from 'react-native';

import { MAX_BUTTON_FONT_SCALE } from '../../constants/tokens';

/** Widens a column of text with the system text size, so that its buttons stay in view. */
export function useScaledWidth(width: number): number {
  const { fontScale } = useWindowDimensions();
  return width * clampToRange(fontScale, { min: 1, max: MAX_BUTTON_FONT_SCALE });
}
