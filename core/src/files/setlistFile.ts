import { z } from 'zod';

import type { SetlistContent, Timestamp } from '../setlist/records';
import { createSongContent, pickSongContent, songPatchSchema } from '../setlist/song';
import type { ImportResult } from './importResult';

const SETLIST_FORMAT = 'setlist-v1';

const fileSchema = z.object({
  format: z.literal(SETLIST_FORMAT),
  setlist: z.object({ name: z.string(), songs: z.array(songPatchSchema) }),
});

export function writeSetlistFile({ name, songs }: SetlistContent, exportedAt: Timestamp): string {
  const setlist = { name, songs: songs.map(pickSongContent) };
  return JSON.stringify({ format: SETLIST_FORMAT, exportedAt, setlist });
}

export function readSetlistFile(text: string): ImportResult {
  try {
    const { name, songs } = fileSchema.parse(JSON.parse(text)).setlist;
    return {
      kind: 'draft',
      name,
      songs: songs.map((song) => createSongContent(song)),
      notices: [],
    };
  } catch {
    return { kind: 'failure', cause: 'otherJson' };
  }
}
