import { openApp } from '../support/app';
import { openSetlistDetail } from '../support/songList';
import { expect } from '../support/test';
import { findAxeViolations, findFaults } from './checks';
import { applyFontScale } from './fontScale';
import { test } from './test';

// Each test damages Stage in one way, to prove that the tours would fail.

const TAP = '[data-testid=stage-tap]';
const TITLE = '[data-testid=stage-sheet-toggle] [dir=auto]';

test.beforeEach(({ page }) => openApp(page));

for (const [expectedFault, selector, declaration] of [
  ['"stage-tap" overflows its container', TAP, 'width: 500px'],
  ['"stage-tap" is too small to tap', TAP, 'min-height: 43px'],
  ['"stage-tap" overlaps "stage-play"', TAP, 'margin-right: -40px'],
  ['"Metronome" is truncated', TITLE, 'width: 40px'],
  ['"Metronome" shows part of a line', TITLE, 'padding-bottom: 4px; height: 8px'],
  ['"stage-bpm" clips its content', '[data-testid=stage-bpm]', 'width: 50px'],
  ['"Tap" breaks inside a word', `${TAP} [dir=auto]`, 'width: 20px'],
  ['"stage-options" is too short to scroll', '[data-testid=stage-options]', 'height: 20px'],
]) {
  test(`the layout check reports that ${expectedFault}`, async ({ page }) => {
    await page.addStyleTag({ content: `${selector} { ${declaration} !important }` });
    expect(await findFaults(page)).toContain(expectedFault);
  });
}

for (const word of ['stage.tap', '{{', 'scaletta']) {
  test(`the language check reports ${word} on an English screen`, async ({ page }) => {
    await page.locator(TAP).evaluate((button, label) => (button.ariaLabel = label), word);
    expect(await findFaults(page)).toContain(`"${word}" is not translated`);
  });
}

test('the accessibility check reports low contrast', async ({ page }) => {
  await page.addStyleTag({ content: `${TAP} [dir=auto] { color: #333 !important }` });
  expect(await findAxeViolations(page)).toEqual([expect.stringMatching(/^color-contrast/)]);
});

test('the emulated font scale reaches the layout code', async ({ page }) => {
  await openSetlistDetail(page, 1);
  await page.evaluate(applyFontScale, 2);
  await expect(page.getByTestId('song-row')).toHaveCSS('height', '75px');
});

test('the emulated font scale follows the limit of each text', async ({ page }) => {
  await page.goto('/settings');
  await page.getByText('Keep screen on').waitFor();
  await page.evaluate(applyFontScale, 2);
  await expect(page.getByText('Keep screen on')).toHaveCSS('font-size', '32px');
  await expect(page.getByText('Mixed')).toHaveCSS('font-size', '16.9px');
  await expect(page.getByText('Italiano')).toHaveCSS('font-size', '14.3px');
});
