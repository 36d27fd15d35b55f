// A backup holds songs in the compact storage form, so it is never larger than the library.
import { z } from 'zod';

import { decodeSongContent, encodeSongContent } from '../../library/contentCodec';
import { MAX_LIBRARY_SONG_COUNT } from '../../library/limits';
import { setlistNameSchema, songNameSchema, songNotesSchema } from '../../setlist/formSchemas';
import type { SetlistContent, Timestamp } from '../../setlist/records';
import { createSongContent, type SongContent } from '../../setlist/song';
import { createFailure, type Backup, type ImportFailure } from '../importResult';
import { MAX_BACKUP_BYTES } from '../limits';
import { createStructureFailure } from './structureFailure';

export const BACKUP_FORMAT = 'setlist-backup-v1';
/** The writer puts `format` first, so this many bytes identify a backup. */
export const BACKUP_SIGNATURE_BYTES = 64;

/** Counts setlists and songs. Sync can take a library past its own limits. */
const MAX_RECORD_COUNT = MAX_LIBRARY_SONG_COUNT * 3;

const envelopeSchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  setlists: z.custom<unknown[]>(Array.isArray),
});
const setlistSchema = z.object({
  name: setlistNameSchema,
  songs: z.custom<unknown[]>(Array.isArray),
});
const storedSongSchema = z.looseObject({
  name: songNameSchema,
  notes: songNotesSchema.exactOptional(),
});

export function hasBackupSignature(firstBytes: Uint8Array): boolean {
  return new TextDecoder().decode(firstBytes).includes(`"${BACKUP_FORMAT}"`);
}

/** Returns `null` if the file would exceed a restore limit. */
export function writeBackupFile(
  contents: readonly SetlistContent[],
  exportedAt: Timestamp,
): string | null {
  const recordCount = contents.reduce((count, { songs }) => count + songs.length + 1, 0);
  if (recordCount > MAX_RECORD_COUNT) return null;
  const setlists = contents.map(({ name, songs }) => ({
    name,
    songs: songs.map(encodeSongContent),
  }));
  const text = JSON.stringify({ format: BACKUP_FORMAT, exportedAt, setlists });
  return new TextEncoder().encode(text).length > MAX_BACKUP_BYTES ? null : text;
}

function readSong(rawSong: unknown): SongContent | null {
  try {
    return createSongContent(decodeSongContent(storedSongSchema.parse(rawSong)));
  } catch {
    return null;
  }
}

export function readBackupFile(content: unknown): Backup | ImportFailure {
  const envelope = envelopeSchema.safeParse(content);
  if (!envelope.success) return createStructureFailure(envelope.error.issues[0]?.path);

  const setlists: SetlistContent[] = [];
  let recordCount = 0;
  for (const [setlistIndex, rawSetlist] of envelope.data.setlists.entries()) {
    const path = ['setlists', setlistIndex];
    const { data: setlist, error } = setlistSchema.safeParse(rawSetlist);
    if (!setlist) return createStructureFailure([...path, ...error.issues[0]!.path]);
    recordCount += setlist.songs.length + 1;
    if (recordCount > MAX_RECORD_COUNT) return createFailure('backupTooLarge');

    const songs: SongContent[] = [];
    for (const rawSong of setlist.songs) {
      const song = readSong(rawSong);
      if (!song) return createStructureFailure([...path, 'songs', songs.length]);
      songs.push(song);
    }
    setlists.push({ name: setlist.name, songs });
  }
  return { kind: 'backup', exportedAt: envelope.data.exportedAt, setlists };
}
