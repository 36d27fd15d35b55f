import { describe, expect, it } from 'vitest';

import { createSongContent } from '../setlist/song';
import { cycleAccent } from './accents';

describe('cycleAccent', () => {
  const song = createSongContent({ signature: '2/4' });

  it('accents a normal beat', () => {
    expect(cycleAccent(song, 1)).toEqual(['accent', 'accent']);
  });

  it('silences an accented beat', () => {
    expect(cycleAccent(song, 0)).toEqual(['silent', 'normal']);
  });

  it('stores no accents once they are the defaults again', () => {
    expect(cycleAccent({ ...song, accents: ['accent', 'silent'] }, 1)).toEqual([]);
  });
});
