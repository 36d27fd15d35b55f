import { DEFAULT_SETTINGS } from '@steady-set/core/settings/settings';
import { createTimeline, extendTimeline } from '@steady-set/core/timeline/timeline';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';

import { createRequest } from '../../../../core/test/requests';
import { createFakeAudioEngine } from '../../../test/fakes/audioEngine';
import { createFakeDeviceServices } from '../../../test/fakes/device';
import { createPlaybackStore } from './playbackStore';

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

/** Plays at 120 BPM in 4/4. The first beat is heard when the fake `performance.now()` is 0. */
function startPlayback({ settingsPatch = {}, practice = {} } = {}) {
  const audioEngine = createFakeAudioEngine();
  const device = createFakeDeviceServices();
  const settings = createStore(() => ({ settings: DEFAULT_SETTINGS }));
  const playback = createPlaybackStore({ audioEngine, device }, { settings });
  settings.setState({ settings: { ...DEFAULT_SETTINGS, ...settingsPatch } });

  const request = createRequest({}, practice);
  playback.getState().play('stage', request);
  const timeline = extendTimeline(createTimeline(request, 0), 30);
  audioEngine.emit({ type: 'timelineChanged', timeline });
  audioEngine.emit({ type: 'clockChanged', offsetSeconds: 0 });
  return { audioEngine, getState: playback.getState, ...device };
}

describe('the audio session', () => {
  it('is active only while playing', () => {
    const { audioSession, getState } = startPlayback();
    const wasActive = audioSession.isActive;

    getState().stop();

    expect([wasActive, audioSession.isActive]).toEqual([true, false]);
  });

  it.each(['interruption', 'outputLost'])('stops playback on %s and gives the reason', (reason) => {
    const { audioEngine, audioSession, getState } = startPlayback();

    audioSession.emit(reason);

    expect(audioEngine.request).toBeNull();
    expect(getState()).toMatchObject({ source: null, stopReason: reason, barStatus: null });
  });

  it('reports no loss while stopped', () => {
    const { audioSession, getState } = startPlayback();
    getState().stop();

    audioSession.emit('outputLost');

    expect(getState().stopReason).toBeNull();
  });

  it('reports a refusal as unavailable audio', async () => {
    const { audioSession, getState } = startPlayback();
    audioSession.isRefusing = true;

    getState().play('stage', createRequest());
    await vi.advanceTimersByTimeAsync(0);

    expect(getState()).toMatchObject({ source: null, stopReason: 'audioUnavailable' });
  });

  it('checks its outputs on each heartbeat', () => {
    const { audioEngine, audioSession } = startPlayback();

    audioEngine.emit({ type: 'heartbeat' });

    expect(audioSession.outputCheckCount).toBe(1);
  });
});

describe('playback', () => {
  it('stops without a reason when the timeline ends', () => {
    const { audioEngine, getState } = startPlayback();

    audioEngine.emit({ type: 'ended' });

    expect(getState()).toMatchObject({ source: null, stopReason: null });
  });

  it('ignores an update from a source that is not playing', () => {
    const { audioEngine, getState } = startPlayback();

    getState().update('preview', createRequest({ bpm: 60 }));

    expect(audioEngine.request.song.bpm).toBe(120);
  });

  it('follows the channel routing setting', () => {
    const { audioEngine } = startPlayback({ settingsPatch: { channelRouting: 'clickRight' } });

    expect(audioEngine.channelRouting).toBe('clickRight');
  });

  it('mutes Stage but not a preview', () => {
    const { audioEngine, getState } = startPlayback();
    getState().toggleMute();
    const wasMuted = audioEngine.isMuted;

    getState().play('preview', createRequest());

    expect([wasMuted, audioEngine.isMuted]).toEqual([true, false]);
  });
});

describe('a segue', () => {
  it('is no longer queued when its callback runs', () => {
    const { audioEngine, getState } = startPlayback();
    const queuedStates = [];
    getState().queueSegue(createRequest(), () => queuedStates.push(getState().isSegueQueued));

    audioEngine.emit({ type: 'segueStarted' });

    expect(queuedStates).toEqual([false]);
  });

  it.each(['cancelSegue', 'stop'])('is dropped by %s', (actionName) => {
    const { audioEngine, getState } = startPlayback();
    getState().queueSegue(createRequest(), vi.fn());

    getState()[actionName]();

    expect([getState().isSegueQueued, audioEngine.segueRequest]).toEqual([false, null]);
  });
});

describe('the visual delay', () => {
  it('delays the bar status', () => {
    const { getState } = startPlayback({ settingsPatch: { visualDelayMs: 200 } });

    vi.advanceTimersByTime(2198);
    const earlierBarNumber = getState().barStatus.barNumber;
    vi.advanceTimersByTime(4);

    expect([earlierBarNumber, getState().barStatus.barNumber]).toEqual([1, 2]);
  });

  it.each([
    { timestampMs: 1120, expectedMs: 120 },
    { timestampMs: 1470, expectedMs: -30 },
  ])('is excluded from the offset of a tap at $timestampMs ms', ({ timestampMs, expectedMs }) => {
    const { getState } = startPlayback({ settingsPatch: { visualDelayMs: 200 } });

    expect(getState().getBeatOffsetMs(timestampMs)).toBeCloseTo(expectedMs);
  });
});

describe('the haptic beat', () => {
  const settingsPatch = { hapticBeat: true };

  it('is off by default', () => {
    const { haptics } = startPlayback();

    vi.advanceTimersByTime(2100);

    expect(haptics.triggeredKinds).toEqual([]);
  });

  it('marks each beat once', () => {
    const { haptics } = startPlayback({ settingsPatch });

    vi.advanceTimersByTime(2100);

    expect(haptics.triggeredKinds).toEqual(['downbeat', 'beat', 'beat', 'beat', 'downbeat']);
  });

  it('pauses while the gap trainer hides the flash', () => {
    const gapTrainer = { audibleBars: 1, silentBars: 1, hidesFlash: true };
    const { haptics } = startPlayback({ settingsPatch, practice: { gapTrainer } });

    vi.advanceTimersByTime(3900);

    expect(haptics.triggeredKinds).toHaveLength(4);
  });

  it('ends with playback', () => {
    const { haptics, getState } = startPlayback({ settingsPatch });

    getState().stop();
    vi.advanceTimersByTime(2100);

    expect(haptics.triggeredKinds).toEqual(['downbeat']);
  });
});
