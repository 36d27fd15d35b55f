import { getRowValues } from '@steady-set/core/files/importEdits';
import { TEMPO_UNITS } from '@steady-set/core/rhythm/tempo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BUTTON_FONT_SCALE } from '../../constants/tokens';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { useLayout } from '../../hooks/useLayout';
import { Pill } from '../ui/Pill';
import { SegmentsField } from '../ui/SegmentsField';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ImportNotices } from './ImportNotices';
import type { DraftEditor } from './useDraftEditor';

interface DraftSummaryProps {
  editor: DraftEditor;
  onShowNotices: () => void;
  onShowColumns: () => void;
}

/** What concerns the whole import: its name, the notices, the 6/8 question and the columns. */
export function DraftSummary({
  editor,
  onShowNotices,
  onShowColumns,
}: DraftSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();
  const getErrorText = useFieldErrorText();
  const { draft, edits, tempoUnit } = editor;

  const includedRows = draft.rows
    .map((row, index) => ({ ...row, ...getRowValues(row, edits[index]) }))
    .filter((row) => row.isIncluded);
  const missingTempoCount = includedRows.filter((row) => row.bpmText === '').length;
  const tempoUnitQuestion = t('files.preview.tempoUnitQuestion');

  return (
    <View className="gap-4 px-4 pb-1 pt-2">
      <TextField
        testID="import-name"
        label={t('files.preview.setlistName')}
        value={editor.name}
        error={getErrorText(editor.nameError)}
        returnKeyType="done"
        onChangeText={editor.setName}
      />
      <ImportNotices
        notices={draft.notices}
        maxInlineCount={isTablet ? 12 : 5}
        onShowAll={onShowNotices}
      />
      {includedRows.some((row) => row.needsTempoUnit) && (
        <SegmentsField
          testID="import-tempo-unit"
          label={tempoUnitQuestion}
          hint={t(`files.preview.tempoUnitHints.${tempoUnit}`)}
          options={TEMPO_UNITS.map((value) => ({
            value,
            label: t(`song.tempoUnit.units.${value}`),
          }))}
          value={tempoUnit}
          onChange={editor.setTempoUnit}
        />
      )}
      <View className="min-h-touch flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text
            testID="import-song-count"
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            role="heading"
            variant="button"
          >
            {t('common.songCount', { count: includedRows.length })}
          </Text>
          {missingTempoCount > 0 && (
            <Text variant="caption" tone="secondary">
              {t('files.preview.missingTempoCount', { count: missingTempoCount })}
            </Text>
          )}
        </View>
        {draft.table && (
          <Pill testID="import-columns" label={t('files.columns.open')} onPress={onShowColumns} />
        )}
      </View>
    </View>
  );
}
