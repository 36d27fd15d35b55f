import { PRACTICE_OFF } from '../src/rhythm/practice';
import { DEFAULT_SECTION } from '../src/setlist/section';
import { createSongContent } from '../src/setlist/song';

/** Each voice is a string with `x` for a hit: `{ kick: 'x...x...' }`. */
export function createPattern({ kick = '', snare = '', hihat = '' }, stepsPerBar = 16) {
  const parseSteps = (text) => Array.from({ length: stepsPerBar }, (_, step) => text[step] === 'x');
  return {
    stepsPerBar,
    kick: parseSteps(kick),
    snare: parseSteps(snare),
    hihat: parseSteps(hihat),
  };
}

export function createRequest({ sections = [], ...song } = {}, practice = {}) {
  const completeSections = sections.map((section) => ({ ...DEFAULT_SECTION, ...section }));
  return {
    song: createSongContent({ ...song, sections: completeSections }),
    practice: { ...PRACTICE_OFF, ...practice },
  };
}

export const ROCK_PATTERN = createPattern({
  hihat: 'x.x.x.x.x.x.x.x.',
  snare: '....x.......x..x',
  kick: 'x......xx.x.....',
});
