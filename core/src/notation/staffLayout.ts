import { clampToRange } from '../clamp';
import { METERS, type Signature } from '../rhythm/signature';
import { getStepGroups, listSteps } from '../rhythm/stepGroups';
import { getBeamGroups } from './beams';
import {
  getTimeSignatureDigit,
  NOTEHEAD_WIDTH,
  PERCUSSION_CLEF,
  STAFF_HEIGHT,
  THICKNESSES,
  type Glyph,
  type Rectangle,
  type Shapes,
} from './engraving';
import { layOutBeamGroup, layOutSingleStem, layOutSymbols } from './noteShapes';
import { isRest, transcribeBar, type DrumBar, type RhythmEvent } from './transcribe';

/** Coordinates are in staff spaces, with y = 0 on the top line. */
export interface StaffLayout extends Shapes {
  /** The size of one staff space, in the unit of the width passed to `layOutStaff`. */
  scale: number;
  /** Staff lines, the bar line and group dividers, drawn behind the notes. */
  guideLines: Rectangle[];
  /** The centre of each grid step, for a playhead. */
  stepCenters: number[];
}

/** Every shape lies between these y coordinates. */
export const STAFF_BOUNDS = { top: -5, bottom: 5 } as const;

const CLEF_X = 0.8;
const TIME_SIGNATURE_X = 3.1;
const FIRST_NOTE_X = 6.3;
const END_PADDING = 0.6;
/** Bars of ordinary density share one staff size; only denser ones are drawn smaller. */
const MIN_STAFF_WIDTH = 34;
const MAX_SCALE = 15;
const SIXTEENTH_WIDTH = 1.9;
/** Leaves room for a flag or a rest, which are wider than a beamed sixteenth. */
const MIN_UNBEAMED_WIDTH = 2.6;
const DIVIDER = { offset: 0.5, dashYs: [0.25, 1.25, 2.25, 3.25], dashLength: 0.5 } as const;

interface SpacedEvent extends RhythmEvent {
  width: number;
}

/** Engravers widen a note's space by the square root of its duration. */
function addWidth(event: RhythmEvent, isBeamed: boolean): SpacedEvent {
  const width = SIXTEENTH_WIDTH * Math.sqrt(event.stepCount);
  return { ...event, width: isBeamed ? width : Math.max(width, MIN_UNBEAMED_WIDTH) };
}

function sumWidthsBefore(events: readonly SpacedEvent[], stepIndex: number): number {
  return events.reduce((sum, { startStep, stepCount, width }) => {
    const elapsedSteps = clampToRange(stepIndex - startStep, { min: 0, max: stepCount });
    return sum + (width * elapsedSteps) / stepCount;
  }, 0);
}

function layOutHeader(signature: Signature): Glyph[] {
  const { beatCount, denominator } = METERS[signature];
  return [
    { id: 'clef', character: PERCUSSION_CLEF, x: CLEF_X, y: 2 },
    { id: 'numerator', character: getTimeSignatureDigit(beatCount), x: TIME_SIGNATURE_X, y: 1 },
    { id: 'denominator', character: getTimeSignatureDigit(denominator), x: TIME_SIGNATURE_X, y: 3 },
  ];
}

function layOutStaffLines(width: number): Rectangle[] {
  const height = THICKNESSES.staffLine;
  return [0, 1, 2, 3, 4].map((y) => ({ x: 0, y: y - height / 2, width, height }));
}

function layOutBarLine(staffWidth: number): Rectangle {
  const { barLine, staffLine } = THICKNESSES;
  const height = STAFF_HEIGHT + staffLine;
  return { x: staffWidth - barLine, y: -staffLine / 2, width: barLine, height };
}

/** A dashed bar line before the notes at `noteX`. */
function layOutDivider(noteX: number): Rectangle[] {
  const x = noteX - DIVIDER.offset;
  const width = THICKNESSES.barLine;
  return DIVIDER.dashYs.map((y) => ({ x, y, width, height: DIVIDER.dashLength }));
}

/** Quarters have no beams to show a grouping, so x/4 marks it with dividers. */
function getDividerSteps(bar: DrumBar): number[] {
  if (METERS[bar.signature].denominator === 8 || bar.grouping.length === 0) return [];
  const [, ...laterGroups] = getStepGroups(bar);
  return laterGroups.map((group) => group.startStep);
}

/** Engraves one bar, justified to `availableWidth`. */
export function layOutStaff(bar: DrumBar, availableWidth: number): StaffLayout {
  const events = transcribeBar(bar);
  const beamGroups = getBeamGroups(events, bar);
  const beamedNotes = new Set(beamGroups.flat());
  const spacedEvents = events.map((event) => addWidth(event, beamedNotes.has(event)));

  const stepCount = bar.pattern.stepsPerBar;
  const minNotesWidth = sumWidthsBefore(spacedEvents, stepCount);
  const minStaffWidth = Math.max(FIRST_NOTE_X + minNotesWidth + END_PADDING, MIN_STAFF_WIDTH);
  const staffWidth = Math.max(minStaffWidth, availableWidth / MAX_SCALE);
  const stretch = (staffWidth - FIRST_NOTE_X - END_PADDING) / minNotesWidth;
  const getStepX = (stepIndex: number): number =>
    FIRST_NOTE_X + stretch * sumWidthsBefore(spacedEvents, stepIndex);
  const getCenterX = (): number => (FIRST_NOTE_X + staffWidth) / 2 - NOTEHEAD_WIDTH;

  const symbols = events.flatMap((event) =>
    layOutSymbols(event, event.value === 'whole' ? getCenterX : getStepX),
  );
  const singleStems = events
    .filter((event) => !isRest(event) && !beamedNotes.has(event))
    .map((note) => layOutSingleStem(note, getStepX));

  return {
    scale: availableWidth / staffWidth,
    guideLines: [
      ...layOutStaffLines(staffWidth),
      layOutBarLine(staffWidth),
      ...getDividerSteps(bar).flatMap((stepIndex) => layOutDivider(getStepX(stepIndex))),
    ],
    glyphs: [
      ...layOutHeader(bar.signature),
      ...symbols,
      ...singleStems.flatMap((stem) => stem.glyphs),
    ],
    rectangles: [
      ...singleStems.flatMap((stem) => stem.rectangles),
      ...beamGroups.flatMap((notes) => layOutBeamGroup(notes, getStepX)),
    ],
    stepCenters: listSteps({ startStep: 0, stepCount }).map(
      (stepIndex) => getStepX(stepIndex) + NOTEHEAD_WIDTH / 2,
    ),
  };
}
