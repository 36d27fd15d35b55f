// Release checks drive the build through these IDs with plain locators, which also match elements
// on hidden screens and fail on more than one match.
import { createSetlistFile } from './support/app';
import { VIEWPORTS } from './support/browser';
import { createNumberedSetlist } from './support/songList';
import { expect, test } from './support/test';

const SONG_COUNT = 40;

async function previewSetlist(page, name) {
  await page.getByTestId('open-setlists').click();
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByTestId('setlists-import').click();
  await (await chooserPromise).setFiles(createSetlistFile(createNumberedSetlist(SONG_COUNT, name)));
}

for (const viewportName of ['phone', 'tablet']) {
  test.describe(`on a ${viewportName}`, () => {
    test.use({ viewport: VIEWPORTS[viewportName] });

    test.beforeEach(async ({ page }) => {
      await page.goto('/');
      await previewSetlist(page, 'Friday');
      await page.getByTestId('import-confirm').click();
      await page.getByTestId('song-row').first().click();
    });

    test("each of Stage's IDs matches one element, also beneath Focus", async ({ page }) => {
      await page.getByTestId('open-focus').click();
      await page.getByTestId('focus-screen').waitFor();
      const subdivisions = [1, 2, 3, 4].map((clickCount) => `subdivision-${clickCount}`);
      for (const name of ['play', 'tap', 'next', 'bpm', 'song-name', ...subdivisions])
        await expect(page.getByTestId(`stage-${name}`)).toHaveCount(1);
    });

    test('the row IDs match only a newly imported setlist', async ({ page }) => {
      await previewSetlist(page, 'Sunday');
      const previewRows = page.getByTestId('import-song');
      await expect(previewRows).toHaveCount(SONG_COUNT);
      await expect(previewRows.last().getByTestId('import-song-name')).toHaveValue('Song 40');
      await expect(previewRows.last().getByTestId('import-song-bpm')).toHaveValue('140');

      await page.getByTestId('import-confirm').click();
      await expect(page.getByTestId('song-row')).toHaveCount(SONG_COUNT);
      await page.getByTestId('song-row').last().click();
      await expect(page.getByTestId('stage-song-name')).toHaveText('Song 40');
    });
  });
}
