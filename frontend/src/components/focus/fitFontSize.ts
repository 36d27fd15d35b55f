import type { NumericRange } from '@steady-set/core/clamp';

import type { Size } from '../../hooks/useSafeSize';
import { estimateTextWidth } from '../ui/estimateTextWidth';

export const NAME_LINE_HEIGHT_RATIO = 1.04;
const SIZE_STEP = 2;
const SPACE_WIDTH = estimateTextWidth(' ');

function countLines(wordWidths: readonly number[], lineWidth: number): number {
  let lineCount = 0;
  let usedWidth = Infinity;
  for (const wordWidth of wordWidths) {
    usedWidth += SPACE_WIDTH + wordWidth;
    if (usedWidth > lineWidth) {
      lineCount += Math.ceil(wordWidth / lineWidth);
      usedWidth = wordWidth % lineWidth;
    }
  }
  return lineCount;
}

/**
 * Returns the largest size in `range` at which `text` fits `box` without breaking a word.
 * It estimates instead of measuring, so a new song paints at its final size in one frame.
 */
export function fitFontSize(text: string, box: Size, range: NumericRange): number {
  const wordWidths = text.split(' ').map(estimateTextWidth);
  const maxSize = Math.floor(Math.min(range.max, box.width / Math.max(...wordWidths)));
  for (let size = maxSize; size > range.min; size -= SIZE_STEP) {
    const height = countLines(wordWidths, box.width / size) * size * NAME_LINE_HEIGHT_RATIO;
    if (height <= box.height) return size;
  }
  return range.min;
}
