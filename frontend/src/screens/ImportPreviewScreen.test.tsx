import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';

import { createInputFile } from '../../test/fakes/files';
import { createFakeServices } from '../../test/fakes/services';
import { renderApp, TABLET_WINDOW } from '../../test/renderApp';
import { createApp } from '../App';

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

const SHEET = createInputFile('Pub.csv', 'Song,Artist,BPM,Meter\nKite,Owls,350,4/4\nJig,East,,6/8');
const SETLISTS = [{ name: 'Friday', songs: [{ name: 'Amber' }] }];

async function pickFiles(files, options) {
  const app = await renderApp(options);
  app.services.files.filesToPick = files;
  fireEvent.press(screen.getByTestId('open-setlists'));
  fireEvent.press(await screen.findByTestId('setlists-import'));
  await screen.findByTestId('import-preview-screen');
  return app;
}

/** Returns the imported setlist. */
async function confirmImport({ stores }) {
  fireEvent.press(screen.getByTestId('import-confirm'));
  await screen.findByTestId('setlist-detail-screen');
  return stores.library.getState().setlists.find(({ name }) => name !== 'Friday');
}

describe('Import preview', () => {
  it('lists clamped values and marks a missing tempo', async () => {
    await pickFiles([SHEET], { window: TABLET_WINDOW });
    expect(screen.getByTestId('import-notice')).toHaveTextContent(
      'Kite · BPM changed from 350 to 300.',
    );
    expect(screen.getAllByTestId('import-song')[1]).toHaveTextContent(/tempo not set/);
  });

  it('adds nothing on Cancel', async () => {
    const { stores } = await pickFiles([SHEET]);
    fireEvent.press(screen.getByTestId('import-cancel'));
    await screen.findByTestId('setlists-screen');
    expect(stores.library.getState().setlists).toEqual([]);
  });

  it('applies the answer about 6/8 to the 6/8 songs', async () => {
    const app = await pickFiles([SHEET]);
    fireEvent.press(screen.getByTestId('import-tempo-unit-dottedQuarter'));
    const { songs } = await confirmImport(app);
    expect(songs.map(({ tempoUnit }) => tempoUnit)).toEqual(['beat', 'dottedQuarter']);
  });

  it('keeps a corrected tempo when a column is reassigned', async () => {
    const app = await pickFiles([SHEET]);
    fireEvent.changeText(screen.getAllByTestId('import-song-bpm')[1], '110');
    fireEvent.press(screen.getByTestId('import-columns'));
    fireEvent.press(screen.getByTestId('import-column-1-name'));
    fireEvent.press(screen.getByTestId('import-columns-done'));
    const { songs } = await confirmImport(app);
    expect(songs[1]).toMatchObject({ name: 'East', bpm: 110, notes: 'Song: Jig' });
  });

  it('requires a name on every included row', async () => {
    const { stores } = await pickFiles([SHEET]);
    fireEvent.changeText(screen.getAllByTestId('import-song-name')[0], '');
    fireEvent.press(screen.getByTestId('import-confirm'));
    expect(screen.getByText('Name required')).toBeVisible();
    expect(stores.library.getState().setlists).toEqual([]);
  });

  it.each(['header-back', 'import-cancel'])('asks before %s drops corrections', async (testID) => {
    await pickFiles([SHEET]);
    fireEvent.changeText(screen.getByTestId('import-name'), 'Garden party');
    fireEvent.press(screen.getByTestId(testID));
    fireEvent.press(await screen.findByTestId('unsaved-discard'));
    expect(await screen.findByTestId('setlists-screen')).toBeVisible();
  });

  it('shows several files one after the other', async () => {
    const app = await pickFiles([SHEET, createInputFile('Club.csv', 'Song\nAmber')]);
    fireEvent.press(screen.getByTestId('import-confirm'));
    await screen.findByDisplayValue('Club');
    await confirmImport(app);
    expect(app.stores.library.getState().setlists).toHaveLength(2);
  });
});

describe('a file that is not a setlist', () => {
  it('says how to save text that is not UTF-8', async () => {
    await pickFiles([createInputFile('old.csv', Uint8Array.of(0x43, 0x6f, 0x73, 0xec, 0x0a))]);
    expect(screen.getByText("This file isn't a setlist")).toBeVisible();
    expect(screen.getByText(/CSV UTF-8/)).toBeVisible();
  });

  it('can be read as a list when it is plain text', async () => {
    const app = await pickFiles([createInputFile('Pub.txt', 'Kite (96)\nJig')]);
    fireEvent.press(screen.getByTestId('import-as-list'));
    expect(await confirmImport(app)).toMatchObject({
      name: 'Pub',
      songs: [{ bpm: 96 }, { name: 'Jig' }],
    });
  });
});

describe('Open with', () => {
  it('opens the preview on a cold start', async () => {
    const services = createFakeServices();
    services.files.launchFile = SHEET;
    const { App } = createApp(services);
    render(<App />);
    expect(await screen.findByTestId('import-name')).toHaveDisplayValue('Pub');
  });

  it('does not stop the click', async () => {
    const app = await renderApp({ setlists: SETLISTS });
    await act(async () => app.stores.stage.getState().togglePlayback());
    await act(async () => app.services.files.openWithApp(SHEET));
    await confirmImport(app);
    expect(app.stores.playback.getState().source).toBe('stage');
  });

  it('keeps the unsaved edits of the screen below', async () => {
    const { services } = await renderApp({ setlists: SETLISTS });
    fireEvent.press(screen.getByTestId('open-setlists'));
    fireEvent.press(await screen.findByTestId('setlist-row'));
    fireEvent.press(
      within(await screen.findByTestId('setlist-detail-screen')).getByTestId('song-expand'),
    );
    fireEvent.changeText(screen.getByTestId('row-name'), 'Amber II');

    await act(async () => services.files.openWithApp(SHEET));
    fireEvent.press(screen.getByTestId('import-cancel'));
    expect(await screen.findByTestId('row-name')).toHaveDisplayValue('Amber II');
  });
});

describe('a backup', () => {
  it('has nothing to restore on the device that made it', async () => {
    const { services } = await renderApp({ setlists: SETLISTS });
    fireEvent.press(screen.getByTestId('open-setlists'));
    fireEvent.press(await screen.findByTestId('setlists-backup'));
    await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
    services.files.filesToPick = [createInputFile('all.json', services.files.sharedFiles[0].text)];
    fireEvent.press(screen.getByTestId('setlists-restore'));
    expect(await screen.findByText('1 song · Already on this device')).toBeVisible();
    expect(screen.getByTestId('import-confirm')).toBeDisabled();
  });

  it('keeps both versions of a setlist that has changed', async () => {
    const setlists = [{ name: 'Friday', songs: [{ name: 'Kite' }] }];
    const backup = {
      format: 'setlist-backup-v1',
      exportedAt: '2027-01-05T10:00:00.000Z',
      setlists,
    };
    await pickFiles([createInputFile('all.json', JSON.stringify(backup))], { setlists: SETLISTS });
    fireEvent.press(screen.getByTestId('import-confirm'));
    const setlistsScreen = within(await screen.findByTestId('setlists-screen'));
    expect(setlistsScreen.getByText('Friday')).toBeVisible();
    expect(setlistsScreen.getByText('Friday (2027-01-05)')).toBeVisible();
  });
});
