import { emitNativeEvent, nativeState } from '../../../test/fakes/nativeModules';

import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { createRequest } from '../../../../core/test/requests';
import { installNativeContext } from '../../../test/audio/nativeContext';
import { createAudioEngine } from './audioEngine';
import { createAudioOutput } from './audioOutput';

let context;
let output;
let engine;
let eventTypes;

beforeEach(() => {
  NativeModules.AudioAPIModule.getDevicePreferredSampleRate = () => 48000;
  nativeState.subscriptions = [];
  context = installNativeContext();
  output = createAudioOutput();
  engine = createAudioEngine(output);
  eventTypes = [];
  engine.subscribe(({ type }) => eventTypes.push(type));
});

afterEach(() => {
  engine.stop();
});

async function playSong(song) {
  eventTypes.length = 0;
  engine.start(createRequest(song), Promise.resolve());
  await waitFor(() => expect(eventTypes).toContain('timelineChanged'));
}

function advanceAudioClock(durationSeconds) {
  context.currentTime += durationSeconds;
  emitNativeEvent('positionChanged', { value: 0 });
}

function rejectResume() {
  return Promise.reject(new Error('Failed to resume audio context.'));
}

it('loops the whole bar buffer', async () => {
  await playSong();

  expect(context.sources.at(-1)).toMatchObject({ loop: true, loopEnd: 0 });
});

it('starts a quarter of a frame past a frame, which survives truncation', async () => {
  await playSong();

  const [startTime] = context.sources.at(-1).start.mock.calls[0];
  expect((startTime * context.sampleRate) % 1).toBeCloseTo(0.25);
});

it('reports an auto-stop from an audio thread event', async () => {
  await playSong({ clickBars: 1 });

  advanceAudioClock(2.1);

  expect(eventTypes).toContain('ended');
});

it('suspends the context once the sound has ended', async () => {
  await playSong();

  engine.stop();
  advanceAudioClock(0.25);

  await waitFor(() => expect(context.state).toBe('suspended'));
});

it('stays running when Play follows a pending suspension', async () => {
  await playSong();
  engine.stop();
  advanceAudioClock(0.25);

  await playSong();

  expect(context.state).toBe('running');
});

it('adds one native listener for any number of songs', async () => {
  await playSong();
  await playSong();

  expect(nativeState.subscriptions).toHaveLength(1);
});

it('fails when no context can resume', async () => {
  context.resume = rejectResume;

  engine.start(createRequest(), Promise.resolve());

  await waitFor(() => expect(eventTypes).toEqual(['failed']));
});

describe('after the stream is disconnected between songs', () => {
  let disconnectedContext;

  beforeEach(async () => {
    await playSong();
    engine.stop();
    advanceAudioClock(0.25);
    disconnectedContext = Object.assign(context, { resume: rejectResume });
    context = installNativeContext();
  });

  it('closes the disconnected context', async () => {
    await output.open(jest.fn());

    expect(disconnectedContext.state).toBe('closed');
  });

  it('runs the heartbeat on a new context', async () => {
    await output.open(jest.fn());

    expect(context).toMatchObject({ state: 'running', sources: [{ loop: true }] });
  });

  it('plays the next song on the new context', async () => {
    await playSong({ clickBars: 1 });

    advanceAudioClock(2.1);

    expect(eventTypes).toContain('ended');
  });
});
