import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEmptyPattern, DRUM_VOICES, resizePattern } from '../rhythm/pattern';
import { getStepsPerBar, METERS, SIGNATURES } from '../rhythm/signature';
import { getBeamGroups, getSecondaryBeams } from './beams';
import { NOTEHEAD_WIDTH, THICKNESSES } from './engraving';
import { layOutStaff, STAFF_BOUNDS } from './staffLayout';
import { transcribeBar } from './transcribe';

const PROPERTY_OPTIONS = { seed: 34, numRuns: 1000 };
const STAFF_WIDTH = 328;
const DENOMINATORS = { whole: 1, half: 2, quarter: 4, eighth: 8, sixteenth: 16 };

function parseSteps(text = '') {
  return [...text.replaceAll(' ', '')].map((character) => character === 'x');
}

function createBar(signature, voices, grouping = []) {
  const steps = Object.fromEntries(DRUM_VOICES.map((voice) => [voice, parseSteps(voices[voice])]));
  return { signature, grouping, pattern: resizePattern(steps, signature) };
}

/** "4 r8. 16" is a quarter note, a dotted eighth rest and a sixteenth note. */
function formatRhythm(bar) {
  return transcribeBar(bar)
    .map(({ voices, value, isDotted }) =>
      [voices.length === 0 ? 'r' : '', DENOMINATORS[value], isDotted ? '.' : ''].join(''),
    )
    .join(' ');
}

function getBeams(bar) {
  return getBeamGroups(transcribeBar(bar), bar);
}

function getGlyphsById(bar) {
  return Object.fromEntries(layOutStaff(bar, STAFF_WIDTH).glyphs.map((glyph) => [glyph.id, glyph]));
}

/** The length that a reader takes from the printed symbol alone. */
function readStepCount({ value, isDotted }, signature) {
  if (value === 'whole') return getStepsPerBar(signature);
  return (16 / DENOMINATORS[value]) * (isDotted ? 1.5 : 1);
}

const barArbitrary = fc
  .tuple(fc.constantFrom(...SIGNATURES), fc.constantFrom(1, 3, 8, 30))
  .chain(([signature, emptyStepsPerHit]) => {
    const stepsPerBar = getStepsPerBar(signature);
    const step = fc.constantFrom(true, ...new Array(emptyStepsPerHit).fill(false));
    const voice = fc.array(step, { minLength: stepsPerBar, maxLength: stepsPerBar });
    return fc
      .tuple(fc.constantFrom([], ...METERS[signature].groupings), voice, voice, voice)
      .map(([grouping, kick, snare, hihat]) => ({
        signature,
        grouping,
        pattern: { stepsPerBar, kick, snare, hihat },
      }));
  });

function assertForAnyBar(assertBar) {
  fc.assert(fc.property(barArbitrary, assertBar), PROPERTY_OPTIONS);
}

describe('transcribeBar', () => {
  it('fills any bar exactly', () => {
    assertForAnyBar((bar) => {
      const stepCounts = transcribeBar(bar).map((event) => readStepCount(event, bar.signature));
      expect(stepCounts.reduce((sum, stepCount) => sum + stepCount)).toBe(bar.pattern.stepsPerBar);
    });
  });

  it('gives back the same hits when any bar is read', () => {
    assertForAnyBar((bar) => {
      const readPattern = createEmptyPattern(bar.signature);
      let stepIndex = 0;
      for (const event of transcribeBar(bar)) {
        for (const voice of event.voices) readPattern[voice][stepIndex] = true;
        stepIndex += readStepCount(event, bar.signature);
      }
      expect(readPattern).toEqual(bar.pattern);
    });
  });

  it.each(SIGNATURES)('writes an empty %s bar as a whole rest', (signature) => {
    expect(formatRhythm(createBar(signature, {}))).toBe('r1');
  });

  it.each([
    ['ends a hit with its beat', '4/4', 'x... .... x... ....', '4 r4 4 r4'],
    ['dots a note of three steps', '2/4', 'x..x xx..', '8. 16 16 8.'],
    ['rests until the first hit of a beat', '3/4', '.x.. ..x. ...x', 'r16 8. r8 8 r8. 16'],
    ['writes an empty half of 4/4 as a half rest', '4/4', 'x... x... .... ....', '4 4 r2'],
    ['shows the middle of a 4/4 bar between rests', '4/4', 'x... .... .... x...', '4 r4 r4 4'],
    ['writes 6/8 in dotted quarters', '6/8', 'x..... ......', '4. r4.'],
    ['completes five steps with a rest', '6/8', 'x....x .....x', '4 r16 16 r4 r16 16'],
    ['starts no quarter between eighths', '6/8', 'xx.... x.x...', '16 8. r8 8 4'],
    ['writes 7/8 as 2+2+3 by default', '7/8', 'x... x... x.....', '4 4 4.'],
  ])('%s', (_, signature, snare, expectedRhythm) => {
    expect(formatRhythm(createBar(signature, { snare }))).toBe(expectedRhythm);
  });

  it('ends a hit at the next hit of any voice', () => {
    expect(formatRhythm(createBar('2/4', { kick: 'x...', hihat: '..x.' }))).toBe('8 8 r4');
  });
});

