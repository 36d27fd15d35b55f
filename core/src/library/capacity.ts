import { MAX_SONGS_PER_SETLIST } from '../setlist/records';
import { isVisible, type DocumentMap, type SetlistDocument } from './document';
import {
  MAX_LIBRARY_BYTES,
  MAX_LIBRARY_SONG_COUNT,
  MAX_SETLIST_BYTES,
  MAX_SETLIST_COUNT,
} from './limits';

export type CapacityError = 'tooManySongs' | 'setlistTooLarge' | 'libraryFull';

interface Limit {
  error: CapacityError;
  max: number;
  measure: (document: SetlistDocument) => number;
}

const SETLIST_LIMITS: readonly Limit[] = [
  { error: 'tooManySongs', max: MAX_SONGS_PER_SETLIST, measure: ({ songs }) => songs.length },
  { error: 'setlistTooLarge', max: MAX_SETLIST_BYTES, measure: ({ byteCount }) => byteCount },
];

const LIBRARY_LIMITS: readonly Limit[] = [
  {
    error: 'libraryFull',
    max: MAX_SETLIST_COUNT,
    measure: (document) => Number(isVisible(document)),
  },
  { error: 'libraryFull', max: MAX_LIBRARY_SONG_COUNT, measure: ({ songs }) => songs.length },
  { error: 'libraryFull', max: MAX_LIBRARY_BYTES, measure: ({ byteCount }) => byteCount },
];

function findExceededLimit(
  limits: readonly Limit[],
  before: readonly SetlistDocument[],
  after: readonly SetlistDocument[],
): Limit | undefined {
  return limits.find(({ max, measure }) => {
    const getTotal = (documents: readonly SetlistDocument[]): number =>
      documents.reduce((total, document) => total + measure(document), 0);
    return getTotal(after) > Math.max(max, getTotal(before));
  });
}

/**
 * Checks the effect of storing `edited` in `documents`. Only growth is refused, so a setlist
 * that sync has taken past a limit can still be edited and reduced.
 */
export function findCapacityError(
  documents: DocumentMap,
  edited: readonly SetlistDocument[],
): CapacityError | null {
  const nextDocuments = new Map(documents);
  for (const document of edited) {
    const previous = documents.get(document.record.id);
    const limit = findExceededLimit(SETLIST_LIMITS, previous ? [previous] : [], [document]);
    if (limit) return limit.error;
    nextDocuments.set(document.record.id, document);
  }
  const before = [...documents.values()];
  return findExceededLimit(LIBRARY_LIMITS, before, [...nextDocuments.values()])?.error ?? null;
}
