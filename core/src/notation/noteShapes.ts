import { getSecondaryBeams } from './beams';
import {
  AUGMENTATION_DOT,
  FLAGS,
  NOTEHEAD_WIDTH,
  NOTEHEADS,
  RESTS,
  THICKNESSES,
  type Glyph,
  type Rectangle,
  type Shapes,
} from './engraving';
import { isRest, type RhythmEvent } from './transcribe';

/** Returns the left edge of the noteheads on a step. */
type GetStepX = (stepIndex: number) => number;

const STEM_LENGTH = 3.5;
const STEM_OFFSET = NOTEHEAD_WIDTH - THICKNESSES.stem;
/** Added to a stem so that its flag clears the dot. */
const DOTTED_FLAG_CLEARANCE = 0.5;
/** Keeps a beam clear of the rests under it. */
const LOWEST_BEAM_Y = -1;
const SECONDARY_BEAM_OFFSET = 0.75;
const PARTIAL_BEAM_LENGTH = 1.1;
const DOT_OFFSET = NOTEHEAD_WIDTH + 0.35;
const REST_DOT_Y = 1.5;

function getStemTop(notes: readonly RhythmEvent[]): number {
  const noteheadYs = notes.flatMap((note) => note.voices.map((voice) => NOTEHEADS[voice].y));
  return Math.min(...noteheadYs) - STEM_LENGTH;
}

function createStem(note: RhythmEvent, x: number, top: number): Rectangle {
  const bottom = Math.max(...note.voices.map((voice) => NOTEHEADS[voice].stemY));
  return { x, y: top, width: THICKNESSES.stem, height: bottom - top };
}

/** The beam covers every stem whose left edge is in `stemXs`. */
function createBeam(stemXs: readonly number[], y: number): Rectangle {
  const x = Math.min(...stemXs);
  return { x, y, width: Math.max(...stemXs) - x + THICKNESSES.stem, height: THICKNESSES.beam };
}

/** The noteheads or the rest of an event, with their dots. */
export function layOutSymbols(event: RhythmEvent, getStepX: GetStepX): Glyph[] {
  const x = getStepX(event.startStep);
  const symbols = isRest(event)
    ? [{ name: 'rest', ...RESTS[event.value], dotY: REST_DOT_Y }]
    : event.voices.map((voice) => ({ name: voice, ...NOTEHEADS[voice], dotY: NOTEHEADS[voice].y }));
  return symbols.flatMap(({ name, character, y, dotY }) => {
    const symbol = { id: `${name}-${event.startStep + 1}`, character, x, y };
    const dot = { id: `dot-${symbol.id}`, character: AUGMENTATION_DOT, x: x + DOT_OFFSET, y: dotY };
    return event.isDotted ? [symbol, dot] : [symbol];
  });
}

/** The stem of a note that is under no beam, with its flag. */
export function layOutSingleStem(note: RhythmEvent, getStepX: GetStepX): Shapes {
  const flag = FLAGS[note.value];
  const x = getStepX(note.startStep) + STEM_OFFSET;
  const top = getStemTop([note]) - (flag && note.isDotted ? DOTTED_FLAG_CLEARANCE : 0);
  return {
    glyphs: flag ? [{ id: `flag-${note.startStep + 1}`, character: flag, x, y: top }] : [],
    rectangles: [createStem(note, x, top)],
  };
}

/** The stems and flat beams of one beam group. */
export function layOutBeamGroup(notes: readonly RhythmEvent[], getStepX: GetStepX): Rectangle[] {
  const getStemX = (stepIndex: number): number => getStepX(stepIndex) + STEM_OFFSET;
  const top = Math.min(getStemTop(notes), LOWEST_BEAM_Y);
  const stems = notes.map((note) => createStem(note, getStemX(note.startStep), top));
  const stemXs = stems.map((stem) => stem.x);
  const secondaryBeams = getSecondaryBeams(notes).map(({ startStep, extent }) => {
    const startX = getStemX(startStep);
    const endXs = {
      full: getStemX(startStep + 1),
      left: startX - PARTIAL_BEAM_LENGTH,
      right: startX + PARTIAL_BEAM_LENGTH,
    };
    return createBeam([startX, endXs[extent]], top + SECONDARY_BEAM_OFFSET);
  });
  return [...stems, createBeam(stemXs, top), ...secondaryBeams];
}
