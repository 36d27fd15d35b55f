import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, InputFile, OutputFile } from './types';

// Safari reads a download's URL after the click has returned.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function toInputFile(file: File): InputFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async (maxByteCount) =>
      new Uint8Array(await file.slice(0, maxByteCount).arrayBuffer()),
  };
}

async function pickFiles(): Promise<InputFile[]> {
  const { output } = await getDocumentAsync({ multiple: true, base64: false });
  return Array.from(output ?? [], toInputFile);
}

async function downloadFile({ name, mimeType, text }: OutputFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

export function createFileService(): FileService {
  return {
    pickFiles,
    // A web page has no "Open with".
    subscribeToIncomingFiles: () => () => undefined,
    shareFile: downloadFile,
  };
}
