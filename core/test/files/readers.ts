import { readImportBytes, readListText } from '../../src/files/readImport';

export function readFile(text, fileName = 'songs.csv') {
  return readImportBytes(new TextEncoder().encode(text), fileName);
}

export function readLines(...lines) {
  return readListText(lines.join('\n'));
}

export function getSongs(result) {
  if (result.kind !== 'draft') throw new Error(`Expected a draft, got ${JSON.stringify(result)}`);
  return result.rows.filter((row) => !row.isSkipped).map((row) => row.song);
}

/** Returns `[name, bpm, signature]`, with a `null` bpm when the tempo is not set. */
export function summarizeSong({ name, bpm, tempoNotSet, signature }) {
  return [name, tempoNotSet ? null : bpm, signature];
}

export function summarizeSongs(result) {
  return getSongs(result).map(summarizeSong);
}

export function getNames(result) {
  return getSongs(result).map((song) => song.name);
}

export function getTempos(result) {
  return summarizeSongs(result).map(([, bpm]) => bpm);
}

export function getNotices(result, kind) {
  return result.notices.filter((notice) => notice.kind === kind);
}
