import { createEmptyPattern, toggleStep } from '@steady-set/core/rhythm/pattern';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { touchControl } from '../../test/input';
import { renderApp, TABLET_WINDOW } from '../../test/renderApp';

const WINDOWS = [
  ['a phone', undefined],
  ['a phone in landscape', { width: 844, height: 390, scale: 3, fontScale: 1 }],
  ['a tablet', TABLET_WINDOW],
  ['a tablet in portrait', { ...TABLET_WINDOW, width: 820, height: 1180 }],
];

function renderStage(openerFields = {}, window = undefined) {
  const songs = [
    { name: 'Opener', bpm: 96, ...openerFields },
    { name: 'Perché', bpm: 150 },
  ];
  return renderApp({ setlists: [{ name: 'Friday', songs }], window });
}

test.each(WINDOWS)('Next then Play plays the second song on %s', async (_name, window) => {
  const { services } = await renderStage({}, window);
  await touchControl('stage-next');
  await touchControl('stage-play');
  expect(screen.getByTestId('stage-song-name')).toHaveTextContent('Perché');
  expect(services.audioEngine.request.song.bpm).toBe(150);
});

test('a tablet shows the setlist and the pattern grid alongside', async () => {
  await renderStage({}, TABLET_WINDOW);
  expect(screen.getAllByTestId('stage-song-row')).toHaveLength(2);
  expect(screen.getByTestId('pattern-grid')).toBeOnTheScreen();
});

test("a cell of the tablet's grid adds a hit to the working pattern", async () => {
  await renderStage({}, TABLET_WINDOW);
  await touchControl('pattern-kick-1');
  await touchControl('pattern-snare-5');
  const hitCells = within(screen.getByTestId('pattern-grid')).getAllByRole('checkbox', {
    checked: true,
  });
  expect(hitCells.map((cell) => cell.props.testID)).toEqual(['pattern-kick-1', 'pattern-snare-5']);
});

test("the phone's sheet can stop the click", async () => {
  const { stores } = await renderStage();
  await touchControl('stage-play');
  await touchControl('stage-sheet-toggle');
  await touchControl('stage-sheet-play');
  expect(stores.playback.getState().source).toBeNull();
});

test.each([
  ['closes behind Setlists', 'open-setlists', 'header-back', 0],
  ['stays open behind the Song editor', 'add-song', 'song-cancel', 2],
])("the phone's sheet %s", async (_, openTestID, closeTestID, expectedRowCount) => {
  await renderStage();
  await touchControl('stage-sheet-toggle');
  await touchControl(openTestID);
  await touchControl(closeTestID);
  expect(screen.queryAllByTestId('stage-song-row')).toHaveLength(expectedRowCount);
});

test("a row in the phone's sheet loads its song", async () => {
  const { stores } = await renderStage();
  await touchControl('stage-sheet-toggle');
  await userEvent.press(screen.getAllByTestId('stage-song-row')[1]);
  expect(stores.stage.getState().workingSong.name).toBe('Perché');
});

test('without a setlist, the sheet leads to Setlists', async () => {
  await renderApp();
  await touchControl('stage-sheet-toggle');
  await touchControl('stage-choose-setlist');
  expect(await screen.findByTestId('setlists-screen')).toBeOnTheScreen();
});

test('a typed tempo is clamped on commit and not while typing', async () => {
  await renderApp();
  fireEvent.changeText(screen.getByTestId('stage-bpm'), '350');
  expect(screen.getByTestId('stage-bpm')).toHaveDisplayValue('350');
  fireEvent(screen.getByTestId('stage-bpm'), 'blur');
  expect(screen.getByTestId('stage-bpm')).toHaveDisplayValue('300');
});

test('a clockwise drag on the dial raises the tempo', async () => {
  const { stores } = await renderApp();
  act(() =>
    fireGestureHandler(getByGestureTestId('stage-dial'), [
      { state: State.BEGAN, x: 60, y: 0 },
      { state: State.ACTIVE, x: 60, y: 0 },
      { x: 160, y: 0 },
    ]),
  );
  expect(stores.stage.getState().workingSong.bpm).toBeGreaterThan(120);
});

