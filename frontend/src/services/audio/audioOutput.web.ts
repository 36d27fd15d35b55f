import { HEARTBEAT_INTERVAL_MS, type AudioOutput } from './outputTypes';

function createContext(): AudioContext {
  const context = new AudioContext({ latencyHint: 'interactive' });
  // Play acts on touch-down, but a browser allows audio only from the end of the first touch.
  for (const eventType of ['pointerup', 'touchend', 'keydown']) {
    const resumeContext = (): void => {
      // A context that stays suspended is reported by the engine when playback needs it.
      if (context.state !== 'running') context.resume().catch(() => undefined);
    };
    window.addEventListener(eventType, resumeContext, { capture: true });
  }
  return context;
}

/** The context keeps running between songs, so that Play does not wait for it to resume. */
export function createAudioOutput(): AudioOutput {
  let audioContext: AudioContext | null = null;
  let heartbeatSource: ConstantSourceNode | null = null;

  function getContext(): AudioContext {
    audioContext ??= createContext();
    return audioContext;
  }

  function cancelHeartbeat(): void {
    if (!heartbeatSource) return;
    heartbeatSource.onended = null;
    heartbeatSource.disconnect();
    heartbeatSource = null;
  }

  /** Browsers throttle the timers of a hidden tab, but not the end event of a silent source. */
  function scheduleHeartbeat(onHeartbeat: () => void): void {
    cancelHeartbeat();
    const context = getContext();
    heartbeatSource = new ConstantSourceNode(context, { offset: 0 });
    heartbeatSource.onended = () => {
      scheduleHeartbeat(onHeartbeat);
      onHeartbeat();
    };
    heartbeatSource.connect(context.destination);
    heartbeatSource.start();
    heartbeatSource.stop(context.currentTime + HEARTBEAT_INTERVAL_MS / 1000);
  }

  return {
    getContext,
    isRunning: () => audioContext?.state === 'running',
    async open(onHeartbeat) {
      scheduleHeartbeat(onHeartbeat);
      await getContext().resume();
    },
    close: cancelHeartbeat,
    getFrameClockSeconds: () => performance.now() / 1000,
    getHeardOffsetSeconds(renderOffsetSeconds) {
      const { contextTime, performanceTime } = getContext().getOutputTimestamp();
      // Both are 0 until the first block has reached the device.
      if (!contextTime || !performanceTime) return renderOffsetSeconds;
      return contextTime - performanceTime / 1000;
    },
  };
}
