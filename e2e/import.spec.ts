import { createSetlistFile, getVisible, openApp, pickFiles } from './support/app';
import { createNumberedSetlist } from './support/songList';
import { expect, test } from './support/test';

function createTextFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

function readStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

test('an empty app plays the first of 40 pasted songs after six taps', async ({
  page,
  context,
}) => {
  const lines = createNumberedSetlist(40).songs.map(
    ({ name, bpm }, index) => `${index + 1}. ${name} (${bpm})`,
  );
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate((text) => navigator.clipboard.writeText(text), lines.join('\n'));

  const taps = [
    'open-setlists',
    'setlists-paste',
    'paste-clipboard',
    'import-confirm',
    'song-row',
    'stage-play',
  ];
  for (const testId of taps) await getVisible(page, testId).first().click();

  await expect(page.getByTestId('stage-song-name')).toHaveText('Song 1');
  await expect(page.getByTestId('stage-bpm')).toHaveValue('101');
  await expect(page.getByTestId('stage-play')).toHaveAccessibleName('Stop');
});

test('the browser goes back from a pasted setlist to Setlists', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('open-setlists').click();
  await page.getByTestId('setlists-paste').click();
  await page.getByTestId('paste-text').fill('Kite (96)');
  await page.getByTestId('paste-preview').click();
  await page.getByTestId('import-confirm').click();
  await expect(page).toHaveURL(/setlists\/[\da-f-]+$/);
  await page.goBack();
  await expect(page.getByTestId('setlist-row')).toBeVisible();
});

test('a text file with other content is refused and nothing is written', async ({ page }) => {
  await page.goto('/setlists');
  await page.getByTestId('setlists-import').waitFor();
  const storageBefore = await readStorage(page);
  await pickFiles(page, createTextFile('note.txt', 'The van leaves at five, so please be early.'));
  await expect(page.getByText("This file isn't a setlist")).toBeVisible();
  await expect(page.getByTestId('import-confirm')).toHaveCount(0);
  expect(await readStorage(page)).toEqual(storageBefore);
});

test('a spreadsheet is corrected in the preview and then imported', async ({ page }) => {
  await page.goto('/setlists');
  await pickFiles(page, createTextFile('gig.csv', 'Titolo;BPM\nCosì;92,5\nKite;\nAmber;120'));
  const rows = page.getByTestId('import-song');
  await expect(page.getByTestId('import-notice')).toHaveText('Così · BPM rounded from 92,5 to 93.');

  await rows.nth(1).getByTestId('import-song-name').fill('Paper Kite');
  await rows.nth(1).getByTestId('import-song-bpm').fill('104');
  await rows.nth(2).getByTestId('import-include').click();
  await page.getByTestId('import-confirm').click();

  await expect(getVisible(page, 'song-row-name')).toHaveText(['Così', 'Paper Kite']);
  await expect(getVisible(page, 'song-row-bpm')).toHaveText(['93', '104']);
});

test('a preview of 1,000 songs renders only the rows near the screen', async ({ page }) => {
  await page.goto('/setlists');
  await pickFiles(page, createSetlistFile(createNumberedSetlist(1000)));
  await expect(page.getByTestId('import-song-count')).toHaveText(/^1,?000 songs$/);
  await expect(page.getByTestId('import-song').nth(30)).toBeAttached();
  expect(await page.getByTestId('import-song').count()).toBeLessThan(100);
});

test('a long list of notices scrolls to its end', async ({ page }) => {
  const rows = createNumberedSetlist(60).songs.map(({ name }) => `${name},99.6`);
  await page.goto('/setlists');
  await pickFiles(page, createTextFile('gig.csv', ['Title,BPM', ...rows].join('\n')));
  await page.getByTestId('import-notices-all').click();
  const notices = page.getByTestId('import-notices-sheet').getByTestId('import-notice');
  await expect(notices).toHaveCount(60);
  await notices.first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(notices.last()).toBeInViewport();
});

test('confirming scrolls back to a row without a name', async ({ page }) => {
  await page.goto('/setlists');
  await pickFiles(page, createSetlistFile(createNumberedSetlist(30)));
  await page.getByTestId('import-song-name').nth(2).fill('');
  await page.getByTestId('import-song-name').nth(29).focus();
  await page.getByTestId('import-confirm').click();
  await expect(page.getByText('Name required')).toBeInViewport();
});
