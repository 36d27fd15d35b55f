import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/services';
import { renderApp } from '../../../test/renderApp';

test('Stage shows a failed save until a retry succeeds', async () => {
  const { stores, services } = await renderApp();
  services.storage.faults.failsWrites = true;
  await act(async () => void stores.library.getState().addSetlists([{ name: 'Gig', songs: [] }]));
  await screen.findByText('Changes not saved.');

  services.storage.faults.failsWrites = false;
  fireEvent.press(screen.getByTestId('storage-retry'));

  await waitFor(() => expect(screen.queryByText('Changes not saved.')).toBeNull());
});

test('Stage reports a corrupt setlist until the notice is closed', async () => {
  const services = createFakeServices();
  services.storage.items.set('setlist:corrupt', '{"version":1,');
  await renderApp({ services });
  await screen.findByText("1 setlist can't be opened.");

  fireEvent.press(screen.getByTestId('storage-dismiss'));

  expect(screen.queryByTestId('storage-unreadable')).toBeNull();
});
