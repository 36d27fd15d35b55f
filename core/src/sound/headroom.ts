import type { Hit } from './types';

/** Kick and snare tails are loud enough to add up when hits are closer than this. */
const MIN_LOUD_HIT_INTERVAL_SECONDS = 0.1;

function countLoudVoices({ sound }: Hit): number {
  return sound.layer === 'drums' ? sound.voices.filter((voice) => voice !== 'hihat').length : 0;
}

/**
 * In a bar with a fast roll, softens the hits where kick and snare coincide. Only those could
 * exceed full scale, so every other pattern keeps its level.
 */
export function softenDenseHits(hits: readonly Hit[], barSeconds: number): readonly Hit[] {
  const phases = hits.filter((hit) => countLoudVoices(hit) > 0).map(({ phase }) => phase);
  const hasFastRoll = phases.some((phase, index) => {
    const nextPhase = phases[index + 1] ?? phases[0]! + 1;
    return (nextPhase - phase) * barSeconds < MIN_LOUD_HIT_INTERVAL_SECONDS;
  });
  if (!hasFastRoll) return hits;
  return hits.map((hit) =>
    countLoudVoices(hit) > 1 ? { ...hit, sound: { ...hit.sound, isSoft: true } } : hit,
  );
}
