import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';

import {
  getNames,
  getNotices,
  getSongs,
  readFile,
  summarizeSongs,
} from '../../../test/files/readers';
import { readListText } from '../readImport';

const SHEETS = {
  'an Italian sheet with a decimal comma': {
    rows: [
      ['Brano', 'BPM', 'Metro', 'Note'],
      ['Così così', '104,5', '3/4', 'Piano; poi forte'],
      ['Verrà maggio', 'TBC', '6/8', ''],
    ],
    expected: [
      ['Così così', 105, '3/4'],
      ['Verrà maggio', null, '6/8'],
    ],
  },
  'a Spanish sheet with minutes under a tempo header': {
    rows: [
      ['canción', 'grupo', 'tempo_min'],
      ['Mañana', 'Los Puertos', '3.5'],
      ['Sin prisa', 'Otoño', '4.0'],
    ],
    expected: [
      ['Mañana', null, '4/4'],
      ['Sin prisa', null, '4/4'],
    ],
  },
  'a French sheet with the name last': {
    rows: [
      ['N°', 'Durée', 'Tempo', 'Mesure', 'Titre du morceau'],
      ['1', '3:45', '88 bpm', '5/4', 'L’été'],
    ],
    expected: [['L’été', 88, '5/4']],
  },
  'a playlist export': {
    rows: [
      [
        'Track ID',
        'Album Name',
        'Track Name',
        'Artist Name(s)',
        'Popularity',
        'Duration (ms)',
        'Tempo',
        'Time Signature',
      ],
      ['t:1', 'Early', 'Run, Rabbit, Run', 'East;West', '64', '214000', '127.961', '4'],
      ['t:2', 'Early', 'Amber', 'East', '51', '187000', '71.502', '3'],
    ],
    expected: [
      ['Run, Rabbit, Run', 128, '4/4'],
      ['Amber', 72, '3/4'],
    ],
  },
  'a playlist without a header': {
    rows: [
      ['Paper Kite', 'The Owls', '231400', '7'],
      ['Far Shore - 2009 Remaster', 'Drifters', '305118', '2'],
    ],
    expected: [
      ['Paper Kite', null, '4/4'],
      ['Far Shore - 2009 Remaster', null, '4/4'],
    ],
  },
  'names, tempos and signatures without a header': {
    rows: [
      ['1', 'Intro', '96', '4/4'],
      ['2', '1999', '168', '6/8'],
      ['3', 'Time', '', '3/4'],
    ],
    expected: [
      ['Intro', 96, '4/4'],
      ['1999', 168, '6/8'],
      ['Time', null, '3/4'],
    ],
  },
};

const padRow = (rows, text = '') => [text, ...Array(rows[0].length - 1).fill('')];
const SAVE_STYLES = {
  commas: (rows) => Papa.unparse(rows, { newline: '\n' }),
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'carriage returns': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'a byte-order mark and quotes': (rows) => `\uFEFF${Papa.unparse(rows, { quotes: true })}`,
  'a space after each comma': (rows) => Papa.unparse(rows, { delimiter: ', ', quotes: true }),
  'a separator line': (rows) => `sep=;\r\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'blank rows': (rows) => Papa.unparse(rows.flatMap((row) => [padRow(rows), row])),
  'trailing blank rows': (rows) => Papa.unparse([...rows, ...Array(6000).fill(padRow(rows))]),
  'a title row': (rows) => Papa.unparse([padRow(rows, 'Summer tour'), ...rows]),
  'a title line and a gap': (rows) =>
    `Summer tour\r\n\r\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'an empty first column': (rows) => Papa.unparse(rows.map((row) => ['', ...row])),
};

describe.each(Object.entries(SHEETS))('%s', (_, { rows, expected }) => {
  test.each(Object.entries(SAVE_STYLES))('reads the same with %s', (_, writeRows) => {
    expect(summarizeSongs(readFile(writeRows(rows)))).toEqual(expected);
  });

  test('reads the same in upper case', () => {
    const result = readFile(Papa.unparse(rows).toUpperCase(), 'SONGS.CSV');
    expect(summarizeSongs(result)).toEqual(
      expected.map(([name, ...rest]) => [name.toUpperCase(), ...rest]),
    );
  });

  test('reads the same as pasted cells', () => {
    expect(summarizeSongs(readListText(SAVE_STYLES.tabs(rows)))).toEqual(expected);
  });
});

