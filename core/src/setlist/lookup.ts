import type { Setlist, Song } from './records';

// Lists are immutable, so each is indexed once and a later lookup takes constant time.
const indexCache = new WeakMap<object, Map<string | null, number>>();

export function findIndexById(items: readonly { id: string }[], id: string | null): number {
  let indexById = indexCache.get(items);
  if (!indexById) {
    indexById = new Map(items.map((item, index) => [item.id, index]));
    indexCache.set(items, indexById);
  }
  return indexById.get(id) ?? -1;
}

export function findSetlist(
  setlists: readonly Setlist[],
  setlistId: string | null,
): Setlist | undefined {
  return setlists[findIndexById(setlists, setlistId)];
}

export function findSong(
  setlists: readonly Setlist[],
  reference: Pick<Song, 'setlistId' | 'id'> | null,
): Song | null {
  if (!reference) return null;
  const songs = findSetlist(setlists, reference.setlistId)?.songs ?? [];
  return songs[findIndexById(songs, reference.id)] ?? null;
}
