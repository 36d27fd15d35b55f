import { describe, expect, it } from 'vitest';

import {
  createGridTimes,
  findTimingErrors,
  getDownbeatIndexes,
  getIntervals,
} from '../../../../core/test/onsets';
import { renderOffline } from '../../../test/audio/renderOffline';
import { createPattern, createRequest } from '../../../../core/test/requests';

/** The engine's lead on a clock without steps. */
const LEAD_SECONDS = 0.028;

/** Returns an action that takes effect at `time`. */
function createAction(time, methodName, song) {
  return [time - LEAD_SECONDS, (engine) => engine[methodName](song && createRequest(song))];
}

describe('an edit while playing', () => {
  it('from 20 to 120 BPM keeps the fraction of the beat', async () => {
    const actions = [createAction(0.6, 'update', { bpm: 120 })];

    const { left } = await renderOffline(createRequest({ bpm: 20 }), {
      durationSeconds: 3,
      actions,
    });

    expect(findTimingErrors(left.times, [0, 1, 1.5, 2, 2.5])).toEqual([]);
    expect(getDownbeatIndexes(left.onsets)).toEqual([0, 4]);
  });

  it.each([0.9999, 1, 1.0001, 1.01])('at %f s plays the beat at 1 s exactly once', async (time) => {
    const actions = [createAction(time, 'update', { drumBars: 8 })];

    const { left } = await renderOffline(createRequest(), { durationSeconds: 2, actions });

    expect(findTimingErrors(left.times, createGridTimes(4, 0.5))).toEqual([]);
    expect(left.onsets[2].peak).toBeCloseTo(left.onsets[1].peak, 2);
  });

  it('of the subdivision keeps the beat', async () => {
    const actions = [createAction(1.1, 'update', { subdivision: 2 })];

    const { left } = await renderOffline(createRequest(), { durationSeconds: 2, actions });

    expect(findTimingErrors(left.times, [0, 0.5, 1, 1.25, 1.5, 1.75])).toEqual([]);
  });

  it.each([
    { signature: '5/4', expectedDownbeats: [0, 5] },
    { signature: '2/4', expectedDownbeats: [0, 4, 6] },
  ])('to $signature on beat 4 keeps the beat', async ({ signature, expectedDownbeats }) => {
    const actions = [createAction(1.7, 'update', { signature })];

    const { left } = await renderOffline(createRequest(), { durationSeconds: 4, actions });

    expect(findTimingErrors(left.times, createGridTimes(8, 0.5))).toEqual([]);
    expect(getDownbeatIndexes(left.onsets)).toEqual(expectedDownbeats);
  });

  it('does not restart the count of drum bars', async () => {
    const song = { clickVolume: 0, drumBars: 2, pattern: createPattern({ hihat: 'x' }) };
    const actions = [createAction(2.5, 'update', { ...song, clickSound: 2 })];

    const { left } = await renderOffline(createRequest(song), { durationSeconds: 8, actions });

    expect(findTimingErrors(left.times, [0, 2])).toEqual([]);
  });

  it('from a spinning dial speeds up steadily to the last value', async () => {
    const actions = Array.from({ length: 120 }, (_, index) =>
      createAction(0.5 + index / 60, 'update', { bpm: 121 + index }),
    );

    const { left } = await renderOffline(createRequest(), { durationSeconds: 4, actions });

    const intervalsMs = getIntervals(left.onsets).map((seconds) => Math.round(seconds * 1000));
    expect(intervalsMs).toEqual(intervalsMs.toSorted((first, second) => second - first));
    expect([intervalsMs[0], intervalsMs.at(-1)]).toEqual([500, 250]);
  });
});

describe('restartBar', () => {
  it('plays beat 1 at once', async () => {
    const actions = [createAction(0.7, 'restartBar')];

    const { left } = await renderOffline(createRequest(), { durationSeconds: 2, actions });

    expect(findTimingErrors(left.times, [0, 0.5, 0.7, 1.2, 1.7])).toEqual([]);
    expect(getDownbeatIndexes(left.onsets)).toEqual([0, 2]);
  });
});

describe('a segue', () => {
  const queueAction = createAction(0.7, 'queueSegue', {
    bpm: 60,
    countInBars: 1,
    clickVolume: 0.5,
  });
  const renderSegue = (...laterActions) =>
    renderOffline(createRequest(), { durationSeconds: 4, actions: [queueAction, ...laterActions] });

  it('starts on the next bar line', async () => {
    const { left, getEventTimes } = await renderSegue();

    expect(findTimingErrors(left.times, [0, 0.5, 1, 1.5, 2, 3])).toEqual([]);
    expect(getEventTimes('segueStarted')).toEqual([expect.closeTo(2.025, 1)]);
  });

  it('changes the volume exactly at its downbeat', async () => {
    const { onsets } = (await renderSegue()).left;

    expect(onsets[3].peak).toBeCloseTo(onsets[1].peak, 2);
    expect(onsets[4].peak).toBeCloseTo(onsets[0].peak / 2, 2);
  });

  it('follows the bar line when the tempo changes first', async () => {
    const { left } = await renderSegue(createAction(1, 'update', { bpm: 240 }));

    expect(findTimingErrors(left.times, [0, 0.5, 1, 1.25, 1.5, 2.5, 3.5])).toEqual([]);
  });

  it('is not replaced by a late edit of the previous song', async () => {
    const { left } = await renderSegue(createAction(2.01, 'update', { bpm: 240 }));

    expect(findTimingErrors(left.times, [0, 0.5, 1, 1.5, 2, 3])).toEqual([]);
  });

  it.each([1.2, 2.01])('cancelled at %f s leaves the first song playing', async (time) => {
    const { left, getEventTimes } = await renderSegue(createAction(time, 'queueSegue', null));

    expect(findTimingErrors(left.times, createGridTimes(8, 0.5))).toEqual([]);
    expect(getEventTimes('segueStarted')).toEqual([]);
  });
});
