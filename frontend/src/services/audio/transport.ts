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
const LEAD_BACKOFF_FACTOR = 1.5;

type EditFactory = (timeline: Timeline, time: number) => TimelineEdit | null;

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
  let timeline: Timeline = { segments: [], isComplete: false };
  let reportedTimeline = timeline;

  /** Never decreases, even when the lead does, so that edits apply in order. */
  function getEditTime(leadFactor = 1): number {
    const earliestTime = context.currentTime + clock.getLeadSeconds() * leadFactor;
    lastEditTime = Math.max(lastEditTime, earliestTime);
    return lastEditTime;
  }

  /** Schedules an edit's first segment. After a missed deadline, it retries with a longer lead. */
  function scheduleEdit(createEdit: EditFactory, leadFactor = 1): void {
    const time = getEditTime(leadFactor);
    const edit = createEdit(extendTimeline(timeline, time), time);
    if (!edit) return;
    const isOnTime = scheduler.replaceFrom(Math.max(time, edit.changeTime), edit.timeline);
    if (isOnTime) timeline = edit.timeline;
    else scheduleEdit(createEdit, leadFactor * LEAD_BACKOFF_FACTOR);
  }

  function scheduleAhead(): void {
    const { currentTime } = context;
    timeline = extendTimeline(timeline, currentTime + SCHEDULE_AHEAD_SECONDS);
    timeline = pruneTimeline(timeline, currentTime - HISTORY_SECONDS);
    const isOnTime = scheduler.append(timeline);
    // A stall outlasted the schedule, so the sound rejoins the unchanged timeline.
    if (!isOnTime) scheduleEdit((current, time) => ({ timeline: current, changeTime: time }));

    if (timeline === reportedTimeline) return;
    reportedTimeline = timeline;
    emit({ type: 'timelineChanged', timeline });
  }

  function applyEdit(createEdit: EditFactory): void {
    // Rendering can outlast the lead, so a first pass fills the cache before the clock is read.
    const draftTime = getEditTime();
    const draftEdit = createEdit(extendTimeline(timeline, draftTime), draftTime);
    if (draftEdit) scheduler.prerender(draftEdit.timeline);

    scheduleEdit(createEdit);
    scheduleAhead();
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

  mixer.setVolumes(songIndex, firstRequest.song);
  applyEdit((_, time) => ({
    timeline: createTimeline(firstRequest, time, songIndex),
    changeTime: time,
  }));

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
      scheduleAhead();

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
