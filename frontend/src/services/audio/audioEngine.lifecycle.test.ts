import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { findTimingErrors, getIntervals } from '../../../../core/test/onsets';
import { createOfflineEngine } from '../../../test/audio/renderOffline';
import { createPattern, createRequest } from '../../../../core/test/requests';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});

afterEach(() => {
  vi.useRealTimers();
});

it('fails when the audio session is refused', async () => {
  const { engine, getEventTimes } = createOfflineEngine();

  engine.start(createRequest(), Promise.reject(new Error('Session refused')));
  await vi.advanceTimersByTimeAsync(0);

  expect(getEventTimes('failed')).toHaveLength(1);
});

it('fails when the context cannot be created', async () => {
  const { engine, output, getEventTimes } = createOfflineEngine();
  output.getContext = () => {
    throw new Error('No output device');
  };

  engine.prepare(createRequest());
  engine.start(createRequest(), Promise.resolve());
  await vi.runAllTimersAsync();

  expect(getEventTimes('failed')).toHaveLength(1);
});

it('fails when the audio clock stops', async () => {
  const offline = createOfflineEngine();
  await offline.play(createRequest());
  offline.runUntil(1);

  await vi.runAllTimersAsync();

  expect(offline.getEventTimes('failed')).toHaveLength(1);
});

it('stays silent when stopped before the output has resumed', async () => {
  const offline = createOfflineEngine();

  offline.engine.start(createRequest(), Promise.resolve());
  offline.engine.stop();
  await vi.runAllTimersAsync();

  expect((await offline.render()).left.onsets).toEqual([]);
});

it('applies an edit made before the output has resumed', async () => {
  const offline = createOfflineEngine({ durationSeconds: 0.5 });

  offline.engine.start(createRequest(), Promise.resolve());
  offline.engine.update(createRequest({ bpm: 240 }));
  await vi.advanceTimersByTimeAsync(0);

  const { left } = await offline.render();
  expect(findTimingErrors(getIntervals(left.onsets), [0.25])).toEqual([]);
});

it('plays nothing of an interrupted song when the output resumes', async () => {
  const offline = createOfflineEngine();
  await offline.play(createRequest());
  offline.runUntil(0.49);
  offline.output.close();
  offline.engine.stop();

  await offline.play(createRequest({ clickVolume: 0 }));

  expect(findTimingErrors((await offline.render()).left.times, [0])).toEqual([]);
});

it('releases its sources and closes the output after Stop', async () => {
  const offline = createOfflineEngine();
  await offline.play(createRequest({ bpm: 20 }));
  offline.runUntil(0.1);

  offline.engine.stop();
  offline.runUntil(0.35);

  expect(offline.context.connectedSources.size).toBe(0);
  expect(offline.output.isRunning()).toBe(false);
});

it('keeps a cancelled source connected until its start time, so that it can finish', async () => {
  const offline = createOfflineEngine();
  await offline.play(createRequest({ drumBars: 1 }));
  offline.engine.update(createRequest());

  offline.runUntil(1.9);
  const sourceCountBefore = offline.context.connectedSources.size;
  offline.runUntil(2.1);

  expect([sourceCountBefore, offline.context.connectedSources.size]).toEqual([2, 1]);
});

it('holds one source per layer after 200 tempo changes', async () => {
  const pattern = createPattern({ kick: 'x.x.x.x.x.x.x.xx' });
  const offline = createOfflineEngine();
  await offline.play(createRequest({ pattern }));

  for (let index = 1; index <= 200; index++) {
    offline.runUntil(index / 10);
    offline.engine.update(createRequest({ pattern, bpm: 100 + index }));
  }
  offline.runUntil(21);

  expect(offline.context.connectedSources.size).toBe(2);
});
