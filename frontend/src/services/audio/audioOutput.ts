import { Platform } from 'react-native';
import { AudioContext, type AudioBufferSourceNode } from 'react-native-audio-api';

import { HEARTBEAT_INTERVAL_MS, type AudioOutput } from './outputTypes';

/** The library reports no latency. These are estimates for wired output; the user can add more. */
const OUTPUT_LATENCY_SECONDS = Platform.select({ ios: 0.02, default: 0.04 });
const HEARTBEAT_BUFFER_FRAMES = 1024;

/** The context is suspended between songs: iOS shows a running one as playing on the lock screen. */
export function createAudioOutput(): AudioOutput {
  let audioContext: AudioContext | null = null;
  let heartbeatSource: AudioBufferSourceNode | null = null;
  let heartbeatListener: (() => void) | null = null;
  // The library runs `resume` and `suspend` on a thread pool, where they could swap order.
  let lastStateChange = Promise.resolve();

  function getContext(): AudioContext {
    audioContext ??= new AudioContext();
    return audioContext;
  }

  function queueStateChange(changeState: () => Promise<void> | undefined): Promise<void> {
    const stateChange = lastStateChange.then(changeState);
    lastStateChange = stateChange.catch(() => undefined);
    return stateChange;
  }

  /** One silent loop for the life of the context, since the library never removes a listener. */
  function createHeartbeatSource(context: AudioContext): AudioBufferSourceNode {
    const source = context.createBufferSource();
    source.buffer = context.createBuffer(1, HEARTBEAT_BUFFER_FRAMES, context.sampleRate);
    source.loop = true;
    source.onPositionChangedInterval = HEARTBEAT_INTERVAL_MS;
    source.onPositionChanged = () => heartbeatListener?.();
    source.connect(context.destination);
    source.start();
    return source;
  }

  async function resumeContext(): Promise<void> {
    const context = getContext();
    await context.resume();
    heartbeatSource ??= createHeartbeatSource(context);
  }

  /**
   * A change of output can disconnect Android's stream without the library reopening it. That
   * context never resumes again, and only a new one opens another stream.
   */
  async function replaceContext(): Promise<void> {
    await audioContext?.close();
    audioContext = null;
    heartbeatSource = null;
    await resumeContext();
  }

  return {
    getContext,
    isRunning: () => heartbeatListener !== null && audioContext?.state === 'running',
    open(onHeartbeat) {
      heartbeatListener = onHeartbeat;
      return queueStateChange(() => resumeContext().catch(replaceContext));
    },
    close() {
      if (!heartbeatListener) return;
      heartbeatListener = null;
      void queueStateChange(() => audioContext?.suspend());
    },
    getFrameClockSeconds: () => performance.now() / 1000,
    getHeardOffsetSeconds: (renderOffsetSeconds) => renderOffsetSeconds - OUTPUT_LATENCY_SECONDS,
  };
}
