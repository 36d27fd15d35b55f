import { readFile } from 'node:fs/promises';

import { getVisible, pickFiles } from './support/app';
import { createNumberedSetlist, importSetlist } from './support/songList';
import { expect, test } from './support/test';

const FIXTURE_URL = new URL('../core/test/files/setlist-v1.json', import.meta.url);
const { setlist: FULL_SETLIST } = JSON.parse(await readFile(FIXTURE_URL, 'utf8'));

async function openSetlist(page, setlist) {
  await page.goto('/setlists');
  await importSetlist(page, setlist);
}

/** Starts on Setlist detail. */
async function selectExport(page, format) {
  await page.getByTestId('setlist-menu').click();
  await page.getByTestId('setlist-export').click();
  await page.getByTestId(`export-${format}`).click();
}

async function captureDownload(page, startDownload) {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

test('an exported file adds an identical setlist on a second device', async ({
  page,
  secondPage,
}) => {
  await openSetlist(page, FULL_SETLIST);
  const file = await captureDownload(page, () => selectExport(page, 'file'));

  await secondPage.goto('/setlists');
  await pickFiles(secondPage, file);
  await secondPage.getByTestId('import-confirm').click();
  const secondFile = await captureDownload(secondPage, () => selectExport(secondPage, 'file'));
  expect(JSON.parse(secondFile.buffer).setlist).toMatchObject(FULL_SETLIST);
});

test('an exported CSV imports again with formulas and markup as text', async ({ page }) => {
  await openSetlist(page, { name: 'A/B', songs: [{ name: '=1+1', bpm: 96 }, { name: '<b>' }] });
  const file = await captureDownload(page, () => selectExport(page, 'csv'));
  expect(file.name).toBe('A B.csv');

  await getVisible(page, 'header-back').click();
  await pickFiles(page, file);
  await page.getByTestId('import-confirm').click();
  await expect(getVisible(page, 'song-row-name')).toHaveText(['=1+1', '<b>']);
  await expect(getVisible(page, 'song-row-bpm')).toHaveText(['96', '–']);
});

test('without a share sheet, text goes to the clipboard', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.addInitScript(() => delete Navigator.prototype.canShare);
  await openSetlist(page, createNumberedSetlist(1));
  await selectExport(page, 'text');
  await expect(page.getByTestId('toast')).toContainText('copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Friday\n\n1. Song 1 — 101 BPM · 4/4',
  );
});

test('a backup restores on a second device', async ({ page, secondPage }) => {
  await openSetlist(page, FULL_SETLIST);
  await getVisible(page, 'header-back').click();
  const file = await captureDownload(page, () => page.getByTestId('setlists-backup').click());

  await secondPage.goto('/setlists');
  await pickFiles(secondPage, file);
  await secondPage.getByTestId('import-confirm').click();
  await expect(secondPage.getByTestId('setlist-row')).toContainText(FULL_SETLIST.name);
});

for (const [songCount, pageCount] of [
  [12, 1],
  [60, 4],
]) {
  test(`${songCount} songs with long names print on ${pageCount} A4 or Letter sheets`, async ({
    page,
    secondPage,
  }) => {
    const { name, songs } = createNumberedSetlist(songCount);
    const longSongs = songs.map((song, index) => ({
      ...song,
      name: 'Wide Meadow '.repeat(1 + (index % 6)),
    }));
    const printedPages = [];
    await page.exposeFunction('recordPrint', (html) => printedPages.push(html));
    await page.addInitScript(() => {
      window.print = () =>
        window.top.recordPrint(`<!DOCTYPE html>${document.documentElement.outerHTML}`);
    });
    await openSetlist(page, { name, songs: longSongs });
    await selectExport(page, 'print');
    await expect.poll(() => printedPages.length).toBe(1);

    await secondPage.setContent(printedPages[0]);
    for (const format of ['A4', 'Letter']) {
      const pdf = await secondPage.pdf({ format });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageCount);
    }
  });
}
