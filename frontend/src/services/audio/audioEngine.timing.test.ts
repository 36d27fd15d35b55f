import { describe, expect, it } from 'vitest';

import { createGridTimes, findTimingErrors, getIntervals } from '../../../../core/test/onsets';
import { createOfflineEngine, renderOffline } from '../../../test/audio/renderOffline';
import { createPattern, createRequest } from '../../../../core/test/requests';

const QUARTER_HIHATS = createPattern({ hihat: 'x...x...x...x...' });

const GRID_CASES = [44100, 48000].flatMap((sampleRate) =>
  [20, 137, 300].flatMap((bpm) =>
    ['2/4', '3/4', '4/4', '5/4', '6/8', '7/8'].flatMap((signature) =>
      (signature.endsWith('4') ? [1, 2, 3, 4] : [1, 2]).map((subdivision) => ({
        sampleRate,
        bpm,
        signature,
        subdivision,
      })),
    ),
  ),
);

describe('a plain song', () => {
  it.each(GRID_CASES)(
    'clicks on the grid in $signature by $subdivision at $bpm BPM and $sampleRate Hz',
    async ({ sampleRate, ...song }) => {
      const intervalSeconds = 60 / song.bpm / song.subdivision;
      const clickCount = parseInt(song.signature) * song.subdivision + 2;
      const durationSeconds = clickCount * intervalSeconds;

      const { left } = await renderOffline(createRequest(song), { durationSeconds, sampleRate });

      expect(findTimingErrors(left.times, createGridTimes(clickCount, intervalSeconds))).toEqual(
        [],
      );
    },
  );

  it('keeps time for two minutes with no JavaScript running', async () => {
    const offline = createOfflineEngine({ durationSeconds: 120 });
    await offline.play(createRequest({ bpm: 293 }));

    const { left } = await offline.render();

    expect(findTimingErrors(left.times, createGridTimes(586, 60 / 293))).toEqual([]);
  });

  it('plays a two-second bar in 6/8 at 60 dotted quarters', async () => {
    const request = createRequest({ signature: '6/8', tempoUnit: 'dottedQuarter', bpm: 60 });

    const { left } = await renderOffline(request, { durationSeconds: 2.2 });

    expect(findTimingErrors(left.times, createGridTimes(7, 1 / 3))).toEqual([]);
  });
});

describe('changes within a song', () => {
  it('plays the count-in, the drum bars and the auto-stop with no JavaScript running', async () => {
    const offline = createOfflineEngine({ durationSeconds: 12 });
    offline.engine.setChannelRouting('clickLeft');
    await offline.play(
      createRequest({ countInBars: 1, drumBars: 2, clickBars: 3, pattern: QUARTER_HIHATS }),
    );

    const { left, right } = await offline.render();

    expect(findTimingErrors(left.times, createGridTimes(16, 0.5))).toEqual([]);
    expect(findTimingErrors(right.times, createGridTimes(8, 0.5, 2))).toEqual([]);
  });

  it('reports the end once, at the last bar line', async () => {
    const result = await renderOffline(createRequest({ clickBars: 1 }), { durationSeconds: 3 });

    expect(result.getEventTimes('ended')).toEqual([expect.closeTo(2.025, 1)]);
  });

  it('does not end when the click goes silent', async () => {
    const request = createRequest({ clickBars: 1, clickEnding: 'silent' });

    const result = await renderOffline(request, { durationSeconds: 5 });

    expect(result.left.times).toHaveLength(4);
    expect(result.getEventTimes('ended')).toEqual([]);
  });

  it('repeats a vamp until it is exited, then moves on at the bar line', async () => {
    const request = createRequest({ sections: [{ bars: 1, vamp: true }, { bpm: 60 }] });
    const actions = [[4.7, (engine) => engine.exitVamp()]];

    const { left } = await renderOffline(request, { durationSeconds: 8.5, actions });

    expect(findTimingErrors(left.times, [...createGridTimes(12, 0.5), 6, 7, 8])).toEqual([]);
  });
});

describe('an endless gap trainer', () => {
  const gapTrainer = { audibleBars: 1, silentBars: 1, hidesFlash: false };
  const createCycleTimes = (cycleCount, startTime) =>
    createGridTimes(cycleCount, 4, startTime).flatMap((time) => createGridTimes(4, 0.5, time));

  it('stays scheduled through a 30 second stall', async () => {
    const offline = createOfflineEngine({ durationSeconds: 72 });
    await offline.play(createRequest({}, { gapTrainer }));
    offline.runUntil(40);

    const { left } = await offline.render();

    expect(findTimingErrors(left.times, createCycleTimes(18, 0))).toEqual([]);
  });

  it('rejoins the grid after a stall that outlasts the schedule', async () => {
    const offline = createOfflineEngine({ durationSeconds: 60 });
    await offline.play(createRequest({}, { gapTrainer }));
    offline.stallUntil(51);
    offline.runUntil(60);

    const { left } = await offline.render();

    const laterTimes = left.times.filter((time) => time > 40);
    expect(findTimingErrors(laterTimes, createCycleTimes(2, 52))).toEqual([]);
  });
});

describe('a missed deadline', () => {
  it('in an edit drops no click and leaves none late', async () => {
    const offline = createOfflineEngine({ durationSeconds: 3 });
    await offline.play(createRequest());
    offline.runUntil(0.96);
    offline.context.onSourceStart = () => offline.stallUntil(1.01);
    offline.engine.update(createRequest({ clickSound: 2 }));

    const { left } = await offline.render();

    expect(findTimingErrors(left.times, createGridTimes(6, 0.5))).toEqual([]);
  });

  it('at Play does not shorten the first interval', async () => {
    const offline = createOfflineEngine({ durationSeconds: 1.5 });
    offline.context.onSourceStart = () => {
      offline.context.currentTime = 0.1;
    };
    await offline.play(createRequest());

    const { left } = await offline.render();

    expect(findTimingErrors(getIntervals(left.onsets), [0.5, 0.5])).toEqual([]);
  });
});
