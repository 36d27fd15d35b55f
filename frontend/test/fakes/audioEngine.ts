import { createEmitter } from './emitter';

/** Records what the app asks of the engine. Tests send engine events with `emit`. */
export function createFakeAudioEngine() {
  const emitter = createEmitter();
  const engine = {
    /** The request that is playing; `null` while stopped. */
    request: null,
    preparedRequest: null,
    segueRequest: null,
    isMuted: false,
    channelRouting: 'mixed',
    startCount: 0,
    restartBarCount: 0,
    exitVampCount: 0,

    prepare(request) {
      engine.preparedRequest = request;
    },
    start(request, sessionActivation) {
      sessionActivation.catch(() => engine.emit({ type: 'failed' }));
      engine.request = request;
      engine.segueRequest = null;
      engine.startCount += 1;
    },
    update(request) {
      if (engine.request) engine.request = request;
    },
    restartBar() {
      engine.restartBarCount += 1;
    },
    queueSegue(request) {
      engine.segueRequest = request;
    },
    exitVamp() {
      engine.exitVampCount += 1;
    },
    stop() {
      engine.request = null;
      engine.segueRequest = null;
    },
    setMuted(isMuted) {
      engine.isMuted = isMuted;
    },
    setChannelRouting(routing) {
      engine.channelRouting = routing;
    },
    subscribe: emitter.subscribe,

    emit(event) {
      if (event.type === 'segueStarted') {
        engine.request = engine.segueRequest;
        engine.segueRequest = null;
      }
      emitter.emit(event);
    },
  };
  return engine;
}
