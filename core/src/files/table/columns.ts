import type { ColumnRole, ImportNotice, SongTable, TableColumn } from '../importResult';

const SAMPLE_COUNT = 3;

export interface ColumnSummary extends TableColumn {
  index: number;
  /** The first values of the column. */
  samples: string[];
}

export function createColumns(roles: readonly ColumnRole[]): TableColumn[] {
  return roles.map((role) => ({ header: '', role, isGuessed: false }));
}

/** Lists the columns that have a value in at least one song. */
export function summarizeColumns({ columns, rows }: SongTable): ColumnSummary[] {
  const songRows = rows.filter((row) => !row.isSkipped);
  return columns.flatMap((column, index) => {
    const values = songRows.map((row) => row.cells[index] ?? '').filter(Boolean);
    return values.length > 0 ? { ...column, index, samples: values.slice(0, SAMPLE_COUNT) } : [];
  });
}

export function listColumnNotices(table: SongTable): ImportNotice[] {
  const notices: ImportNotice[] = [];
  const ignoredLabels: string[] = [];
  for (const { header, samples, role, isGuessed } of summarizeColumns(table)) {
    const label = header || `${samples[0]}…`;
    if (role === 'ignored') ignoredLabels.push(label);
    else if (isGuessed) notices.push({ kind: 'guessedColumn', original: label, field: role });
  }
  if (ignoredLabels.length === 0) return notices;
  return [...notices, { kind: 'ignoredColumns', original: ignoredLabels.join(', ') }];
}

/** Gives a column `role`. A column that held the same single-column role moves to the notes. */
export function assignColumn(table: SongTable, columnIndex: number, role: ColumnRole): SongTable {
  const columns = table.columns.map((column, index): TableColumn => {
    if (index === columnIndex) return { ...column, role, isGuessed: false };
    const isReplaced = column.role === role && role !== 'ignored' && role !== 'notes';
    return isReplaced ? { ...column, role: 'notes', isGuessed: false } : column;
  });
  return { ...table, columns };
}