describe('columns', () => {
  test.each([
    ['durations under "Tempo"', 'Brano,Tempo\nKite,3:45', null, '4/4'],
    ['signatures under "Tempo"', 'Brano,Tempo,BPM\nKite,3/4,90', 90, '3/4'],
    ['signatures under "Time"', 'Song,Time\nKite,6/8', null, '6/8'],
    ['seconds under "Time"', 'Song,Time\nKite,185', null, '4/4'],
    ['seconds under "Tempo (s)"', 'Song,Tempo (s)\nKite,185', null, '4/4'],
    ['exponents under "Tempo"', 'Song,Tempo\nKite,9.6E+01', 96, '4/4'],
    ['minutes under "Tempo"', 'Song,Tempo\nKite,4.5', null, '4/4'],
    ['numbers under an unknown header', 'Song,Rating\nKite,85', null, '4/4'],
    ['beat counts under "Beats"', 'Song,Beats\nKite,3', null, '3/4'],
    ['titles under "Song / Artist"', 'Song / Artist,BPM\nKite,96', 96, '4/4'],
    ['track numbers under "Track"', 'Track,Name,Beats Per Minute\n1,Kite,96', 96, '4/4'],
  ])('%s are read by what they hold', (_, text, bpm, signature) => {
    expect(summarizeSongs(readFile(text))).toEqual([['Kite', bpm, signature]]);
  });

  test('seconds without a header are not tempos', () => {
    const songs = getSongs(readFile('Kite,215\nAmber,248\nFar Shore,187'));
    expect(songs.map((song) => song.tempoNotSet)).toEqual([true, true, true]);
  });

  test('the artist and the key go into the notes', () => {
    const [song] = getSongs(readFile('Artist,Song,Key,Notes\nThe Owls,Kite,F#m,Brushes'));
    expect(song.notes).toBe('The Owls · Key: F#m · Brushes');
  });

  test('guessed and unused columns are listed', () => {
    expect(readFile('Kite,96,3:45\nAmber,120,4:10').notices).toEqual([
      { kind: 'guessedColumn', original: 'Kite…', field: 'name' },
      { kind: 'guessedColumn', original: '96…', field: 'bpm' },
      { kind: 'ignoredColumns', original: '3:45…' },
    ]);
  });

  test('sets side by side are read one after the other', () => {
    const result = readFile('Set 1,BPM,,Set 2,BPM\nKite,96,,Amber,120\nFar Shore,67,,,');
    expect(summarizeSongs(result)).toEqual([
      ['Kite', 96, '4/4'],
      ['Far Shore', 67, '4/4'],
      ['Amber', 120, '4/4'],
    ]);
  });

  test('sets side by side under set headings alone are read one after the other', () => {
    const result = readFile('Set 1,Set 2\nKite,Amber\nFar Shore,Jig');
    expect(getNames(result)).toEqual(['Kite', 'Far Shore', 'Amber', 'Jig']);
  });

  test('a first tempo in words is not taken for a header', () => {
    expect(getNames(readFile('Kite,rubato\nAmber,96\nJig,120'))).toEqual(['Kite', 'Amber', 'Jig']);
  });

  test('a Markdown table is read as a sheet', () => {
    const result = readListText('| Song | BPM |\n|---|---:|\n| **Kite** | 96 |');
    expect(summarizeSongs(result)).toEqual([['Kite', 96, '4/4']]);
  });
});

