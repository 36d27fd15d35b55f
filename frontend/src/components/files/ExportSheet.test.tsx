import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/services';
import { renderApp } from '../../../test/renderApp';

// FlatList renders further rows on a timer, which would fire outside act().
jest.useFakeTimers();

async function selectExport(format, services = createFakeServices()) {
  await renderApp({ services, setlists: [{ name: 'Pub', songs: [{ name: 'Kite', bpm: 96 }] }] });
  fireEvent.press(screen.getByTestId('open-setlists'));
  fireEvent.press(await screen.findByTestId('setlist-options'));
  fireEvent.press(screen.getByTestId('setlist-export'));
  fireEvent.press(await screen.findByTestId(`export-${format}`));
  return services.files;
}

describe('Export sheet', () => {
  it.each([
    ['file', 'Pub.setlist.json'],
    ['csv', 'Pub.csv'],
  ])('shares the %s as %s', async (format, name) => {
    const { sharedFiles } = await selectExport(format);
    expect(sharedFiles).toMatchObject([{ name, text: expect.stringContaining('Kite') }]);
  });

  it('shares plain text', async () => {
    expect((await selectExport('text')).sharedTexts).toEqual(['Pub\n\n1. Kite — 96 BPM · 4/4']);
  });

  it('prints the setlist', async () => {
    expect((await selectExport('print')).printedPages).toEqual([expect.stringContaining('Kite')]);
  });

  it('says when sharing fails', async () => {
    const services = createFakeServices();
    services.files.shareFile = () => Promise.reject(new Error('Disk is full'));
    await selectExport('file', services);
    expect(await screen.findByText("The export didn't work. Try again.")).toBeVisible();
  });
});
