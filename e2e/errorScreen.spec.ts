import { getAudioTime, readRecording, recordFor } from './support/audioRecorder';
import { openRecordedStage, togglePlayback } from './support/playback';
import { expect, test } from './support/test';

test.use({ expectedConsoleError: /Injected failure/ });

/** The search calls `String.prototype.normalize` while it renders. */
async function failSongSearch(page) {
  await page.evaluate(() => {
    Object.assign(String.prototype, {
      normalize() {
        throw new Error('Injected failure');
      },
    });
  });
  await page.getByTestId('stage-find-song').click();
  await page.getByTestId('error-screen').waitFor();
}

/** Counts the clicks in one second, starting half a second from now on the audio clock. */
async function countClicks(page) {
  const startTime = (await getAudioTime(page)) + 0.5;
  await recordFor(page, 1.6);
  const { left } = await readRecording(page);
  return left.filter(({ time }) => time >= startTime && time < startTime + 1).length;
}

test.beforeEach(async ({ page }) => {
  await openRecordedStage(page, [{ bpm: 240 }, { bpm: 90 }]);
  await togglePlayback(page);
  await failSongSearch(page);
});

test('the click outlasts a screen that throws, until the error screen stops it', async ({
  page,
}) => {
  expect(await countClicks(page)).toBe(4);
  await page.getByTestId('error-play').click();
  expect(await countClicks(page)).toBe(0);
});

test('a Stage that throws recovers when a song is loaded from Setlists', async ({ page }) => {
  await page.getByTestId('error-leave').click();
  await page.getByTestId('setlist-row').click();
  await page.getByTestId('song-row').last().click();
  await expect(page.getByTestId('stage-song-name')).toHaveText('Song 2');
});
