import type { NumericRange } from '@steady-set/core/clamp';

export const LINE_HEIGHT_RATIO = 1.15;
const SIZE_STEP = 2;
const SPACE_WIDTH = 0.26;

/** In ems. The values are upper estimates for Inter Bold, so a fitted word never breaks. */
function estimateCharacterWidth(character: string): number {
  if (/[iljI.,:;'’!|]/.test(character)) return 0.34;
  if (/[ftr()]/.test(character)) return 0.44;
  if (/[mwMW@%æœÆŒ]/.test(character) || character > '\u024F') return 1.05;
  return character === character.toUpperCase() ? 0.76 : 0.63;
}

function estimateWordWidth(word: string): number {
  return Array.from(word).reduce(
    (width, character) => width + estimateCharacterWidth(character),
    0,
  );
}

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
export function fitFontSize(
  text: string,
  box: { width: number; height: number },
  range: NumericRange,
): number {
  const wordWidths = text.split(' ').map(estimateWordWidth);
  const maxSize = Math.floor(Math.min(range.max, box.width / Math.max(...wordWidths)));
  for (let size = maxSize; size > range.min; size -= SIZE_STEP) {
    const height = countLines(wordWidths, box.width / size) * size * LINE_HEIGHT_RATIO;
    if (height <= box.height) return size;
  }
  return range.min;
}
