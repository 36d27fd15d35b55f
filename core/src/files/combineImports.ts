import type { ImportedFile, ImportNotice, SongTable } from './importResult';
import { readTable } from './readImport';

function getChartTable({ result }: ImportedFile): SongTable | null {
  return result.kind === 'draft' && result.table?.source === 'chart' ? result.table : null;
}

function mergeCharts(files: readonly ImportedFile[]): readonly ImportedFile[] {
  const tables = files.flatMap((file) => getChartTable(file) ?? []);
  if (tables.length < 2) return files;
  const table = { ...tables[0]!, title: '', rows: tables.flatMap(({ rows }) => rows) };
  const otherFiles = files.filter((file) => getChartTable(file) === null);
  return [{ fileName: '', result: readTable(table) }, ...otherFiles];
}

/**
 * Turns the files of one selection into previews. Chord charts become one setlist, and files that
 * cannot be read are listed in the first preview.
 */
export function combineImports(selectedFiles: readonly ImportedFile[]): readonly ImportedFile[] {
  const files = mergeCharts(selectedFiles);
  const firstDraftFile = files.find(({ result }) => result.kind === 'draft');
  if (!firstDraftFile) return files;

  const fileNotices = files.flatMap(({ fileName, result }): ImportNotice[] =>
    result.kind === 'failure' ? [{ kind: 'skippedFile', subject: fileName, failure: result }] : [],
  );
  return files.flatMap((file) => {
    const { result } = file;
    if (result.kind === 'failure') return [];
    if (result.kind !== 'draft' || file !== firstDraftFile) return file;
    // The table keeps them too, since reassigning a column builds the draft again.
    const table = result.table && {
      ...result.table,
      notices: [...fileNotices, ...result.table.notices],
    };
    return { ...file, result: { ...result, table, notices: [...fileNotices, ...result.notices] } };
  });
}
