import { createAudioClock, type AudioClock } from './audioClock';
import { createMixer, type Mixer, type MonitorSettings } from './mixer';
import type { AudioOutput, GraphContext } from './outputTypes';
import { createScheduler, type Scheduler } from './scheduler';
import { createSourcePool, type SourcePool } from './sourcePool';

/** The parts of the engine that last as long as the audio context. */
export interface AudioGraph {
  context: GraphContext;
  clock: AudioClock;
  mixer: Mixer;
  pool: SourcePool;
  scheduler: Scheduler;
}

export function createAudioGraph(
  output: AudioOutput,
  getSettings: () => MonitorSettings,
): AudioGraph {
  const context = output.getContext();
  const clock = createAudioClock(output);
  const mixer = createMixer(context, getSettings);
  const pool = createSourcePool(context);
  return { context, clock, mixer, pool, scheduler: createScheduler(context, mixer, pool) };
}
