import {
  containsStep,
  getStepGroups,
  getWrittenBeats,
  type GroupedMeter,
  type StepRange,
} from '../rhythm/stepGroups';
import { isRest, type RhythmEvent } from './transcribe';

/** The part of the second beam that starts at the sixteenth on `startStep`. */
interface SecondaryBeam {
  startStep: number;
  /** `full` reaches the sixteenth on the next step; `left` and `right` are partial beams. */
  extent: 'full' | 'left' | 'right';
}

function selectWithin<Item extends StepRange>(items: readonly Item[], range: StepRange): Item[] {
  return items.filter((item) => containsStep(range, item.startStep));
}

function isBeamable(event: RhythmEvent): boolean {
  return !isRest(event) && (event.value === 'eighth' || event.value === 'sixteenth');
}

function isPlainEighthNote(event: RhythmEvent): boolean {
  return !isRest(event) && event.value === 'eighth' && !event.isDotted;
}

/**
 * Returns the notes under each primary beam. A beam spans one written beat, or a whole group of
 * quarters in 5/4 when that group holds nothing but eighth notes.
 */
export function getBeamGroups(
  events: readonly RhythmEvent[],
  meter: GroupedMeter,
): RhythmEvent[][] {
  const beats = getWrittenBeats(meter);
  return getStepGroups(meter)
    .flatMap((group) =>
      selectWithin(events, group).every(isPlainEighthNote) ? [group] : selectWithin(beats, group),
    )
    .map((range) => selectWithin(events, range).filter(isBeamable))
    .filter((notes) => notes.length > 1);
}

export function getSecondaryBeams(notes: readonly RhythmEvent[]): SecondaryBeam[] {
  const sixteenthSteps = notes
    .filter((note) => note.value === 'sixteenth')
    .map((note) => note.startStep);
  return sixteenthSteps.flatMap((startStep): SecondaryBeam[] => {
    if (sixteenthSteps.includes(startStep + 1)) return [{ startStep, extent: 'full' }];
    if (sixteenthSteps.includes(startStep - 1)) return [];
    // A partial beam points to the other half of its eighth, and never out of the group.
    const pointsRight = startStep % 2 === 0 || startStep === notes[0]?.startStep;
    return [{ startStep, extent: pointsRight ? 'right' : 'left' }];
  });
}
