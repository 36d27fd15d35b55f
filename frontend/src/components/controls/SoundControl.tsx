import { CLICK_SOUNDS, type ClickSound } from '@steady-set/core/setlist/song';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../ui/ListRow';
import { PickerButton } from '../ui/PickerButton';
import { Sheet } from '../ui/Sheet';
import type { SongControlProps } from './types';

export function SoundControl({
  song,
  onChange,
  testIDPrefix,
}: SongControlProps<'clickSound'>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectSound(clickSound: ClickSound): void {
    onChange({ clickSound });
    setIsOpen(false);
  }

  return (
    <>
      <PickerButton
        testID={`${testIDPrefix}-sound`}
        label={t('stage.sound')}
        valueText={t(`stage.sounds.${song.clickSound}`)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('stage.clickSound')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('stage.clickSound')}>
          {CLICK_SOUNDS.map((sound) => (
            <ListRow
              key={sound}
              testID={`${testIDPrefix}-sound-${sound}`}
              role="radio"
              aria-checked={sound === song.clickSound}
              icon={sound === song.clickSound ? 'radio-button-on' : 'radio-button-off'}
              label={t(`stage.sounds.${sound}`)}
              onPress={() => selectSound(sound)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
