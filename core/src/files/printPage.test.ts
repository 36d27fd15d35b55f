import { expect, test } from 'vitest';

import { createSongContent } from '../setlist/song';
import { writePrintPage } from './printPage';

function writeSongs(songs, name = 'Set') {
  return writePrintPage({ name, songs: songs.map((song) => createSongContent(song)) }, 'en');
}

test('markup in names is escaped', () => {
  const html = writeSongs([{ name: '<b>&' }], '</title><b>');
  expect(html).not.toContain('<b>');
  expect(html).toContain('&#60;b&#62;&#38;');
});

test('a tempo that is not set prints as a dash', () => {
  expect(writeSongs([{ name: 'Kite', tempoNotSet: true }])).toContain('<span class="bpm">–</span>');
});

test.each([
  [12, [12]],
  [16, [8, 8]],
  [60, [15, 15, 15, 15]],
])('%i songs fill pages of %j', (songCount, expected) => {
  const pages = writeSongs(Array(songCount).fill({ name: 'Kite' }))
    .split('<section>')
    .slice(1);
  expect(pages.map((page) => page.split('<li>').length - 1)).toEqual(expected);
});
