import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderApp, TABLET_WINDOW } from '../../test/renderApp';

function createSetlists(song = {}) {
  return [{ name: 'Saturday', songs: [{ name: 'Night Market', bpm: 96, ...song }] }];
}

function pressControl(testID) {
  fireEvent.press(screen.getByTestId(testID));
}

async function openPatternEditor(options) {
  const app = await renderApp(options);
  pressControl('open-pattern');
  await screen.findByTestId('pattern-editor-screen');
  return app;
}

function getSavedSong(stores) {
  return stores.library.getState().setlists[0].songs[0];
}

describe('Pattern editor', () => {
  it('shows kicks on steps 1 and 9 on beats 1 and 3 of the staff', async () => {
    await openPatternEditor();
    pressControl('pattern-kick-1');
    pressControl('pattern-kick-9');
    pressControl('pattern-view-notation');
    expect(screen.getByLabelText('Drum staff in 4/4. Kick: 1, 3')).toBeOnTheScreen();
  });

  it.each([
    ['4/4', 'Swing 8ths 67%'],
    ['6/8', 'Swing 16ths 67%'],
  ])('marks the %s shuffle as "%s" on the staff', async (signature, expectedMark) => {
    await openPatternEditor();
    pressControl(`pattern-signature-${signature}`);
    fireEvent.press(screen.getByLabelText('Shuffle'));
    pressControl('pattern-view-notation');
    expect(screen.getByTestId('staff-swing')).toHaveTextContent(expectedMark);
  });

  it('shows the bar on one row on a tablet', async () => {
    await openPatternEditor({ window: TABLET_WINDOW });
    const editor = within(screen.getByTestId('pattern-editor-screen'));
    expect(editor.getAllByTestId('pattern-row')).toHaveLength(1);
  });

  it("saves the pattern to the song without Stage's temporary tempo", async () => {
    const { stores } = await openPatternEditor({ setlists: createSetlists() });
    act(() => stores.stage.getState().changeWorkingSong({ bpm: 140 }));
    pressControl('pattern-snare-5');
    pressControl('pattern-save');
    expect(getSavedSong(stores).pattern.snare[4]).toBe(true);
    expect(getSavedSong(stores).bpm).toBe(96);
  });

  it('keeps an unsaved pattern as the working pattern', async () => {
    const { stores } = await openPatternEditor({ setlists: createSetlists() });
    pressControl('pattern-snare-5');
    pressControl('header-back');
    expect(stores.stage.getState().workingSong.pattern.snare[4]).toBe(true);
    expect(getSavedSong(stores).pattern.snare[4]).toBe(false);
  });

  it('plays an edit at once, beyond the drum bars of the song', async () => {
    const { services } = await openPatternEditor({ setlists: createSetlists({ drumBars: 2 }) });
    pressControl('pattern-play');
    pressControl('pattern-kick-3');
    await waitFor(() => expect(services.audioEngine.request.song.pattern.kick[2]).toBe(true));
    expect(services.audioEngine.request.song.drumBars).toBe(0);
  });

  it('says so when audio cannot start', async () => {
    const { services } = await openPatternEditor();
    await act(async () => pressControl('pattern-play'));
    act(() => services.audioEngine.emit({ type: 'failed' }));
    expect(screen.getByTestId('pattern-stop-notice')).toBeOnTheScreen();
  });

  it('resizes a pattern with hits only after a confirmation', async () => {
    await openPatternEditor();
    pressControl('pattern-kick-16');
    pressControl('pattern-signature-3/4');
    expect(screen.getByTestId('pattern-kick-16')).toBeChecked();
    pressControl('dialog-confirm');
    expect(screen.queryByTestId('pattern-kick-16')).toBeNull();
  });

  it('brings back a cleared pattern with Undo', async () => {
    await openPatternEditor();
    pressControl('pattern-kick-2');
    pressControl('pattern-clear');
    expect(screen.getByTestId('pattern-kick-2')).not.toBeChecked();
    pressControl('pattern-undo');
    expect(screen.getByTestId('pattern-kick-2')).toBeChecked();
  });
});
