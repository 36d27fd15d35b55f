import { describe, expect, test } from 'vitest';

import {
  getNames,
  getNotices,
  getSongs,
  readLines,
  summarizeSongs,
} from '../../../test/files/readers';
import { readListText } from '../readImport';
import { buildDraft } from '../table/buildDraft';
import { assignColumn } from '../table/columns';

describe('a list from a chat', () => {
  const LIST = `# Sunday by the Canal

**FIRST SET**
1. Paper Kite (104)
2) 1999 (122) ->
3. Granite Jig - 174 bpm 6/8
- 5AM — Highway 61
Encore:
🥁 Amber\t150`;

  test.each([
    ['as typed', LIST],
    ['with Windows line ends', LIST.replaceAll('\n', '\r\n')],
    ['with blank lines', LIST.replaceAll('\n', '\n\n')],
    ['with no-break spaces', LIST.replaceAll(' ', '\u00A0')],
    ['indented', LIST.replace(/^/gm, '    ')],
  ])('reads %s', (_, text) => {
    const result = readListText(text);
    expect(result.name).toBe('Sunday by the Canal');
    expect(summarizeSongs(result)).toEqual([
      ['Paper Kite', 104, '4/4'],
      ['1999', 122, '4/4'],
      ['Granite Jig', 174, '6/8'],
      ['5AM', null, '4/4'],
      ['Amber', 150, '4/4'],
    ]);
  });

  test('an arrow marks a segue', () => {
    expect(getSongs(readListText(LIST)).map(({ segue }) => segue)).toEqual([
      false,
      true,
      false,
      false,
      false,
    ]);
  });

  test('headings are listed as skipped lines', () => {
    expect(getNotices(readListText(LIST), 'skippedLine')).toMatchObject([
      { lineNumber: 3, original: 'FIRST SET' },
      { lineNumber: 8, original: 'Encore:' },
    ]);
  });
});

describe('one line', () => {
  test.each([
    'Kite 96bpm',
    'Kite, BPM: 96',
    'Kite (tempo 96)',
    'Kite ♩=96',
    'Kite @96',
    'Kite 96 ppm',
    'Kite [96]',
    'Kite – 96',
    'Kite: 96',
    'Kite : 96',
    'Kite, 96',
    'Kite | 96',
    'Kite = 96ish',
    'Kite (96-ish)',
    'Kite -> 96',
    'Kite / The Owls / Em / 96',
    'Kite at 96 bpm',
    'Kite click 96',
    'Kite (noire = 96)',
    'Kite - 96 bass starts',
    'Kite - 96 aprox.',
    'Kite (Em/96)',
    'Kite (capo 2) 96',
    'Kite (96) => enchaîner',
    'Kite (96) <This message was edited>',
    '[Em] Kite (96)',
    'a) Kite (96)',
    'Kite ..... 96',
    'Kite (Am, 96)',
    'Kite (G) 96',
    'Kite - The Owls - 3:45 - 96',
    '96 bpm - Kite',
    '"Kite" (96)',
    '*Kite* (96)',
    '[Kite](https://example.com/kite) - 96',
    'Kite - 96 (half time)',
    'Kite (96 shuffle)',
    '1.- Kite (96)',
    '(1) Kite (96)',
    '1️⃣ Kite (96)',
    '- [x] Kite (96)',
    '•\u2060  \u2060Kite (96)',
    '🔥 Kite 🔥 96 BPM 🥁',
    '[9/1/27, 18:03:11] Drummer: Kite (96)',
    '09/01/2027, 18:03 - Drummer: Kite (96)',
  ])('%j is Kite at 96', (line) => {
    expect(summarizeSongs(readListText(line))).toEqual([['Kite', 96, '4/4']]);
  });

  test.each([
    ['Kite (96, 3/4)', 'Kite', 96, '3/4'],
    ['Kite, 5/4, 176', 'Kite', 176, '5/4'],
    ['Waltz in 3/4 (90)', 'Waltz in 3/4', 90, '3/4'],
    ['Red, White, Gold, 140', 'Red, White, Gold', 140, '4/4'],
    ['Route 66 BPM: 140', 'Route 66', 140, '4/4'],
    ['Route 66 140 bpm', 'Route 66', 140, '4/4'],
    ['(Not) Alone (Live) - 100', '(Not) Alone (Live)', 100, '4/4'],
    ['Luna negra = 96', 'Luna negra', 96, '4/4'],
    ['3. Encore (94)', 'Encore', 94, '4/4'],
  ])('%j is %s at %i in %s', (line, ...expected) => {
    expect(summarizeSongs(readListText(line))).toEqual([expected]);
  });

  test('the artist, the key and remarks go into the notes', () => {
    expect(getSongs(readListText('Kite - The Owls (Em, 96) - brushes'))[0].notes).toBe(
      'The Owls · Em, brushes',
    );
  });

  test.each([
    ['Jig 6/8 ♩.=110', 'dottedQuarter', false],
    ['Jig 6/8 ♪=110', 'beat', false],
    ['Jig 6/8 110 bpm', 'beat', true],
  ])('%j has the unit %s; the preview asks: %s', (line, tempoUnit, needsTempoUnit) => {
    expect(readListText(line).rows).toMatchObject([{ song: { tempoUnit }, needsTempoUnit }]);
  });
});

