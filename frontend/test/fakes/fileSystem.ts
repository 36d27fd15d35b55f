// The part of expo-file-system that the app uses, in memory.

/** Bytes by URI. */
export const storedFiles = new Map();

class File {
  constructor(parent, name = '') {
    this.uri = (parent.uri ?? parent) + name;
  }

  get size() {
    return storedFiles.get(this.uri)?.length ?? null;
  }

  async bytes() {
    return storedFiles.get(this.uri);
  }

  open() {
    return { readBytes: (length) => storedFiles.get(this.uri).slice(0, length), close() {} };
  }

  create({ overwrite }) {
    if (storedFiles.has(this.uri) && !overwrite)
      throw new Error(`File already exists: ${this.uri}`);
    storedFiles.set(this.uri, new Uint8Array());
  }

  write(bytes) {
    storedFiles.set(this.uri, bytes);
  }

  delete() {
    storedFiles.delete(this.uri);
  }
}

export const fileSystemModule = {
  File,
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: { uri: 'file:///app/Caches/' }, document: { uri: 'file:///app/Documents/' } },
};
