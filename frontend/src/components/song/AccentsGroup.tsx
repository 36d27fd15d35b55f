import { cycleAccent, getEffectiveAccents, type BeatAccent } from '@steady-set/core/rhythm/accents';
import { METERS } from '@steady-set/core/rhythm/signature';
import { joinSummary } from '@steady-set/core/text/summary';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { CollapsibleGroup } from '../ui/CollapsibleGroup';
import { Field } from '../ui/Field';
import { Icon, type IconName } from '../ui/Icon';
import { SegmentsField } from '../ui/SegmentsField';
import { Text, type Tone } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { SongFieldsProps } from './types';

const ACCENT_STYLES: Record<BeatAccent, { icon: IconName; tone: Tone; classes: string }> = {
  accent: { icon: 'volume-high', tone: 'screen', classes: 'border-accent bg-accent' },
  normal: { icon: 'volume-low', tone: 'primary', classes: 'border-raised bg-card' },
  silent: { icon: 'volume-mute-outline', tone: 'secondary', classes: 'border-divider' },
};

const NO_GROUPING = 'none';

export const AccentsGroup = memo(function AccentsGroup({
  song,
  onChange,
}: SongFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { groupings } = METERS[song.signature];
  const groupingText = song.grouping.join('+');
  const accentsText =
    song.accents.length > 0 ? t('song.accents.custom') : t('song.accents.standard');

  // Custom accents override a grouping, so they are reset for the click to follow the new one.
  function selectGrouping(text: string): void {
    const grouping = groupings.find((option) => option.join('+') === text) ?? [];
    if (grouping.join('+') !== groupingText) onChange({ grouping: [...grouping], accents: [] });
  }

  return (
    <CollapsibleGroup
      testID="song-group-accents"
      icon="pulse-outline"
      title={groupings.length > 0 ? t('song.accents.titleWithGrouping') : t('song.accents.title')}
      summary={joinSummary([accentsText, groupingText])}
    >
      {groupings.length > 0 && (
        <SegmentsField
          testID="song-grouping"
          label={t('song.accents.grouping')}
          hint={t('song.accents.groupingHint')}
          options={[
            { value: NO_GROUPING, label: t('song.accents.noGrouping') },
            ...groupings.map((option) => ({ value: option.join('+'), label: option.join('+') })),
          ]}
          value={groupingText || NO_GROUPING}
          onChange={selectGrouping}
        />
      )}
      <Field label={t('song.accents.beats')} hint={t('song.accents.beatsHint')}>
        <View className="flex-row flex-wrap gap-[3px]">
          {getEffectiveAccents(song).map((accent, beatIndex) => {
            const { icon, tone, classes } = ACCENT_STYLES[accent];
            const beat = beatIndex + 1;
            return (
              <Touchable
                key={beat}
                testID={`song-accent-${beat}`}
                aria-label={t(`song.accents.levels.${accent}`, { beat })}
                onPress={() => onChange({ accents: cycleAccent(song, beatIndex) })}
                className={`min-h-14 min-w-touch flex-1 items-center justify-center gap-0.5 rounded-input border ${classes}`}
              >
                <Icon name={icon} size={20} color={tone} />
                <Text variant="control" tone={tone} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                  {beat}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </Field>
    </CollapsibleGroup>
  );
});
