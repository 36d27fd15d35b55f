import type { Segment, Timeline } from '@steady-set/core/timeline/types';

import type { AudioClock } from './audioClock';
import { createSegmentRenderer } from './layerAudio';
import { startLayerPlayer, type LayerPlayer } from './layerPlayer';
import type { Mixer } from './mixer';
import type { GraphContext } from './outputTypes';
import type { SourcePool } from './sourcePool';

/** A hit that is overdue by less than this plays late; beyond it, the hit is skipped. */
const MAX_LATENESS_SECONDS = 0.05;

/** Turns a timeline into sources on the audio clock. */
export interface Scheduler {
  /** Renders the last segment of `timeline` into the cache. */
  prerender(timeline: Timeline): void;
  /** Drops the hits at and after `time`. The next `schedule` call continues from there. */
  cancelFrom(time: number): void;
  /** Schedules the part of `timeline` that is not scheduled yet. */
  schedule(timeline: Timeline): void;
}

export function createScheduler(
  context: GraphContext,
  clock: AudioClock,
  mixer: Mixer,
  pool: SourcePool,
): Scheduler {
  const { sampleRate } = context;
  const renderSegment = createSegmentRenderer(context);
  let players: LayerPlayer[] = [];
  let scheduledEndTime = 0;

  function cancelFrom(time: number): void {
    players.forEach((player) => player.endAt(time));
    scheduledEndTime = time;
  }

  /** Returns false if a source missed its start time. */
  function scheduleSegment(segment: Segment): boolean {
    const { timing, cursor } = segment;
    if (timing.endTime <= scheduledEndTime) return true;

    const layers = renderSegment(segment);
    const startTime = Math.max(timing.startTime, scheduledEndTime);
    if (context.currentTime - startTime > MAX_LATENESS_SECONDS) return false;

    const newPlayers = layers.map((audio) => {
      const destination = mixer.getInput(cursor.songIndex, audio.layer);
      return startLayerPlayer(pool, { audio, timing, startTime, sampleRate, destination });
    });
    players.push(...newPlayers);
    scheduledEndTime = timing.endTime;
    return newPlayers.every((player) => !player.isLate);
  }

  return {
    prerender({ segments }) {
      const layers = segments.slice(-1).flatMap(renderSegment);
      layers.forEach((audio) => audio.getHead(0));
    },
    cancelFrom,
    schedule({ segments }) {
      const { currentTime } = context;
      players = players.filter((player) => player.getEndTime() > currentTime);
      // A late source would stay late, so it is replaced by one that rejoins the timeline.
      let leadSeconds = clock.getLeadSeconds();
      while (!segments.every(scheduleSegment)) {
        cancelFrom(context.currentTime + leadSeconds);
        leadSeconds *= 2;
      }
    },
  };
}
