export const SIGNATURES = ['2/4', '3/4', '4/4', '5/4', '6/8', '7/8'] as const;
export type Signature = (typeof SIGNATURES)[number];

export const SUBDIVISIONS = [1, 2, 3, 4] as const;
/** Clicks per counted beat. */
export type Subdivision = (typeof SUBDIVISIONS)[number];

/** Beats per group; the values add up to the signature's beat count. */
export type Grouping = readonly number[];

export interface Meter {
  /** Counted beats per bar: quarters in x/4, eighths in x/8. */
  beatCount: number;
  denominator: 4 | 8;
  /** Sixteenth-note grid steps per counted beat. */
  stepsPerBeat: number;
  maxSubdivision: Subdivision;
  /** Groupings that a song can select. In x/8, the staff beams by the first when none is set. */
  groupings: readonly Grouping[];
}

const QUARTER_METER = { denominator: 4, stepsPerBeat: 4, maxSubdivision: 4 } as const;
const EIGHTH_METER = { denominator: 8, stepsPerBeat: 2, maxSubdivision: 2 } as const;

// prettier-ignore
export const METERS: Record<Signature, Meter> = {
  '2/4': { ...QUARTER_METER, beatCount: 2, groupings: [] },
  '3/4': { ...QUARTER_METER, beatCount: 3, groupings: [] },
  '4/4': { ...QUARTER_METER, beatCount: 4, groupings: [] },
  '5/4': { ...QUARTER_METER, beatCount: 5, groupings: [[3, 2], [2, 3]] },
  '6/8': { ...EIGHTH_METER, beatCount: 6, groupings: [[3, 3]] },
  '7/8': { ...EIGHTH_METER, beatCount: 7, groupings: [[2, 2, 3], [2, 3, 2], [3, 2, 2]] },
};

export function getStepsPerBar(signature: Signature): number {
  const { beatCount, stepsPerBeat } = METERS[signature];
  return beatCount * stepsPerBeat;
}