describe('rows', () => {
  test('a title row names the setlist', () => {
    expect(readFile('Festa in piazza;;\n;;\nTitolo;BPM;Note\nKite;96;').name).toBe(
      'Festa in piazza',
    );
  });

  test('a title and a subtitle above a table without a header are not songs', () => {
    const result = readFile('The Owls,,\nSpring 2027,,\nKite,Am,96\nAmber,D,120');
    expect([result.name, getNames(result)]).toEqual(['The Owls', ['Kite', 'Amber']]);
  });

  test('a lone cell above complete rows is the title, whatever its words', () => {
    const result = readFile('Dog & Duck\nKite,Am,96\nAmber,D,120');
    expect([result.name, getNames(result)]).toEqual(['Dog & Duck', ['Kite', 'Amber']]);
  });

  test('without a title, the file names the setlist', () => {
    expect(readFile('Song,BPM\nKite,96', 'summer_tour.csv').name).toBe('summer tour');
  });

  test('headings, repeated headers and totals are skipped and listed', () => {
    const result = readFile('Song,BPM\nKite,96\nSET 2,\nSong,BPM\nAmber,120\nTotal,216');
    expect(getNames(result)).toEqual(['Kite', 'Amber']);
    expect(getNotices(result, 'skippedLine').map(({ lineNumber }) => lineNumber)).toEqual([
      3, 4, 6,
    ]);
  });

  test('a count of the songs is not a song', () => {
    expect(getNames(readFile('Song,BPM\nKite,96\nAmber,120\n2 songs,'))).toEqual(['Kite', 'Amber']);
  });

  test('one column without a header is a list of songs', () => {
    expect(getNames(readFile('Kite\n"Red, Gold"\nAmber'))).toEqual(['Kite', 'Red, Gold', 'Amber']);
  });

  test('songs named like headers are not taken for a header row', () => {
    const result = readFile('Intro,The Owls\nTime,Drifters\nSong,East\nName,West');
    expect(getNames(result)).toEqual(['Intro', 'Time', 'Song', 'Name']);
  });

  test('a row with unquoted commas keeps its text and is listed', () => {
    const result = readFile('set,song,key\nA,Kite,D\nB,Red, White, Gold,Em');
    expect(getNames(result)).toEqual(['Kite', 'Red, White, Gold']);
    expect(getNotices(result, 'extraCells')).toMatchObject([
      { lineNumber: 3, original: 'B,Red, White, Gold,Em' },
    ]);
  });

  test.each([
    ['the name', 'Red, Gold,96,soft', { name: 'Red, Gold', bpm: 96, notes: 'soft' }],
    ['the notes', 'Kite,96,soft, then loud', { name: 'Kite', bpm: 96, notes: 'soft, then loud' }],
    ['the tempo', 'Kite,92,5,soft', { name: 'Kite', bpm: 93, notes: 'soft' }],
  ])('an unquoted comma in %s does not shift the other cells', (_, row, expected) => {
    expect(getSongs(readFile(`Song,BPM,Notes\n${row}`))).toMatchObject([expected]);
  });

  test.each([
    ['semicolons', 'set;song;key\nA;Kite;D\nB;Red; White; Gold;Em'],
    ['tabs', 'set\tsong\tkey\nA\tKite\tD\nB\tRed\t White\t Gold\tEm'],
    ['a space after each comma', 'set, song, key\nA, Kite, D\nB, Red,  White,  Gold, Em'],
    ['a column inserted', 'set,song,key,notes\nA,Kite,D,new\nB,Red, White,new, Gold,Em'],
    ['columns moved', 'key,song,set\nD,Kite,A\n White,Red,B, Gold,Em'],
  ])('a name that was split at its commas is restored from a copy with %s', (_, text) => {
    expect(getNames(readFile(text))).toEqual(['Kite', 'Red, White, Gold']);
  });

  test.each([
    ['Red, Gold,East, West,96', { name: 'Red, Gold', notes: 'East, West', bpm: 96 }],
    ['Kite,East, West,96', { name: 'Kite', notes: 'East, West', bpm: 96 }],
  ])('each comma before a space in %j stays in its own field', (row, expected) => {
    expect(getSongs(readFile(`Song,Artist,BPM\n${row}`))).toMatchObject([expected]);
  });

  test('an unclosed quote does not absorb the following rows', () => {
    const result = readFile('Song,BPM\n"Kite,96\nAmber,120');
    expect(getNames(result)).toEqual(['"Kite', 'Amber']);
    expect(getNotices(result, 'unbalancedQuote')).toMatchObject([{ lineNumber: 2 }]);
  });
});
