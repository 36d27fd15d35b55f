import { getVisible, openApp } from './support/app';
import { expect, test } from './support/test';

async function openNewSong(page) {
  await openApp(page);
  await page.getByTestId('open-setlists').click();
  await getVisible(page, 'setlists-create').click();
  await page.getByTestId('setlist-name').fill('Saturday');
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('setlist-detail-screen').getByTestId('add-song').click();
  await page.getByTestId('song-name').fill('Night Market');
}

async function saveReloadAndReopen(page) {
  const setlistDetail = page.getByTestId('setlist-detail-screen');
  await page.getByTestId('song-save').click();
  await expect(setlistDetail.getByTestId('song-row')).toBeVisible();
  await expect(page).not.toHaveURL(/\/song/);
  await page.reload();
  await setlistDetail.getByTestId('song-expand').click();
  await setlistDetail.getByTestId('row-open-editor').click();
}

async function clickControls(page, testIds) {
  for (const testId of testIds) await getVisible(page, testId).click();
}

async function expectChecked(page, testIds) {
  for (const testId of testIds) await expect(getVisible(page, testId)).toBeChecked();
}

test.beforeEach(({ page }) => openNewSong(page));

test('the plain fields survive a save and a reload', async ({ page }) => {
  const choices = ['song-signature-5/4', 'song-subdivision-3', 'pattern-snare-20'];
  await page.getByTestId('song-bpm').fill('137');
  await page.getByTestId('song-notes').fill('Count four\n<b>Guitar</b> starts');
  await page.getByTestId('song-click-volume').press('ArrowLeft');
  await page.getByTestId('song-drum-volume').press('Home');
  await clickControls(page, ['song-sound', 'song-sound-3']);
  await clickControls(page, ['song-drum-bars', 'song-drum-bars-8', 'song-drum-bars-done']);
  await clickControls(page, ['song-group-pattern', ...choices]);

  await saveReloadAndReopen(page);

  await expect(page.getByTestId('song-name')).toHaveValue('Night Market');
  await expect(page.getByTestId('song-bpm')).toHaveValue('137');
  await expect(page.getByTestId('song-notes')).toHaveValue('Count four\n<b>Guitar</b> starts');
  await expect(page.getByTestId('song-click-volume')).toHaveAttribute('aria-valuetext', '95%');
  await expect(page.getByTestId('song-drum-volume')).toHaveAttribute('aria-valuetext', '0%');
  await expect(page.getByTestId('song-sound')).toContainText('Cowbell');
  await expect(page.getByTestId('song-drum-bars')).toContainText('8 bars');
  await page.getByTestId('song-group-pattern').click();
  await expectChecked(page, choices);
});

test('the folded options survive a save and a reload', async ({ page }) => {
  const groups = ['tempo-unit', 'accents', 'ends'].map((name) => `song-group-${name}`);
  const choices = [
    'song-tempo-unit-dottedQuarter',
    'song-grouping-3+3',
    'song-count-in-2',
    'song-click-ending-silent',
    'song-segue',
  ];
  await clickControls(page, ['song-signature-6/8', ...groups]);
  await page.getByTestId('song-click-bars').fill('24');
  await clickControls(page, [...choices, 'song-accent-6']);

  await saveReloadAndReopen(page);

  await clickControls(page, groups);
  await expectChecked(page, choices);
  await expect(page.getByTestId('song-click-bars')).toHaveValue('24');
  await expect(page.getByTestId('song-accent-6')).toHaveAccessibleName('Beat 6, accented');
});

test('swing survives a save and a reload', async ({ page }) => {
  await clickControls(page, ['song-group-swing', 'song-swing-unit-sixteenth']);
  await page.getByTestId('song-swing').press('End');

  await saveReloadAndReopen(page);

  await expect(page.getByTestId('song-group-swing')).toContainText('Swing 16ths 75%');
});

test('sections and their order survive a save and a reload', async ({ page }) => {
  const choices = [
    'section-signature-7/8',
    'section-own-tempo',
    'section-vamp',
    'section-own-pattern',
    'pattern-kick-14',
    'song-sections-ending-stop',
  ];
  await clickControls(page, ['song-group-sections', 'section-add', 'section-drums']);
  await page.getByTestId('section-name').fill('Quiet verse');
  await clickControls(page, ['section-add', ...choices]);
  await page.getByTestId('section-name').fill('Intro');
  await page.getByTestId('section-bars').fill('4');
  await page.getByTestId('section-bpm').fill('210');
  await page.getByRole('button', { name: 'Move up: Intro' }).click();

  await saveReloadAndReopen(page);

  await page.getByTestId('song-group-sections').click();
  const rows = page.getByTestId('section-row');
  await expect(rows).toHaveText([/Intro.*4 bars · 210/, /Quiet verse.*8 bars · No drums/]);
  await rows.first().click();
  await expectChecked(page, choices);
});

test("the browser's Back button asks before dropping a typed name", async ({ page }) => {
  await page.goBack();
  await page.getByTestId('unsaved-save').click();
  await expect(getVisible(page, 'song-row-name')).toHaveText('Night Market');
});

test("the return key moves from a new song's name to its tempo", async ({ page }) => {
  await openNewSong(page);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('song-bpm')).toBeFocused();
});
