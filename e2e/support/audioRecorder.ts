import { findOnsets } from '../../core/test/onsets';

/** Runs in the page. Capture happens on the audio thread, so a JavaScript stall loses nothing. */
function installInPage() {
  const processorSource = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    nextFrame = 0;
    blocks = [];
    process([channels]) {
      // Chromium skips updating currentFrame while the main thread holds the graph lock.
      const startFrame = Math.max(this.nextFrame, currentFrame);
      this.nextFrame = startFrame + 128;
      if (channels.some((samples) => samples.some((sample) => sample !== 0))) {
        this.blocks.push({ startFrame, channels: channels.map((samples) => samples.slice()) });
      }
      if (this.nextFrame % 1024 === 0) {
        this.port.postMessage({ endFrame: this.nextFrame, blocks: this.blocks.splice(0) });
      }
      return true;
    }
  })`;
  const recorder = { context: null, blocks: [], endFrame: 0, clockSamples: [] };
  const { connect } = AudioNode.prototype;
  let recorderInput = null;

  async function startRecording(context) {
    recorder.context = context;
    recorderInput = new GainNode(context, { channelCount: 2, channelCountMode: 'explicit' });
    const processorFile = new Blob([processorSource], { type: 'text/javascript' });
    await context.audioWorklet.addModule(URL.createObjectURL(processorFile));
    const node = new AudioWorkletNode(context, 'recorder');
    node.port.onmessage = ({ data }) => {
      recorder.endFrame = data.endFrame;
      recorder.blocks.push(...data.blocks);
      recorder.clockSamples.push(context.getOutputTimestamp());
    };
    connect.call(recorderInput, node);
    connect.call(node, context.destination);
  }

  window.audioRecorder = recorder;
  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      if (!recorder.context) startRecording(this);
    }
  };
  AudioNode.prototype.connect = function connectAndRecord(destination, ...indexes) {
    if (destination === recorder.context?.destination) connect.call(this, recorderInput);
    return connect.call(this, destination, ...indexes);
  };
}

/** Records both channels of the page's first AudioContext. Call it before opening the page. */
export async function installAudioRecorder(page) {
  await page.addInitScript(installInPage);
}

/** The app creates its context shortly after Stage appears. */
export async function waitForRecorder(page) {
  await page.waitForFunction(() => window.audioRecorder.endFrame > 0);
}

/** Reads the audio clock. */
export function getAudioTime(page) {
  return page.evaluate(() => window.audioRecorder.context.currentTime);
}

export async function recordFor(page, durationSeconds) {
  const endTime = (await getAudioTime(page)) + durationSeconds;
  await page.waitForFunction(
    (time) => window.audioRecorder.endFrame >= time * window.audioRecorder.context.sampleRate,
    endTime,
    { polling: 20, timeout: 60_000 },
  );
}

/** Blocks the page's JavaScript thread while the audio clock advances by `durationSeconds`. */
export async function stallJavaScript(page, durationSeconds) {
  await page.evaluate((seconds) => {
    const { context } = window.audioRecorder;
    const endTime = context.currentTime + seconds;
    while (context.currentTime < endTime);
  }, durationSeconds);
}

/** Returns the `left` and `right` onsets, on the audio clock, and conversions to the page's clock. */
export async function readRecording(page) {
  const { blocks, endFrame, sampleRate, clockSamples } = JSON.parse(
    await page.evaluate(() => {
      const { context, ...recording } = window.audioRecorder;
      return JSON.stringify({ ...recording, sampleRate: context.sampleRate }, (_, value) =>
        value instanceof Float32Array
          ? btoa(String.fromCharCode(...new Uint8Array(value.buffer)))
          : value,
      );
    }),
  );
  const [left, right] = [0, 1].map((channelIndex) => {
    const samples = new Float32Array(endFrame);
    const bytes = Buffer.from(samples.buffer);
    for (const { startFrame, channels } of blocks) {
      bytes.write(channels[channelIndex], startFrame * samples.BYTES_PER_ELEMENT, 'base64');
    }
    return findOnsets(samples, sampleRate);
  });

  /** Converts an audio clock `time` to the page's clock, output latency included. */
  function getHeardTimestampMs(time) {
    const sample =
      clockSamples.find(({ contextTime }) => contextTime >= time) ?? clockSamples.at(-1);
    return sample.performanceTime + (time - sample.contextTime) * 1000;
  }

  return { left, right, getHeardTimestampMs };
}
