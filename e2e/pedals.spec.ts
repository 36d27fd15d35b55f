import { getVisible, loadSetlist, openApp } from './support/app';
import { expect, test } from './support/test';

const SONG_NAMES = ['Opener', 'Waltz', 'Ballad', 'Closer'];

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadSetlist(page, { name: 'Friday', songs: SONG_NAMES.map((name) => ({ name, bpm: 96 })) });
});

test('arrow and page keys move through the setlist', async ({ page }) => {
  for (const [key, expectedName] of [
    ['ArrowRight', 'Waltz'],
    ['PageDown', 'Ballad'],
    ['ArrowLeft', 'Waltz'],
    ['PageUp', 'Opener'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByTestId('stage-song-name')).toHaveText(expectedName);
  }
});

test('Up and Down nudge the tempo', async ({ page }) => {
  await page.keyboard.press('ArrowUp');
  await expect(page.getByTestId('stage-bpm')).toHaveValue('97');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByTestId('stage-bpm')).toHaveValue('96');
});

test('Space plays and does not also press the focused button', async ({ page }) => {
  await page.getByTestId('stage-next').focus();
  await page.keyboard.press('Space');
  await expect(page.getByTestId('stage-play')).toHaveAccessibleName('Stop');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Opener');
});

test('Enter still presses the focused button', async ({ page }) => {
  await page.getByTestId('stage-next').press('Enter');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
});

test('a held pedal moves one song in Focus', async ({ page }) => {
  await page.getByTestId('open-focus').click();
  await expect(page.getByTestId('focus-song-name')).toHaveText('Opener');
  for (let index = 0; index < 5; index++) await page.keyboard.down('PageDown');
  await page.keyboard.up('PageDown');
  await expect(page.getByTestId('focus-song-name')).toHaveText('Waltz');
});

test('a bouncing pedal moves one song', async ({ page, context }) => {
  // Explicit timestamps keep the bounce 10 ms long on a slow machine.
  const session = await context.newCDPSession(page);
  const startSeconds = Date.now() / 1000;
  for (const [index, type] of ['keyDown', 'keyUp', 'keyDown', 'keyUp'].entries()) {
    const timestamp = startSeconds + index * 0.005;
    await session.send('Input.dispatchKeyEvent', { type, code: 'PageDown', timestamp });
  }
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
});

test('typing in a field triggers nothing', async ({ page }) => {
  await page.getByTestId('stage-bpm').press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Opener');
  await expect(page.getByTestId('stage-play')).toHaveAccessibleName('Play');
});

test('pedals work after typing', async ({ page }) => {
  await page.getByTestId('stage-bpm').fill('140');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('stage-bpm')).not.toBeFocused();
  await page.keyboard.press('PageDown');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
});

test('pedals work after touching a volume slider', async ({ page }) => {
  await page.getByTestId('stage-click-volume').click();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
});

test('a slider reached with Tab keeps its arrow keys', async ({ page }) => {
  await page.getByTestId('stage-click-volume').press('Tab');
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('stage-drum-volume')).toHaveAttribute('aria-valuetext', '85%');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Opener');
});

test('F opens the song search without typing in it', async ({ page }) => {
  await page.keyboard.press('f');
  const searchField = page.getByRole('dialog').locator('input');
  await expect(searchField).toBeFocused();
  await expect(searchField).toHaveValue('');
});

test('pedals do nothing on other screens', async ({ page }) => {
  await page.getByTestId('open-settings').click();
  await page.getByTestId('settings-screen').waitFor();
  await page.keyboard.press('ArrowRight');
  await getVisible(page, 'header-back').click();
  await expect(page.getByTestId('stage-song-name')).toHaveText('Opener');
});

test('a learned key works after a reload', async ({ page }) => {
  await page.getByTestId('open-settings').click();
  await page.getByTestId('open-pedals').click();
  const row = page.getByTestId('pedal-row-nextSong');
  await row.getByLabel('Add a key').click();
  await page.keyboard.press('Enter');
  await expect(row.getByLabel('Remove key: Enter')).toBeVisible();

  await openApp(page);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
});
