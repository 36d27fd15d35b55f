import { PRACTICE_OFF } from '@steady-set/core/rhythm/practice';
import { DEFAULT_SECTION } from '@steady-set/core/setlist/section';
import { createSongContent } from '@steady-set/core/setlist/song';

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
