import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMeasuredWidth } from '../../hooks/useMeasuredWidth';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { useLabelWidths } from '../ui/useLabelWidths';
import { countFittingBadges } from './countFittingBadges';

/** The gutter and the tool button on each side of the row. */
const SIDE_MARGIN = 72;

interface BadgeRowProps {
  labels: readonly string[];
  warningLabel?: string;
  testID: string;
}

/** One row of badges. A "+2" button counts those that do not fit, and shows them in turn. */
export function BadgeRow({ labels, warningLabel, testID }: BadgeRowProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth(SIDE_MARGIN);
  const [startIndex, setStartIndex] = useState(0);
  const labelWidths = useLabelWidths(labels);
  const endIndex = startIndex + countFittingBadges(labelWidths, startIndex, width);
  const visibleLabels = labels.slice(startIndex, endIndex);
  const hiddenCount = labels.length - visibleLabels.length;

  return (
    <View
      testID={testID}
      role="group"
      aria-label={t('stage.badges.title')}
      onLayout={onLayout}
      className="flex-row items-center justify-center gap-1"
    >
      {visibleLabels.map((label) => (
        <Badge key={label} label={label} tone={label === warningLabel ? 'warning' : 'accent'} />
      ))}
      {hiddenCount > 0 && (
        <Touchable
          testID={`${testID}-more`}
          aria-label={t('stage.badges.more', { hiddenCount })}
          onPress={() => setStartIndex(endIndex % labels.length)}
          className="min-h-touch min-w-touch items-start justify-center"
        >
          <Badge label={`+${hiddenCount}`} />
        </Touchable>
      )}
    </View>
  );
}