describe('getBeamGroups', () => {
  it.each([
    ['3/4', [], [2, 2, 2]],
    ['4/4', [], [2, 2, 2, 2]],
    ['5/4', [], [2, 2, 2, 2, 2]],
    ['5/4', [3, 2], [6, 4]],
    ['5/4', [2, 3], [4, 6]],
    ['6/8', [], [3, 3]],
    ['7/8', [], [2, 2, 3]],
    ['7/8', [2, 3, 2], [2, 3, 2]],
    ['7/8', [3, 2, 2], [3, 2, 2]],
  ])('beams the eighths of %s grouped %j as %j', (signature, grouping, expectedNoteCounts) => {
    const bar = createBar(signature, { hihat: 'x.'.repeat(10) }, grouping);
    expect(getBeams(bar).map((notes) => notes.length)).toEqual(expectedNoteCounts);
  });

  it('beams a 5/4 group that has sixteenths by beat', () => {
    const bar = createBar('5/4', { hihat: 'x.x. x.xx x.x. x.x. x.x.' }, [3, 2]);
    expect(getBeams(bar).map((notes) => notes.length)).toEqual([2, 3, 2, 4]);
  });

  it('does not beam an eighth to a quarter', () => {
    expect(getBeams(createBar('6/8', { snare: 'x...x. x.x...' }))).toEqual([]);
  });
});

describe('getSecondaryBeams', () => {
  it.each([
    ['x.x.', []],
    ['xxxx', ['0 full', '1 full', '2 full']],
    ['x.xx', ['2 full']],
    ['x..x', ['3 left']],
    ['xx..', ['0 right']],
    ['xx.x', ['0 right', '3 left']],
    ['.xx.', ['1 right']],
  ])('gives %s the second beams %j', (snare, expectedBeams) => {
    const [notes] = getBeams(createBar('2/4', { snare }));
    const beams = getSecondaryBeams(notes).map(({ startStep, extent }) => `${startStep} ${extent}`);
    expect(beams).toEqual(expectedBeams);
  });
});

describe('layOutStaff', () => {
  const chordBar = createBar('7/8', { hihat: 'x', snare: 'x', kick: 'x' });

  it('starts with a percussion clef and the signature', () => {
    expect(getGlyphsById(chordBar)).toMatchObject({
      clef: { character: '\uE069' },
      numerator: { character: '\uE087' },
      denominator: { character: '\uE088' },
    });
  });

  it('puts the kick in the bottom space, the snare in the third and a cross above the staff', () => {
    expect(getGlyphsById(chordBar)).toMatchObject({
      'kick-1': { y: 3.5, character: '\uE0A4' },
      'snare-1': { y: 1.5, character: '\uE0A4' },
      'hihat-1': { y: -0.5, character: '\uE0A9' },
    });
  });

  it('joins simultaneous hits with one upward stem', () => {
    const { rectangles } = layOutStaff(chordBar, STAFF_WIDTH);
    const stems = rectangles.filter(({ width }) => width === THICKNESSES.stem);
    expect(stems.map(({ y, height }) => [y, y + height])).toEqual([[-4, expect.closeTo(3.33)]]);
  });

  it('flags a short note that is alone in its beat', () => {
    expect(getGlyphsById(createBar('2/4', { snare: '..x. ...x' }))).toMatchObject({
      'flag-3': { character: '\uE240' },
      'flag-8': { character: '\uE242' },
    });
  });

  it('dots every notehead on a dotted stem', () => {
    const glyphIds = Object.keys(getGlyphsById(createBar('2/4', { hihat: 'x..x', kick: 'x' })));
    expect(glyphIds.filter((id) => id.startsWith('dot'))).toEqual(['dot-hihat-1', 'dot-kick-1']);
  });

  it('keeps the symbols of any bar apart', () => {
    assertForAnyBar((bar) => {
      const { stepCenters } = layOutStaff(bar, STAFF_WIDTH);
      const centers = transcribeBar(bar).map((event) => stepCenters[event.startStep]);
      const distances = centers.slice(1).map((center, index) => center - centers[index]);
      expect(Math.min(...distances)).toBeGreaterThan(1.5 * NOTEHEAD_WIDTH);
    });
  });

  it('keeps the stems and beams of any bar inside the drawing', () => {
    assertForAnyBar((bar) => {
      const { rectangles, scale } = layOutStaff(bar, STAFF_WIDTH);
      const clippedRectangles = rectangles.filter(
        ({ x, y, width }) => y < STAFF_BOUNDS.top || Math.round((x + width) * scale) > STAFF_WIDTH,
      );
      expect(clippedRectangles).toEqual([]);
    });
  });
});
