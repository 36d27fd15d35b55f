import { METERS, SIGNATURES } from '@steady-set/core/rhythm/signature';
import { getBarStatus } from '@steady-set/core/timeline/barStatus';
import { getTimelinePosition } from '@steady-set/core/timeline/timeline';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { calculateBars } from '../../../test/audio/expectedPerformance';
import { findTimingErrors } from '../../../../core/test/onsets';
import { createOfflineEngine, renderOffline } from '../../../test/audio/renderOffline';
import { createRequest } from '../../../../core/test/requests';

// Every sound is cut to 4 ms, so that each onset of the densest pattern follows silence.
vi.mock('@steady-set/core/sound/synthesis', async (importOriginal) => {
  const synthesis = await importOriginal();
  return {
    synthesizePatch: (patch, ...parameters) =>
      synthesis.synthesizePatch({ ...patch, durationSeconds: 0.004 }, ...parameters),
  };
});

const generateRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const generateInteger = (min, max) => fc.integer({ min, max });
const generateOptional = (arbitrary, nil = null) => fc.option(arbitrary, { nil, freq: 2 });
const steps = fc.array(fc.boolean(), { minLength: 20, maxLength: 20 });
const pattern = generateRecord({ kick: steps, snare: steps, hihat: steps });
const bpm = generateInteger(70, 300);
const signature = fc.constantFrom(...SIGNATURES);

const section = generateRecord({
  bars: generateInteger(1, 3),
  bpm: generateOptional(bpm),
  signature: generateOptional(signature),
  pattern: generateOptional(pattern),
  drums: fc.boolean(),
  vamp: fc.boolean(),
});

const song = signature.chain((songSignature) => {
  const { beatCount, groupings } = METERS[songSignature];
  const accent = fc.constantFrom('accent', 'normal', 'silent');
  return generateRecord({
    signature: fc.constant(songSignature),
    bpm,
    pattern,
    tempoUnit: fc.constantFrom('beat', 'dottedQuarter'),
    subdivision: generateInteger(1, 4),
    clickSound: generateInteger(1, 5),
    drumBars: generateOptional(generateInteger(1, 5), 0),
    countInBars: generateInteger(0, 2),
    clickBars: generateOptional(generateInteger(2, 8), 0),
    clickEnding: fc.constantFrom('stop', 'silent'),
    accents: generateOptional(fc.array(accent, { minLength: beatCount, maxLength: beatCount }), []),
    grouping: fc.constantFrom([], ...groupings),
    swing: generateOptional(generateInteger(50, 75), 50),
    swingUnit: fc.constantFrom('eighth', 'sixteenth'),
    sections: fc.array(section, { maxLength: 4 }),
    stopAfterSections: fc.boolean(),
  });
});

const practice = generateRecord({
  speedTrainer: generateOptional(
    generateRecord({
      startBpm: bpm,
      targetBpm: bpm,
      stepBpm: generateInteger(1, 60),
      barsPerStep: generateInteger(1, 3),
    }),
  ),
  gapTrainer: generateOptional(
    generateRecord({
      audibleBars: generateInteger(1, 3),
      silentBars: generateInteger(1, 2),
      hidesFlash: fc.boolean(),
    }),
  ),
  timerSeconds: generateOptional(generateInteger(4, 20)),
});

const medley = generateRecord({
  firstSong: song,
  secondSong: song,
  practice,
  segueBarIndex: generateInteger(1, 9),
  sampleRate: fc.constantFrom(44100, 48000),
});

/** Exits each vamp in its last written bar, and queues the segue in the first song's last bar. */
async function renderMedley({ firstSong, secondSong, practice, segueBarIndex, sampleRate }) {
  const firstRequest = createRequest(firstSong, practice);
  const secondRequest = createRequest(secondSong, practice);
  const firstBars = calculateBars(firstRequest, {
    firstBarIndex: -firstSong.countInBars,
    endBarIndex: segueBarIndex,
    startTime: 0,
  });
  const segueBar = firstBars.at(-1);
  const secondRange = { firstBarIndex: 0, endBarIndex: 6, startTime: segueBar.endTime };
  const secondBars = calculateBars(secondRequest, secondRange);
  const bars = [...firstBars, ...secondBars];
  const actions = bars.map((bar) => [
    (bar.startTime + bar.endTime) / 2,
    (engine) => {
      if (bar.section.isLastBar) engine.exitVamp();
      if (bar === segueBar) engine.queueSegue(secondRequest);
    },
  ]);
  const silenceSeconds = secondBars.length < secondRange.endBarIndex ? 1 : 0;
  const durationSeconds = bars.at(-1).endTime + silenceSeconds + 0.025;
  const options = { durationSeconds, sampleRate, actions, routing: 'clickLeft' };
  return { bars, ...(await renderOffline(firstRequest, options)) };
}

it('renders the onsets of random medleys as calculated independently', async () => {
  const property = fc.asyncProperty(medley, async (parameters) => {
    const { bars, left, right } = await renderMedley(parameters);

    const getExpectedTimes = (layer) => bars.flatMap((bar) => bar[layer].map(({ time }) => time));
    expect(findTimingErrors(left.times, getExpectedTimes('clicks'))).toEqual([]);
    expect(findTimingErrors(right.times, getExpectedTimes('drums'))).toEqual([]);
  });
  await fc.assert(property, { seed: 7, numRuns: 60, endOnFailure: true });
});

it('shows the bar, beat and step of each hit in random medleys', async () => {
  const property = fc.asyncProperty(medley, async (parameters) => {
    const { bars, originTime, getTimelineAt } = await renderMedley(parameters);

    for (const { barIndex, clicks, drums } of bars) {
      const isCountIn = barIndex < 0;
      const barNumber = barIndex + 1 + (isCountIn ? parameters.firstSong.countInBars : 0);
      for (const { time, ...expectedIndex } of [...clicks, ...drums]) {
        const timeline = getTimelineAt(time);
        const audioTime = originTime + time + 0.0001;
        expect(getTimelinePosition(timeline, audioTime)).toMatchObject(expectedIndex);
        expect(getBarStatus(timeline, audioTime)).toMatchObject({ isCountIn, barNumber });
      }
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 20, endOnFailure: true });
});

it('is silent after Stop, whatever came before it', async () => {
  const command = generateRecord({
    methodName: fc.constantFrom('update', 'queueSegue', 'restartBar', 'exitVamp'),
    request: fc.tuple(song, practice).map((parameters) => createRequest(...parameters)),
    delaySeconds: fc.constantFrom(0, 0.01, 0.13, 0.9, 2.3),
    isStalled: fc.boolean(),
  });
  const commandList = fc.array(command, { minLength: 12, maxLength: 12 });
  const property = fc.asyncProperty(commandList, async (commands) => {
    const stopTime = commands.reduce((sum, { delaySeconds }) => sum + delaySeconds, 0);
    const offline = createOfflineEngine({ durationSeconds: stopTime + 10 });
    await offline.play(createRequest());
    let time = 0;
    for (const { methodName, request, delaySeconds, isStalled } of commands) {
      offline.engine[methodName](request);
      time += delaySeconds;
      if (isStalled) offline.stallUntil(time);
      else offline.runUntil(time);
    }

    offline.engine.stop();

    const { left } = await offline.render();
    expect(left.times.filter((onsetTime) => onsetTime > stopTime + 0.03)).toEqual([]);
  });
  await fc.assert(property, { seed: 13, numRuns: 30, endOnFailure: true });
});
