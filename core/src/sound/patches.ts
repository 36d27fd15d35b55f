import type { DrumVoice } from '../rhythm/pattern';
import type { Dynamics, Patch } from './synthesis';
import type { ClickLevel, ClickTimbre } from './types';

const WOOD: Patch = {
  durationSeconds: 0.032,
  tones: [
    { frequencyHz: 1180, amplitude: 1, decaySeconds: 0.008 },
    { frequencyHz: 1870, amplitude: 0.5, decaySeconds: 0.005 },
    { frequencyHz: 3240, amplitude: 0.35, decaySeconds: 0.003 },
  ],
  noise: { frequencyHz: 2000, amplitude: 0.3, decaySeconds: 0.001 },
  drive: 2,
};

const BEEP: Patch = {
  durationSeconds: 0.036,
  tones: [{ frequencyHz: 880, amplitude: 1, decaySeconds: 0.06 }],
  drive: 2,
};

const COWBELL: Patch = {
  durationSeconds: 0.12,
  tones: [
    { frequencyHz: 562, amplitude: 0.25, decaySeconds: 0.04 },
    { frequencyHz: 845, amplitude: 0.25, decaySeconds: 0.035 },
    { frequencyHz: 562, amplitude: 1, decaySeconds: 0.011 },
    { frequencyHz: 1686, amplitude: 0.7, decaySeconds: 0.014 },
    { frequencyHz: 2535, amplitude: 0.7, decaySeconds: 0.012 },
    { frequencyHz: 3790, amplitude: 0.4, decaySeconds: 0.008 },
  ],
  drive: 1.6,
};

const RIM: Patch = {
  durationSeconds: 0.03,
  tones: [
    { frequencyHz: 440, amplitude: 0.55, decaySeconds: 0.004 },
    { frequencyHz: 1720, amplitude: 0.6, decaySeconds: 0.003 },
  ],
  noise: { frequencyHz: 1800, amplitude: 1.2, decaySeconds: 0.006 },
  drive: 3.5,
};

const CLAVE: Patch = {
  durationSeconds: 0.038,
  tones: [{ frequencyHz: 2450, amplitude: 1, decaySeconds: 0.011 }],
  drive: 1.2,
};

/** A rising chirp, unlike any of the five clicks. */
const COUNT_IN: Patch = {
  durationSeconds: 0.05,
  tones: [{ frequencyHz: 2000, amplitude: 1, decaySeconds: 0.08, startPitchRatio: 0.5 }],
  drive: 1,
};

export const CLICK_PATCHES: Record<ClickTimbre, Patch> = {
  1: WOOD,
  2: BEEP,
  3: COWBELL,
  4: RIM,
  5: CLAVE,
  countIn: COUNT_IN,
};

export const DRUM_PATCHES: Record<DrumVoice, Patch> = {
  // A phone speaker cannot reproduce the fundamental, so the shell and beater carry the kick there.
  kick: {
    durationSeconds: 0.18,
    tones: [
      { frequencyHz: 54, amplitude: 1, decaySeconds: 0.045, startPitchRatio: 4 },
      { frequencyHz: 360, amplitude: 1, decaySeconds: 0.02, startPitchRatio: 1.9 },
      { frequencyHz: 1400, amplitude: 0.7, decaySeconds: 0.005 },
    ],
    noise: { frequencyHz: 1500, amplitude: 0.25, decaySeconds: 0.004 },
    drive: 2,
  },
  snare: {
    durationSeconds: 0.18,
    tones: [
      { frequencyHz: 188, amplitude: 0.9, decaySeconds: 0.026, startPitchRatio: 1.4 },
      { frequencyHz: 335, amplitude: 0.5, decaySeconds: 0.018, startPitchRatio: 1.2 },
    ],
    noise: { frequencyHz: 700, amplitude: 0.8, decaySeconds: 0.04 },
    drive: 2,
  },
  hihat: {
    durationSeconds: 0.07,
    tones: [
      { frequencyHz: 5870, amplitude: 0.1, decaySeconds: 0.016 },
      { frequencyHz: 7330, amplitude: 0.12, decaySeconds: 0.02 },
      { frequencyHz: 8910, amplitude: 0.1, decaySeconds: 0.018 },
    ],
    noise: { frequencyHz: 5500, amplitude: 2, decaySeconds: 0.016 },
    drive: 1.8,
  },
};

// The peaks share full scale: the densest pattern under the loudest click must stay below 1.
export const CLICK_DYNAMICS: Record<ClickLevel, Dynamics> = {
  downbeat: { peak: 0.48, pitchRatio: 1.335 },
  accent: { peak: 0.42, pitchRatio: 1.19 },
  beat: { peak: 0.32, pitchRatio: 1 },
  subdivision: { peak: 0.17, pitchRatio: 0.89 },
};

export const DRUM_PEAKS: Record<DrumVoice, number> = { kick: 0.22, snare: 0.18, hihat: 0.075 };
export const SOFT_HIT_GAIN = 0.6;
