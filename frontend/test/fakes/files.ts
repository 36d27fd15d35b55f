import { createEmitter } from './emitter';

/** `content` is text or bytes. `readByteCount` counts the bytes that the app has read. */
export function createInputFile(name, content) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = {
    name,
    readByteCount: 0,
    isReleased: false,
    getByteCount: async () => bytes.length,
    async readFirstBytes(byteCount) {
      file.readByteCount += byteCount;
      return bytes.slice(0, byteCount);
    },
    readBytes: () => file.readFirstBytes(bytes.length),
    async release() {
      file.isReleased = true;
    },
  };
  return file;
}

/** Set `filesToPick`, `launchFile` or `clipboardText`; read what the app shared and printed. */
export function createFakeFileService() {
  const emitter = createEmitter();
  const service = {
    filesToPick: [],
    launchFile: null,
    clipboardText: '',
    sharedFiles: [],
    sharedTexts: [],
    printedPages: [],

    /** Simulates "Open with" while the app runs. */
    openWithApp: emitter.emit,

    pickFiles: async () => service.filesToPick,
    subscribeToIncomingFiles(listener) {
      if (service.launchFile) listener(service.launchFile);
      service.launchFile = null;
      return emitter.subscribe(listener);
    },
    async shareFile(file) {
      service.sharedFiles.push(file);
    },
    async shareText(text) {
      service.sharedTexts.push(text);
      return 'shared';
    },
    async printHtml(html) {
      service.printedPages.push(html);
    },
    readClipboard: async () => service.clipboardText,
  };
  return service;
}
