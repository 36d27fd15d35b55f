import { describe, expect, it } from 'vitest';

import { getNotesPreview, searchSongs } from './search';
import { createSongContent } from './song';

function createSetlist(name, songs) {
  return { id: name, name, songs: songs.map((song) => createSongContent(song)) };
}

function searchNames(songs, query) {
  return searchSongs([createSetlist('Friday', songs)], query).map(({ song }) => song.name);
}

describe('searchSongs', () => {
  it.each([
    ['Night Market', 'MARKET'],
    ['Perché mai', 'perche'],
    ['Perche no', 'PERCHÉ'],
    ['Canción del año', 'cancion ano'],
    ['Cœur de verre', 'coeur'],
    ["Don't Wait", 'don’t'],
    ['Don’t Wait', 'dont'],
    ['Night Market', '  market   night '],
    ['Half-Light', 'half light'],
    ['Intro [a+b]', '[a+'],
    ['夜の船', '船'],
  ])('finds %j with the query %j', (name, query) => {
    expect(searchNames([{ name }, { name: 'Other' }], query)).toEqual([name]);
  });

  it('requires every word of the query', () => {
    expect(searchNames([{ name: 'Night Market' }], 'night train')).toEqual([]);
  });

  it('ranks a name prefix first and a match in the notes last', () => {
    const songs = [
      { name: 'Copper', notes: 'The Night Owls' },
      { name: 'Last Night' },
      { name: 'Night Market' },
    ];
    expect(searchNames(songs, 'night')).toEqual(['Night Market', 'Last Night', 'Copper']);
  });

  it('lists every song with its setlist for an empty query', () => {
    const setlists = [
      createSetlist('Friday', [{ name: 'B' }]),
      createSetlist('Sunday', [{ name: 'A' }]),
    ];
    expect(searchSongs(setlists, ' ')).toMatchObject([
      { song: { name: 'B' }, setlistName: 'Friday' },
      { song: { name: 'A' }, setlistName: 'Sunday' },
    ]);
  });
});

describe('getNotesPreview', () => {
  it('joins the lines of the notes', () => {
    expect(getNotesPreview('\nBrushes\n\nStop on 4')).toBe('Brushes Stop on 4');
  });
});
