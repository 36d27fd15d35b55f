import type { CountedNote } from '@steady-set/core/rhythm/tempo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { COLORS } from '../../constants/tokens';
import { Text } from '../ui/Text';

const NOTE_HEIGHT_RATIO = 1.55;
const STEM_PATH = 'M8.3 0h1.9v19H8.3z';
const FLAG_PATH = 'M10 0c.6 4.6 9 6.4 4.6 15 .9-5-2.2-7.4-4.6-8z';

interface TempoUnitProps {
  note: CountedNote;
  fontSize: number;
  testID?: string;
}

/** "BPM", after the counted note in x/8. The note is drawn, since system fonts set it very small. */
export function TempoUnit({ note, fontSize, testID }: TempoUnitProps): ReactElement {
  const { t } = useTranslation();
  const noteHeight = fontSize * NOTE_HEIGHT_RATIO;
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={t(`stage.tempoUnits.${note}`)}
      className="flex-row items-end"
      style={{ gap: fontSize / 3 }}
    >
      {note !== 'quarter' && (
        <Svg width={fontSize} height={noteHeight} viewBox="0 0 18 28" fill={COLORS.primary}>
          <Ellipse cx={5.2} cy={20} rx={5.2} ry={3.7} transform="rotate(-22 5.2 20)" />
          <Path d={STEM_PATH} />
          {note === 'eighth' ? <Path d={FLAG_PATH} /> : <Circle cx={15.2} cy={20} r={2.4} />}
        </Svg>
      )}
      <Text variant="display" tone="secondary" allowFontScaling={false} style={{ fontSize }}>
        {t('stage.tempoUnits.quarter')}
      </Text>
    </View>
  );
}
