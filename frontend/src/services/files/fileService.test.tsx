import { getDocumentAsync } from 'expo-document-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import { storedFiles } from '../../../test/fakes/fileSystem';
import { createFileService } from './fileService';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../../test/fakes/fileSystem').fileSystemModule,
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);

async function subscribe({ launchUrl = null, service = createFileService() } = {}) {
  const files = [];
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  service.subscribeToIncomingFiles((file) => files.push(file));
  await Linking.getInitialURL();
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return { service, files, openUrl: (url) => listener({ url }) };
}

beforeEach(() => storedFiles.clear());

describe('the picker', () => {
  it('gives files that can be measured, read in part and read in full', async () => {
    storedFiles.set('content://documents/7', BYTES);
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'content://documents/7', name: 'gig.csv' }],
    });
    const [file] = await createFileService().pickFiles();
    expect(await file.getByteCount()).toBe(3);
    expect(await file.readFirstBytes(2)).toEqual(Uint8Array.of(1, 2));
    expect(await file.readBytes()).toEqual(BYTES);
  });

  it('gives no files when it is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFileService().pickFiles()).toEqual([]);
  });
});

describe('Open with', () => {
  it('reports the file that launched the app', async () => {
    const { files } = await subscribe({ launchUrl: 'file:///app/Documents/Inbox/F%C3%AAte.json' });
    expect(files).toMatchObject([{ name: 'Fête.json' }]);
  });

  it('reports the file that relaunches the app in the same process', async () => {
    const { service } = await subscribe();
    const { files } = await subscribe({ launchUrl: 'content://mail/gig.csv', service });
    expect(files).toMatchObject([{ name: 'gig.csv' }]);
  });

  it('reports files while the app runs, and ignores other links', async () => {
    const { files, openUrl } = await subscribe();
    openUrl('steadyset://expo-development-client');
    openUrl('content://documents/primary%3ADownload%2Fgig.csv');
    openUrl('content://chat/item/100%');
    expect(files.map(({ name }) => name)).toEqual(['gig.csv', '']);
  });

  it('deletes the Inbox copy on iOS only', async () => {
    const launchUrl = 'file:///private/app/Documents/Inbox/gig.csv';
    storedFiles.set(launchUrl, BYTES);
    await (await subscribe({ launchUrl })).files[0].release();
    expect(storedFiles.has(launchUrl)).toBe(Platform.OS !== 'ios');
  });

  it("never deletes the user's own file", async () => {
    const launchUrl = 'file:///cloud/Documents/Inbox/gig.csv';
    storedFiles.set(launchUrl, BYTES);
    await (await subscribe({ launchUrl })).files[0].release();
    expect(storedFiles.has(launchUrl)).toBe(true);
  });
});

describe('sharing and printing', () => {
  it('shares a file from the cache, replacing an earlier export', async () => {
    const uri = 'file:///app/Caches/gig.csv';
    storedFiles.set(uri, BYTES);
    await createFileService().shareFile({ name: 'gig.csv', mimeType: 'text/csv', text: '\uFEFFa' });
    expect([...storedFiles.get(uri)]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
    expect(shareAsync).toHaveBeenCalledWith(uri, { mimeType: 'text/csv', dialogTitle: 'gig.csv' });
  });

  it('shares text through the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await createFileService().shareText('1. Kite');
    expect(share).toHaveBeenCalledWith({ message: '1. Kite' });
  });

  it('does not treat a closed print dialog as an error', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(createFileService().printHtml('<p>')).resolves.toBeUndefined();
  });

  it('reports other print errors', async () => {
    printAsync.mockRejectedValue(new Error('PDF was not rendered'));
    await expect(createFileService().printHtml('<p>')).rejects.toThrow('not rendered');
  });
});
