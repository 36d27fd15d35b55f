import fc from 'fast-check';

import { BEAT_ACCENTS } from '../../src/rhythm/accents';
import { METERS, SIGNATURES, SUBDIVISIONS } from '../../src/rhythm/signature';
import { SWING_RANGE, SWING_UNITS } from '../../src/rhythm/swing';
import { BPM_RANGE, TEMPO_UNITS } from '../../src/rhythm/tempo';
import { SECTION_BARS_RANGE } from '../../src/setlist/section';
import {
  CLICK_BARS_RANGE,
  CLICK_ENDINGS,
  CLICK_SOUNDS,
  COUNT_IN_BARS_RANGE,
  createSongContent,
  DRUM_BARS_RANGE,
  MAX_NOTES_LENGTH,
  MAX_SONG_NAME_LENGTH,
} from '../../src/setlist/song';
import { sanitizeMultilineText, sanitizeSingleLineText } from '../../src/text/sanitize';

/** Fragments that mean something to a reader, a spreadsheet or a browser. */
// prettier-ignore
const SYNTAX_FRAGMENTS = [
  ',', ';', '|', '\t', '\n', '\r\n', ' ', '"', "'", '=', '+', '-', '@', '(', ')', '[', ']', '{', '}',
  '**', '# ', '1. ', ' - ', ' — ', ' ->', '→', ' · ', '96', '120 bpm', '6/8', '♩.', '🎺', 'é', '<b>',
  'Encore', 'SET 1', 'Total', 'Name', 'BPM', 'Title', 'Tempo: ', '{title: ', '[G]la', 'sep=;', '```',
];

export const syntaxTextArbitrary = fc
  .array(
    fc.oneof(fc.constantFrom(...SYNTAX_FRAGMENTS), fc.string({ unit: 'binary', maxLength: 2 })),
  )
  .map((fragments) => fragments.join(''));

function createNameArbitrary(maxLength) {
  return syntaxTextArbitrary.map((text) => sanitizeSingleLineText(text, maxLength) || 'x');
}

const stepsArbitrary = fc.array(fc.boolean(), { minLength: 20, maxLength: 20 });
const patternArbitrary = fc.record({
  kick: stepsArbitrary,
  snare: stepsArbitrary,
  hihat: stepsArbitrary,
});
const volumeArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);

const sectionArbitrary = fc.record(
  {
    name: createNameArbitrary(40),
    bars: fc.integer(SECTION_BARS_RANGE),
    bpm: fc.option(fc.integer(BPM_RANGE)),
    signature: fc.option(fc.constantFrom(...SIGNATURES)),
    pattern: fc.option(patternArbitrary),
    drums: fc.boolean(),
    vamp: fc.boolean(),
  },
  { noNullPrototype: true },
);

export function createFieldArbitraries(signature) {
  const { beatCount, groupings } = METERS[signature];
  const accentCount = { minLength: beatCount, maxLength: beatCount };
  return {
    name: createNameArbitrary(MAX_SONG_NAME_LENGTH),
    bpm: fc.integer(BPM_RANGE),
    signature: fc.constant(signature),
    subdivision: fc.constantFrom(...SUBDIVISIONS),
    clickSound: fc.constantFrom(...CLICK_SOUNDS),
    pattern: patternArbitrary,
    drumBars: fc.integer(DRUM_BARS_RANGE),
    clickVolume: volumeArbitrary,
    drumVolume: volumeArbitrary,
    notes: syntaxTextArbitrary.map((text) => sanitizeMultilineText(text, MAX_NOTES_LENGTH)),
    tempoNotSet: fc.boolean(),
    tempoUnit: fc.constantFrom(...TEMPO_UNITS),
    segue: fc.boolean(),
    countInBars: fc.integer(COUNT_IN_BARS_RANGE),
    clickBars: fc.integer(CLICK_BARS_RANGE),
    clickEnding: fc.constantFrom(...CLICK_ENDINGS),
    accents: fc.array(fc.constantFrom(...BEAT_ACCENTS), accentCount),
    grouping: fc.constantFrom([], ...groupings),
    swing: fc.integer(SWING_RANGE),
    swingUnit: fc.constantFrom(...SWING_UNITS),
    sections: fc.array(sectionArbitrary, { maxLength: 3 }),
    stopAfterSections: fc.boolean(),
  };
}

const songArbitrary = fc
  .constantFrom(...SIGNATURES)
  .chain((signature) => fc.record(createFieldArbitraries(signature)))
  .map((fields) => createSongContent(fields));

export const setlistArbitrary = fc.record(
  { name: createNameArbitrary(60), songs: fc.array(songArbitrary, { minLength: 1, maxLength: 5 }) },
  { noNullPrototype: true },
);
