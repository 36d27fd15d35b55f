import { COLUMN_ROLES, type ColumnRole, type SongTable } from '@steady-set/core/files/importResult';
import { summarizeColumns, type ColumnSummary } from '@steady-set/core/files/table/columns';
import { joinSummary } from '@steady-set/core/text/summary';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../ui/Button';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const RARE_ROLES: readonly ColumnRole[] = ['tempoUnit', 'segue'];

interface ColumnListProps {
  table: SongTable;
  /** The table as it was read. A rare role is offered only to the column that had it. */
  initialTable: SongTable;
  onAssign: (columnIndex: number, role: ColumnRole) => void;
}

function ColumnList({ table, initialTable, onAssign }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const columns = useMemo(() => summarizeColumns(table), [table]);

  function renderColumn(column: ColumnSummary, position: number): ReactElement {
    const label = column.header || t('files.columns.numbered', { number: position + 1 });
    const initialRole = initialTable.columns[column.index]?.role;
    const roles = COLUMN_ROLES.filter((role) => !RARE_ROLES.includes(role) || role === initialRole);
    return (
      <View className="gap-1 pb-5">
        <Text variant="row" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={1} className="pb-1">
          {joinSummary(column.samples)}
        </Text>
        <Segments
          testID={`import-column-${column.index}`}
          label={label}
          options={roles.map((role) => ({
            value: role,
            label: role === 'ignored' ? t('files.columns.ignored') : t(`files.fields.${role}`),
          }))}
          value={column.role}
          onChange={(role) => onAssign(column.index, role)}
        />
      </View>
    );
  }

  return (
    <FlatList
      data={columns}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item, index }) => renderColumn(item, index)}
      indicatorStyle="white"
    />
  );
}

export function ColumnSheet({
  isVisible,
  onClose,
  ...listProps
}: ColumnListProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isFullHeight
      testID="import-columns-sheet"
      title={t('files.columns.title')}
      isVisible={isVisible}
      onClose={onClose}
      footer={<Button testID="import-columns-done" label={t('common.done')} onPress={onClose} />}
    >
      <ColumnList {...listProps} />
    </Sheet>
  );
}
