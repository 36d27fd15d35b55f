import { pressControls } from './actions';
import { test } from './test';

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
});
