// Stands in for the C++ half of react-native-audio-api, so that tests run its real JavaScript.

function createParameter(value) {
  return {
    value,
    checkCurveExclusion: () => ({ status: 'success' }),
    cancelScheduledValues: jest.fn(),
    setValueAtTime: jest.fn(),
    linearRampToValueAtTime: jest.fn(),
  };
}

function createNode(properties = {}) {
  return { connect: jest.fn(), disconnect: jest.fn(), ...properties };
}

/** Installs the library's global factories, and returns the context that they provide. */
export function installNativeContext() {
  const context = {
    sampleRate: 48000,
    currentTime: 0,
    state: 'suspended',
    destination: createNode(),
    sources: [],
    async resume() {
      context.state = 'running';
    },
    async suspend() {
      context.state = 'suspended';
    },
    async close() {
      context.state = 'closed';
    },
    createGain: () => createNode({ gain: createParameter(1) }),
    createStereoPanner: () => createNode({ pan: createParameter(0) }),
    createBufferSource() {
      const source = createNode({
        playbackRate: createParameter(1),
        detune: createParameter(0),
        start: jest.fn(),
        stop: jest.fn(),
        setBuffer(buffer) {
          source.loopEnd = buffer?.duration ?? 0;
        },
      });
      context.sources.push(source);
      return source;
    },
  };

  globalThis.createAudioContext = () => context;
  globalThis.createAudioBuffer = (numberOfChannels, length, sampleRate) => ({
    numberOfChannels,
    length,
    sampleRate,
    duration: length / sampleRate,
    copyToChannel: jest.fn(),
  });
  return context;
}
