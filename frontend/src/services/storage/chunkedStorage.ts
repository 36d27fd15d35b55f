// Android accepts a row of any size but cannot read one back that exceeds its 2 MB cursor window.
// Longer text is stored in chunks. The key then holds a manifest, which is written last and names
// a new generation of chunk keys, so that a write stays atomic.
import type { KeyValueStorage } from './types';

/** In UTF-16 units, each of which takes at most 3 bytes in UTF-8. */
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_PREFIX = 'chunk:';
const MANIFEST_TEXT = /^chunks:([01]):(\d{1,4})$/;

interface Manifest {
  generation: number;
  chunkCount: number;
}

function parseManifest(text: string | null): Manifest | null {
  const match = MANIFEST_TEXT.exec(text ?? '');
  return match && { generation: Number(match[1]), chunkCount: Number(match[2]) };
}

function getChunkPrefix(key: string): string {
  return `${CHUNK_PREFIX}${encodeURIComponent(key)}:`;
}

function getChunkKey(key: string, generation: number, index: number): string {
  return `${getChunkPrefix(key)}${generation}:${index}`;
}

/** Never splits a surrogate pair, whose halves would not survive the conversion to UTF-8. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const maxEnd = start + MAX_CHUNK_LENGTH;
    const end = (text.codePointAt(maxEnd - 1) ?? 0) > 0xffff ? maxEnd - 1 : maxEnd;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  /** The manifest of each key that was read or written; `null` for a key without chunks. */
  const manifests = new Map<string, Manifest | null>();

  async function getManifest(key: string): Promise<Manifest | null> {
    if (!manifests.has(key)) manifests.set(key, parseManifest(await storage.getItem(key)));
    return manifests.get(key) ?? null;
  }

  /** Also removes the chunks of an earlier write that was interrupted. */
  async function removeChunks(key: string, keptKeys: readonly string[]): Promise<void> {
    const prefix = getChunkPrefix(key);
    for (const chunkKey of await storage.getKeys()) {
      if (chunkKey.startsWith(prefix) && !keptKeys.includes(chunkKey))
        await storage.removeItem(chunkKey);
    }
  }

  async function writeChunked(key: string, text: string): Promise<void> {
    const generation = (await getManifest(key))?.generation === 0 ? 1 : 0;
    const chunkKeys: string[] = [];
    for (const chunk of splitText(text)) {
      const chunkKey = getChunkKey(key, generation, chunkKeys.length);
      await storage.setItem(chunkKey, chunk);
      chunkKeys.push(chunkKey);
    }
    await storage.setItem(key, `chunks:${generation}:${chunkKeys.length}`);
    manifests.set(key, { generation, chunkCount: chunkKeys.length });
    await removeChunks(key, chunkKeys);
  }

  async function writeUnchunked(key: string, text: string | null): Promise<void> {
    const hadChunks = (await getManifest(key)) !== null;
    await (text === null ? storage.removeItem(key) : storage.setItem(key, text));
    manifests.set(key, null);
    if (hadChunks) await removeChunks(key, []);
  }

  return {
    getKeys: async () => (await storage.getKeys()).filter((key) => !key.startsWith(CHUNK_PREFIX)),
    async getItem(key) {
      const text = await storage.getItem(key);
      const manifest = parseManifest(text);
      if (!manifests.has(key)) manifests.set(key, manifest);
      if (!manifest) return text;
      const chunks = await Promise.all(
        Array.from({ length: manifest.chunkCount }, (_, index) =>
          storage.getItem(getChunkKey(key, manifest.generation, index)),
        ),
      );
      if (chunks.includes(null)) throw new Error(`A chunk of key "${key}" is missing`);
      return chunks.join('');
    },
    setItem: (key, text) =>
      text.length > MAX_CHUNK_LENGTH ? writeChunked(key, text) : writeUnchunked(key, text),
    removeItem: (key) => writeUnchunked(key, null),
    subscribe: (listener) => storage.subscribe(listener),
  };
}
