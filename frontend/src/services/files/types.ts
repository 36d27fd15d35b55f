/** A file that the user picked or opened with the app. Nothing has been read yet. */
export interface InputFile {
  name: string;
  byteCount: number;
  /** Reads from the start of the file, up to `maxByteCount` bytes. */
  readBytes(maxByteCount: number): Promise<Uint8Array>;
}

export interface OutputFile {
  name: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface FileService {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(): Promise<InputFile[]>;
  /** Reports "Open with" files, including the one that launched the app. Returns unsubscribe. */
  subscribeToIncomingFiles(listener: (file: InputFile) => void): () => void;
  shareFile(file: OutputFile): Promise<void>;
}
