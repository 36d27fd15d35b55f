import { createEmitter } from './emitter';

function createFakeAudioSession() {
  const session = {
    ...createEmitter(),
    isActive: false,
    /** Set it to make `activate` reject, as during a call. */
    isRefusing: false,
    outputCheckCount: 0,
    async activate() {
      if (session.isRefusing) throw new Error('The audio session could not be activated');
      session.isActive = true;
    },
    deactivate() {
      session.isActive = false;
    },
    checkOutputs() {
      session.outputCheckCount += 1;
    },
  };
  return session;
}

function createFakeNowPlaying() {
  const nowPlaying = {
    ...createEmitter(),
    info: null,
    show(info) {
      nowPlaying.info = info;
    },
    hide() {
      nowPlaying.info = null;
    },
  };
  return nowPlaying;
}

function createFakeKeepAwake() {
  const keepAwake = {
    lockCount: 0,
    acquireLock() {
      keepAwake.lockCount += 1;
      return () => {
        keepAwake.lockCount -= 1;
      };
    },
  };
  return keepAwake;
}

function createFakeKeys() {
  let currentHandler = null;
  let timestampMs = 0;
  return {
    Listener: () => null,
    setHandler(handler) {
      currentHandler = handler;
      return () => {
        if (currentHandler === handler) currentHandler = null;
      };
    },
    /** Presses and releases a key, `delayMs` after the previous press. */
    press(code, delayMs = 1000) {
      timestampMs += delayMs;
      currentHandler?.({ code, type: 'press', timestampMs });
      currentHandler?.({ code, type: 'release', timestampMs });
    },
  };
}

/** `lifecycle`, `audioSession` and `nowPlaying` each have `emit`, which sends a system event. */
export function createFakeDeviceServices({ languageCodes = ['en'] } = {}) {
  const triggeredKinds = [];
  const locale = { languageCodes, getLanguageCodes: () => locale.languageCodes };
  return {
    lifecycle: createEmitter(),
    audioSession: createFakeAudioSession(),
    haptics: { triggeredKinds, trigger: (kind) => triggeredKinds.push(kind) },
    nowPlaying: createFakeNowPlaying(),
    keepAwake: createFakeKeepAwake(),
    locale,
    keys: createFakeKeys(),
  };
}
