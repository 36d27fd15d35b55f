import { createAudioEngine } from '../../src/services/audio/audioEngine';
import { HEARTBEAT_INTERVAL_MS } from '../../src/services/audio/outputTypes';
import { findOnsets, getRelativeTimes } from '../../../core/test/onsets';
import { createSimulatedContext } from './simulatedContext';

/** The real engine on a simulated audio clock. */
export function createOfflineEngine({ durationSeconds = 1, sampleRate = 48000 } = {}) {
  const context = createSimulatedContext(durationSeconds, sampleRate);
  let heartbeatListener = null;
  const output = {
    getContext: () => context,
    isRunning: () => heartbeatListener !== null,
    async open(onHeartbeat) {
      heartbeatListener = onHeartbeat;
    },
    close() {
      heartbeatListener = null;
    },
    getFrameClockSeconds: () => context.currentTime,
    getHeardOffsetSeconds: (renderOffsetSeconds) => renderOffsetSeconds,
  };

  const engine = createAudioEngine(output);
  const events = [];
  engine.subscribe((event) => events.push({ ...event, time: context.currentTime }));

  const offlineEngine = {
    engine,
    output,
    context,
    /** The audio time of the first downbeat. All other times are relative to it. */
    originTime: 0,
    getEventTimes: (type) =>
      events
        .filter((event) => event.type === type)
        .map(({ time }) => time - offlineEngine.originTime),
    getTimelineAt: (time) =>
      events.findLast(
        (event) =>
          event.type === 'timelineChanged' && event.time <= offlineEngine.originTime + time,
      ).timeline,

    async play(request) {
      engine.start(request, Promise.resolve());
      await new Promise((resolve) => setImmediate(resolve));
      offlineEngine.originTime ||=
        offlineEngine.getTimelineAt(Infinity).segments[0].timing.startTime;
    },

    /** Advances the clock with no heartbeat, as during a JavaScript stall. */
    stallUntil(time) {
      context.currentTime = offlineEngine.originTime + time;
    },

    runUntil(time) {
      const endTime = offlineEngine.originTime + time;
      while (context.currentTime < endTime) {
        context.currentTime = Math.min(endTime, context.currentTime + HEARTBEAT_INTERVAL_MS / 1000);
        heartbeatListener?.();
      }
    },

    /** Returns `{ samples, onsets, times }` for the `left` and `right` channels. */
    async render() {
      const buffer = await context.render();
      const [left, right] = [0, 1].map((channelIndex) => {
        const samples = new Float32Array(buffer.length);
        buffer.copyFromChannel(samples, channelIndex);
        const onsets = findOnsets(samples, sampleRate);
        return { samples, onsets, times: getRelativeTimes(onsets, offlineEngine.originTime) };
      });
      return { left, right };
    },
  };
  return offlineEngine;
}

/** Plays `request`. Each of `actions` is `[time, (engine) => void]`, in time order. */
export async function renderOffline(request, { actions = [], routing = 'mixed', ...options }) {
  const offlineEngine = createOfflineEngine(options);
  offlineEngine.engine.setChannelRouting(routing);
  await offlineEngine.play(request);
  for (const [time, runAction] of actions) {
    offlineEngine.runUntil(time);
    runAction(offlineEngine.engine);
  }
  offlineEngine.runUntil(options.durationSeconds);
  return { ...offlineEngine, ...(await offlineEngine.render()) };
}
