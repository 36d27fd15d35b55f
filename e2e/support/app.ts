// Actions on the app's own interface, shared by browser tests and benchmarks.

/** Screens lower in the stack stay mounted and hidden, so an id can match more than once. */
export function getVisible(page, testId) {
  return page.getByTestId(testId).filter({ visible: true });
}

export async function openApp(page) {
  await page.goto('/');
  await page.getByTestId('stage-play').waitFor();
}

export function createSetlistFile(setlist) {
  const content = { format: 'setlist-v1', exportedAt: '2027-01-01T00:00:00Z', setlist };
  return {
    name: 'setlist.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(content)),
  };
}

/** Starts on Setlists and ends on Import preview. */
export async function pickFiles(page, files) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getVisible(page, 'setlists-import').click();
  await (await chooserPromise).setFiles(files);
}

/** Imports `{ name, songs }` and loads its first song. Starts and ends on Stage. */
export async function loadSetlist(page, setlist) {
  await getVisible(page, 'open-setlists').click();
  await pickFiles(page, createSetlistFile(setlist));
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('setlist-detail-screen').getByTestId('song-row').first().click();
  await page.getByTestId('stage-play').waitFor();
}
