const NOISE_FLOOR = 0.001;
/** Longer than half a cycle of the kick, whose zero crossings are not silence. */
const MIN_SILENCE_SECONDS = 0.01;

/**
 * Returns `{ time, peak, durationSeconds }` for each sound in `samples` that follows silence.
 * Overlapping sounds count as one.
 */
export function findOnsets(samples, sampleRate) {
  const onsets = [];
  let lastSoundFrame = -Infinity;
  for (let frame = 0; frame < samples.length; frame++) {
    const magnitude = Math.abs(samples[frame]);
    if (magnitude < NOISE_FLOOR) continue;
    const time = frame / sampleRate;
    if (frame - lastSoundFrame > MIN_SILENCE_SECONDS * sampleRate) onsets.push({ time, peak: 0 });
    const onset = onsets.at(-1);
    onset.peak = Math.max(onset.peak, magnitude);
    onset.durationSeconds = time - onset.time;
    lastSoundFrame = frame;
  }
  return onsets;
}

export function getRelativeTimes(onsets, originTime = onsets[0].time) {
  return onsets.map(({ time }) => time - originTime);
}

export function getIntervals(onsets) {
  return onsets.slice(1).map(({ time }, index) => time - onsets[index].time);
}

export function createGridTimes(count, intervalSeconds, startTime = 0) {
  return Array.from({ length: count }, (_, index) => startTime + index * intervalSeconds);
}

/** Lists each time that is missing, unexpected or more than 0.1 ms from its expected value. */
export function findTimingErrors(actualTimes, expectedTimes) {
  const length = Math.max(actualTimes.length, expectedTimes.length);
  return Array.from({ length }, (_, index) => ({
    index,
    actual: actualTimes[index],
    expected: expectedTimes[index],
  })).filter(({ actual, expected }) => !(Math.abs(actual - expected) <= 0.0001));
}

/** For a recording at full click volume without drums. */
export function getDownbeatIndexes(onsets) {
  return onsets.flatMap(({ peak }, index) => (peak > 0.44 ? [index] : []));
}

/** The count-in sound is longer than the default click. */
export function isCountInSound({ durationSeconds }) {
  return durationSeconds > 0.04;
}
