import {
  createGridTimes,
  findTimingErrors,
  getRelativeTimes,
  isCountInSound,
} from '../core/test/onsets';
import { getAudioTime, readRecording, recordFor } from './support/audioRecorder';
import { openRecordedStage } from './support/playback';
import { expect, test } from './support/test';

const COUNT_IN_SONG = 1;
const SEGUE_SONG = 5;
const SONG_BEFORE_CALL = 8;
const CALLED_SONG = 3;

/** Each song has its own tempo, so the recording identifies it. */
const getBpm = (songNumber) => 220 + 5 * songNumber;
const getBeatSeconds = (songNumber) => 60 / getBpm(songNumber);

const SONGS = Array.from({ length: 12 }, (_, index) => index + 1).map((songNumber) => ({
  bpm: getBpm(songNumber),
  countInBars: songNumber === COUNT_IN_SONG ? 1 : 0,
  segue: songNumber === SEGUE_SONG,
  clickBars: songNumber === SEGUE_SONG ? 0 : 1,
}));

async function expectLoadedSong(page, songNumber) {
  await expect(page.getByTestId('stage-song-name')).toHaveText(`Song ${songNumber}`);
}

/** Presses Space, runs `whilePlaying`, and returns the onsets up to the automatic stop. */
async function recordSong(page, whilePlaying = async () => undefined) {
  const startTime = await getAudioTime(page);
  await page.keyboard.press('Space');
  await recordFor(page, 0.6);
  await whilePlaying();
  await expect(page.getByTestId('stage-play')).toHaveAccessibleName('Play');
  return (await readRecording(page)).left.filter(({ time }) => time > startTime);
}

async function playPlainSong(page, songNumber) {
  await expectLoadedSong(page, songNumber);
  const times = getRelativeTimes(await recordSong(page));
  expect(findTimingErrors(times, createGridTimes(4, getBeatSeconds(songNumber)))).toEqual([]);
}

async function playNextSongs(page, songNumbers) {
  for (const songNumber of songNumbers) {
    await page.keyboard.press('PageDown');
    await playPlainSong(page, songNumber);
  }
}

test('a 12-song gig plays by keys alone', async ({ page }) => {
  await openRecordedStage(page, SONGS);

  await test.step('the first song has a count-in', async () => {
    const onsets = await recordSong(page);
    const expectedTimes = createGridTimes(8, getBeatSeconds(COUNT_IN_SONG));
    expect(findTimingErrors(getRelativeTimes(onsets), expectedTimes)).toEqual([]);
    expect(onsets.findLastIndex(isCountInSound)).toBe(3);
  });

  await playNextSongs(page, [2, 3, 4]);

  await test.step('the segue starts on a bar line', async () => {
    await page.keyboard.press('PageDown');
    await expectLoadedSong(page, SEGUE_SONG);
    const onsets = await recordSong(page, () => page.keyboard.press('PageDown'));

    const beatCountBeforeSegue = onsets.length - 4;
    const segueTime = beatCountBeforeSegue * getBeatSeconds(SEGUE_SONG);
    const expectedTimes = [
      ...createGridTimes(beatCountBeforeSegue, getBeatSeconds(SEGUE_SONG)),
      ...createGridTimes(4, getBeatSeconds(SEGUE_SONG + 1), segueTime),
    ];
    expect(beatCountBeforeSegue % 4).toBe(0);
    expect(findTimingErrors(getRelativeTimes(onsets), expectedTimes)).toEqual([]);
    await expectLoadedSong(page, SEGUE_SONG + 1);
    // Presses of one pedal closer than this count as a bounce.
    await recordFor(page, 0.3);
  });

  await playNextSongs(page, [7, SONG_BEFORE_CALL]);

  await test.step('a called song plays out of order', async () => {
    await page.keyboard.press('f');
    await expect(page.locator('input:focus')).toBeVisible();
    await page.keyboard.type(`song ${CALLED_SONG}`);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await playPlainSong(page, CALLED_SONG);
  });

  await playNextSongs(page, [9, 10, 11, 12]);
  await expect(page.getByTestId('stage-next')).toBeDisabled();
});
