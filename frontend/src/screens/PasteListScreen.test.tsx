import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

async function openPasteList() {
  const app = await renderApp();
  fireEvent.press(screen.getByTestId('open-setlists'));
  fireEvent.press(await screen.findByTestId('setlists-paste'));
  await screen.findByTestId('paste-list-screen');
  return app;
}

describe('Paste a list', () => {
  it('goes from the clipboard to the new setlist, and then back to Setlists', async () => {
    const { services } = await openPasteList();
    services.files.clipboardText = '# Pub\n1. Kite (96)';
    fireEvent.press(screen.getByTestId('paste-clipboard'));
    fireEvent.press(await screen.findByTestId('import-confirm'));
    await screen.findByTestId('setlist-detail-screen');
    fireEvent.press(screen.getByTestId('header-back'));
    expect(await screen.findByTestId('setlist-row')).toHaveTextContent(/Pub/);
  });

  it('says when the clipboard is empty', async () => {
    await openPasteList();
    fireEvent.press(screen.getByTestId('paste-clipboard'));
    expect(await screen.findByText(/no text to paste/)).toBeVisible();
  });

  it('refuses more than 1,000 songs beside the field', async () => {
    await openPasteList();
    fireEvent.changeText(screen.getByTestId('paste-text'), 'Kite\n'.repeat(1001));
    fireEvent.press(screen.getByTestId('paste-preview'));
    expect(screen.getByText(/too many songs/)).toBeVisible();
  });

  it('keeps typed text after leaving the screen', async () => {
    await openPasteList();
    fireEvent.changeText(screen.getByTestId('paste-text'), 'Kite');
    fireEvent.press(screen.getByTestId('header-back'));
    fireEvent.press(await screen.findByTestId('setlists-paste'));
    expect(await screen.findByTestId('paste-text')).toHaveDisplayValue('Kite');
  });
});
