import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import type { FileService, InputFile, OutputFile } from './types';

/** In points. iOS ignores the page's CSS margins, and Android ignores these. */
const PRINT_MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

/** iOS copies an "Open with" file into Documents/Inbox, where it stays until the app deletes it. */
function isInboxCopy(uri: string): boolean {
  const normalizeUri = (fileUri: string): string => fileUri.replace('file:///private/', 'file:///');
  return (
    Platform.OS === 'ios' &&
    normalizeUri(uri).startsWith(`${normalizeUri(Paths.document.uri)}Inbox/`)
  );
}

function createInputFile(uri: string, name: string): InputFile {
  return {
    name,
    async getByteCount() {
      const { size } = new File(uri);
      if (size === null) throw new Error(`File has no readable size: ${uri}`);
      return size;
    },
    async readFirstBytes(byteCount) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    readBytes: async () => new File(uri).bytes(),
    async release() {
      if (isInboxCopy(uri)) new File(uri).delete();
    },
  };
}

/** A content URI often ends in an id, or in a path such as "primary%3ADownload%2Fset.csv". */
function getFileNameFromUri(uri: string): string {
  try {
    return /[^/:]+\.[a-z]+$/i.exec(decodeURIComponent(uri.split('?')[0]!))?.[0] ?? '';
  } catch {
    return '';
  }
}

async function pickFiles(): Promise<InputFile[]> {
  // Android would copy a file of any size on the main thread; its content URI is readable as is.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
  return (assets ?? []).map(({ uri, name }) => createInputFile(uri, name));
}

async function shareFile({ name, mimeType, text }: OutputFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  // As bytes, so that a CSV's byte-order mark does not depend on native string conversion.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PRINT_MARGINS });
  } catch (error) {
    // iOS rejects when the user closes the print dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

function subscribeToIncomingFiles(listener: (file: InputFile) => void): () => void {
  function handleUrl(url: string | null): void {
    if (url && /^(file|content):/.test(url))
      listener(createInputFile(url, getFileNameFromUri(url)));
  }
  // Android can start a new activity, with a new launch URL, in a process that is still running.
  void Linking.getInitialURL().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

export function createFileService(): FileService {
  return {
    pickFiles,
    subscribeToIncomingFiles,
    shareFile,
    async shareText(text) {
      await Share.share({ message: text });
      return 'shared';
    },
    printHtml,
    readClipboard: () => getStringAsync(),
  };
}
