import { createTimeline } from '@steady-set/core/timeline/timeline';

import { createAudioGraph, type AudioGraph } from './audioGraph';
import type { MonitorSettings } from './mixer';
import type { AudioOutput } from './outputTypes';
import { startTransport, type Transport } from './transport';
import type { AudioEngine, EngineEvent, PlaybackRequest } from './types';

const PREPARE_DELAY_MS = 60;
/** Playback fails when the audio clock has not advanced for this long. */
const OUTPUT_TIMEOUT_MS = 3000;

export function createAudioEngine(output: AudioOutput): AudioEngine {
  const listeners = new Set<(event: EngineEvent) => void>();
  let monitorSettings: MonitorSettings = { isMuted: false, routing: 'mixed' };
  let graph: AudioGraph | null = null;
  /** Set from `start` until the output is running. */
  let pendingStart: { request: PlaybackRequest; segue: PlaybackRequest | null } | null = null;
  let transport: Transport | null = null;
  /** Increments at each stop, which invalidates the asynchronous steps of an earlier start. */
  let playbackId = 0;
  let nextSongIndex = 0;
  let prepareTimer: ReturnType<typeof setTimeout> | undefined;
  let watchdogTimer: ReturnType<typeof setTimeout> | undefined;

  function emit(event: EngineEvent): void {
    if (event.type === 'ended') stopPlayback();
    listeners.forEach((listener) => listener(event));
  }

  function getGraph(): AudioGraph {
    if (graph?.context !== output.getContext())
      graph = createAudioGraph(output, () => monitorSettings);
    return graph;
  }

  function emitClockOffset(): void {
    emit({ type: 'clockChanged', offsetSeconds: getGraph().clock.measureOffsetSeconds() });
  }

  function handleHeartbeat(): void {
    const { pool } = getGraph();
    pool.releaseFinished();
    if (transport) {
      emitClockOffset();
      transport.advance();
    }
    // `advance` can end playback.
    if (transport) emit({ type: 'heartbeat' });
    else if (!pendingStart && pool.isSilent()) output.close();
  }

  /** A stopped audio thread sends no event, so only a timer can detect it. */
  function startWatchdog(): void {
    const readClock = (): number => graph?.context.currentTime ?? 0;
    const previousTime = readClock();
    watchdogTimer = setTimeout(() => {
      if (readClock() === previousTime) failPlayback();
      else startWatchdog();
    }, OUTPUT_TIMEOUT_MS);
  }

  function startPendingTransport(): void {
    if (!pendingStart) return;
    const { request, segue } = pendingStart;
    pendingStart = null;
    transport = startTransport(getGraph(), request, nextSongIndex, emit);
    if (segue) transport.queueSegue(segue);
    getGraph().clock.reset();
    emitClockOffset();
  }

  async function startPlayback(id: number, sessionActivation: Promise<void>): Promise<void> {
    if (output.isRunning()) startPendingTransport();
    await sessionActivation;
    if (id === playbackId) await output.open(handleHeartbeat);
    if (id === playbackId) startPendingTransport();
  }

  /** Sources left in a suspended context would sound when it resumes. */
  function closeOutput(): void {
    graph?.pool.stopAll();
    output.close();
  }

  function stopPlayback(): void {
    playbackId += 1;
    clearTimeout(watchdogTimer);
    if (transport) nextSongIndex = transport.getSongIndex() + 1;
    transport?.stop();
    transport = null;
    pendingStart = null;
    // A running output is closed by a later heartbeat, once the tails have rung out.
    if (!output.isRunning()) closeOutput();
  }

  function failPlayback(): void {
    stopPlayback();
    closeOutput();
    emit({ type: 'failed' });
  }

  function updateMonitorSettings(patch: Partial<MonitorSettings>): void {
    monitorSettings = { ...monitorSettings, ...patch };
    // A suspended context would only queue the changes; the next start applies them.
    if (transport) getGraph().mixer.applyMonitorSettings();
  }

  return {
    prepare(request) {
      clearTimeout(prepareTimer);
      prepareTimer = setTimeout(() => {
        try {
          getGraph().scheduler.prerender(createTimeline(request, 0));
        } catch {
          // `start` repeats this work and reports the failure.
        }
      }, PREPARE_DELAY_MS);
    },
    start(request, sessionActivation) {
      stopPlayback();
      pendingStart = { request, segue: null };
      startWatchdog();
      const id = playbackId;
      startPlayback(id, sessionActivation).catch(() => {
        if (id === playbackId) failPlayback();
      });
    },
    update(request) {
      if (pendingStart) pendingStart.request = request;
      transport?.update(request);
    },
    queueSegue(request) {
      if (pendingStart) pendingStart.segue = request;
      transport?.queueSegue(request);
    },
    restartBar: () => transport?.restartBar(),
    exitVamp: () => transport?.exitVamp(),
    stop: stopPlayback,
    setMuted: (isMuted) => updateMonitorSettings({ isMuted }),
    setChannelRouting: (routing) => updateMonitorSettings({ routing }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
