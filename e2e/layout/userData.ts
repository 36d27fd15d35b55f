// Each text repeats one short phrase, so the checks can tell it from interface text when it is cut.
const SONG_PHRASE = 'Mountain Medley ';
const SETLIST_PHRASE = 'Summer Wedding ';
const UNBROKEN_PHRASE = 'Wolfmother';
const NOTES_PHRASE = 'Guitar begins, soft brushes throughout. ';
const EMAIL_PHRASE = 'drummer';
const SHORT_NAMES = ['Paper Lanterns', 'Seven Stairs'];

export const USER_TEXTS = [
  SONG_PHRASE,
  SETLIST_PHRASE,
  UNBROKEN_PHRASE,
  NOTES_PHRASE,
  EMAIL_PHRASE,
  'example.com',
  ...SHORT_NAMES,
].map((text) => text.trim());

function repeatToLength(phrase, length) {
  return ''.padEnd(length, phrase);
}

export const LONG_NAME = `${repeatToLength(SONG_PHRASE, 79)}s`;
export const UNBROKEN_NAME = repeatToLength(UNBROKEN_PHRASE, 80);
export const LONG_EMAIL = `${repeatToLength(EMAIL_PHRASE, 63)}@example.com`;
const LONG_NOTES = repeatToLength(NOTES_PHRASE, 2000);

function createPattern(stepsPerBar) {
  const createSteps = (interval, offset) =>
    Array.from({ length: stepsPerBar }, (_, index) => index % interval === offset);
  return {
    stepsPerBar,
    kick: createSteps(8, 0),
    snare: createSteps(8, 4),
    hihat: createSteps(2, 0),
  };
}

export const TYPICAL_SONG = {
  name: SHORT_NAMES[0],
  bpm: 124,
  notes: NOTES_PHRASE,
  pattern: createPattern(16),
  countInBars: 2,
};

/** The widest grid, the longest labels and every badge. */
export const LONGEST_SONG = {
  name: LONG_NAME,
  notes: LONG_NOTES,
  bpm: 288,
  signature: '5/4',
  pattern: createPattern(20),
  clickSound: 3,
  drumBars: 64,
  drumVolume: 1,
  segue: true,
  countInBars: 4,
  clickBars: 999,
  swing: 66,
  grouping: [3, 2],
  accents: ['accent', 'silent', 'normal', 'accent', 'normal'],
  sections: [
    { name: UNBROKEN_NAME.slice(0, 40), bars: 999, bpm: 288, pattern: createPattern(20) },
    { bars: 8, signature: '7/8', vamp: true },
  ],
};

export const UNBROKEN_SONG = {
  name: UNBROKEN_NAME,
  notes: repeatToLength(UNBROKEN_PHRASE, 2000),
  bpm: 100,
  signature: '6/8',
  tempoUnit: 'dottedQuarter',
  clickBars: 999,
  clickEnding: 'silent',
};

export const VAMP_SONG = {
  name: SHORT_NAMES[1],
  bpm: 210,
  signature: '7/8',
  sections: [{ name: LONG_NAME.slice(0, 40), bars: 16, vamp: true }, { bars: 8 }],
};

export const SONG_WITHOUT_TEMPO = { name: LONG_NAME, notes: LONG_NOTES, tempoNotSet: true };

/** Returns a setlist of `songs`, with a name of the maximum length. */
export function createSetlist(...songs) {
  return { name: `${repeatToLength(SETLIST_PHRASE, 59)}s`, songs };
}

export const FULL_SETLIST = createSetlist(
  LONGEST_SONG,
  UNBROKEN_SONG,
  TYPICAL_SONG,
  VAMP_SONG,
  SONG_WITHOUT_TEMPO,
);

export const UNBROKEN_SETLIST = { name: UNBROKEN_NAME.slice(0, 60), songs: [UNBROKEN_SONG] };
