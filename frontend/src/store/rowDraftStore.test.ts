import { createSongContent } from '@steady-set/core/setlist/song';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeClock, createIdGenerator } from '../../test/fakes/clock';
import { createFakeStorage } from '../../test/fakes/storage';
import { createLibraryStore } from './library/libraryStore';
import { createRowDraftStore, getDraftValues } from './rowDraftStore';
import { createStorageStore } from './storage/storageStore';

let storage;
let library;
let rowDraft;
let song;

async function loadLibrary(keyValueStorage) {
  const services = {
    clock: createFakeClock(),
    createId: createIdGenerator(),
    storage: keyValueStorage,
  };
  const store = createLibraryStore(services, { storage: createStorageStore(services) });
  await store.getState().load();
  return store;
}

const getSavedSongs = () => library.getState().setlists[0].songs;
const getValues = () => getDraftValues(rowDraft.getState().draft);

/** Applies `edit` in a second instance, whose change reaches the first as an external one. */
async function editExternally(edit) {
  await vi.waitFor(() => expect(storage.writtenKeys).not.toEqual([]));
  edit((await loadLibrary(storage.openTab())).getState());
  await vi.waitFor(() => expect(library.getState().changeOrigin).toBe('external'));
}

beforeEach(async () => {
  storage = createFakeStorage();
  library = await loadLibrary(storage);
  const songs = [{ name: 'Night Market', bpm: 96 }, { name: 'Stone Garden' }].map(
    createSongContent,
  );
  library.getState().addSetlists([{ name: 'Friday', songs }]);
  [song] = getSavedSongs();
  rowDraft = createRowDraftStore({ library });
  rowDraft.getState().openDraft(song);
});

describe('a draft without changes', () => {
  it('closes without a prompt', () => {
    const onClosed = vi.fn();
    rowDraft.getState().closeDraft(onClosed);
    expect(onClosed).toHaveBeenCalledOnce();
    expect(rowDraft.getState()).toMatchObject({ draft: null, pendingAction: null });
  });
});

describe('a draft with changes', () => {
  beforeEach(() => rowDraft.getState().changeDraft({ bpmText: '140' }));

  it('reaches the library only on save', () => {
    expect(getSavedSongs()[0].bpm).toBe(96);
    rowDraft.getState().saveDraft();
    expect(getSavedSongs()[0].bpm).toBe(140);
  });

  it('defers the action that would close it', () => {
    const onClosed = vi.fn();
    rowDraft.getState().closeDraft(onClosed);
    expect(onClosed).not.toHaveBeenCalled();
    expect(rowDraft.getState().pendingAction).toBe(onClosed);
  });

  it('is not replaced by opening another row', () => {
    rowDraft.getState().openDraft(getSavedSongs()[1]);
    expect(getValues()).toMatchObject({ name: 'Night Market', bpmText: '140' });
  });

  it('is kept when a field is invalid', () => {
    rowDraft.getState().changeDraft({ name: '' });
    expect(rowDraft.getState().saveDraft()).toBeNull();
    expect(getValues().bpmText).toBe('140');
  });

  it("shows the user's own change to another field", () => {
    library.getState().updateSong(song.setlistId, song.id, { signature: '3/4' });
    expect(getValues()).toMatchObject({ bpmText: '140', signature: '3/4' });
  });

  it('is not changed by an external edit', async () => {
    await editExternally((other) => other.updateSong(song.setlistId, song.id, { name: 'Ferry' }));
    expect(getValues()).toMatchObject({ name: 'Night Market', bpmText: '140' });
  });

  it('does not overwrite an external edit to another field', async () => {
    await editExternally((other) => other.updateSong(song.setlistId, song.id, { name: 'Ferry' }));
    rowDraft.getState().saveDraft();
    expect(getSavedSongs()[0]).toMatchObject({ name: 'Ferry', bpm: 140 });
  });

  it.each([
    ['song', (other) => other.deleteSong(song.setlistId, song.id)],
    ['setlist', (other) => other.deleteSetlist(song.setlistId)],
  ])('restores an externally deleted %s on save', async (_, deleteRecord) => {
    await editExternally(deleteRecord);
    rowDraft.getState().saveDraft();
    expect(getSavedSongs()).toMatchObject([{ id: song.id, bpm: 140 }, { name: 'Stone Garden' }]);
  });
});
