import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

const SONGS = [
  { name: 'Kite', tempoNotSet: true },
  { name: 'Amber', bpm: 90 },
  { name: 'Jig', tempoNotSet: true },
];

/** Returns a function that gives the saved songs. */
async function openMissingTempos() {
  const { stores } = await renderApp({ setlists: [{ name: 'Pub', songs: SONGS }] });
  fireEvent.press(screen.getByTestId('open-setlists'));
  fireEvent.press(await screen.findByTestId('setlist-row'));
  fireEvent.press(await screen.findByTestId('setlist-missing-tempos'));
  await screen.findByTestId('missing-tempos-screen');
  return () => stores.library.getState().setlists[0].songs;
}

describe('Missing tempos', () => {
  it('saves a tapped tempo', async () => {
    const getSongs = await openMissingTempos();
    for (const timeStamp of [1000, 1600, 2200]) {
      fireEvent(screen.getByTestId('tempos-tap'), 'pressIn', { timeStamp });
    }
    fireEvent.press(screen.getByTestId('tempos-save'));
    expect(getSongs()[0]).toMatchObject({ bpm: 100, tempoNotSet: false });
  });

  it('moves on to the next song without a tempo, with an empty field', async () => {
    await openMissingTempos();
    fireEvent.changeText(screen.getByTestId('tempos-bpm'), '120');
    fireEvent.press(screen.getByTestId('tempos-save'));
    expect(screen.getByTestId('tempos-song-name')).toHaveTextContent('Jig');
    expect(screen.getByTestId('tempos-progress')).toHaveTextContent('2 of 2');
    expect(screen.getByTestId('tempos-save')).toBeDisabled();
  });

  it('counts the skipped songs at the end', async () => {
    await openMissingTempos();
    fireEvent.press(screen.getByTestId('tempos-skip'));
    fireEvent.changeText(screen.getByTestId('tempos-bpm'), '120');
    fireEvent.press(screen.getByTestId('tempos-save'));
    expect(screen.getByText('1 song still has no tempo')).toBeVisible();
  });
});
