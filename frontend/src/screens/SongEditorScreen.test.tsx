import { applySyncPage } from '@steady-set/core/library/syncPage';
import { DEFAULT_SECTION } from '@steady-set/core/setlist/section';
import { applySongPatch } from '@steady-set/core/setlist/song';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressControls, typeText } from '../../test/input';
import { renderApp, TABLET_WINDOW } from '../../test/renderApp';

// The song list under the editor updates on timers, which would otherwise fire outside act().
jest.useFakeTimers();

async function openSetlist(song = {}, options = {}) {
  const songs = [{ name: 'Night Market', bpm: 96, ...song }];
  const app = await renderApp({ setlists: [{ name: 'Saturday', songs }], ...options });
  await pressControls('open-setlists', 'setlist-row');
  return app;
}

async function openSongEditor(song, options) {
  const app = await openSetlist(song, options);
  await pressControls('song-expand', 'row-open-editor');
  return app;
}

function getSavedSongs({ stores }) {
  return stores.library.getState().setlists[0].songs;
}

/** Applies a later edit of the first song, as sync does when it arrives from another device. */
function receiveRemoteEdit(app, patch, { deleted = false } = {}) {
  const library = app.stores.library.getState();
  app.services.clock.advance(60_000);
  const now = app.services.clock.now();
  const updatedAt = new Date(now).toISOString();
  const remoteSong = { ...applySongPatch(getSavedSongs(app)[0], patch), updatedAt, deleted };
  const page = { ownerId: null, sent: [], received: [remoteSong] };
  act(() => library.putSyncedDocuments(applySyncPage(library.documents, page, now)));
}

describe('Song editor', () => {
  it('adds a new song to the end of the setlist', async () => {
    const app = await openSetlist();
    await pressControls('add-song');
    await typeText('song-name', ' Cedar Lane ');
    await typeText('song-bpm', '132');
    await pressControls('song-signature-7/8', 'song-save');
    expect(getSavedSongs(app)[1]).toMatchObject({ name: 'Cedar Lane', bpm: 132, signature: '7/8' });
  });

  it('adds one song when Save is tapped twice', async () => {
    const app = await openSetlist();
    await pressControls('add-song');
    await typeText('song-name', 'Cedar Lane');
    fireEvent.press(screen.getByTestId('song-save'));
    await pressControls('song-save');
    expect(getSavedSongs(app)).toHaveLength(2);
  });

  it('refuses an empty name', async () => {
    const app = await openSetlist();
    await pressControls('add-song', 'song-save');
    expect(screen.getByText('Name required')).toBeOnTheScreen();
    expect(getSavedSongs(app)).toHaveLength(1);
  });

  it('asks before Cancel drops changes', async () => {
    const app = await openSongEditor();
    await typeText('song-bpm', '140');
    await pressControls('song-cancel', 'unsaved-discard');
    expect(screen.queryByTestId('song-editor-screen')).toBeNull();
    expect(getSavedSongs(app)[0].bpm).toBe(96);
  });

  it('closes without a question when nothing changed', async () => {
    await openSongEditor();
    await pressControls('song-cancel');
    expect(screen.queryByTestId('song-editor-screen')).toBeNull();
  });

  it('deletes an edited song after one confirmation', async () => {
    const app = await openSongEditor();
    await typeText('song-bpm', '140');
    await pressControls('song-delete', 'dialog-confirm');
    expect(screen.queryByTestId('song-editor-screen')).toBeNull();
    expect(getSavedSongs(app)).toEqual([]);
  });

  it('sets the tempo from taps', async () => {
    await openSongEditor();
    for (const timeStamp of [1000, 1400, 1800]) {
      fireEvent.press(screen.getByTestId('song-tap'), { timeStamp });
    }
    expect(screen.getByTestId('song-bpm')).toHaveDisplayValue('150');
  });

  it('leaves a missing tempo unset when only the notes change', async () => {
    const app = await openSongEditor({ tempoNotSet: true });
    await typeText('song-notes', 'Brushes');
    await pressControls('song-save');
    expect(getSavedSongs(app)[0]).toMatchObject({ notes: 'Brushes', tempoNotSet: true });
  });

  it('shows the pattern unfolded on a tablet', async () => {
    await openSongEditor({}, { window: TABLET_WINDOW });
    expect(screen.getByTestId('song-group-pattern')).toBeExpanded();
  });

  it('keeps typed text when rotation changes the number of columns', async () => {
    const app = await openSongEditor();
    await typeText('song-notes', 'Brushes');
    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 844, height: 390 } }));
    expect(screen.getByTestId('song-notes')).toHaveDisplayValue('Brushes');
    await pressControls('song-cancel', 'unsaved-save');
    expect(getSavedSongs(app)[0].notes).toBe('Brushes');
  });

  it('resets custom accents so that the click follows a new grouping', async () => {
    await openSongEditor({ signature: '5/4', accents: new Array(5).fill('silent') });
    await pressControls('song-group-accents', 'song-grouping-3+2');
    expect(screen.getByTestId('song-accent-4')).toHaveAccessibleName('Beat 4, accented');
  });

  it('allows no more than 32 sections', async () => {
    await openSongEditor({ sections: new Array(31).fill(DEFAULT_SECTION) });
    await pressControls('song-group-sections', 'section-add');
    expect(screen.getAllByTestId('section-row')).toHaveLength(32);
    expect(screen.getByTestId('section-add')).toBeDisabled();
  });
});

