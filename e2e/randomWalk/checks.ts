import { isDeepStrictEqual } from 'node:util';

import { decodeDocument } from '@steady-set/core/library/documentCodec';
import { listSetlists } from '@steady-set/core/library/view';

import { expect } from '../support/test';
import { summarizeLibrary } from './model';

const POLL_OPTIONS = { intervals: [10, 20, 50, 100], timeout: 20_000 };
/** On the audio clock. Longer than the tail of any sound. */
const MAX_RELEASE_SECONDS = 0.75;

/** Runs in the page. */
function readSnapshot() {
  const findVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const findById = (testId) => findVisible(`[data-testid="${testId}"]`);
  const readTexts = (...testIds) =>
    testIds.flatMap(findById).map((element) => element.value || element.textContent);
  const { context, blocks } = window.audioRecorder;
  // Only the last audible block is needed, and a long walk would otherwise exhaust memory.
  blocks.splice(0, blocks.length - 1);

  return {
    view: {
      screens: findVisible('[data-testid$="-screen"]').map(({ dataset }) => dataset.testid),
      dialogCount: findVisible('[aria-modal]').length,
      isSheetOpen: findById('stage-sheet-close').length > 0,
      songNames: readTexts('stage-song-name', 'focus-song-name'),
      tempos: readTexts('stage-bpm', 'focus-bpm'),
      playLabels: ['stage-play', 'focus-play'].flatMap(findById).map((button) => button.ariaLabel),
      rowNames: readTexts('song-row-name'),
      rowTempos: readTexts('song-row-bpm'),
      setlistCount: findById('setlist-row').length,
      hasSaveError: findById('storage-save-failed').length > 0,
      hasReadError: findById('storage-unreadable').length > 0,
    },
    storedSetlists: Object.keys(localStorage)
      .filter((key) => key.startsWith('setlist:'))
      .map((key) => localStorage.getItem(key)),
    audioTime: context.currentTime,
    lastSoundTime: blocks.length > 0 ? blocks[0].startFrame / context.sampleRate : -Infinity,
  };
}

/** Returns the setlist whose rows are on screen, or `null`. */
export function getVisibleSetlist({ model, isTablet }) {
  const { name, setlist = null } = model.getScreen();
  return name === 'stage' && (isTablet || model.isSheetOpen) ? model.activeSetlist : setlist;
}

export function hasUnstoredEdits({ model }) {
  return !isDeepStrictEqual(summarizeLibrary(model.setlists), model.storedLibrary);
}

function getExpectedView(walk) {
  const { loadedSong, workingSong, isPlaying, isSheetOpen, isStorageFailing } = walk.model;
  const screenName = walk.model.getScreen().name;
  const songs = getVisibleSetlist(walk)?.songs ?? [];
  const hasTransport = screenName === 'stage' || screenName === 'focus';
  const view = {
    screens: [`${screenName}-screen`],
    dialogCount: 0,
    isSheetOpen: screenName === 'stage' && isSheetOpen,
    rowNames: songs.map(({ name }) => name),
    rowTempos: songs.map(({ bpm }) => String(bpm)),
    setlistCount: screenName === 'setlists' ? walk.model.setlists.length : 0,
    tempos: hasTransport ? [String(workingSong.bpm)] : [],
    playLabels: hasTransport ? [isPlaying ? 'Stop' : 'Play'] : [],
    hasReadError: false,
  };
  if (hasTransport && loadedSong) view.songNames = [loadedSong.name];
  // No notice interrupts a song.
  if (hasUnstoredEdits(walk)) view.hasSaveError = !(hasTransport && isPlaying);
  if (!isStorageFailing) view.hasSaveError = false;
  return view;
}

function decodeLibrary(storedSetlists) {
  const documents = storedSetlists.map(decodeDocument);
  return summarizeLibrary(listSetlists(new Map(documents.map((item) => [item.record.id, item]))));
}

export async function readStoredLibrary(page) {
  return decodeLibrary((await page.evaluate(readSnapshot)).storedSetlists);
}

/** Waits until the screen, the storage and the sound all agree with the model. */
export async function checkState(walk) {
  const { page, model } = walk;
  if (!model.isStorageFailing) model.storedLibrary = summarizeLibrary(model.setlists);
  const expectedView = getExpectedView(walk);
  let snapshot;

  await expect(async () => {
    snapshot = await page.evaluate(readSnapshot);
    expect(snapshot.view).toMatchObject(expectedView);
    expect(decodeLibrary(snapshot.storedSetlists)).toEqual(model.storedLibrary);
    if (model.isPlaying && walk.silence)
      expect(snapshot.lastSoundTime, 'sound after Play').toBeGreaterThan(walk.silence.endTime);
  }).toPass(POLL_OPTIONS);

  const { audioTime, lastSoundTime } = snapshot;
  walk.silence = model.isPlaying
    ? null
    : { startTime: walk.silence?.startTime ?? audioTime, endTime: audioTime };
  if (walk.silence) {
    const releaseSeconds = lastSoundTime - walk.silence.startTime;
    expect(releaseSeconds, 'sound while stopped').toBeLessThan(MAX_RELEASE_SECONDS);
  }
}
