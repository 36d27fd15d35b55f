import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, InputFile, OutputFile } from './types';

// Safari reads a download's URL after the click has returned.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

async function readBlob(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function toInputFile(file: File): InputFile {
  return {
    name: file.name,
    getByteCount: async () => file.size,
    readFirstBytes: (byteCount) => readBlob(file.slice(0, byteCount)),
    readBytes: () => readBlob(file),
    release: async () => undefined,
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

async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.canShare?.({ text })) {
    if (!(await setStringAsync(text))) throw new Error('The browser refused the clipboard write');
    return 'copied';
  }
  try {
    await navigator.share({ text });
  } catch (error) {
    if ((error as Error).name !== 'AbortError') throw error;
  }
  return 'shared';
}

/** Prints from a hidden frame, since expo-print's web build can only print the app's own page. */
async function printHtml(html: string): Promise<void> {
  // Mobile browsers read the frame after print() has returned, so it stays until the next print.
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function createFileService(): FileService {
  return {
    pickFiles,
    // A web page has no "Open with".
    subscribeToIncomingFiles: () => () => undefined,
    shareFile: downloadFile,
    shareText,
    printHtml,
    readClipboard: () => getStringAsync(),
  };
}