describe('Song editor preview', () => {
  it('plays unsaved edits', async () => {
    const { services } = await openSongEditor();
    await pressControls('song-play');
    await typeText('song-bpm', '140');
    await waitFor(() => expect(services.audioEngine.request.song.bpm).toBe(140));
  });

  it('loops the section being edited', async () => {
    const sections = [{ ...DEFAULT_SECTION, bpm: 210, signature: '7/8' }];
    const { services } = await openSongEditor({ sections });
    await pressControls('song-group-sections', 'section-row', 'song-play');
    const expectedSong = { bpm: 210, signature: '7/8', sections: [] };
    await waitFor(() => expect(services.audioEngine.request.song).toMatchObject(expectedSong));
  });

  it('stops when the editor closes', async () => {
    const { stores } = await openSongEditor();
    await pressControls('song-play', 'song-cancel');
    expect(stores.playback.getState().source).toBeNull();
  });
});

describe('Song editor and sync', () => {
  it('does not change the open form', async () => {
    const app = await openSongEditor();
    receiveRemoteEdit(app, { name: 'Day Ferry', bpm: 180 });
    expect(screen.getByTestId('song-name')).toHaveDisplayValue('Night Market');
    expect(screen.getByTestId('song-bpm')).toHaveDisplayValue('96');
  });

  it("keeps another device's change to a field that was not edited", async () => {
    const app = await openSongEditor();
    await typeText('song-notes', 'Brushes');
    receiveRemoteEdit(app, { bpm: 180 });
    await pressControls('song-save');
    expect(getSavedSongs(app)[0]).toMatchObject({ notes: 'Brushes', bpm: 180 });
  });

  it('saves an edited pattern whole when another device shortened the bar', async () => {
    const app = await openSongEditor();
    await pressControls('song-group-pattern', 'pattern-kick-16');
    receiveRemoteEdit(app, { signature: '2/4' });
    await pressControls('song-save');
    expect(getSavedSongs(app)[0].pattern.kick[15]).toBe(true);
  });

  it('saves a song that another device deleted meanwhile', async () => {
    const app = await openSongEditor();
    await typeText('song-notes', 'Brushes');
    receiveRemoteEdit(app, {}, { deleted: true });
    await pressControls('song-save');
    expect(getSavedSongs(app)).toMatchObject([{ name: 'Night Market', notes: 'Brushes' }]);
  });

  it('restores a replaced version', async () => {
    const app = await openSetlist();
    receiveRemoteEdit(app, { name: 'Day Ferry', bpm: 180 });
    await pressControls('song-expand', 'row-open-editor', 'song-group-versions');
    await pressControls('song-version-restore', 'song-save');
    expect(getSavedSongs(app)[0]).toMatchObject({ name: 'Night Market', bpm: 96 });
  });
});
