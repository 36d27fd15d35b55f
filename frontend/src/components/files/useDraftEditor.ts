import {
  applyRowEdits,
  findRowError,
  type RowEdit,
  type RowEdits,
} from '@steady-set/core/files/importEdits';
import type { ColumnRole, ImportDraft } from '@steady-set/core/files/importResult';
import { buildDraft } from '@steady-set/core/files/table/buildDraft';
import { assignColumn } from '@steady-set/core/files/table/columns';
import type { TempoUnit } from '@steady-set/core/rhythm/tempo';
import { setlistNameSchema } from '@steady-set/core/setlist/formSchemas';
import type { SetlistContent } from '@steady-set/core/setlist/records';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

export interface DraftEditor {
  /** Reflects the user's column assignments. */
  draft: ImportDraft;
  name: string;
  nameError: string | undefined;
  edits: RowEdits;
  tempoUnit: TempoUnit;
  hasChanges: boolean;
  setName: (name: string) => void;
  setTempoUnit: (tempoUnit: TempoUnit) => void;
  editRow: (index: number, edit: RowEdit) => void;
  setColumnRole: (columnIndex: number, role: ColumnRole) => void;
  /** Returns -1 when every row is valid. */
  findInvalidRowIndex: () => number;
  /** Requires a valid name and valid rows. */
  createSetlist: () => SetlistContent;
}

/** Holds the user's corrections to one import. Row edits outlast a column reassignment. */
export function useDraftEditor(initialDraft: ImportDraft): DraftEditor {
  const { t } = useTranslation();
  const initialName = initialDraft.name || t('setlists.newSetlist');
  const [draft, setDraft] = useState(initialDraft);
  const [name, setName] = useState(initialName);
  const [edits, setEdits] = useState<RowEdits>({});
  const [tempoUnit, setTempoUnit] = useState<TempoUnit>('beat');

  const editRow = useCallback((index: number, edit: RowEdit) => {
    setEdits((previous) => ({ ...previous, [index]: { ...previous[index], ...edit } }));
  }, []);

  return {
    draft,
    name,
    nameError: setlistNameSchema.safeParse(name).error?.issues[0]?.message,
    edits,
    tempoUnit,
    hasChanges: name !== initialName || Object.keys(edits).length > 0,
    setName,
    setTempoUnit,
    editRow,
    setColumnRole(columnIndex, role) {
      if (draft.table) setDraft(buildDraft(assignColumn(draft.table, columnIndex, role)));
    },
    findInvalidRowIndex: () =>
      draft.rows.findIndex((row, index) => findRowError(row, edits[index])),
    createSetlist: () => ({
      name: setlistNameSchema.parse(name),
      songs: applyRowEdits(draft.rows, edits, tempoUnit),
    }),
  };
}
