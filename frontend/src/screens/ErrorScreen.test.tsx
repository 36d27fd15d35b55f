import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/services';
import { renderApp } from '../../test/renderApp';

const mockFailingComponents = new Set();

function mockFailingExport(moduleExports, componentName) {
  return {
    [componentName](props) {
      if (mockFailingComponents.has(componentName)) throw new Error(`${componentName} failed`);
      return moduleExports[componentName](props);
    },
  };
}

jest.mock('./StageScreen', () =>
  mockFailingExport(jest.requireActual('./StageScreen'), 'StageScreen'),
);
jest.mock('./FocusScreen', () =>
  mockFailingExport(jest.requireActual('./FocusScreen'), 'FocusScreen'),
);
jest.mock('../components/setlist/RowDraftPrompt', () =>
  mockFailingExport(jest.requireActual('../components/setlist/RowDraftPrompt'), 'RowDraftPrompt'),
);

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

const pressButton = (testID) => fireEventAsync.press(screen.getByTestId(testID));

function throwListenerError() {
  throw new Error('The listener failed');
}

beforeEach(() => {
  mockFailingComponents.clear();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('when Focus throws while the click plays', () => {
  async function failFocus() {
    mockFailingComponents.add('FocusScreen');
    const { stores } = await renderApp();
    await pressButton('stage-play');
    await pressButton('open-focus');
    return stores;
  }

  it('the error screen stops the click', async () => {
    const { playback } = await failFocus();
    expect(playback.getState().source).toBe('stage');
    await pressButton('error-play');
    expect(playback.getState().source).toBeNull();
  });

  it('Back returns to Stage', async () => {
    await failFocus();
    await pressButton('error-leave');
    expect(screen.getByTestId('stage-play')).toHaveAccessibleName('Stop');
  });
});

test('when Stage throws, another song can be loaded from Setlists', async () => {
  await renderApp({ setlists: [{ name: 'Gig', songs: [{ name: 'Waltz' }] }] });
  mockFailingComponents.add('StageScreen');
  await pressButton('stage-find-song');

  await pressButton('error-leave');
  mockFailingComponents.clear();
  await pressButton('setlist-row');
  await pressButton('song-row');

  expect(screen.getByTestId('stage-song-name')).toHaveTextContent('Waltz');
});

describe('when a component outside the screens throws while the click plays', () => {
  async function failPrompt() {
    const { stores } = await renderApp();
    await pressButton('stage-play');
    mockFailingComponents.add('RowDraftPrompt');
    await act(async () => stores.rowDraft.setState({ pendingAction: () => {} }));
    return stores;
  }

  it('the error screen stops the click', async () => {
    const { playback } = await failPrompt();
    expect(playback.getState().source).toBe('stage');
    await pressButton('error-play');
    expect(playback.getState().source).toBeNull();
  });

  it('Try again returns to Stage', async () => {
    await failPrompt();
    mockFailingComponents.clear();
    await pressButton('error-retry');
    expect(screen.getByTestId('stage-play')).toHaveAccessibleName('Stop');
  });
});

test('Stage opens when the key listener throws', async () => {
  const services = createFakeServices();
  services.device.keys.Listener = throwListenerError;
  await renderApp({ services });
  expect(screen.getByTestId('stage-play')).toBeVisible();
});

test('Stage opens when the incoming file listener throws', async () => {
  const services = createFakeServices();
  services.files.subscribeToIncomingFiles = throwListenerError;
  await renderApp({ services });
  expect(screen.getByTestId('stage-play')).toBeVisible();
});
