import { loadSetlist, openApp } from './support/app';
import { turnDial } from './support/dial';
import { expect, test } from './support/test';

const SETLIST = {
  name: 'Friday',
  songs: [
    { name: 'Opener', bpm: 96 },
    { name: 'Waltz', bpm: 150, signature: '3/4' },
    { name: 'Perché mai', bpm: 132 },
  ],
};

async function dragVertically(page, testId, distance) {
  await page.getByTestId(testId).hover();
  const { x, y, width, height } = await page.getByTestId(testId).boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 20 });
  await page.mouse.up();
}

test.beforeEach(({ page }) => openApp(page));

test('a fresh install shows 120 BPM in 4/4 and plays offline without sign-in', async ({
  page,
  context,
}) => {
  // On a phone the assets are installed with the app; here they must finish loading first.
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await expect(page.getByTestId('stage-bpm')).toHaveValue('120');
  await expect(page.getByTestId('stage-signature-4/4')).toBeChecked();
  await page.getByTestId('stage-play').click();
  await expect(page.getByTestId('beat-bar')).toContainText(/Bar \d/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('four taps 500 ms apart set 120 BPM', async ({ page, context }) => {
  await page.getByTestId('stage-bpm-decrease').click();
  await expect(page.getByTestId('stage-bpm')).toHaveValue('119');

  // Each event carries its own timestamp, so the result is independent of the machine's speed.
  const session = await context.newCDPSession(page);
  const { x, y } = await page.getByTestId('stage-tap').boundingBox();
  const startSeconds = Date.now() / 1000;
  for (const offsetSeconds of [0, 0.5, 1, 1.5]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: x + 30,
        y: y + 30,
        button: 'left',
        clickCount: 1,
        timestamp: startSeconds + offsetSeconds,
      });
    }
  }
  await expect(page.getByTestId('stage-bpm')).toHaveValue('120');
});

test('350 typed in the dial is clamped to 300', async ({ page }) => {
  await page.getByTestId('stage-bpm').fill('350');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('stage-bpm')).toHaveValue('300');
});

test('an emptied tempo field keeps the old value', async ({ page }) => {
  await page.getByTestId('stage-bpm').fill('');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('stage-bpm')).toHaveValue('120');
});

test('the dial changes the tempo by one BPM for every six degrees', async ({ page }) => {
  await turnDial(page, 453);
  await expect(page.getByTestId('stage-bpm')).toHaveValue('195');
  await turnDial(page, -63);
  await expect(page.getByTestId('stage-bpm')).toHaveValue('185');
});

test('6/8 disables triplets and sixteenths', async ({ page }) => {
  await page.getByTestId('stage-subdivision-4').click();
  await page.getByTestId('stage-signature-6/8').click();
  await expect(page.getByTestId('stage-subdivision-3')).toBeDisabled();
  await expect(page.getByTestId('stage-subdivision-4')).toBeDisabled();
  await expect(page.getByTestId('stage-subdivision-2')).toBeChecked();
});

test('a relaunch returns to the same song and tempo, stopped', async ({ page }) => {
  await loadSetlist(page, SETLIST);
  await page.getByTestId('stage-next').click();
  await page.getByTestId('stage-bpm-increase').click();
  await page.getByTestId('stage-play').click();
  await page.reload();
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
  await expect(page.getByTestId('stage-bpm')).toHaveValue('151');
  await expect(page.getByTestId('stage-play')).toHaveAccessibleName('Play');
});

test('"Save to song" writes a temporary tempo to the setlist', async ({ page }) => {
  await loadSetlist(page, SETLIST);
  await page.getByTestId('stage-bpm-increase').click();
  await page.getByTestId('stage-save-to-song').click();
  await page.getByTestId('stage-sheet-toggle').click();
  await expect(page.getByTestId('stage-song-row').first()).toContainText('97');
});

test('a row in the sheet loads its song and closes the sheet', async ({ page }) => {
  await loadSetlist(page, SETLIST);
  await page.getByTestId('stage-sheet-toggle').click();
  await page.getByTestId('stage-song-row').nth(1).click();
  await expect(page.getByTestId('stage-song-row')).toHaveCount(0);
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
});

test('closing the sheet with an edited row asks to save or discard', async ({ page }) => {
  await loadSetlist(page, SETLIST);
  await page.getByTestId('stage-sheet-toggle').click();
  await page.getByTestId('song-expand').first().click();
  await page.getByTestId('row-name').fill('Renamed');
  await page.getByTestId('stage-sheet-close').click();
  await page.getByTestId('unsaved-save').click();
  await expect(page.getByTestId('stage-song-name')).toHaveText('Renamed');
});

test('the sheet opens and closes by dragging', async ({ page }) => {
  await dragVertically(page, 'stage-sheet-toggle', -120);
  await expect(page.getByTestId('stage-choose-setlist')).toBeInViewport();
  await dragVertically(page, 'stage-sheet-handle', 500);
  await expect(page.getByTestId('stage-choose-setlist')).toHaveCount(0);
});

test('a song is called by keys alone, and the set then continues', async ({ page }) => {
  await loadSetlist(page, SETLIST);
  await page.keyboard.press('Space');
  await page.keyboard.press('f');
  await expect(page.getByTestId('song-search')).toBeFocused();
  await page.keyboard.type('PERCHE');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Perché mai');
  await expect(page.getByTestId('call-sheet')).toHaveCount(0);
  await page.keyboard.press('ArrowRight');
  await expect(page.getByTestId('stage-song-name')).toHaveText('Waltz');
});

test('the speed trainer reaches its target and leaves the tempo unchanged', async ({ page }) => {
  await page.getByTestId('stage-practice').click();
  await page.getByTestId('practice-speed-trainer').click();
  await page.getByTestId('practice-start-bpm').fill('290');
  await page.getByTestId('practice-target-bpm').fill('300');
  await page.getByTestId('practice-bars-per-step').fill('1');
  await page.getByTestId('practice-done').click();
  await expect(page.getByTestId('stage-badges')).toHaveText('Speed 290–300');
  await page.getByTestId('stage-play').click();
  await expect(page.getByTestId('stage-bpm')).toHaveValue('300');
  await expect(page.getByTestId('stage-song-tempo')).toHaveText('Song: 120');
  await page.getByTestId('stage-play').click();
  await expect(page.getByTestId('stage-bpm')).toHaveValue('120');
});

test('the Next pedal exits a vamp', async ({ page }) => {
  const sections = [
    { name: 'Intro', bars: 2, vamp: true },
    { name: 'Verse', bars: 64 },
  ];
  await loadSetlist(page, {
    name: 'Friday',
    songs: [{ name: 'Opener', bpm: 240, sections }, { name: 'Waltz' }],
  });
  await page.getByTestId('stage-play').click();
  await expect(page.getByTestId('stage-section')).toContainText('tap to move on');
  await page.keyboard.press('PageDown');
  await expect(page.getByTestId('stage-section')).toHaveText(/^Verse.· bar \d+ of 64$/);
});

test('the metronome is saved as a new song', async ({ page }) => {
  await page.getByTestId('stage-bpm-increase').click();
  await page.getByTestId('stage-sheet-toggle').click();
  await page.getByTestId('stage-save-as-song').click();
  await page.getByTestId('stage-new-song-name').fill('New idea');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('stage-song-row')).toHaveText(/New idea.*121/);
});
