import { getVisible, openApp } from './support/app';
import { expect, test } from './support/test';

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es-MX' });

  test('the app starts in Spanish', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });
});

test('a chosen language applies at once to a screen that is already open', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Français' }).click();
  await getVisible(page, 'header-back').click();
  await expect(page.getByTestId('open-settings')).toHaveAccessibleName('Réglages');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('settings survive a reload', async ({ page }) => {
  const testIds = [
    'settings-flash-low',
    'settings-haptic-beat',
    'settings-routing-clickRight',
    'settings-language-it',
  ];
  await page.goto('/settings');
  await page.getByTestId('settings-visual-delay').press('End');
  for (const testId of testIds) await page.getByTestId(testId).click();
  await page.getByRole('heading', { name: 'Impostazioni' }).waitFor();

  await page.reload();
  for (const testId of testIds) await expect(page.getByTestId(testId)).toBeChecked();
  await expect(page.getByText('500 ms')).toBeVisible();
});

test.describe('the screen wake lock', () => {
  const countHeldLocks = (page) => page.evaluate(() => window.heldWakeLocks.size);

  // A headless browser has no screen to keep on, so the test supplies the API.
  test.beforeEach(async ({ page }) => {
    await page.addInitScript(() => {
      window.heldWakeLocks = new Set();
      navigator.wakeLock.request = async () => {
        const sentinel = { release: async () => window.heldWakeLocks.delete(sentinel) };
        window.heldWakeLocks.add(sentinel);
        return sentinel;
      };
    });
    await openApp(page);
    await page.getByTestId('stage-play').click();
    await expect.poll(() => countHeldLocks(page)).toBe(1);
  });

  test('is released at Stop', async ({ page }) => {
    await page.getByTestId('stage-play').click();
    await expect.poll(() => countHeldLocks(page)).toBe(0);
  });

  test('is taken again when the page becomes visible', async ({ page }) => {
    await page.evaluate(() => {
      window.heldWakeLocks.clear();
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect.poll(() => countHeldLocks(page)).toBe(1);
  });
});
