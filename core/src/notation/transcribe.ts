import { getVoicesAt, hasHits, type DrumVoice, type Pattern } from '../rhythm/pattern';
import type { Signature } from '../rhythm/signature';
import {
  getWrittenBeats,
  listSteps,
  type GroupedMeter,
  type StepRange,
} from '../rhythm/stepGroups';

export type NoteValue = 'whole' | 'half' | 'quarter' | 'eighth' | 'sixteenth';

interface Duration {
  stepCount: number;
  value: NoteValue;
  isDotted: boolean;
}

/** A note, or a rest when `voices` is empty. `voices` is ordered from top to bottom. */
export interface RhythmEvent extends Duration {
  startStep: number;
  voices: DrumVoice[];
}

export interface DrumBar extends GroupedMeter {
  pattern: Pattern;
}

const SIXTEENTH: Duration = { stepCount: 1, value: 'sixteenth', isDotted: false };
const QUARTER: Duration = { stepCount: 4, value: 'quarter', isDotted: false };
const HALF: Duration = { stepCount: 8, value: 'half', isDotted: false };

/** The durations that fit in one written beat, longest first. */
const BEAT_DURATIONS: readonly Duration[] = [
  { stepCount: 6, value: 'quarter', isDotted: true },
  QUARTER,
  { stepCount: 3, value: 'eighth', isDotted: true },
  { stepCount: 2, value: 'eighth', isDotted: false },
  SIXTEENTH,
];

/** A half rest is written only where it hides no strong beat. */
const HALF_REST_START_STEPS: Partial<Record<Signature, readonly number[]>> = { '4/4': [0, 8] };

export function isRest(event: RhythmEvent): boolean {
  return event.voices.length === 0;
}

function findLongestDuration(startStep: number, maxStepCount: number): Duration {
  // A quarter that starts between two eighths would hide both of them.
  const isOnEighth = startStep % 2 === 0;
  const duration = BEAT_DURATIONS.find(
    ({ stepCount, value }) => stepCount <= maxStepCount && (isOnEighth || value !== 'quarter'),
  );
  return duration ?? SIXTEENTH;
}

/** Drums do not sustain, so a length that no single note has is completed by rests, not ties. */
function fillSteps(startStep: number, endStep: number, voices: DrumVoice[]): RhythmEvent[] {
  if (startStep === endStep) return [];
  const duration = findLongestDuration(startStep, endStep - startStep);
  return [
    { ...duration, startStep, voices },
    ...fillSteps(startStep + duration.stepCount, endStep, []),
  ];
}

function transcribeBeat(pattern: Pattern, beat: StepRange): RhythmEvent[] {
  const startSteps = listSteps(beat).filter(
    (stepIndex) => stepIndex === beat.startStep || getVoicesAt(pattern, stepIndex).length > 0,
  );
  return startSteps.flatMap((startStep, index) => {
    const endStep = startSteps[index + 1] ?? beat.startStep + beat.stepCount;
    return fillSteps(startStep, endStep, getVoicesAt(pattern, startStep));
  });
}

function isQuarterRest(event: RhythmEvent): boolean {
  return isRest(event) && event.stepCount === QUARTER.stepCount;
}

function mergeQuarterRests(events: readonly RhythmEvent[], signature: Signature): RhythmEvent[] {
  const startSteps = HALF_REST_START_STEPS[signature] ?? [];
  const mergedEvents: RhythmEvent[] = [];
  for (const event of events) {
    const previous = mergedEvents.at(-1);
    const completesHalfRest =
      previous && startSteps.includes(previous.startStep) && [previous, event].every(isQuarterRest);
    if (completesHalfRest) mergedEvents[mergedEvents.length - 1] = { ...previous, ...HALF };
    else mergedEvents.push(event);
  }
  return mergedEvents;
}

/** Writes a bar as notes and rests. A hit lasts until the next hit or the end of its beat. */
export function transcribeBar(bar: DrumBar): RhythmEvent[] {
  const { pattern, signature } = bar;
  if (!hasHits(pattern)) {
    const stepCount = pattern.stepsPerBar;
    return [{ startStep: 0, stepCount, value: 'whole', isDotted: false, voices: [] }];
  }
  const events = getWrittenBeats(bar).flatMap((beat) => transcribeBeat(pattern, beat));
  return mergeQuarterRests(events, signature);
}
