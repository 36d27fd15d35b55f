import { expect, test } from 'vitest';

import { parseTempoCell } from './tempoCell';

test.each([
  ['96', 96, []],
  ['96bpm', 96, []],
  ['♩ = 96', 96, []],
  ['96.0', 96, []],
  ['９６', 96, []],
  ['9.6E+01', 96, []],
  ['92,5', 93, ['roundedTempo']],
  ['350', 300, ['clampedValue']],
  ['~96', 96, ['guessedTempo']],
  ['96-100', 96, ['guessedTempo']],
  ['slow 6/8, 54', 54, ['guessedTempo']],
  ['from bar 32: 140', 140, ['guessedTempo']],
  ['', null, []],
  ['0', null, []],
  ['TBD', null, []],
  ['#N/A', null, []],
  ['rubato', null, ['unreadTempo']],
  ['4.5', null, ['unreadTempo']],
  ['3:45', null, ['unreadTempo']],
  ["3'45", null, ['unreadTempo']],
  ['3 min 45', null, ['unreadTempo']],
  ['45 min', null, ['unreadTempo']],
  ['80s feel', null, ['unreadTempo']],
  ['-96', null, ['unreadTempo']],
  ['1984', null, ['unreadTempo']],
  ['25/12/2026', null, ['unreadTempo']],
])('%j gives the tempo %j with the notices %j', (text, bpm, noticeKinds) => {
  const cell = parseTempoCell(text);
  expect([cell.bpm, cell.notices.map(({ kind }) => kind)]).toEqual([bpm, noticeKinds]);
});
