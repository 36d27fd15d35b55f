import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderApp, TABLET_WINDOW } from '../../test/renderApp';

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

const SETLISTS = [
  { name: 'Friday', songs: [{ name: 'Night Market', notes: 'Brushes' }, { name: 'Stone Garden' }] },
  { name: 'Sunday', songs: [{ name: 'Cedar Lane' }] },
];

async function openSetlists(options) {
  const app = await renderApp({ setlists: SETLISTS, ...options });
  fireEvent.press(screen.getByTestId('open-setlists'));
  await screen.findByTestId('setlists-screen');
  return app;
}

function selectMenuAction(setlistName, testID) {
  fireEvent.press(screen.getByLabelText(`Options: ${setlistName}`));
  fireEvent.press(screen.getByTestId(testID));
}

function submitName(name) {
  fireEvent.changeText(screen.getByTestId('setlist-name'), name);
  fireEvent.press(screen.getByTestId('dialog-confirm'));
}

describe('Setlists', () => {
  it('shows song counts and marks the active setlist', async () => {
    await openSetlists({ window: TABLET_WINDOW });
    const [firstRow, secondRow] = screen.getAllByTestId('setlist-row');
    expect(within(firstRow).getByText('2 songs · Active')).toBeVisible();
    expect(within(secondRow).getByText('1 song')).toBeVisible();
  });

  it('opens the file picker from the empty state', async () => {
    const { services } = await openSetlists({ setlists: [] });
    const pickFiles = jest.spyOn(services.files, 'pickFiles');
    expect(screen.getByText('No setlists yet')).toBeVisible();
    fireEvent.press(screen.getByTestId('setlists-import'));
    await waitFor(() => expect(pickFiles).toHaveBeenCalledTimes(1));
  });

  it('opens a new setlist at once', async () => {
    await openSetlists();
    fireEvent.press(screen.getByTestId('setlists-create'));
    submitName(' Wedding ');
    const detail = within(await screen.findByTestId('setlist-detail-screen'));
    expect(detail.getByRole('heading', { name: 'Wedding' })).toBeVisible();
  });

  it('requires a name', async () => {
    const { stores } = await openSetlists();
    fireEvent.press(screen.getByTestId('setlists-create'));
    submitName('  ');
    expect(await screen.findByText('Name required')).toBeVisible();
    expect(stores.library.getState().setlists).toHaveLength(2);
  });

  it('keeps a typed name when the dialog is dismissed', async () => {
    await openSetlists();
    fireEvent.press(screen.getByTestId('setlists-create'));
    fireEvent.changeText(screen.getByTestId('setlist-name'), 'Wedding');
    fireEvent(screen.getByTestId('modal'), 'requestClose');
    fireEvent.press(screen.getByTestId('setlists-create'));
    expect(await screen.findByDisplayValue('Wedding')).toBeVisible();
  });

  it('returns here after a setlist is deleted from its side panel', async () => {
    await openSetlists({ window: TABLET_WINDOW });
    fireEvent.press(screen.getAllByTestId('setlist-row')[1]);
    fireEvent.press(await screen.findByTestId('setlist-delete'));
    fireEvent.press(screen.getByTestId('dialog-confirm'));
    expect(await screen.findAllByTestId('setlist-row')).toHaveLength(1);
  });

  it('renames a setlist', async () => {
    await openSetlists();
    selectMenuAction('Sunday', 'setlist-rename');
    submitName('Matinee');
    expect(await screen.findByLabelText('Options: Matinee')).toBeVisible();
  });

  it('duplicates a setlist with its songs', async () => {
    const { stores } = await openSetlists();
    selectMenuAction('Friday', 'setlist-duplicate');
    const copy = stores.library.getState().setlists.find(({ name }) => name === 'Friday (2)');
    expect(copy.songs).toMatchObject(SETLISTS[0].songs);
  });

  it('loads the first song of a setlist that is made active', async () => {
    const { stores } = await openSetlists();
    selectMenuAction('Sunday', 'setlist-activate');
    expect(stores.stage.getState().loadedSong.name).toBe('Cedar Lane');
  });

  it('opens the export sheet', async () => {
    await openSetlists();
    selectMenuAction('Sunday', 'setlist-export');
    expect(screen.getByTestId('export-file')).toBeVisible();
  });

  it('deletes a setlist only after confirmation', async () => {
    await openSetlists();
    selectMenuAction('Sunday', 'setlist-delete');
    fireEvent.press(screen.getByTestId('dialog-cancel'));
    expect(screen.getAllByTestId('setlist-row')).toHaveLength(2);

    selectMenuAction('Sunday', 'setlist-delete');
    fireEvent.press(screen.getByTestId('dialog-confirm'));
    expect(screen.getAllByTestId('setlist-row')).toHaveLength(1);
  });
});
