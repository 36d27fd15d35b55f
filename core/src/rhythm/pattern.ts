import { getStepsPerBar, type Signature } from './signature';

/** Top to bottom, as on the grid and the staff. */
export const DRUM_VOICES = ['hihat', 'snare', 'kick'] as const;
export type DrumVoice = (typeof DRUM_VOICES)[number];

/** One bar on a sixteenth-note grid. Each voice has `stepsPerBar` entries. */
export interface Pattern extends Record<DrumVoice, boolean[]> {
  stepsPerBar: number;
}

/** Truncates each voice, or pads it with empty steps, to one bar of `signature`. */
export function resizePattern(pattern: Partial<Pattern>, signature: Signature): Pattern {
  const stepsPerBar = getStepsPerBar(signature);
  const resizeVoice = (steps: boolean[] = []): boolean[] =>
    steps.length === stepsPerBar
      ? steps
      : Array.from({ length: stepsPerBar }, (_, stepIndex) => steps[stepIndex] ?? false);
  return {
    stepsPerBar,
    kick: resizeVoice(pattern.kick),
    snare: resizeVoice(pattern.snare),
    hihat: resizeVoice(pattern.hihat),
  };
}

export function createEmptyPattern(signature: Signature): Pattern {
  return resizePattern({}, signature);
}

export function hasHits(pattern: Pattern): boolean {
  return DRUM_VOICES.some((voice) => pattern[voice].includes(true));
}

export function toggleStep(pattern: Pattern, voice: DrumVoice, stepIndex: number): Pattern {
  const steps = pattern[voice].map((isHit, index) => (index === stepIndex ? !isHit : isHit));
  return { ...pattern, [voice]: steps };
}

export function getVoicesAt(pattern: Pattern, stepIndex: number): DrumVoice[] {
  return DRUM_VOICES.filter((voice) => pattern[voice][stepIndex]);
}
