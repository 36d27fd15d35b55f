import { expect } from '../support/test';
import { pressControls } from './actions';
import { test } from './test';

/** Taps until there is a result. Each tap's event time is `driftMs` later in its beat than the last. */
async function tapCalibrationPad(page, driftMs) {
  await expect(async () => {
    await page.getByTestId('calibration-tap').evaluate(async (pad, stepMs) => {
      const BEAT_MS = 750;
      const beatTimestampMs = Math.ceil(performance.now() / BEAT_MS) * BEAT_MS;
      for (let tapIndex = 0; tapIndex < 16; tapIndex++) {
        const timeStamp = { value: beatTimestampMs + tapIndex * stepMs };
        for (const type of ['mousedown', 'mouseup', 'click']) {
          const event = new MouseEvent(type, { bubbles: true });
          pad.dispatchEvent(Object.defineProperty(event, 'timeStamp', timeStamp));
        }
        await new Promise((resolve) => setTimeout(resolve));
      }
    }, driftMs);
    expect(await page.getByTestId('calibration-result').isVisible()).toBe(true);
  }).toPass();
}

test('Settings and Your data', async ({ page, checkState }) => {
  await page.goto('/settings');
  await checkState('settings-screen');
  await pressControls(page, 'open-data-info');
  await checkState('data-info-screen');
});

test('Pedals while it learns a key', async ({ page, checkState }) => {
  await page.goto('/settings/pedals');
  await page.getByRole('button', { name: 'Remove key: Space' }).click();
  await page.getByRole('button', { name: 'Add a key: Next' }).click();
  await checkState('pedals-screen');
  await pressControls(page, 'pedals-reset');
  await checkState('dialog-confirm');
});

test('Calibration', async ({ page, checkState }) => {
  await page.goto('/settings/calibration');
  await checkState('calibration-screen');
  await pressControls(page, 'calibration-toggle');
  await checkState('calibration-tap');
  await tapCalibrationPad(page, 60);
  await page.getByText(/^The taps were too uneven/).waitFor();
  await checkState('calibration-result');
  await pressControls(page, 'calibration-toggle');
  await tapCalibrationPad(page, 0);
  await page.getByText(/^Visual delay set to/).waitFor();
  await checkState('calibration-result');
});
