import { getVisible, loadSetlist, openApp } from './support/app';
import { readRecording, recordFor } from './support/audioRecorder';
import { VIEWPORTS } from './support/browser';
import { openRecordedStage } from './support/playback';
import { expect, test } from './support/test';

async function openPatternEditor(page) {
  await openApp(page);
  await page.getByTestId('open-pattern').click();
  return page.getByTestId('pattern-editor-screen');
}

/** Returns the staff's glyphs from left to right; `y` is in staff spaces below the top line. */
function readGlyphs(editor) {
  return editor
    .getByTestId('pattern-staff')
    .locator('text')
    .evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBBox().x - second.getBBox().x)
        .map((element) => ({
          character: element.textContent,
          y: (4 * element.y.baseVal[0].value) / parseFloat(getComputedStyle(element).fontSize),
        })),
    );
}

test('kicks on steps 1 and 9 are written on beats 1 and 3', async ({ page }) => {
  const editor = await openPatternEditor(page);
  await editor.getByTestId('pattern-kick-1').click();
  await editor.getByTestId('pattern-kick-9').click();
  await editor.getByRole('radio', { name: 'Notation' }).click();

  await expect(editor.getByRole('img')).toHaveAccessibleName('Drum staff in 4/4. Kick: 1, 3');
  const kick = { character: '\uE0A4', y: expect.closeTo(3.5) };
  const quarterRest = { character: '\uE4E5', y: expect.closeTo(2) };
  const glyphsAfterSignature = (await readGlyphs(editor)).slice(3);
  expect(glyphsAfterSignature).toEqual([kick, quarterRest, kick, quarterRest]);
});

test('cells measure at least 30 by 44 in every signature on a small phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.smallPhone);
  const editor = await openPatternEditor(page);
  const stepCounts = { '2/4': 8, '3/4': 12, '4/4': 16, '5/4': 20, '6/8': 12, '7/8': 14 };
  for (const [signature, stepCount] of Object.entries(stepCounts)) {
    await editor.getByRole('radio', { name: signature }).click();
    await expect(editor.getByRole('checkbox')).toHaveCount(3 * stepCount);
    const cell = await editor.getByTestId('pattern-kick-1').boundingBox();
    expect(cell.width).toBeGreaterThanOrEqual(30);
    expect(cell.height).toBeGreaterThanOrEqual(44);
  }
});

test('the playhead moves on to the second row while playing', async ({ page }) => {
  const editor = await openPatternEditor(page);
  const playhead = editor.getByTestId('pattern-playhead').last();
  await expect(playhead).toHaveCSS('opacity', '0');
  await editor.getByTestId('pattern-play').click();
  const readOpacity = () => playhead.evaluate((element) => getComputedStyle(element).opacity);
  await expect.poll(readOpacity, { intervals: [100] }).toBe('1');
});

test('a hit added while playing sounds once in each bar', async ({ page }) => {
  await openRecordedStage(page, [{ bpm: 240, clickVolume: 0, drumBars: 1 }]);
  await getVisible(page, 'open-pattern').click();
  await page.getByTestId('pattern-play').click();
  await getVisible(page, 'pattern-hihat-5').click();
  await recordFor(page, 3.5);

  const [first, second, third] = (await readRecording(page)).left.map((onset) => onset.time);
  expect(second - first).toBeCloseTo(1, 3);
  expect(third - second).toBeCloseTo(1, 3);
});

test('a pattern saved to a song returns with that song', async ({ page }) => {
  await openApp(page);
  await loadSetlist(page, { name: 'Saturday', songs: [{ name: 'Opener' }, { name: 'Closer' }] });
  await getVisible(page, 'open-pattern').click();
  await page.getByRole('radio', { name: 'Funk' }).click();
  await page.getByTestId('pattern-save').click();
  await getVisible(page, 'stage-next').click();
  await expect(getVisible(page, 'stage-song-name')).toHaveText('Closer');

  await getVisible(page, 'open-setlists').click();
  await getVisible(page, 'setlist-row').click();
  await page.getByTestId('setlist-detail-screen').getByTestId('song-row').first().click();
  await getVisible(page, 'open-pattern').click();
  await expect(page.getByRole('radio', { name: 'Funk' })).toBeChecked();
});
