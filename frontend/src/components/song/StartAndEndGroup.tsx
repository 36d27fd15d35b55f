import {
  CLICK_BARS_RANGE,
  CLICK_ENDINGS,
  COUNT_IN_BARS_RANGE,
} from '@steady-set/core/setlist/song';
import { joinSummary } from '@steady-set/core/text/summary';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CollapsibleGroup } from '../ui/CollapsibleGroup';
import { SegmentsField } from '../ui/SegmentsField';
import { StepperField } from '../ui/StepperField';
import { SwitchRow } from '../ui/SwitchRow';
import type { SongFieldsProps } from './types';

const COUNT_IN_OPTIONS = Array.from({ length: COUNT_IN_BARS_RANGE.max + 1 }, (_, value) => ({
  value,
  label: String(value),
}));

export const StartAndEndGroup = memo(function StartAndEndGroup({
  song,
  onChange,
}: SongFieldsProps): ReactElement {
  const { t } = useTranslation();
  const summary = joinSummary([
    song.countInBars > 0 && t('song.ends.countInSummary', { count: song.countInBars }),
    song.clickBars > 0 && t(`song.ends.summaries.${song.clickEnding}`, { bar: song.clickBars }),
    song.segue && t('song.ends.segue'),
  ]);

  return (
    <CollapsibleGroup
      testID="song-group-ends"
      icon="flag-outline"
      title={t('song.ends.title')}
      summary={summary || t('song.ends.none')}
    >
      <SegmentsField
        testID="song-count-in"
        label={t('song.ends.countIn')}
        options={COUNT_IN_OPTIONS}
        value={song.countInBars}
        onChange={(countInBars) => onChange({ countInBars })}
      />
      <StepperField
        testID="song-click-bars"
        label={t('song.ends.clickBars')}
        hint={t('song.ends.clickBarsHint')}
        value={song.clickBars}
        range={CLICK_BARS_RANGE}
        onChange={(clickBars) => onChange({ clickBars })}
      />
      {song.clickBars > 0 && (
        <SegmentsField
          testID="song-click-ending"
          label={t('song.ends.ending')}
          options={CLICK_ENDINGS.map((value) => ({
            value,
            label: t(`song.ends.endings.${value}`),
          }))}
          value={song.clickEnding}
          onChange={(clickEnding) => onChange({ clickEnding })}
        />
      )}
      <SwitchRow
        testID="song-segue"
        label={t('song.ends.segue')}
        hint={t('song.ends.segueHint')}
        value={song.segue}
        onChange={(segue) => onChange({ segue })}
      />
    </CollapsibleGroup>
  );
});
