import { getVisible, loadSetlist, openApp } from './support/app';
import { VIEWPORTS } from './support/browser';
import { createNumberedSetlist, openSetlistDetail } from './support/songList';
import { expect, test } from './support/test';

async function editFirstTempo(page) {
  await getVisible(page, 'song-expand').first().click();
  await page.getByTestId('row-bpm').fill('140');
}

test.describe('on Setlist detail with an unsaved tempo', () => {
  test.beforeEach(async ({ page }) => {
    await openSetlistDetail(page, 3);
    await editFirstTempo(page);
  });

  test('leaving prompts, and Discard restores the saved tempo', async ({ page }) => {
    await getVisible(page, 'header-back').click();
    await page.getByTestId('unsaved-discard').click();
    await page.getByTestId('setlist-row').click();
    await expect(getVisible(page, 'song-row-bpm')).toHaveText(['101', '102', '103']);
  });

  test("the browser's Back prompts each time, and Save keeps the tempo", async ({ page }) => {
    await page.evaluate(() => history.back());
    await page.getByTestId('unsaved-cancel').click();
    await expect(page.getByTestId('unsaved-cancel')).toBeHidden();
    await page.evaluate(() => history.back());
    await page.getByTestId('unsaved-save').click();
    await page.getByTestId('setlist-row').click();
    await expect(getVisible(page, 'song-row-bpm')).toHaveText(['140', '102', '103']);
  });

  test('a reload needs confirmation', async ({ page }) => {
    const dialogPromise = page.waitForEvent('dialog');
    await page.evaluate(() => void setTimeout(() => location.reload()));
    const dialog = await dialogPromise;
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
    await expect(page.getByTestId('row-bpm')).toHaveValue('140');
  });

  test('expanding another row prompts', async ({ page }) => {
    await page.getByRole('button', { name: 'Edit: Song 3' }).click();
    await page.getByTestId('unsaved-save').click();
    await expect(page.getByTestId('row-name')).toHaveValue('Song 3');
    await expect(getVisible(page, 'song-row-bpm')).toHaveText(['140', '102']);
  });

  test('loading another song prompts', async ({ page }) => {
    await getVisible(page, 'song-row').last().click();
    await page.getByTestId('unsaved-discard').click();
    await expect(getVisible(page, 'stage-song-name')).toHaveText('Song 3');
  });

  test('opening the Song editor prompts', async ({ page }) => {
    await page.getByTestId('row-open-editor').click();
    await page.getByTestId('unsaved-save').click();
    await expect(page.getByTestId('song-bpm')).toHaveValue('140');
  });
});

test("an edit in Stage's panel survives Next and prompts on leaving Stage", async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await openApp(page);
  await loadSetlist(page, createNumberedSetlist(3));
  await editFirstTempo(page);

  await page.getByTestId('stage-next').click();
  await expect(page.getByTestId('stage-song-name')).toHaveText('Song 2');
  await expect(page.getByTestId('row-bpm')).toHaveValue('140');

  await page.getByTestId('open-focus').click();
  await page.getByTestId('unsaved-discard').click();
  await expect(page.getByTestId('focus-screen')).toBeVisible();
});

test('typing in the middle of a name keeps the caret there', async ({ page }) => {
  await openSetlistDetail(page, 1);
  await getVisible(page, 'song-expand').click();
  await page.getByTestId('row-name').press('Home');
  await page.keyboard.type('Last ');
  await expect(page.getByTestId('row-name')).toHaveValue('Last Song 1');
});

test('a deleted song can be restored to its position after a restart', async ({ page }) => {
  await openSetlistDetail(page, 3);
  await getVisible(page, 'song-expand').nth(1).click();
  await page.getByTestId('row-options').click();
  await page.getByTestId('row-delete').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('row-editor')).toBeHidden();

  await page.goto('/setlists');
  await page.getByTestId('open-recently-deleted').click();
  await page.getByRole('button', { name: 'Restore: Song 2' }).click();
  await getVisible(page, 'header-back').click();
  await page.getByTestId('setlist-row').click();

  await expect(getVisible(page, 'song-row-name')).toHaveText(['Song 1', 'Song 2', 'Song 3']);
});
