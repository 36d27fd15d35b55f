import type { Segment, Timeline } from '@steady-set/core/timeline/types';

import { createSegmentRenderer } from './layerAudio';
import { startLayerPlayer, type LayerPlayer } from './layerPlayer';
import type { Mixer } from './mixer';
import type { GraphContext } from './outputTypes';
import type { SourcePool } from './sourcePool';

/** Turns a timeline into sources on the audio clock. */
export interface Scheduler {
  /** Renders the last segment of `timeline` into the cache. */
  prerender(timeline: Timeline): void;
  /** Plays `timeline` from `time` on. If a deadline is missed, changes nothing and returns false. */
  replaceFrom(time: number, timeline: Timeline): boolean;
  /** As `replaceFrom`, from the end of what is already scheduled. */
  append(timeline: Timeline): boolean;
  /** Drops the hits at and after `time`. */
  cancelFrom(time: number): void;
}

export function createScheduler(context: GraphContext, mixer: Mixer, pool: SourcePool): Scheduler {
  const { sampleRate } = context;
  const renderSegment = createSegmentRenderer(context);
  let players: LayerPlayer[] = [];
  let scheduledEndTime = 0;

  function startSegment(segment: Segment, earliestTime: number): LayerPlayer[] {
    const { timing, cursor } = segment;
    const startTime = Math.max(timing.startTime, earliestTime);
    if (timing.endTime <= startTime) return [];
    return renderSegment(segment).map((audio) => {
      const destination = mixer.getInput(cursor.songIndex, audio.layer);
      return startLayerPlayer(pool, { audio, timing, startTime, sampleRate, destination });
    });
  }

  function cancelFrom(time: number): void {
    const { currentTime } = context;
    players = players.filter((player) => player.getEndTime() > currentTime);
    players.forEach((player) => player.endAt(time));
  }

  // The old sources stop only once the new ones are on time, so a missed deadline leaves no gap.
  function replaceFrom(time: number, { segments }: Timeline): boolean {
    const newPlayers = segments.flatMap((segment) => startSegment(segment, time));
    if (newPlayers.some((player) => player.isLate)) {
      newPlayers.forEach((player) => player.endAt(time));
      return false;
    }
    cancelFrom(time);
    players.push(...newPlayers);
    scheduledEndTime = Math.max(time, segments.at(-1)?.timing.endTime ?? time);
    return true;
  }

  return {
    prerender({ segments }) {
      const layers = segments.slice(-1).flatMap(renderSegment);
      layers.forEach((audio) => audio.getHead(0));
    },
    replaceFrom,
    append: (timeline) => replaceFrom(scheduledEndTime, timeline),
    cancelFrom,
  };
}
