import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

jest.useFakeTimers();

function touchPlay() {
  fireEvent(screen.getByTestId('stage-play'), 'pressIn', {});
}

function paintFrame() {
  return act(() => jest.advanceTimersByTimeAsync(20));
}

test('a touch-down starts playback before it renders the result', async () => {
  const { stores } = await renderApp();
  touchPlay();
  expect(stores.playback.getState().source).toBe('stage');
  expect(screen.getByTestId('stage-play')).toHaveAccessibleName('Play');
});

test('the result of a touch-down renders after the next frame', async () => {
  await renderApp();
  touchPlay();
  await paintFrame();
  expect(screen.getByTestId('stage-play')).toHaveAccessibleName('Stop');
});

test('a release before the next frame renders the result', async () => {
  await renderApp();
  touchPlay();
  fireEvent.press(screen.getByTestId('stage-play'));
  expect(screen.getByTestId('stage-play')).toHaveAccessibleName('Stop');
});

test('a change from elsewhere renders at once while a touch-down waits', async () => {
  const { stores } = await renderApp();
  touchPlay();
  act(() => stores.stage.getState().nudgeBpm(1));
  expect(screen.getByTestId('stage-bpm')).toHaveDisplayValue('121');
});
