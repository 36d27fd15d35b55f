import {
  createGridTimes,
  findTimingErrors,
  getDownbeatIndexes,
  getIntervals,
  getRelativeTimes,
  isCountInSound,
} from '../core/test/onsets';
import { createPattern } from '../core/test/requests';
import { getVisible } from './support/app';
import { getAudioTime, readRecording, recordFor, stallJavaScript } from './support/audioRecorder';
import {
  findFlashFrames,
  readBeatBarFrames,
  startBeatBarRecorder,
} from './support/beatBarRecorder';
import { openRecordedStage, togglePlayback, typeBpm } from './support/playback';
import { expect, test } from './support/test';

const MAX_LEAD_SECONDS = 0.09;
const OFFBEAT_PATTERN = createPattern({ kick: '..x.......x', snare: '......x.......x' });

async function changeSetting(page, testId) {
  await getVisible(page, 'open-settings').click();
  await page.getByTestId(testId).click();
  await getVisible(page, 'header-back').click();
}

async function recordPlayback(page, durationSeconds) {
  await togglePlayback(page);
  await recordFor(page, durationSeconds);
  return readRecording(page);
}

function expectSteadyClick(onsets, intervalSeconds) {
  const expectedTimes = createGridTimes(onsets.length, intervalSeconds);
  expect(findTimingErrors(getRelativeTimes(onsets), expectedTimes)).toEqual([]);
}

test('a bar of eighths in 4/4 has eight clicks, the first accented', async ({ page }) => {
  await openRecordedStage(page);
  await page.getByTestId('stage-subdivision-2').click();

  const { left } = await recordPlayback(page, 2.4);

  const bar = left.filter(({ time }) => time < left[0].time + 1.99);
  expect(findTimingErrors(getRelativeTimes(bar), createGridTimes(8, 0.25))).toEqual([]);
  const [firstPeak, ...otherPeaks] = bar.map(({ peak }) => peak);
  expect(firstPeak).toBeGreaterThan(1.4 * Math.max(...otherPeaks));
});

test('a bar of eighths in 4/4 flashes four times, brighter on beat 1', async ({ page }) => {
  await openRecordedStage(page);
  await page.getByTestId('stage-subdivision-2').click();
  await startBeatBarRecorder(page);

  await togglePlayback(page);

  const getFlashNames = async () =>
    findFlashFrames(await readBeatBarFrames(page))
      .map(({ flashName }) => flashName)
      .join(' ');
  await expect
    .poll(getFlashNames)
    .toContain('left-downbeat right-beat left-beat right-beat left-downbeat');
  const getShape = (name) => page.getByTestId(`beat-flash-left-${name}`).locator('rect');
  await expect(getShape('downbeat')).toHaveCSS('fill', 'rgb(255, 255, 255)');
  await expect(getShape('beat')).toHaveCSS('fill', 'rgb(255, 105, 120)');
});

test('the pendulum swings without a flash when the flash is off', async ({ page }) => {
  await openRecordedStage(page);
  await changeSetting(page, 'settings-flash-off');
  await startBeatBarRecorder(page);

  await recordPlayback(page, 1.2);

  await expect.poll(async () => (await readBeatBarFrames(page)).length).toBeGreaterThan(40);
  expect(findFlashFrames(await readBeatBarFrames(page))).toEqual([]);
});

test('drums play in bars 1 and 2 only, and the click continues', async ({ page }) => {
  await openRecordedStage(page, [{ bpm: 150, drumBars: 2, pattern: OFFBEAT_PATTERN }]);

  const { left } = await recordPlayback(page, 6.6);

  const clicksAndDrums = createGridTimes(16, 0.2);
  const clicksAlone = createGridTimes(8, 0.4, 3.2);
  const times = getRelativeTimes(left).filter((time) => time < 6.39);
  expect(findTimingErrors(times, [...clicksAndDrums, ...clicksAlone])).toEqual([]);
});

test('click left and drums right do not bleed', async ({ page }) => {
  await openRecordedStage(page, [{ bpm: 150, clickBars: 1, pattern: OFFBEAT_PATTERN }]);
  await changeSetting(page, 'settings-routing-clickLeft');

  const { left, right } = await recordPlayback(page, 2);

  const drumTimes = getRelativeTimes(right, left[0].time);
  expect(findTimingErrors(getRelativeTimes(left), createGridTimes(4, 0.4))).toEqual([]);
  expect(findTimingErrors(drumTimes, createGridTimes(4, 0.4, 0.2))).toEqual([]);
});

