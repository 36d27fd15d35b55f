import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

const DAY_MS = 24 * 60 * 60 * 1000;
const SETLIST = { name: 'Friday', songs: [{ name: 'Night Market' }, { name: 'Stone Garden' }] };

async function openAfterDeletingSetlist(elapsedDays) {
  const { stores, services } = await renderApp({ setlists: [SETLIST] });
  const library = stores.library.getState();
  await act(async () => library.deleteSetlist(library.activeSetlistId));
  services.clock.advance(elapsedDays * DAY_MS + 1000);
  fireEvent.press(screen.getByTestId('open-setlists'));
  fireEvent.press(await screen.findByTestId('open-recently-deleted'));
  await screen.findByTestId('recently-deleted-screen');
  return stores;
}

describe('Recently deleted', () => {
  it('shows the remaining days', async () => {
    await openAfterDeletingSetlist(10);
    expect(screen.getByText('20 days left')).toBeVisible();
  });

  it('restores a setlist with its songs', async () => {
    const { library } = await openAfterDeletingSetlist(29);
    fireEvent.press(screen.getByLabelText('Restore: Friday'));
    expect(library.getState().setlists).toMatchObject([SETLIST]);
    expect(screen.queryByTestId('deleted-item')).toBeNull();
  });

  it('is empty after 30 days', async () => {
    await openAfterDeletingSetlist(30);
    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });

  it('erases all items after confirmation', async () => {
    const { library } = await openAfterDeletingSetlist(1);
    fireEvent.press(screen.getByTestId('deleted-erase'));
    fireEvent.press(screen.getByTestId('dialog-confirm'));
    expect(library.getState().listDeletedItems()).toEqual([]);
    expect(screen.getByText('Nothing to restore')).toBeVisible();
  });
});
