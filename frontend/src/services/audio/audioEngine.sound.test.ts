import { mixClips } from '@steady-set/core/sound/mix';
import { createSoundBank } from '@steady-set/core/sound/soundBank';
import { getPeak } from '@steady-set/core/sound/synthesis';
import { describe, expect, it } from 'vitest';

import { createGridTimes, findTimingErrors } from '../../../../core/test/onsets';
import { renderOffline } from '../../../test/audio/renderOffline';
import { createPattern, createRequest } from '../../../../core/test/requests';

const SAMPLE_RATE = 48000;
const EVERY_STEP = 'x'.repeat(16);
const FULL_PATTERN = createPattern({ kick: EVERY_STEP, snare: EVERY_STEP, hihat: EVERY_STEP });

describe('the mix', () => {
  it.each([1, 2, 3, 4, 5])(
    'does not clip with sound %i and every drum step',
    async (clickSound) => {
      const song = { clickSound, subdivision: 4, pattern: FULL_PATTERN, drumVolume: 1 };
      const jig = { ...song, signature: '6/8', tempoUnit: 'dottedQuarter' };
      const actions = Array.from({ length: 40 }, (_, index) => [
        index / 2,
        (engine) =>
          engine.update(
            createRequest({ ...jig, bpm: 105 + 5 * index, swing: index % 2 ? 50 : 75 }),
          ),
      ]);

      const { left } = await renderOffline(createRequest(song), { durationSeconds: 21, actions });

      expect(getPeak(left.samples)).toBeLessThan(1);
      expect(getPeak(left.samples)).toBeGreaterThan(0.6);
    },
  );

  it('is silent at volume 0', async () => {
    const request = createRequest({ pattern: FULL_PATTERN, clickVolume: 0, drumVolume: 0 });

    const { left } = await renderOffline(request, { durationSeconds: 1 });

    expect(getPeak(left.samples)).toBe(0);
  });

  it('keeps the beat while muted', async () => {
    const actions = [
      [0.7, (engine) => engine.setMuted(true)],
      [1.7, (engine) => engine.setMuted(false)],
    ];

    const { left } = await renderOffline(createRequest(), { durationSeconds: 3, actions });

    expect(findTimingErrors(left.times, [0, 0.5, 2, 2.5])).toEqual([]);
  });

  it.each([
    { routing: 'clickLeft', song: { drumVolume: 0 }, side: 'left', silentSide: 'right' },
    { routing: 'clickLeft', song: { clickVolume: 0 }, side: 'right', silentSide: 'left' },
    { routing: 'clickRight', song: { drumVolume: 0 }, side: 'right', silentSide: 'left' },
    { routing: 'clickRight', song: { clickVolume: 0 }, side: 'left', silentSide: 'right' },
  ])('with $routing and $song sounds only on the $side', async (testCase) => {
    const { routing, song, side, silentSide } = testCase;
    const request = createRequest({ pattern: FULL_PATTERN, ...song });

    const channels = await renderOffline(request, { durationSeconds: 1, routing });

    expect(getPeak(channels[side].samples)).toBeGreaterThan(0.2);
    expect(getPeak(channels[silentSide].samples)).toBeLessThan(1e-6);
  });
});

describe('overlapping drum tails', () => {
  // Sixteenths at 150 BPM are 0.1 s apart, and a kick lasts longer.
  const pattern = createPattern({ kick: EVERY_STEP });
  const song = { bpm: 150, clickVolume: 0, drumVolume: 1, pattern };
  const kick = createSoundBank(SAMPLE_RATE).getSamples({ layer: 'drums', voices: ['kick'] });

  /** Compares with whole kicks at `hitTimes`. Attacks are skipped: interpolation alters them. */
  function getMaxTailError({ left, originTime }, hitTimes) {
    const clips = hitTimes.map((time) => ({
      startFrame: Math.round((originTime + time) * SAMPLE_RATE),
      samples: kick,
    }));
    const expectedSamples = mixClips(clips, 0, left.samples.length);
    const errors = left.samples.map((sample, frame) => sample - expectedSamples[frame]);
    clips.forEach(({ startFrame }) => errors.fill(0, startFrame, startFrame + SAMPLE_RATE / 50));
    return getPeak(errors);
  }

  it('ring across bar lines and are absent before the first hit', async () => {
    const result = await renderOffline(createRequest(song), { durationSeconds: 3.5 });

    expect(getMaxTailError(result, createGridTimes(35, 0.1))).toBeLessThan(0.005);
  });

  it('ring out after the last drum bar', async () => {
    const request = createRequest({ ...song, drumBars: 1 });

    const result = await renderOffline(request, { durationSeconds: 2.5 });

    expect(getMaxTailError(result, createGridTimes(16, 0.1))).toBeLessThan(0.005);
  });

  it('ring across a tempo change', async () => {
    const actions = [[0.422, (engine) => engine.update(createRequest({ ...song, bpm: 300 }))]];

    const result = await renderOffline(createRequest(song), { durationSeconds: 1, actions });

    const hitTimes = [...createGridTimes(5, 0.1), ...createGridTimes(10, 0.05, 0.475)];
    expect(getMaxTailError(result, hitTimes)).toBeLessThan(0.005);
  });

  it('ring out after Stop', async () => {
    const actions = [[0.4, (engine) => engine.stop()]];

    const result = await renderOffline(createRequest(song), { durationSeconds: 1, actions });

    expect(getMaxTailError(result, createGridTimes(5, 0.1))).toBeLessThan(0.005);
  });
});
