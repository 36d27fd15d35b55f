import { mixClips } from './mix';
import { CLICK_DYNAMICS, CLICK_PATCHES, DRUM_PATCHES, DRUM_PEAKS, SOFT_HIT_GAIN } from './patches';
import { synthesizePatch } from './synthesis';
import type { Sound } from './types';

export interface SoundBank {
  sampleRate: number;
  getSamples(sound: Sound): Float32Array;
}

/** Synthesizes each sound on first use. Drum voices that coincide are mixed once, as one sound. */
export function createSoundBank(sampleRate: number): SoundBank {
  const samplesByKey = new Map<string, Float32Array>();

  function synthesizeSound(sound: Sound): Float32Array {
    if (sound.layer === 'click') {
      return synthesizePatch(CLICK_PATCHES[sound.timbre], CLICK_DYNAMICS[sound.level], sampleRate);
    }
    if (sound.isSoft) {
      const fullSamples = getSamples({ layer: 'drums', voices: sound.voices });
      return fullSamples.map((sample) => sample * SOFT_HIT_GAIN);
    }
    const [firstVoice] = sound.voices;
    if (firstVoice && sound.voices.length === 1) {
      const dynamics = { peak: DRUM_PEAKS[firstVoice], pitchRatio: 1 };
      return synthesizePatch(DRUM_PATCHES[firstVoice], dynamics, sampleRate);
    }
    const clips = sound.voices.map((voice) => ({
      startFrame: 0,
      samples: getSamples({ layer: 'drums', voices: [voice] }),
    }));
    return mixClips(clips, 0, Math.max(...clips.map(({ samples }) => samples.length)));
  }

  function getSamples(sound: Sound): Float32Array {
    const key = JSON.stringify(sound);
    const samples = samplesByKey.get(key) ?? synthesizeSound(sound);
    samplesByKey.set(key, samples);
    return samples;
  }

  return { sampleRate, getSamples };
}
