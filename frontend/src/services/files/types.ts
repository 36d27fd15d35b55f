/** A file that the user picked or opened with the app. Its methods reject if it is unreadable. */
export interface InputFile {
  /** Empty when the provider gives no name. */
  name: string;
  getByteCount(): Promise<number>;
  readFirstBytes(byteCount: number): Promise<Uint8Array>;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, if any; never the user's own file. */
  release(): Promise<void>;
}

export interface OutputFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

/** Dismissing a picker, share sheet or print dialog is not an error. */
export interface FileService {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(): Promise<InputFile[]>;
  /** Reports "Open with" files, including the one that launched the app. Returns unsubscribe. */
  subscribeToIncomingFiles(listener: (file: InputFile) => void): () => void;
  shareFile(file: OutputFile): Promise<void>;
  /** Resolves to `copied` where there is no share sheet and the clipboard takes the text. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  printHtml(html: string): Promise<void>;
  readClipboard(): Promise<string>;
}
