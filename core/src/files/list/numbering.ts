import { isCountingSequence } from '../statistics';
import type { Line } from './parseLine';

const BARE_NUMBER = /^#?(\d{1,3})(?:\s*[-–—:|](?:\s+|(?!\d\d\b))|\s+(?:[-–—]\s+)?)(?=\S)/;
const BRACKETED_NUMBER = /^[([](\d{2,3})[)\]]\s*/;
const CLOCK_TIME = /^\d\d?[:h]\d\d(?::\d\d)?\s+(?:[-–—]\s+)?(?=\S)/;
/** Songs get deleted from a list without renumbering it. */
const MAX_NUMBER_STEP = 3;

function removePrefix(line: Line, prefix: RegExp): Line {
  const [numbering] = prefix.exec(line.text)!;
  return { ...line, text: line.text.slice(numbering.length), marker: 'number', numbering };
}

function getBareNumber(line: Line): number | null {
  const digits = line.marker === 'number' ? undefined : BARE_NUMBER.exec(line.text)?.[1];
  return digits === undefined ? null : Number(digits);
}

/** "(31) Kite" is numbering in a list that is numbered or counts up; otherwise 31 is the tempo. */
export function removeBracketedNumbering(lines: readonly Line[]): readonly Line[] {
  const isCandidate = ({ text, marker }: Line): boolean =>
    marker !== 'number' && BRACKETED_NUMBER.test(text);
  const numbers = lines
    .filter(isCandidate)
    .map(({ text }) => Number(BRACKETED_NUMBER.exec(text)![1]));
  const isNumbered = lines.some(({ marker }) => marker === 'number') || isCountingSequence(numbers);
  if (!isNumbered) return lines;
  return lines.map((line) => (isCandidate(line) ? removePrefix(line, BRACKETED_NUMBER) : line));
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
