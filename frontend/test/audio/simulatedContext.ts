import { OfflineAudioContext } from 'node-web-audio-api';

/**
 * An audio context whose `currentTime` the test sets. `render` then plays every call through a real
 * Web Audio renderer. As in real time, a call cannot change the sound before the time it was made.
 */
export function createSimulatedContext(durationSeconds, sampleRate) {
  const renderer = new OfflineAudioContext(2, Math.ceil(durationSeconds * sampleRate), sampleRate);
  const startedSources = [];
  const clampToNow = (time) => Math.max(time, context.currentTime);

  function createBufferSource() {
    const source = {
      loop: false,
      playbackRate: { value: 1 },
      stopTime: durationSeconds,
      connect(destination) {
        source.destination = destination;
        context.connectedSources.add(source);
      },
      disconnect() {
        source.stopTime = Math.min(source.stopTime, context.currentTime);
        context.connectedSources.delete(source);
      },
      start(time, offsetSeconds) {
        context.onSourceStart();
        const startedBuffer = source.buffer;
        Object.assign(source, { startTime: clampToNow(time), offsetSeconds, startedBuffer });
        startedSources.push(source);
      },
      stop(time) {
        source.stopTime = clampToNow(time);
      },
    };
    return source;
  }

  function render() {
    for (const source of startedSources.filter(({ startTime, stopTime }) => startTime < stopTime)) {
      const node = renderer.createBufferSource();
      node.buffer = source.startedBuffer;
      node.loop = source.loop;
      node.playbackRate.value = source.playbackRate.value;
      node.connect(source.destination);
      node.start(source.startTime, source.offsetSeconds);
      node.stop(source.stopTime);
    }
    return renderer.startRendering();
  }

  const context = {
    currentTime: 0,
    sampleRate,
    destination: renderer.destination,
    createBuffer: (...parameters) => renderer.createBuffer(...parameters),
    createGain: () => renderer.createGain(),
    createStereoPanner: () => renderer.createStereoPanner(),
    createBufferSource,

    connectedSources: new Set(),
    /** Replace it to advance the clock while the engine is scheduling. */
    onSourceStart: () => undefined,
    render,
  };
  return context;
}
