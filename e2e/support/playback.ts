// Playback actions on the app's own interface, shared by the sound tests and benchmarks.
import { getVisible, loadSetlist, openApp } from './app';
import { installAudioRecorder, waitForRecorder } from './audioRecorder';

/** Opens Stage with the recorder running and, if there are `songs`, the first one loaded. */
export async function openRecordedStage(page, songs = []) {
  await installAudioRecorder(page);
  await openApp(page);
  if (songs.length > 0) {
    const namedSongs = songs.map((song, index) => ({ name: `Song ${index + 1}`, ...song }));
    await loadSetlist(page, { name: 'Recorded set', songs: namedSongs });
  }
  await waitForRecorder(page);
}

export async function togglePlayback(page) {
  await getVisible(page, 'stage-play').click();
}

export async function typeBpm(page, bpm) {
  await getVisible(page, 'stage-bpm').fill(String(bpm));
  await page.keyboard.press('Enter');
}
