import { FONT_SIZES, MAX_CONTROL_FONT_SCALE, TOUCH_TARGETS } from '../../constants/tokens';
import { estimateTextWidth } from './estimateTextWidth';

export const SEGMENT_GAP = 6;
/** A segment's borders and its smallest padding. */
const FRAME_WIDTH = 6;
const FONT_SCALE_LIMITS = [MAX_CONTROL_FONT_SCALE, 1.2, 1.1];

interface SegmentFit {
  /** With `natural`, each segment's width follows its label. */
  layout: 'equal' | 'natural' | 'twoRows';
  maxFontScale: number;
}

/** To keep one row, it gives up equal widths first and then part of the system's `fontScale`. */
export function fitSegments(
  labels: readonly string[],
  rowWidth: number,
  fontScale: number,
): SegmentFit {
  const availableWidth = rowWidth - SEGMENT_GAP * (labels.length - 1);

  function listWidths(maxFontScale: number): number[] {
    const fontSize = FONT_SIZES.label * Math.min(fontScale, maxFontScale);
    return labels.map((label) =>
      Math.max(TOUCH_TARGETS.touch, estimateTextWidth(label) * fontSize + FRAME_WIDTH),
    );
  }

  if (Math.max(...listWidths(MAX_CONTROL_FONT_SCALE)) * labels.length <= availableWidth)
    return { layout: 'equal', maxFontScale: MAX_CONTROL_FONT_SCALE };

  const maxFontScale = FONT_SCALE_LIMITS.find(
    (limit) => listWidths(limit).reduce((sum, width) => sum + width) <= availableWidth,
  );
  if (maxFontScale) return { layout: 'natural', maxFontScale };

  // The widths are upper estimates, so labels of the default size can still fit in one row.
  return { layout: fontScale > 1 ? 'twoRows' : 'natural', maxFontScale: MAX_CONTROL_FONT_SCALE };
}
