import { METERS, type Grouping, type Signature } from './signature';

export interface GroupedMeter {
  signature: Signature;
  /** Empty when the song has not selected one. */
  grouping: Grouping;
}

/** Consecutive steps of the sixteenth-note grid. */
export interface StepRange {
  startStep: number;
  stepCount: number;
}

function toStepRanges(beatCounts: Grouping, signature: Signature): StepRange[] {
  const ranges: StepRange[] = [];
  let startStep = 0;
  for (const beatCount of beatCounts) {
    const stepCount = beatCount * METERS[signature].stepsPerBeat;
    ranges.push({ startStep, stepCount });
    startStep += stepCount;
  }
  return ranges;
}

/** The beats that notation is written in: quarters in x/4, groups of eighths in x/8. */
export function getWrittenBeats({ signature, grouping }: GroupedMeter): StepRange[] {
  const { denominator, beatCount, groupings } = METERS[signature];
  if (denominator === 4) return toStepRanges(new Array<number>(beatCount).fill(1), signature);
  const [defaultGrouping = [beatCount]] = groupings;
  return toStepRanges(grouping.length > 0 ? grouping : defaultGrouping, signature);
}

/** The groups of the song's grouping, or its written beats when it has none. */
export function getStepGroups(meter: GroupedMeter): StepRange[] {
  return meter.grouping.length > 0
    ? toStepRanges(meter.grouping, meter.signature)
    : getWrittenBeats(meter);
}

export function containsStep({ startStep, stepCount }: StepRange, stepIndex: number): boolean {
  return stepIndex >= startStep && stepIndex < startStep + stepCount;
}

export function listSteps({ startStep, stepCount }: StepRange): number[] {
  return Array.from({ length: stepCount }, (_, offset) => startStep + offset);
}

const COUNT_SYLLABLES = { 4: ['e', '&', 'a'], 8: ['&'] } as const;

export interface StepCountName {
  /** The counted beat, from 1. */
  beatNumber: number;
  /** Empty for the step on the beat. */
  syllable: string;
}

/** How a drummer counts a step: "1 e & a" in x/4 and "1 &" in x/8. */
export function getCountName(signature: Signature, stepIndex: number): StepCountName {
  const { stepsPerBeat, denominator } = METERS[signature];
  return {
    beatNumber: Math.floor(stepIndex / stepsPerBeat) + 1,
    syllable: COUNT_SYLLABLES[denominator][(stepIndex % stepsPerBeat) - 1] ?? '',
  };
}
