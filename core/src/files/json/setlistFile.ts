import { z } from 'zod';

import {
  MAX_SETLIST_NAME_LENGTH,
  MAX_SONGS_PER_SETLIST,
  type SetlistContent,
  type Timestamp,
} from '../../setlist/records';
import { createSongContent, pickSongContent, songPatchSchema } from '../../setlist/song';
import { sanitizeSingleLineText } from '../../text/sanitize';
import {
  createFailure,
  type ImportDraft,
  type ImportFailure,
  type ImportNotice,
  type ImportRow,
} from '../importResult';
import { MAX_FILE_BYTES } from '../limits';
import { describeAdjustment, listSongAdjustments } from './songAdjustments';
import { createStructureFailure } from './structureFailure';

export const SETLIST_FORMAT = 'setlist-v1';

// Songs are validated one by one after the count check, so that an oversized list fails quickly.
const envelopeSchema = z.object({
  setlist: z.object({
    name: z.string(),
    songs: z.custom<Record<string, unknown>[]>(Array.isArray),
  }),
});

/** Returns `null` if the file would exceed an import limit, so that every export imports again. */
export function writeSetlistFile(
  { name, songs }: SetlistContent,
  exportedAt: Timestamp,
): string | null {
  if (songs.length > MAX_SONGS_PER_SETLIST) return null;
  const setlist = { name, songs: songs.map(pickSongContent) };
  const text = JSON.stringify({ format: SETLIST_FORMAT, exportedAt, setlist });
  return new TextEncoder().encode(text).length > MAX_FILE_BYTES ? null : text;
}

export function readSetlistFile(content: unknown): ImportDraft | ImportFailure {
  const envelope = envelopeSchema.safeParse(content);
  if (!envelope.success) return createStructureFailure(envelope.error.issues[0]?.path);
  const { setlist } = envelope.data;
  if (setlist.songs.length > MAX_SONGS_PER_SETLIST) return createFailure('tooManySongs');

  const name = sanitizeSingleLineText(setlist.name, MAX_SETLIST_NAME_LENGTH);
  const notices: ImportNotice[] = [];
  const addNotices = (subject: string, added: ImportNotice[]): void => {
    notices.push(...added.map((notice) => ({ ...notice, subject })));
  };
  addNotices(name, describeAdjustment('name', setlist.name, name));

  const rows: ImportRow[] = [];
  for (const [index, rawSong] of setlist.songs.entries()) {
    const { data: patch, error } = songPatchSchema.safeParse(rawSong);
    if (!patch)
      return createStructureFailure(['setlist', 'songs', index, ...error.issues[0]!.path]);
    const hasTempo = rawSong.bpm !== undefined && rawSong.bpm !== null;
    const content = createSongContent(hasTempo ? patch : { ...patch, tempoNotSet: true });
    const song = { ...content, name: content.name || `#${index + 1}` };
    if (content.name === '') addNotices(song.name, [{ kind: 'missingName' }]);
    addNotices(song.name, listSongAdjustments(rawSong, content));
    rows.push({ song, isSkipped: false, needsTempoUnit: false });
  }
  return { kind: 'draft', name, rows, notices, table: null };
}
