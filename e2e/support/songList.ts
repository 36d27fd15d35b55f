import { createSetlistFile, getVisible, openApp, pickFiles } from './app';

export function createNumberedSetlist(songCount, name = 'Friday') {
  const songs = Array.from({ length: songCount }, (_, index) => ({
    name: `Song ${index + 1}`,
    bpm: 101 + (index % 100),
  }));
  return { name, songs };
}

/** Imports `setlist`. Starts on Setlists and ends on Setlist detail. */
export async function importSetlist(page, setlist) {
  await pickFiles(page, createSetlistFile(setlist));
  await page.getByTestId('import-confirm').click();
  await page.getByTestId('setlist-detail-screen').getByTestId('song-row').first().waitFor();
}

/** Opens the app on the Setlist detail of `songCount` numbered songs. */
export async function openSetlistDetail(page, songCount) {
  await openApp(page);
  await getVisible(page, 'open-setlists').click();
  await importSetlist(page, createNumberedSetlist(songCount));
}
