import {
  createGroovePatch,
  findGroove,
  GROOVES,
  isSwungGroove,
} from '@steady-set/core/rhythm/grooves';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Pill } from '../ui/Pill';

// Five pills then share one row on the narrowest phone.
const PILL_STYLE: ViewStyle = { flexGrow: 1, maxWidth: 112, paddingLeft: 8, paddingRight: 8 };

interface GroovePickerProps {
  song: SongContent;
  canSetSwing: boolean;
  onChange: (patch: Partial<SongContent>) => void;
}

export function GroovePicker({ song, canSetSwing, onChange }: GroovePickerProps): ReactElement {
  const { t } = useTranslation();
  const grooves = GROOVES[song.signature].filter((groove) => canSetSwing || !isSwungGroove(groove));
  const selectedGroove = findGroove(song);
  return (
    <View
      role="radiogroup"
      aria-label={t('pattern.starterGrooves')}
      className="flex-row flex-wrap gap-1.5"
    >
      {grooves.map((groove) => (
        <Pill
          key={groove.name}
          label={t(`pattern.grooves.${groove.name}`)}
          isSelected={groove === selectedGroove}
          onPress={() => onChange(createGroovePatch(groove, song))}
          style={PILL_STYLE}
        />
      ))}
    </View>
  );
}
