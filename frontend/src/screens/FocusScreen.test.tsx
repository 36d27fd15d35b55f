import { PRACTICE_OFF } from '@steady-set/core/rhythm/practice';
import { DEFAULT_SECTION } from '@steady-set/core/setlist/section';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { touchControl } from '../../test/input';
import { renderApp, TABLET_WINDOW } from '../../test/renderApp';

const SECTIONS = [
  { ...DEFAULT_SECTION, name: 'Intro', vamp: true, bpm: 210, signature: '7/8' },
  { ...DEFAULT_SECTION, name: 'Verse' },
];

async function renderFocus(openerFields = {}, window = undefined) {
  const songs = [
    { name: 'Opener', bpm: 96, ...openerFields },
    { name: 'Waltz' },
    { name: 'Closer' },
  ];
  const app = await renderApp({ setlists: [{ name: 'Friday', songs }], window });
  await touchControl('open-focus');
  return app;
}

async function renderPlayingIntro(sectionFields) {
  const app = await renderFocus({ sections: SECTIONS });
  await touchControl('focus-play');
  const section = { index: 0, barNumber: 3, barCount: 8, ...sectionFields };
  const barStatus = { barNumber: 3, bpm: 210, signature: '7/8', tempoUnit: 'beat', section };
  act(() => app.stores.playback.setState({ barStatus }));
  return app;
}

test.each([
  ['a phone', undefined],
  ['a tablet', TABLET_WINDOW],
])('a tap advances and stops playback on %s', async (_name, window) => {
  const { services } = await renderFocus({}, window);
  await touchControl('focus-play');
  await touchControl('focus-song');
  expect(screen.getByTestId('focus-song-name')).toHaveTextContent('Waltz');
  expect(screen.getByTestId('focus-next-song')).toHaveTextContent('Closer');
  expect(services.audioEngine.request).toBeNull();
});

test('the last song shows "End of set" and disables Next', async () => {
  await renderFocus();
  await touchControl('focus-next');
  await touchControl('focus-next');
  expect(screen.getByTestId('focus-next-song')).toHaveTextContent('End of set');
  expect(screen.getByTestId('focus-next')).toBeDisabled();
});

test('a song without a tempo shows no number', async () => {
  await renderFocus({ tempoNotSet: true });
  expect(screen.getByTestId('focus-bpm')).toHaveTextContent('tempo not set');
});

test('opening Focus switches practice off', async () => {
  const { stores } = await renderApp();
  act(() => stores.stage.getState().setPractice({ ...PRACTICE_OFF, timerSeconds: 60 }));
  await touchControl('open-focus');
  expect(stores.stage.getState().practice).toEqual(PRACTICE_OFF);
});

test('a segue shows that it is waiting', async () => {
  await renderFocus({ segue: true });
  await touchControl('focus-play');
  await touchControl('focus-next');
  expect(screen.getByTestId('focus-next')).toBeBusy();
  expect(screen.getByText('Starts on the next bar')).toBeOnTheScreen();
});

test('a section shows its bar, tempo and signature', async () => {
  await renderPlayingIntro({ isVamping: true });
  expect(screen.getByTestId('focus-section')).toHaveTextContent(/Intro · bar 3 of 8/);
  expect(screen.getByTestId('focus-bpm')).toHaveTextContent('210');
  expect(screen.getByTestId('focus-signature')).toHaveTextContent('7/8');
});

test('the last bar of a section names the next one', async () => {
  await renderPlayingIntro({ isLastBar: true });
  expect(screen.getByTestId('focus-section')).toHaveTextContent(/Next: Verse/);
});

test('a tap exits a vamp and stays on the song', async () => {
  const { services } = await renderPlayingIntro({ isVamping: true });
  await touchControl('focus-song');
  expect(services.audioEngine).toMatchObject({
    exitVampCount: 1,
    request: { song: { name: 'Opener' } },
  });
});

describe('while locked', () => {
  test('taps, Mute and Close do nothing', async () => {
    const { services } = await renderFocus();
    await touchControl('focus-lock');
    for (const testId of ['focus-lock', 'focus-song', 'focus-mute', 'focus-close'])
      await touchControl(testId);
    expect(screen.getByTestId('focus-song-name')).toHaveTextContent('Opener');
    expect(services.audioEngine.isMuted).toBe(false);
  });

  test('the transport and pedals work', async () => {
    const { services } = await renderFocus();
    await touchControl('focus-lock');
    await touchControl('focus-next');
    act(() => services.device.keys.press('ArrowRight'));
    await touchControl('focus-back');
    await touchControl('focus-play');
    expect(services.audioEngine.request.song.name).toBe('Waltz');
  });

  test('Next exits a vamp', async () => {
    const { services } = await renderPlayingIntro({ isVamping: true });
    await touchControl('focus-lock');
    await touchControl('focus-next');
    expect(services.audioEngine.exitVampCount).toBe(1);
  });

  test('a long press unlocks', async () => {
    await renderFocus();
    await touchControl('focus-lock');
    fireEvent(screen.getByTestId('focus-lock'), 'longPress');
    expect(screen.getByTestId('focus-lock')).not.toBeChecked();
  });
});
