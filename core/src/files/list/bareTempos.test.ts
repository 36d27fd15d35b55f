import { describe, expect, test } from 'vitest';

import { getNames, getSongs, getTempos, readLines } from '../../../test/files/readers';

describe('a number without a label', () => {
  test.each([
    ['before a remark', 'Kite 96 guitar starts', 'guitar starts'],
    ['before a remark with a length', 'Kite 96 in after 32 bars', 'in after 32 bars'],
    ['before a signature', 'Kite 96 in 3/4', 'in 3/4'],
    ['before brackets', 'Kite 96 (brushes)', '(brushes)'],
    ['before a link', 'Kite 96 https://example.com/120', 'https://example.com/120'],
    ['that starts a range', 'Kite 96-100', '96-100'],
    ['that is approximate', 'Kite ~96', '~96'],
  ])('%s is a tempo when the next song has one too', (_, line, notes) => {
    expect(getSongs(readLines(line, 'Amber 120'))[0]).toMatchObject({
      name: 'Kite',
      bpm: 96,
      notes,
    });
  });

  test('in brackets before the name is a tempo', () => {
    expect(getSongs(readLines('(96) Kite', '(120) Amber'))).toMatchObject([
      { name: 'Kite', bpm: 96 },
      { name: 'Amber', bpm: 120 },
    ]);
  });

  test('after a title that ends with a noun such as "Room" is a tempo', () => {
    expect(getTempos(readLines('Green Room 110', 'Heaven 140'))).toEqual([110, 140]);
  });
});

describe('no tempo is invented', () => {
  test.each([
    ['numbers inside titles', ['Mis 40 inviernos', 'Tengo 30 años']],
    ['page numbers', ['Kite p. 39', 'Amber p. 144']],
    ['hymn numbers', ['Hymn 142', 'Hymn 88']],
    ['bands after a title', ['Kite by Blink 182', 'Amber by Sum 41']],
    ['bar counts', ['Kite intro 32 bars', 'Amber click 64 bars']],
    ['numbering in brackets that passes 29', ['(29) Kite', '(30) Amber']],
    ['numbering in brackets that starts at 41', ['(41) Kite', '(42) Amber']],
    ['years under a header', ['Titolo - Anno', 'Kite - 79', 'Amber - 68']],
    ['row numbers from the middle of a sheet', ['31\tKite\tG', '32\tAmber\tD', '33\tJig\tA']],
  ])('from %s', (_, lines) => {
    expect(new Set(getTempos(readLines(...lines)))).toEqual(new Set([null]));
  });

  test.each(['Fee: 250', 'Break - 30', 'Set 2 (45)'])('%j is not a song', (line) => {
    expect(getNames(readLines('Kite (96)', line, 'Amber (120)'))).toEqual(['Kite', 'Amber']);
  });
});
