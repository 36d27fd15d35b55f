import { loadSetlist, openApp } from './support/app';
import { VIEWPORTS } from './support/browser';
import { expect, test } from './support/test';

const LONGEST_SONG = {
  name: 'Wonderful Medley '.repeat(5).slice(0, 80),
  notes: 'Count four, then go.'.repeat(100),
  bpm: 288,
  signature: '5/4',
  segue: true,
  countInBars: 2,
  swing: 66,
};

function getOverflowHeight(page, testId) {
  return page
    .getByTestId(testId)
    .evaluate((element) => element.scrollHeight - element.clientHeight);
}

async function expectFullyVisible(page, testIds) {
  for (const testId of testIds)
    await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.99 });
}

// Spanish has the longest labels.
test.use({ locale: 'es-ES' });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadSetlist(page, { name: 'Friday', songs: [LONGEST_SONG, LONGEST_SONG] });
});

for (const [viewportName, insets, scrollTestIds] of [
  ['phone', { top: 47, bottom: 34 }, ['stage-options']],
  ['portraitTablet', { top: 24, bottom: 20 }, ['stage-options', 'stage-pattern']],
  ['tablet', { top: 24, bottom: 20 }, ['stage-options', 'stage-pattern']],
]) {
  test(`Stage needs no scrolling inside the safe area: ${viewportName}`, async ({
    page,
    context,
  }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(VIEWPORTS[viewportName]);
    await page.reload();
    await expect(page.getByTestId('stage-screen')).toHaveCSS('padding-top', `${insets.top}px`);
    for (const testId of scrollTestIds)
      await expect.poll(() => getOverflowHeight(page, testId)).toBe(0);
  });
}

test('Stage keeps tempo, transport and song in view at every size', async ({ page }) => {
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await expectFullyVisible(page, [
      'beat-bar',
      'stage-dial',
      'stage-play',
      'stage-next',
      'stage-song-name',
    ]);
  }
});

test('Focus keeps the whole name, the tempo and the transport in view at every size', async ({
  page,
}) => {
  await page.getByTestId('open-focus').click();
  for (const viewport of Object.values(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.reload();
    await expectFullyVisible(page, [
      'focus-song-name',
      'focus-signature',
      'focus-notes',
      'focus-play',
    ]);
    await expect.poll(() => getOverflowHeight(page, 'focus-song-name')).toBeLessThan(10);
  }
});
