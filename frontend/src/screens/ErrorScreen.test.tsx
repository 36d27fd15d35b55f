import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../test/fakes/services';
import { pressControl } from '../../test/input';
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
    await pressControl('stage-play');
    await pressControl('open-focus');
    return stores;
  }

  it('the error screen stops the click', async () => {
    const { playback } = await failFocus();
    expect(playback.getState().source).toBe('stage');
    await pressControl('error-play');
    expect(playback.getState().source).toBeNull();
  });

  it('Back returns to Stage', async () => {
    await failFocus();
    await pressControl('error-leave');
    expect(screen.getByTestId('stage-play')).toHaveAccessibleName('Stop');
  });
});

test('when Stage throws, another song can be loaded from Setlists', async () => {
  await renderApp({ setlists: [{ name: 'Gig', songs: [{ name: 'Waltz' }] }] });
  mockFailingComponents.add('StageScreen');
  await pressControl('stage-find-song');

  await pressControl('error-leave');
  mockFailingComponents.clear();
  await pressControl('setlist-row');
  await pressControl('song-row');

  expect(screen.getByTestId('stage-song-name')).toHaveTextContent('Waltz');
});

describe('when a component outside the screens throws while the click plays', () => {
  async function failPrompt() {
    const { stores } = await renderApp();
    await pressControl('stage-play');
    mockFailingComponents.add('RowDraftPrompt');
    await act(async () => stores.rowDraft.setState({ pendingAction: () => {} }));
    return stores;
  }

  it('the error screen stops the click', async () => {
    const { playback } = await failPrompt();
    expect(playback.getState().source).toBe('stage');
    await pressControl('error-play');
    expect(playback.getState().source).toBeNull();
  });

  it('Try again returns to Stage', async () => {
    await failPrompt();
    mockFailingComponents.clear();
    await pressControl('error-retry');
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
