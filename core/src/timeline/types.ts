import type { Signature } from '../rhythm/signature';
import type { TempoUnit } from '../rhythm/tempo';

/** Where playback is at one instant. */
export interface Position {
  /** Index of the counted beat: a quarter in x/4, an eighth in x/8. */
  beatIndex: number;
  /** Index of the pattern step, with swing applied. */
  stepIndex: number;
  isCountIn: boolean;
  sectionIndex: number | null;
}

export interface SectionStatus {
  /** Index into `song.sections`. */
  index: number;
  /** From 1 to `barCount`. It wraps in a vamp and in a last section that runs on. */
  barNumber: number;
  barCount: number;
  /** True while the section repeats and no exit has been requested. */
  isVamping: boolean;
  /** True when the section ends at the next bar line. */
  isLastBar: boolean;
}

/** The bar that is being heard. */
export interface BarStatus {
  /** From 1. Count-in bars are numbered apart from the song's bars. */
  barNumber: number;
  isCountIn: boolean;
  /** The tempo in force, after sections and the speed trainer. */
  bpm: number;
  tempoUnit: TempoUnit;
  signature: Signature;
  /** `null` during the count-in and in a song without sections. */
  section: SectionStatus | null;
  /** Whole seconds left on the practice timer. */
  timerRemainingSeconds: number | null;
}