test('a change from 20 to 120 BPM does not wait for the slow beat', async ({ page }) => {
  await openRecordedStage(page);
  await typeBpm(page, 20);
  await togglePlayback(page);
  await recordFor(page, 0.7);

  await typeBpm(page, 120);
  const editTime = await getAudioTime(page);
  await recordFor(page, 1.7);

  const laterOnsets = (await readRecording(page)).left.filter(({ time }) => time > editTime);
  expect(laterOnsets[0].time - editTime).toBeLessThanOrEqual(0.5 + MAX_LEAD_SECONDS);
  expect(findTimingErrors(getIntervals(laterOnsets.slice(1, 3)), [0.5])).toEqual([]);
});

test('changing the sound and the signature while playing keeps the beat', async ({ page }) => {
  await openRecordedStage(page);
  await typeBpm(page, 240);
  await togglePlayback(page);

  for (const testId of ['signature-3/4', 'sound', 'sound-2', 'signature-7/8', 'signature-2/4']) {
    await page.getByTestId(`stage-${testId}`).click();
    await recordFor(page, 0.3);
  }

  const { left } = await readRecording(page);
  expect(left.length).toBeGreaterThanOrEqual(6);
  expectSteadyClick(left, 0.25);
});

test('no click is missed during a JavaScript stall', async ({ page }) => {
  await openRecordedStage(page, [{ bpm: 240, subdivision: 4 }]);
  await togglePlayback(page);

  await stallJavaScript(page, 3);
  await recordFor(page, 0.3);

  const { left } = await readRecording(page);
  expect(left.length).toBeGreaterThan(48);
  expectSteadyClick(left, 0.0625);
});

test('count-in and auto-stop are on time during a JavaScript stall', async ({ page }) => {
  await openRecordedStage(page, [{ bpm: 200, signature: '3/4', countInBars: 1, clickBars: 2 }]);
  await togglePlayback(page);

  await stallJavaScript(page, 3.5);
  await recordFor(page, 0.1);

  const { left } = await readRecording(page);
  expect(findTimingErrors(getRelativeTimes(left), createGridTimes(9, 0.3))).toEqual([]);
  expect(left.findLastIndex(isCountInSound)).toBe(2);
  await expect(page.getByTestId('stage-play')).toHaveAccessibleName('Play');
});

test('sections change signature and tempo during a JavaScript stall', async ({ page }) => {
  const sections = [
    { name: 'Verse', bars: 1 },
    { name: 'Break', bars: 1, bpm: 210, signature: '7/8' },
    { name: 'Outro', bars: 1, bpm: 90, signature: '3/4' },
  ];
  await openRecordedStage(page, [{ bpm: 120, sections, stopAfterSections: true }]);
  await togglePlayback(page);

  await stallJavaScript(page, 6.3);
  await recordFor(page, 0.1);

  const expectedTimes = [
    ...createGridTimes(4, 60 / 120),
    ...createGridTimes(7, 60 / 210, 2),
    ...createGridTimes(3, 60 / 90, 4),
  ];
  const { left } = await readRecording(page);
  expect(findTimingErrors(getRelativeTimes(left), expectedTimes)).toEqual([]);
  expect(getDownbeatIndexes(left)).toEqual([0, 4, 11]);
});

test('mute silences the click and keeps the flash', async ({ page }) => {
  await openRecordedStage(page);
  await togglePlayback(page);
  await page.getByTestId('stage-mute').click();
  await recordFor(page, 0.1);
  const muteTime = await getAudioTime(page);
  await startBeatBarRecorder(page);

  const countFlashes = async () => findFlashFrames(await readBeatBarFrames(page)).length;
  await expect.poll(countFlashes).toBeGreaterThan(2);

  expect((await readRecording(page)).left.filter(({ time }) => time > muteTime)).toEqual([]);
});

test('playback stops with a message when the audio output stops', async ({ page }) => {
  await openRecordedStage(page);
  await togglePlayback(page);

  await page.evaluate(() => window.audioRecorder.context.suspend());

  await expect(page.getByTestId('stage-stop-notice')).toBeVisible();
  await expect(page.getByTestId('stage-play')).toHaveAccessibleName('Play');
});
