import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getSongs, readFile } from '../../test/files/readers';
import { syntaxTextArbitrary } from '../../test/files/setlistArbitraries';
import { createSongContent, songPatchSchema } from '../setlist/song';
import { MAX_FILE_BYTES } from './limits';
import { readImportBytes, readListText } from './readImport';

const LETTER = `Dear all, the van leaves at five, so please be early.
We eat at the venue, and then we have an hour to set up.`;

describe('a file that is not a setlist', () => {
  test.each([
    ['prose', 'letter.txt', LETTER, 'plainText'],
    ['prose with a spreadsheet extension', 'letter.csv', LETTER, 'plainText'],
    ['a shopping list', 'shop.txt', 'milk, 2\neggs, 12\nbread, 1', 'plainText'],
    ['a table of contacts', 'people.csv', 'Name,Email\nDrummer,drummer@example.com', 'plainText'],
    ['a price list', 'prices.csv', 'Item,Price\nSticks,45\nHeads,120', 'plainText'],
    ['a configuration file', 'app.yaml', 'title: app\nkey: value', 'plainText'],
    ['other JSON', 'package.json', '{"name":"app"}', 'otherJson'],
    ['a JSON array', 'songs.json', '[{"name":"Kite"}]', 'otherJson'],
    ['truncated JSON', 'set.json', '{"format":"setlist-v1","setl', 'invalidJson'],
    ['JSON under a comment', 'set.json', '// Friday\n{"format":"setlist-v1"}', 'invalidJson'],
    ['a later format', 'set.json', '{"format":"setlist-v2"}', 'newerFormat'],
    ['white space', 'empty.csv', ' \r\n', 'empty'],
    ['a header without rows', 'songs.csv', 'Title,BPM\n', 'noSongs'],
    ['binary data', 'songs.zip', 'PK\u0003\u0004\u0000', 'notUtf8'],
    ['rich text', 'songs.rtf', '{\\rtf1 Kite}', 'notUtf8'],
  ])('%s is refused with its cause', (_, fileName, text, cause) => {
    expect(readFile(text, fileName)).toMatchObject({ kind: 'failure', cause });
  });

  test.each(['latin1', 'utf16le'])('text in %s is refused, not garbled', (encoding) => {
    const bytes = Buffer.from('Titolo;BPM\nCosì;90', encoding);
    expect(readImportBytes(bytes, 'songs.csv').cause).toBe('notUtf8');
  });

  test('plain text keeps its content, to be read as a list', () => {
    expect(readFile('Kite\nAmber', 'set.txt').text).toBe('Kite\nAmber');
  });
});

describe('limits', () => {
  const SOURCES = {
    list: (count) => readListText('Kite (96)\n'.repeat(count)),
    spreadsheet: (count) => readFile(`Title,BPM\n${'Kite,96\n'.repeat(count)}`),
    chart: (count) => readFile('{title: Kite}\n'.repeat(count), 'book.cho'),
    'setlist file': (count) => {
      const setlist = { name: 'Long', songs: Array(count).fill({ name: 'Kite' }) };
      return readFile(JSON.stringify({ format: 'setlist-v1', setlist }));
    },
  };

  test.each(Object.keys(SOURCES))('a %s can hold 1,000 songs', (source) => {
    expect(getSongs(SOURCES[source](1000))).toHaveLength(1000);
  });

  test.each(Object.keys(SOURCES))('a %s with more songs is refused, not cut short', (source) => {
    expect(SOURCES[source](1001).cause).toBe('tooManySongs');
    expect(SOURCES[source](50_000).cause).toBe('tooManySongs');
  });

  test('pasted text over 5 MB is refused', () => {
    expect(readListText('a'.repeat(MAX_FILE_BYTES + 1)).cause).toBe('tooLarge');
  });
});

describe('any input', () => {
  function expectValidResult(result) {
    expect(['draft', 'failure']).toContain(result.kind);
    for (const { song } of result.rows ?? []) {
      expect(song.name).not.toBe('');
      expect(createSongContent(songPatchSchema.parse(song))).toEqual(song);
    }
  }

  test('text gives valid songs or a failure', () => {
    const property = fc.property(fc.array(syntaxTextArbitrary), (lines) => {
      const text = lines.join('\n');
      expectValidResult(readListText(text));
      expectValidResult(readFile(text, 'songs.csv'));
      expectValidResult(readFile(`Title,BPM,Signature,Notes\n${text}`, 'songs.csv'));
      expectValidResult(readFile(`{tempo: 96}\n${text}`, ''));
    });
    fc.assert(property, { seed: 6, numRuns: 500 });
  });

  test('bytes give valid songs or a failure', () => {
    const property = fc.property(fc.uint8Array(), (bytes) => {
      expectValidResult(readImportBytes(bytes, 'songs.csv'));
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });

  // At this length, a pattern that backtracks over the whole input would reach the test timeout.
  test.each([' ', ',', '"', ',"', '(', '{', '-', '*a ', '1', '🎺', ';;;\n', "'", '|**a'])(
    'a long run of %j is read to the end',
    (unit) => {
      const run = unit.repeat(300_000 / unit.length);
      expectValidResult(readListText(`${run}x`));
      expectValidResult(readFile(`Title,BPM,Signature\nx${run}x,x${run}x,x${run}x`));
    },
  );
});
