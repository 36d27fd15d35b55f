// The subset of Web Audio that both browsers and react-native-audio-api implement.
import type { Samples } from '@steady-set/core/sound/mix';

export const HEARTBEAT_INTERVAL_MS = 50;

export interface GraphParameter {
  value: number;
  cancelScheduledValues(time: number): unknown;
  setValueAtTime(value: number, time: number): unknown;
  linearRampToValueAtTime(value: number, time: number): unknown;
}

export interface GraphNode {
  connect(destination: GraphNode): unknown;
  disconnect(): void;
}

export interface GraphBuffer {
  readonly length: number;
  copyToChannel(samples: Samples, channelIndex: number): void;
}

export interface GraphSource extends GraphNode {
  buffer: GraphBuffer | null;
  loop: boolean;
  loopEnd: number;
  readonly playbackRate: GraphParameter;
  start(time: number, offsetSeconds: number): void;
  stop(time: number): void;
}

export interface GraphContext {
  readonly currentTime: number;
  readonly sampleRate: number;
  readonly destination: GraphNode;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): GraphBuffer;
  createBufferSource(): GraphSource;
  createGain(): GraphNode & { readonly gain: GraphParameter };
  createStereoPanner(): GraphNode & { readonly pan: GraphParameter };
}

/** Everything about audio that differs by platform. */
export interface AudioOutput {
  /** Creates the context on first use. Throws if the system has no audio output. */
  getContext(): GraphContext;
  isRunning(): boolean;
  /** Resumes or replaces the context, then calls `onHeartbeat` on events from the audio thread. */
  open(onHeartbeat: () => void): Promise<void>;
  /** Ends the heartbeat. Call when nothing is sounding. */
  close(): void;
  /** Reads the clock that also stamps animation frames and touches. */
  getFrameClockSeconds(): number;
  /** Both offsets are from the frame clock: to the time being rendered, and to that being heard. */
  getHeardOffsetSeconds(renderOffsetSeconds: number): number;
}
