import { readRecording, recordFor } from './support/audioRecorder';
import { openRecordedStage } from './support/playback';
import { expect, test } from './support/test';

/** Taps with an explicit event time, so that the speed of the machine does not matter. */
async function tapAfterLatestBeat(page, delayMs) {
  const { left, getHeardTimestampMs } = await readRecording(page);
  const timestampMs = getHeardTimestampMs(left.at(-1).time) + delayMs;
  await page.getByTestId('calibration-tap').evaluate((pad, timeStamp) => {
    for (const type of ['mousedown', 'mouseup', 'click']) {
      const event = new MouseEvent(type, { bubbles: true });
      pad.dispatchEvent(Object.defineProperty(event, 'timeStamp', { value: timeStamp }));
    }
  }, timestampMs);
}

for (const delayMs of [150, 450]) {
  test(`taps ${delayMs} ms after the recorded clicks replace the visual delay`, async ({
    page,
  }) => {
    await openRecordedStage(page);
    await page.getByTestId('open-settings').click();
    await page.getByTestId('settings-visual-delay').press('End');
    await page.getByTestId('open-calibration').click();
    await page.getByTestId('calibration-toggle').click();
    await recordFor(page, 1.5);

    for (let tapCount = 0; tapCount < 16; tapCount++) {
      await expect(page.getByTestId('calibration-tap')).toContainText(`${tapCount} / 16`);
      await tapAfterLatestBeat(page, delayMs);
    }

    const resultText = await page.getByText(/^Visual delay set to/).textContent();
    expect(Math.abs(Number(resultText.match(/\d+/)[0]) - delayMs)).toBeLessThanOrEqual(25);
  });
}
