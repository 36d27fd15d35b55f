// Every `...Time` value is in seconds on the audio clock. A pulse is the note value that the tempo
// counts: a counted beat, or three of them when the unit is the dotted quarter.
import type { PracticeOptions } from '../rhythm/practice';
import type { Signature } from '../rhythm/signature';
import type { Swing } from '../rhythm/swing';
import type { TempoUnit } from '../rhythm/tempo';
import type { SongContent } from '../setlist/song';

export interface PlaybackRequest {
  song: SongContent;
  practice: PracticeOptions;
}

/** The state of playback at the start of one bar. Everything after that bar follows from it. */
export interface Cursor extends PlaybackRequest {
  /** Increments at each segue. */
  songIndex: number;
  /** 0 is the song's first bar; count-in bars are negative. */
  barIndex: number;
  /** Pulses since Play. Its parity is the side of the pendulum. */
  pulseIndex: number;
  sectionIndex: number;
  sectionStartBarIndex: number;
  speedTrainerStartBarIndex: number;
  gapTrainerStartBarIndex: number;
  /** `null` until the count-in has ended. */
  timerStartTime: number | null;
  /** The first bar after the current vamp, once an exit has been requested. */
  vampExitBarIndex: number | null;
  /** `request` starts instead of the bar at `barIndex`. */
  segue: { request: PlaybackRequest; barIndex: number } | null;
}

/** The part of a segment that visuals need. It is plain data, so a worklet can read it. */
export interface SegmentTiming {
  /** The downbeat of the first bar. It precedes `startTime` after an edit within a bar. */
  originTime: number;
  startTime: number;
  /** `Infinity` for an endless segment. */
  endTime: number;
  barSeconds: number;
  beatsPerBar: number;
  pulsesPerBar: number;
  stepsPerBar: number;
  swing: Swing;
  firstPulseIndex: number;
  isCountIn: boolean;
  isFlashHidden: boolean;
  sectionIndex: number | null;
}

/** Consecutive bars that sound and look the same. */
export interface Segment {
  /** The cursor of the first bar. */
  cursor: Cursor;
  /** The song with its section and the speed trainer applied. */
  content: SongContent;
  hasClick: boolean;
  hasDrums: boolean;
  timing: SegmentTiming;
}

/** Immutable. A trainer can make it infinite, so `extendTimeline` compiles it on demand. */
export interface Timeline {
  /** Contiguous and in time order. */
  segments: readonly Segment[];
  /** True when playback stops at the end of the last segment. */
  isComplete: boolean;
}

/** Where playback is at one instant. */
export interface Position {
  /** Index of the counted beat: a quarter in x/4, an eighth in x/8. */
  beatIndex: number;
  /** Index of the pattern step, with swing applied. */
  stepIndex: number;
  /** Pulses since Play. */
  pulseIndex: number;
  /** The elapsed fraction of that pulse; negative while it is within the look-ahead. */
  pulsePhase: number;
  pulseSeconds: number;
  /** True during the first pulse of a bar. */
  isDownbeat: boolean;
  isCountIn: boolean;
  isFlashHidden: boolean;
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
