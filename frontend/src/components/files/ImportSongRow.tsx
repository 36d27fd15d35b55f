import {
  findRowError,
  getRowValues,
  normalizeBpmText,
  type RowEdit,
} from '@steady-set/core/files/importEdits';
import type { ImportRow } from '@steady-set/core/files/importResult';
import { getTempoSymbol, SEGUE_SYMBOL } from '@steady-set/core/files/symbols';
import type { TempoUnit } from '@steady-set/core/rhythm/tempo';
import { joinSummary } from '@steady-set/core/text/summary';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useFieldErrorText } from '../../hooks/useFieldErrorText';
import { formatTempo } from '../../hooks/useTempoText';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Input } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';

interface ImportSongRowProps {
  row: ImportRow;
  index: number;
  edit: RowEdit | undefined;
  /** The user's answer for 6/8 songs. */
  tempoUnit: TempoUnit;
  onEdit: (index: number, edit: RowEdit) => void;
}

function SongFields({ row, index, edit, tempoUnit, onEdit }: ImportSongRowProps): ReactElement {
  const { t } = useTranslation();
  const getErrorText = useFieldErrorText();
  const { name, bpmText } = getRowValues(row, edit);
  const errorText = getErrorText(findRowError(row, edit));
  const song = row.needsTempoUnit ? { ...row.song, tempoUnit } : row.song;
  const details = [
    song.signature,
    bpmText && getTempoSymbol(song) && formatTempo(song, t).unit,
    song.segue && `${t('files.fields.segue')} ${SEGUE_SYMBOL}`,
    song.notes.split('\n')[0],
  ];

  function commitBpm(): void {
    if (edit?.bpmText !== undefined) onEdit(index, { bpmText: normalizeBpmText(bpmText) });
  }

  return (
    <View className="flex-1 gap-1">
      <View className="flex-row gap-2">
        <Input
          testID="import-song-name"
          label={t('files.preview.nameOf', { name: song.name })}
          value={name}
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          returnKeyType="done"
          onChangeText={(text) => onEdit(index, { name: text })}
          className="flex-1"
        />
        <Input
          testID="import-song-bpm"
          label={t('files.preview.bpmOf', { name: song.name })}
          value={bpmText}
          placeholder="–"
          inputMode="numeric"
          returnKeyType="done"
          maxLength={6}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          onChangeText={(text) => onEdit(index, { bpmText: text })}
          onBlur={commitBpm}
          className="w-[72px]"
          style={{ textAlign: 'center' }}
        />
      </View>
      {errorText ? (
        <Text role="alert" variant="caption" tone="danger" className="px-3.5">
          {errorText}
        </Text>
      ) : (
        <Text
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="px-3.5"
        >
          {bpmText === '' && (
            <Text variant="caption" tone="warning" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {`${t('common.tempoNotSet')} · `}
            </Text>
          )}
          {joinSummary(details)}
        </Text>
      )}
    </View>
  );
}

/** A song with editable fields, or a line that is left out and can be included. */
export const ImportSongRow = memo(function ImportSongRow(props: ImportSongRowProps): ReactElement {
  const { t } = useTranslation();
  const { row, index, edit, onEdit } = props;
  const { name, isIncluded } = getRowValues(row, edit);
  return (
    <View
      testID={isIncluded ? 'import-song' : 'import-left-out'}
      className={`flex-row items-start pl-1.5 pr-4 ${isIncluded ? 'py-1.5' : ''}`}
    >
      <Touchable
        testID="import-include"
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={t('files.preview.include', { name: row.song.name })}
        onPress={() => onEdit(index, { isIncluded: !isIncluded })}
        className="min-h-touch min-w-touch items-center justify-center"
      >
        <Icon
          name={isIncluded ? 'checkmark-circle' : 'ellipse-outline'}
          color={isIncluded ? 'accent' : 'secondary'}
        />
      </Touchable>
      {isIncluded ? (
        <SongFields {...props} />
      ) : (
        <View className="min-h-touch flex-1 flex-row items-center gap-2 pl-3.5">
          <Text
            variant="small"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="flex-1"
          >
            {name || row.song.name}
          </Text>
          <Text variant="caption" tone="secondary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t('files.preview.leftOut')}
          </Text>
        </View>
      )}
    </View>
  );
});
