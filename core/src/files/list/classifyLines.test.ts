import { describe, expect, test } from 'vitest';

import { getNames, getNotices, readLines } from '../../../test/files/readers';

const NAMES = ['Kite', 'Amber', 'Jig'];
const LISTS = {
  'plain names': 'Kite\nAmber\nJig',
  tempos: 'Kite 96\nAmber 120\nJig 168',
  bullets: '- Kite\n- Amber\n- Jig',
  numbering: '1. Kite\n2. Amber\n3. Jig',
  'pasted cells': 'Kite\t96\nAmber\t120\nJig\t168',
};

describe.each(Object.entries(LISTS))('around a list with %s', (_, list) => {
  test.each([
    ["Hey guys, here's the list", 'see you Saturday!'],
    ['Hi all,', 'Cheers,\nDrummer\nSent from my phone'],
    ['From: Bass <bass@example.com>', 'Let me know what you think'],
    ['Ciao ragazzi', 'Ci vediamo alle 18'],
    ['Ecco la scaletta:', 'PS: serve un leggio'],
    ['¡Hola a todos!', 'Nos vemos el sábado'],
    ['Hola chicos', 'Saludos'],
    ['Bonjour,', 'Cordialement,\nBatteur\n06 39 98 00 78'],
    ['Salut les gars', 'À samedi !'],
  ])('%j and %j are neither songs nor the title', (greeting, signOff) => {
    const result = readLines(greeting, list, signOff);
    expect([result.name, getNames(result)]).toEqual(['', NAMES]);
  });

  test('a sign-off is listed as a skipped line', () => {
    expect(getNotices(readLines(list, 'Thanks!'), 'skippedLine')).toMatchObject([
      { lineNumber: 4, original: 'Thanks!' },
    ]);
  });

  test.each([
    'Hello',
    'Thank You',
    'Thanks for the ride',
    'Hey Sailor!',
    'Will You Wait for the Last Boat?',
    'Sabato in riva al mare',
    'Gracias al viento',
    'Salut la lune',
  ])('%j is a last song', (name) => {
    expect(getNames(readLines(list, name))).toEqual([...NAMES, name]);
  });
});

test.each(['4. See you tomorrow!', 'See you tomorrow! (96)'])('%j is a song', (line) => {
  expect(getNames(readLines(LISTS.numbering, line))).toEqual([...NAMES, 'See you tomorrow!']);
});

test.each(['Is everyone free?', 'Bring your own stands.'])(
  '%j after a numbered list is a message',
  (line) => {
    expect(getNames(readLines(LISTS.numbering, line))).toEqual(NAMES);
  },
);

test('a trailing comma on every line does not make a greeting', () => {
  expect(getNames(readLines('Kite,', 'hey sailor,', 'Jig'))).toEqual(['Kite', 'hey sailor', 'Jig']);
});

test('names above bulleted details are songs', () => {
  const result = readLines('KITE', '- 96 bpm', '- Key: G', '', 'AMBER', '- Key: A', '- 120 bpm');
  expect(getNames(result)).toEqual(['KITE', 'AMBER']);
});

test('plain names above numbered encores are songs', () => {
  const result = readLines(LISTS['plain names'], 'Encore', '1. Far Shore', '2. Low Sun');
  expect(getNames(result)).toEqual([...NAMES, 'Far Shore', 'Low Sun']);
});

test('an encore that reads like a sentence is a song', () => {
  const name = 'will you wait for the boat tonight';
  expect(getNames(readLines(LISTS.numbering, 'Encore', name))).toEqual([...NAMES, name]);
});

describe('a first line', () => {
  test.each([
    ['above numbering from 1', 'The Owls', LISTS.numbering],
    ['above a blank line and bullets', 'The Owls', `\n${LISTS.bullets}`],
    ['above a blank line and tempos', 'The Owls', `\n${LISTS.tempos}`],
    ['above a blank line and pasted cells', 'The Owls', `\n${LISTS['pasted cells']}`],
    ['with a venue, above a blank line', 'Town Hall', `\n${LISTS['plain names']}`],
    ['with an occasion, above bullets', 'Boda en el puerto', LISTS.bullets],
    ['with a date in digits', 'Porto 12/06/2027', LISTS['plain names']],
    ['with a date in words', 'Samedi 12 juin', LISTS['plain names']],
    ['with a list word and a day', 'Setlist for Saturday', LISTS.tempos],
  ])('%s is the title', (_, title, list) => {
    const result = readLines(title, list);
    expect([result.name, getNames(result)]).toEqual([title, NAMES]);
  });

  test.each([
    ['like the other lines', LISTS['plain names']],
    ['above a blank line', `\n${LISTS['plain names']}`],
    ['above tempos', LISTS.tempos],
    ['above bullets', LISTS.bullets],
    ['above numbering from 2', '2. Kite\n3. Amber\n4. Jig'],
    ['above pasted cells', LISTS['pasted cells']],
  ])('%s is a song', (_, list) => {
    const result = readLines('Far Shore', list);
    expect([result.name, getNames(result)]).toEqual(['', ['Far Shore', ...NAMES]]);
  });

  test.each(['numbering', 'pasted cells'])(
    'that is read as the title of %s can be included',
    (kind) => {
      expect(readLines('Mirror Hall', '', LISTS[kind]).rows[0]).toMatchObject({
        song: { name: 'Mirror Hall' },
        isSkipped: true,
      });
    },
  );
});

test.each([
  ['DINNER', ['Far Shore', ...NAMES]],
  ['SOS', ['Far Shore', 'SOS', ...NAMES]],
])('%j in capitals above a paragraph gives %j', (line, expected) => {
  expect(getNames(readLines('Far Shore 80', '', line, LISTS.tempos))).toEqual(expected);
});
