import { loadSetlist, openApp } from './support/app';
import { expect, test } from './support/test';

const SONGS = [
  { name: 'Opener', bpm: 96, notes: 'Count four, then go. '.repeat(95) },
  { name: 'Waltz', bpm: 150, signature: '3/4' },
  { name: 'Closer', bpm: 132 },
];

function tapScreenCentre(page) {
  const { width, height } = page.viewportSize();
  return page.touchscreen.tap(width / 2, height / 2);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadSetlist(page, { name: 'Friday', songs: SONGS });
  await page.getByTestId('open-focus').click();
  await expect(page.getByTestId('focus-song-name')).toHaveText('Opener');
});

test('taps step through the set and stop at "End of set"', async ({ page }) => {
  await tapScreenCentre(page);
  await expect(page.getByTestId('focus-song-name')).toHaveText('Waltz');
  await expect(page.getByTestId('focus-next-song')).toHaveText('Closer');

  await page.getByTestId('focus-notes').tap();
  await expect(page.getByTestId('focus-next-song')).toHaveText('End of set');
  await expect(page.getByTestId('focus-next')).toBeDisabled();

  await tapScreenCentre(page);
  await expect(page.getByTestId('focus-song-name')).toHaveText('Closer');
});

test('a tap midway between Mute and Restart advances', async ({ page }) => {
  const { y, height } = await page.getByTestId('focus-mute').boundingBox();
  await page.touchscreen.tap(page.viewportSize().width / 2, y + height / 2);
  await expect(page.getByTestId('focus-song-name')).toHaveText('Waltz');
});

test('scrolling the notes does not advance', async ({ page, context }) => {
  const notes = page.getByTestId('focus-notes');
  const { y, height } = await notes.boundingBox();
  const session = await context.newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x: 200, y: y + height - 5 }]);
  for (const distance of [30, 60, 90])
    await sendTouch('touchMove', [{ x: 200, y: y + height - distance }]);
  await sendTouch('touchEnd', []);
  await expect.poll(() => notes.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
  await expect(page.getByTestId('focus-song-name')).toHaveText('Opener');
});

test('a swipe across the song does not advance', async ({ page }) => {
  const { y } = await page.getByTestId('focus-song').boundingBox();
  await page.mouse.move(60, y + 40);
  await page.mouse.down();
  await page.mouse.move(200, y + 40);
  await page.mouse.up();
  await expect(page.getByTestId('focus-song-name')).toHaveText('Opener');
});

test('the lock ignores a tap but not Next', async ({ page }) => {
  await page.getByTestId('focus-lock').tap();
  await tapScreenCentre(page);
  await page.getByTestId('focus-next').tap();
  await expect(page.getByTestId('focus-song-name')).toHaveText('Waltz');
});

test('holding the lock unlocks it', async ({ page }) => {
  const lock = page.getByTestId('focus-lock');
  await lock.click();
  await expect(lock).toBeChecked();
  await page.mouse.down();
  await expect(lock).not.toBeChecked();
  await page.mouse.up();
  await tapScreenCentre(page);
  await expect(page.getByTestId('focus-song-name')).toHaveText('Waltz');
});

test.describe('the lock with a keyboard', () => {
  const HOLD_MS = 1000;

  async function holdEnter(page, durationMs) {
    await page.keyboard.down('Enter');
    await page.clock.runFor(durationMs);
    await page.keyboard.up('Enter');
  }

  test.beforeEach(({ page }) => page.clock.pauseAt(Date.now() + 60_000));

  test('holding Enter unlocks it', async ({ page }) => {
    const lock = page.getByTestId('focus-lock');
    await lock.press('Enter');
    await expect(lock).toBeChecked();
    await holdEnter(page, HOLD_MS);
    await expect(lock).not.toBeChecked();
  });

  test('a shorter press does not unlock it', async ({ page }) => {
    const lock = page.getByTestId('focus-lock');
    await lock.press('Enter');
    await holdEnter(page, HOLD_MS / 2);
    await page.clock.runFor(HOLD_MS);
    await expect(lock).toBeChecked();
  });

  test('a pedal that holds Enter does not unlock it after a tap', async ({ page }) => {
    const lock = page.getByTestId('focus-lock');
    await lock.tap();
    await expect(lock).toBeFocused();
    await holdEnter(page, 2 * HOLD_MS);
    await expect(lock).toBeChecked();
  });

  test('holding Enter unlocks it after a tap, once Tab has reached it', async ({ page }) => {
    const lock = page.getByTestId('focus-lock');
    await lock.tap();
    await expect(lock).toBeChecked();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Shift+Tab');
    await holdEnter(page, HOLD_MS);
    await expect(lock).not.toBeChecked();
  });
});