describe('numbers that are not tempos', () => {
  test('titles keep their numbers', () => {
    const titles = [
      'Route 66',
      'Summer of 69',
      'Studio 54',
      '99 Balloons',
      '7 Seas',
      '505',
      '99',
      '24/7',
      '10,000 Days',
      '9 to 5',
      '<b>',
      '=1+1',
    ];
    expect(summarizeSongs(readLines(...titles))).toEqual(
      titles.map((title) => [title, null, '4/4']),
    );
  });

  test('band names keep their numbers', () => {
    const bands = ['Blink-182', 'Sum 41', 'Level 42', 'UB40', '311', '112', '50 Cent'];
    const songs = getSongs(readLines(...bands.map((band, index) => `Kite ${index} - ${band}`)));
    expect(songs).toMatchObject(
      bands.map((notes, index) => ({ name: `Kite ${index}`, tempoNotSet: true, notes })),
    );
  });

  test('a single trailing number stays in the name and is listed', () => {
    const result = readLines('Kite (96)', 'Amber (120)', 'Platform 88');
    expect(summarizeSongs(result)[2]).toEqual(['Platform 88', null, '4/4']);
    expect(result.notices).toMatchObject([{ kind: 'possibleTempo', original: '88' }]);
  });
});

describe('conventions of the whole list', () => {
  test('numbers after most names are tempos, listed as guesses', () => {
    const result = readLines('Kite 96', 'Route 66 140', 'Jig 168 6/8', 'Route 66');
    expect(summarizeSongs(result)).toEqual([
      ['Kite', 96, '4/4'],
      ['Route 66', 140, '4/4'],
      ['Jig', 168, '6/8'],
      ['Route 66', null, '4/4'],
    ]);
    expect(getNotices(result, 'guessedTempo')).toHaveLength(3);
  });

  test('bare numbering is removed only where it counts up', () => {
    expect(getNames(readLines('01 Kite', '02 50 Doors', '03 - Amber', '99 Balloons'))).toEqual([
      'Kite',
      '50 Doors',
      'Amber',
      '99 Balloons',
    ]);
  });

  test('a numeric title after bare numbering is the name', () => {
    expect(getNames(readLines('1- Kite', '2- Amber', '3- 22'))).toEqual(['Kite', 'Amber', '22']);
  });

  test('numbering followed by a tab is not a column', () => {
    expect(summarizeSongs(readLines('1.\tKite (96)', '2.\tAmber'))).toEqual([
      ['Kite', 96, '4/4'],
      ['Amber', null, '4/4'],
    ]);
  });

  test.each([
    'Set 2',
    '2nd set (45 min)',
    '🎸 SET II 🎸',
    '--- break ---',
    '*** change guitars ***',
    '2° tempo',
    'BIS',
    'Segunda parte',
    '2º pase',
    'Descanso',
    'Prueba de sonido 19:00 h',
    '20 min break',
    'Break 15 min',
    '21:00 - Break (20 min)',
    '2ème partie',
    'Rappel :',
    'Slow ones:',
    '~Dropped song~',
    'https://example.com/list',
  ])('%j is not a song', (line) => {
    expect(getNames(readLines('Kite', line, 'Amber'))).toEqual(['Kite', 'Amber']);
  });

  test.each(['Set Me Free', 'Break Away', 'Second Chance', 'Apart', 'Half Time', 'Intro'])(
    '%j is a song',
    (line) => {
      expect(getNames(readLines('Kite', line, 'Amber'))).toEqual(['Kite', line, 'Amber']);
    },
  );

  test('lines of details belong to the song above', () => {
    const songs = getSongs(
      readLines('1. Kite', 'Tempo: 96', 'Key: G', '   guitar starts', '2. Jig', '168 bpm 6/8'),
    );
    expect(songs).toMatchObject([
      { name: 'Kite', bpm: 96, notes: 'Key: G · guitar starts' },
      { name: 'Jig', bpm: 168, signature: '6/8' },
    ]);
  });

  test('songs after a heading on the same line are read', () => {
    const songs = getSongs(readLines('Set 1: Kite, Amber > Jig', 'Encore: Far Shore'));
    expect(songs.map(({ name, segue }) => [name, segue])).toEqual([
      ['Kite', false],
      ['Amber', true],
      ['Jig', false],
      ['Far Shore', false],
    ]);
  });

  test('a label before a one-line list is not part of the first name', () => {
    const result = readListText('tonight: Kite, Amber, Jig, Far Shore');
    expect(getNames(result)).toEqual(['Kite', 'Amber', 'Jig', 'Far Shore']);
    expect(getNotices(result, 'skippedLine')).toMatchObject([{ original: 'tonight:' }]);
  });

  test('numbers after most remarks are tempos', () => {
    const result = readLines(
      'Kite (Gm) medium swing 140',
      'Amber (C) bossa 150',
      'Jig (D) slow 60',
    );
    expect(summarizeSongs(result).map(([, bpm]) => bpm)).toEqual([140, 150, 60]);
  });

  test('an "Artist - Title" list is corrected by reassigning one column', () => {
    const { table } = readLines('The Owls - Kite', 'Drifters - Amber');
    expect(getSongs(buildDraft(assignColumn(table, 1, 'name')))).toMatchObject([
      { name: 'Kite', notes: 'The Owls' },
      { name: 'Amber', notes: 'Drifters' },
    ]);
  });
});
