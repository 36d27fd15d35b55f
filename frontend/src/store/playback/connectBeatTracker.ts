import { getBarStatus } from '@steady-set/core/timeline/barStatus';
import { getNextPulseTime, getTimelinePosition } from '@steady-set/core/timeline/timeline';
import type { Position } from '@steady-set/core/timeline/types';
import isEqual from 'fast-deep-equal';

import type { Services } from '../../services/types';
import type { SettingsStore } from '../settingsStore';
import type { PlaybackStore } from './types';

/** Smaller changes of the clock offset are measurement noise and are not published. */
const MIN_OFFSET_CHANGE_SECONDS = 0.0005;
/** After a JavaScript stall, a missing vibration misleads less than a late one. */
const MAX_HAPTIC_DELAY_SECONDS = 0.04;

/** Keeps the timeline, the visual clock and `barStatus` current, and triggers the haptic beat. */
export function connectBeatTracker(
  playback: PlaybackStore,
  settings: SettingsStore,
  { audioEngine, device }: Pick<Services, 'audioEngine' | 'device'>,
): void {
  let pulseTimer: ReturnType<typeof setTimeout> | undefined;
  let hapticPulseIndex: number | null = null;

  function updateVisualOffset(clockOffsetSeconds: number): void {
    const offsetSeconds = clockOffsetSeconds - settings.getState().settings.visualDelayMs / 1000;
    const previousSeconds = playback.getState().visualOffsetSeconds ?? Infinity;
    if (Math.abs(offsetSeconds - previousSeconds) < MIN_OFFSET_CHANGE_SECONDS) return;
    playback.setState({ visualOffsetSeconds: offsetSeconds });
  }

  function triggerHaptic(position: Position): void {
    const { pulseIndex, pulsePhase, pulseSeconds, isDownbeat, isFlashHidden } = position;
    if (!settings.getState().settings.hapticBeat || isFlashHidden) return;
    if (pulsePhase * pulseSeconds > MAX_HAPTIC_DELAY_SECONDS) return;
    if (pulseIndex === hapticPulseIndex) return;
    hapticPulseIndex = pulseIndex;
    device.haptics.trigger(isDownbeat ? 'downbeat' : 'beat');
  }

  function trackBeat(): void {
    clearTimeout(pulseTimer);
    const { timeline, visualOffsetSeconds, barStatus: previousStatus } = playback.getState();
    if (!timeline || visualOffsetSeconds === null) return;

    const time = performance.now() / 1000 + visualOffsetSeconds;
    const position = getTimelinePosition(timeline, time);
    if (position) triggerHaptic(position);
    else hapticPulseIndex = null;

    // Heartbeats are too far apart to mark a beat, so a timer runs to the next one.
    const pulseTime = getNextPulseTime(timeline, time);
    if (pulseTime !== null)
      pulseTimer = setTimeout(trackBeat, Math.ceil((pulseTime - time) * 1000));

    const barStatus = getBarStatus(timeline, time);
    if (!isEqual(barStatus, previousStatus)) playback.setState({ barStatus });
  }

  audioEngine.subscribe((event) => {
    if (event.type === 'timelineChanged') playback.setState({ timeline: event.timeline });
    if (event.type === 'clockChanged') {
      updateVisualOffset(event.offsetSeconds);
      trackBeat();
    }
  });
}
