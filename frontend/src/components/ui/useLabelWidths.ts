import { useWindowDimensions } from 'react-native';

import { FONT_SIZES, MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { estimateTextWidth } from './estimateTextWidth';

/** Estimates the width of each badge's label, at the system text size. */
export function useLabelWidths(labels: readonly string[]): number[] {
  const { fontScale } = useWindowDimensions();
  const fontSize = FONT_SIZES.label * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return labels.map((label) => estimateTextWidth(label) * fontSize);
}
