import { isCountingSequence } from '../statistics';
import type { Line } from './parseLine';

const BARE_NUMBER = /^#?(\d{1,3})(?:\s*[-–—:|]\s*(?!\d\d\b)|\s+(?:[-–—]\s+)?)(?=\S)/;
const CLOCK_TIME = /^\d\d?[:h]\d\d(?::\d\d)?\s+(?:[-–—]\s+)?(?=\S)/;
/** Songs get deleted from a list without renumbering it. */
const MAX_NUMBER_STEP = 3;

function removePrefix(line: Line, prefix: RegExp): Line {
  return { ...line, text: line.text.replace(prefix, ''), marker: 'number' };
}

function getBareNumber(line: Line): number | null {
  const digits = line.marker === 'number' ? undefined : BARE_NUMBER.exec(line.text)?.[1];
  return digits === undefined ? null : Number(digits);
}

/**
 * Removes numbering such as "1 Kite" or "02 - Tide", and the times of a running order. Only the
 * other lines tell these apart from titles such as "99 Balloons" or "10:15 Train".
 */
export function removeBareNumbering(lines: readonly Line[]): readonly Line[] {
  const timedLineCount = lines.filter(({ text }) => CLOCK_TIME.test(text)).length;
  if (timedLineCount >= 2 && timedLineCount > lines.length / 2) {
    return lines.map((line) =>
      CLOCK_TIME.test(line.text) ? removePrefix(line, CLOCK_TIME) : line,
    );
  }

  const numbers = lines.map(getBareNumber).filter((number) => number !== null);
  if (numbers.length < lines.length / 2 || !isCountingSequence(numbers)) return lines;
  let previousNumber = numbers[0]!;
  return lines.map((line) => {
    const number = getBareNumber(line);
    if (number === null) return line;
    const step = number - previousNumber;
    if (number !== 1 && (step < 0 || step > MAX_NUMBER_STEP)) return line;
    previousNumber = number;
    return removePrefix(line, BARE_NUMBER);
  });
}