test('a screen reader can turn the dial', async () => {
  await renderApp();
  fireEvent(screen.getByTestId('stage-dial'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByTestId('stage-dial')).toHaveAccessibilityValue({ text: '119 BPM' });
});

test('a signature that resizes a pattern with hits applies only after confirmation', async () => {
  await renderStage({ pattern: toggleStep(createEmptyPattern('4/4'), 'kick', 0) });
  await touchControl('stage-signature-3/4');
  expect(screen.getByTestId('stage-signature-4/4')).toBeChecked();
  await touchControl('dialog-confirm');
  expect(screen.getByTestId('stage-signature-3/4')).toBeChecked();
});

test('the sound picker changes the click while it plays', async () => {
  const { services } = await renderApp();
  await touchControl('stage-play');
  await touchControl('stage-sound');
  await touchControl('stage-sound-3');
  expect(services.audioEngine.request.song.clickSound).toBe(3);
});

test('"tempo not set" shows until the tempo is changed', async () => {
  await renderStage({ tempoNotSet: true });
  expect(screen.getByText('tempo not set')).toBeOnTheScreen();
  await touchControl('stage-bpm-increase');
  expect(screen.queryByText('tempo not set')).not.toBeOnTheScreen();
});

test('badges show only while their options are in force', async () => {
  await renderStage({ segue: true, countInBars: 2 });
  expect(screen.getByTestId('stage-badges')).toHaveTextContent('SegueCount-in 2');
  await touchControl('stage-next');
  expect(screen.queryByTestId('stage-badges')).not.toBeOnTheScreen();
});

test('Mute silences playback without stopping it', async () => {
  const { services } = await renderApp();
  await touchControl('stage-play');
  await touchControl('stage-mute');
  expect(services.audioEngine).toMatchObject({ isMuted: true, request: { song: { bpm: 120 } } });
});

test('Restart restarts the bar once per press', async () => {
  const { services } = await renderApp();
  await touchControl('stage-play');
  await touchControl('stage-restart');
  expect(services.audioEngine.restartBarCount).toBe(1);
});

test('a disconnected output is reported until the next Play', async () => {
  const { services } = await renderApp();
  await touchControl('stage-play');
  act(() => services.device.audioSession.emit('outputLost'));
  expect(screen.getByTestId('stage-stop-notice')).toHaveTextContent(/disconnected/);
  await touchControl('stage-play');
  expect(screen.queryByTestId('stage-stop-notice')).not.toBeOnTheScreen();
});

test('audio that cannot start is reported', async () => {
  const { services } = await renderApp();
  services.device.audioSession.isRefusing = true;
  await touchControl('stage-play');
  expect(await screen.findByTestId('stage-stop-notice')).toHaveTextContent(/couldn't start/);
});

test('a failed save is reported', async () => {
  const { services } = await renderApp();
  services.storage.faults.failsWrites = true;
  await touchControl('stage-bpm-increase');
  expect(await screen.findByTestId('storage-save-failed')).toBeOnTheScreen();
  services.storage.faults.failsWrites = false;
  await touchControl('storage-retry');
});

test('a song found without its accent can be called next', async () => {
  const { stores } = await renderStage();
  await touchControl('stage-find-song');
  await touchControl('call-timing-next');
  fireEvent.changeText(screen.getByTestId('song-search'), 'PERCHE');
  await userEvent.press(within(screen.getByTestId('call-sheet')).getByText('Perché'));
  expect(stores.stage.getState()).toMatchObject({
    workingSong: { name: 'Opener' },
    isNextSongCalled: true,
  });
});

test('saving as a new song requires a name', async () => {
  await renderApp({ window: TABLET_WINDOW });
  await touchControl('stage-save-as-song');
  await touchControl('dialog-confirm');
  expect(await screen.findByText('Name required')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button asks about an edited row on a tablet', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderStage({}, TABLET_WINDOW);
    await userEvent.press(screen.getByLabelText('Edit: Opener'));
    await userEvent.type(screen.getByTestId('row-name'), ' 2');
    await act(async () => addBackListener.mock.calls.findLast(([, listener]) => listener()));
    expect(screen.getByTestId('unsaved-save')).toBeOnTheScreen();
  });
}
