interface Component {
  frequencyHz: number;
  amplitude: number;
  /** The time in which the amplitude falls by a factor of e. */
  decaySeconds: number;
}

interface Tone extends Component {
  /** The frequency starts at this multiple of `frequencyHz` and settles exponentially. */
  startPitchRatio?: number;
}

/** A percussive sound: decaying sines, plus white noise high-passed at `frequencyHz`. */
export interface Patch {
  durationSeconds: number;
  tones: readonly Tone[];
  noise?: Component;
  /** Gain into a tanh saturator. Higher values add harmonics and loudness at the same peak. */
  drive: number;
}

export interface Dynamics {
  peak: number;
  pitchRatio: number;
}

const PITCH_SETTLE_SECONDS = 0.018;
/** The last part of a sound fades linearly, so that it ends on zero. */
const FADE_FRACTION = 0.25;
// The Park-Miller generator: the same noise on every platform and in every run.
const NOISE_MULTIPLIER = 16807;
const NOISE_MODULUS = 2147483647;
const NOISE_SEED = 20011;

function getDecayPerFrame(decaySeconds: number, sampleRate: number): number {
  return Math.exp(-1 / (decaySeconds * sampleRate));
}

function addTone(samples: Float32Array, tone: Tone, pitchRatio: number, sampleRate: number): void {
  const radiansPerFrame = (2 * Math.PI * tone.frequencyHz * pitchRatio) / sampleRate;
  const amplitudeDecay = getDecayPerFrame(tone.decaySeconds, sampleRate);
  const pitchDecay = getDecayPerFrame(PITCH_SETTLE_SECONDS, sampleRate);
  let { amplitude } = tone;
  let pitchOffset = (tone.startPitchRatio ?? 1) - 1;
  let radians = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    radians += radiansPerFrame * (1 + pitchOffset);
    samples[frame]! += amplitude * Math.sin(radians);
    amplitude *= amplitudeDecay;
    pitchOffset *= pitchDecay;
  }
}

function addNoise(samples: Float32Array, noise: Component, sampleRate: number): void {
  const amplitudeDecay = getDecayPerFrame(noise.decaySeconds, sampleRate);
  const smoothing = 1 - Math.exp((-2 * Math.PI * noise.frequencyHz) / sampleRate);
  let { amplitude } = noise;
  let randomState = NOISE_SEED;
  let firstLowPass = 0;
  let secondLowPass = 0;
  let previousHighPass = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    randomState = (randomState * NOISE_MULTIPLIER) % NOISE_MODULUS;
    const whiteNoise = (2 * randomState) / NOISE_MODULUS - 1;
    firstLowPass += smoothing * (whiteNoise - firstLowPass);
    secondLowPass += smoothing * (whiteNoise - firstLowPass - secondLowPass);
    const highPass = whiteNoise - firstLowPass - secondLowPass;
    // The sum removes the top octave, whose level would vary with a loop's interpolation.
    samples[frame]! += amplitude * (highPass + previousHighPass);
    previousHighPass = highPass;
    amplitude *= amplitudeDecay;
  }
}

export function getPeak(samples: Float32Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** Returns mono samples whose magnitude is at most `dynamics.peak`. */
export function synthesizePatch(
  patch: Patch,
  dynamics: Dynamics,
  sampleRate: number,
): Float32Array {
  const samples = new Float32Array(Math.round(patch.durationSeconds * sampleRate));
  for (const tone of patch.tones) addTone(samples, tone, dynamics.pitchRatio, sampleRate);
  if (patch.noise) addNoise(samples, patch.noise, sampleRate);

  const inputGain = patch.drive / getPeak(samples);
  const outputGain = dynamics.peak / Math.tanh(patch.drive);
  const fadeFrames = samples.length * FADE_FRACTION;
  return samples.map((sample, frame) => {
    const fadeGain = Math.min(1, (samples.length - 1 - frame) / fadeFrames);
    return Math.tanh(sample * inputGain) * outputGain * fadeGain;
  });
}
