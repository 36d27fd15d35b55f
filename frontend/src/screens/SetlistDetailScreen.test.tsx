import { createEmptyPattern, toggleStep } from '@steady-set/core/rhythm/pattern';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, FlatList } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { pressControl, typeText } from '../../test/input';
import { renderApp } from '../../test/renderApp';

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

const PATTERN = toggleStep(createEmptyPattern('4/4'), 'kick', 12);
const SETLISTS = [
  {
    name: 'Friday',
    songs: [
      { name: 'Night Market', bpm: 96, pattern: PATTERN, notes: 'Count four', segue: true },
      { name: 'Stone Garden', bpm: 60, signature: '6/8', tempoUnit: 'dottedQuarter' },
      { name: 'Cedar Lane', tempoNotSet: true },
    ],
  },
  {
    name: 'Sunday',
    songs: [{ name: 'Perché', pattern: PATTERN, notes: 'Brushes' }, { name: 'Long Weekend' }],
  },
];

const expandRow = (name) => fireEventAsync.press(screen.getByLabelText(`Edit: ${name}`));
const getRowNames = () => screen.getAllByTestId('song-row-name').map(({ props }) => props.children);

/** Returns a function that reads the saved songs of the opened setlist. */
async function openDetail() {
  const { stores } = await renderApp({ setlists: SETLISTS });
  await pressControl('open-setlists');
  await fireEventAsync.press(screen.getAllByTestId('setlist-row')[0]);
  return () => stores.library.getState().setlists[0].songs;
}

function setKeyboardVisible(isVisible) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible }));
}

beforeEach(() => setKeyboardVisible(false));

describe('song rows', () => {
  it('show the notes, segue, tempo unit and missing tempo', async () => {
    await openDetail();
    const rows = screen.getAllByTestId('song-row');
    expect(rows[0]).toHaveTextContent(/4\/4 · segue · Count four/);
    expect(rows[1]).toHaveAccessibleName(/60 dotted quarter/);
    expect(rows[2]).toHaveAccessibleName('Cedar Lane, tempo not set, 4/4');
  });

  it('load a song into Stage', async () => {
    await openDetail();
    await fireEventAsync.press(screen.getAllByTestId('song-row')[1]);
    expect(screen.getByTestId('stage-song-name')).toHaveTextContent('Stone Garden');
  });

  it('move through a screen reader action', async () => {
    await openDetail();
    await fireEventAsync(screen.getAllByTestId('song-row')[0], 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    expect(getRowNames()).toEqual(['Stone Garden', 'Night Market', 'Cedar Lane']);
  });

  it.each([
    ['move to where a drag is released', State.END, ['Cedar Lane', 'Night Market', 'Stone Garden']],
    [
      'stay when a drag is cancelled',
      State.CANCELLED,
      ['Night Market', 'Stone Garden', 'Cedar Lane'],
    ],
  ])('%s', async (_, finalState, expectedNames) => {
    const getSongs = await openDetail();
    await act(async () => {
      fireGestureHandler(getByGestureTestId(`song-drag-${getSongs()[2].id}`), [
        { state: State.BEGAN, absoluteY: 300 },
        { state: State.ACTIVE, absoluteY: 295 },
        { absoluteY: 188 },
        { state: finalState },
      ]);
      jest.runAllTicks();
    });
    expect(getRowNames()).toEqual(expectedNames);
  });

  it('link to the missing tempos', async () => {
    await openDetail();
    await pressControl('setlist-missing-tempos');
    expect(screen.getByTestId('missing-tempos-screen')).toBeVisible();
  });
});

describe('an expanded row', () => {
  let getSongs;
  beforeEach(async () => {
    getSongs = await openDetail();
    await expandRow('Night Market');
  });

  it('enables Save only with changes', async () => {
    expect(screen.getByTestId('row-save')).toBeDisabled();
    await typeText('row-bpm', '100');
    expect(screen.getByTestId('row-save')).toBeEnabled();
    await typeText('row-bpm', '96');
    expect(screen.getByTestId('row-save')).toBeDisabled();
  });

  it('saves a clamped tempo without a blur', async () => {
    await typeText('row-bpm', '350');
    await pressControl('row-save');
    expect(getSongs()[0].bpm).toBe(300);
  });

  it('shows the clamped tempo after a blur', async () => {
    await typeText('row-bpm', '350');
    await fireEventAsync(screen.getByTestId('row-bpm'), 'blur');
    expect(screen.getByTestId('row-bpm')).toHaveDisplayValue('300');
  });

  it('stays open with "Name required" when the prompt saves an empty name', async () => {
    await typeText('row-name', ' ');
    await pressControl('header-back');
    await pressControl('unsaved-save');
    expect(screen.getByText('Name required')).toBeVisible();
    expect(getSongs()[0].name).toBe('Night Market');
  });

  it('resizes a pattern with hits only after confirmation', async () => {
    await pressControl('row-signature-3/4');
    expect(screen.getByTestId('row-save')).toBeDisabled();
    await pressControl('dialog-confirm');
    await pressControl('row-save');
    expect(getSongs()[0]).toMatchObject({ signature: '3/4', pattern: { stepsPerBar: 12 } });
  });

  it('inserts a duplicate below the song, with the edits that the prompt saved', async () => {
    await typeText('row-bpm', '100');
    await pressControl('row-options');
    await pressControl('row-duplicate');
    await pressControl('unsaved-save');
    expect(getSongs()[1]).toMatchObject({ name: 'Night Market (2)', bpm: 100, pattern: PATTERN });
  });

  it('deletes the song after confirmation', async () => {
    await pressControl('row-options');
    await pressControl('row-delete');
    await pressControl('dialog-confirm');
    expect(getRowNames()).toEqual(['Stone Garden', 'Cedar Lane']);
  });

  it('prompts when iOS cancels a swipe back', async () => {
    await typeText('row-bpm', '100');
    await fireEventAsync(screen.getByTestId('setlist-detail-screen'), 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    });
    await pressControl('unsaved-save');
    expect(screen.getByTestId('setlists-screen')).toBeVisible();
    expect(getSongs()[0].bpm).toBe(100);
  });

  it('scrolls the focused field to the top of the list while the keyboard is visible', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    setKeyboardVisible(true);
    const notesField = screen.getByTestId('row-notes');
    fireEvent(notesField, 'layout', { nativeEvent: { layout: { y: 130 } } });
    await fireEventAsync(notesField, 'focus');
    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 44 + 130 });
  });
});

it("prompts on Android's back button, and Discard keeps the saved tempo", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const getSongs = await openDetail();
  await expandRow('Night Market');
  await typeText('row-bpm', '100');

  // Android calls the newest listener first, until one returns true.
  await act(async () => addBackListener.mock.calls.findLast(([, listener]) => listener()));
  await pressControl('unsaved-discard');

  expect(screen.getByTestId('setlists-screen')).toBeVisible();
  expect(getSongs()[0].bpm).toBe(96);
});

it('copies several songs from other setlists, in the order of selection', async () => {
  const getSongs = await openDetail();
  await pressControl('copy-songs');
  for (const query of ['weekend', 'PERCHE']) {
    await typeText('song-search', query);
    await pressControl('song-search-result');
  }
  await pressControl('copy-songs-confirm');
  expect(getSongs().slice(3)).toMatchObject([SETLISTS[1].songs[1], SETLISTS[1].songs[0]]);
});
