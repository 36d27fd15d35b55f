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

/** One row of badges. Those that do not fit are counted as "+2", and a tap shows them in turn. */
export function BadgeRow({ labels, warningLabel, testID }: BadgeRowProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useMeasuredWidth(SIDE_MARGIN);
  const [startIndex, setStartIndex] = useState(0);
  const labelWidths = useLabelWidths(labels);
  const endIndex = startIndex + countFittingBadges(labelWidths, startIndex, width);
  const visibleLabels = labels.slice(startIndex, endIndex);
  const hiddenCount = labels.length - visibleLabels.length;

  const rowProps = {
    testID,
    'aria-label': `${t('stage.badges.title')}, ${labels.join(', ')}`,
    className: 'min-h-touch flex-row items-center justify-center gap-1',
    onLayout,
  };
  const badges = visibleLabels.map((label) => (
    <Badge key={label} label={label} tone={label === warningLabel ? 'warning' : 'accent'} />
  ));
  return hiddenCount === 0 ? (
    <View {...rowProps} accessible role="group">
      {badges}
    </View>
  ) : (
    <Touchable {...rowProps} onPress={() => setStartIndex(endIndex % labels.length)}>
      {badges}
      <View>
        <Badge label={`+${hiddenCount}`} />
      </View>
    </Touchable>
  );
}
