import {
  changeRequest,
  exitVamp,
  hasSameTimeline,
  restartBar,
  setSegue,
  type TimelineEdit,
} from '@steady-set/core/timeline/edits';
import {
  createTimeline,
  extendTimeline,
  hasEnded,
  pruneTimeline,
} from '@steady-set/core/timeline/timeline';
import type { Timeline } from '@steady-set/core/timeline/types';

import type { AudioGraph } from './audioGraph';
import type { AudioEngine, EngineEvent, PlaybackRequest } from './types';

const SCHEDULE_AHEAD_SECONDS = 32;
/** Visuals lag the audio clock by the output latency and the user's visual delay. */
const HISTORY_SECONDS = 2;
const MIN_EDIT_INTERVAL_SECONDS = 0.08;

/** One playback, from Play to its end. */
export interface Transport extends Pick<
  AudioEngine,
  'update' | 'restartBar' | 'queueSegue' | 'exitVamp' | 'stop'
> {
  /** Call on each heartbeat. */
  advance(): void;
  getSongIndex(): number;
}

export function startTransport(
  { context, clock, mixer, scheduler }: AudioGraph,
  firstRequest: PlaybackRequest,
  firstSongIndex: number,
  emit: (event: EngineEvent) => void,
): Transport {
  // The song that the caller knows to be playing; it changes with the `segueStarted` event.
  let songIndex = firstSongIndex;
  let appliedRequest = firstRequest;
  let pendingRequest: PlaybackRequest | null = null;
  let nextUpdateTime = 0;
  let lastEditTime = 0;

  /** Never decreases, even when the lead does, so that edits apply in order. */
  function getEditTime(): number {
    lastEditTime = Math.max(lastEditTime, context.currentTime + clock.getLeadSeconds());
    return lastEditTime;
  }

  mixer.setVolumes(songIndex, firstRequest.song);
  scheduler.prerender(createTimeline(firstRequest, 0));
  const startTime = getEditTime();
  let timeline = createTimeline(firstRequest, startTime, songIndex);

  function scheduleAhead(): void {
    const { currentTime } = context;
    timeline = extendTimeline(timeline, currentTime + SCHEDULE_AHEAD_SECONDS);
    timeline = pruneTimeline(timeline, currentTime - HISTORY_SECONDS);
    scheduler.schedule(timeline);
  }

  /** The segment with the nearest deadline is scheduled before the later ones are compiled. */
  function rescheduleFrom(time: number): void {
    scheduler.cancelFrom(time);
    scheduler.schedule(timeline);
    scheduleAhead();
    emit({ type: 'timelineChanged', timeline });
  }

  function applyEdit(createEdit: (timeline: Timeline, time: number) => TimelineEdit | null): void {
    // Rendering can outlast the lead, so a first pass fills the cache before the clock is read.
    const draftTime = getEditTime();
    const draftEdit = createEdit(extendTimeline(timeline, draftTime), draftTime);
    if (draftEdit) scheduler.prerender(draftEdit.timeline);

    const time = getEditTime();
    const edit = createEdit(extendTimeline(timeline, time), time);
    if (!edit) return;
    timeline = edit.timeline;
    rescheduleFrom(Math.max(time, edit.changeTime));
  }

  /** Returns the request of a segue that has started by `time` but has not been reported. */
  function findStartedSegue(time: number): PlaybackRequest | undefined {
    return timeline.segments.find(
      ({ cursor, timing }) => cursor.songIndex > songIndex && timing.startTime <= time,
    )?.cursor;
  }

  function applyPendingRequest(): void {
    const request = pendingRequest;
    if (!request || context.currentTime < nextUpdateTime) return;
    pendingRequest = null;
    appliedRequest = request;
    // An edit to the song before a segue must not replace the song after it.
    applyEdit((current, time) =>
      findStartedSegue(time) ? null : changeRequest(current, time, request),
    );
    nextUpdateTime = context.currentTime + MIN_EDIT_INTERVAL_SECONDS;
  }

  rescheduleFrom(startTime);

  return {
    update(request) {
      mixer.setVolumes(songIndex, request.song);
      pendingRequest = hasSameTimeline(appliedRequest, request) ? null : request;
      applyPendingRequest();
    },
    restartBar: () => applyEdit(restartBar),
    exitVamp: () => applyEdit(exitVamp),
    queueSegue(request) {
      if (request) mixer.setVolumes(songIndex + 1, request.song);
      applyEdit((current, time) => setSegue(current, time, songIndex, request));
    },
    stop: () => scheduler.cancelFrom(getEditTime()),
    advance() {
      applyPendingRequest();
      const previousTimeline = timeline;
      scheduleAhead();
      if (timeline !== previousTimeline) emit({ type: 'timelineChanged', timeline });

      const { currentTime } = context;
      const segueRequest = findStartedSegue(currentTime);
      if (segueRequest) {
        songIndex += 1;
        appliedRequest = segueRequest;
        pendingRequest = null;
        emit({ type: 'segueStarted' });
      } else if (hasEnded(timeline, currentTime)) {
        emit({ type: 'ended' });
      }
    },
    getSongIndex: () => songIndex,
  };
}
