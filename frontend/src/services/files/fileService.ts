import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import type { FileService, InputFile } from './types';

function openFile(uri: string): InputFile {
  const file = new File(uri);
  return { name: file.name, byteCount: file.size ?? 0, readBytes: () => file.bytes() };
}

export function createFileService(): FileService {
  return {
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true });
      return (assets ?? []).map(({ uri, name }) => ({ ...openFile(uri), name }));
    },
    subscribeToIncomingFiles(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(openFile(url)));
      return () => subscription.remove();
    },
    async shareFile({ name, mimeType, text }) {
      const file = new File(Paths.cache, name);
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
