import { DRUM_BARS_RANGE } from '@steady-set/core/setlist/song';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { PickerButton } from '../ui/PickerButton';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import type { SongControlProps } from './types';

const PRESET_BAR_COUNTS = [0, 1, 2, 4, 8, 16];

export function DrumBarsControl({
  song,
  onChange,
  testIDPrefix,
}: SongControlProps<'drumBars'>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const changeDrumBars = (drumBars: number): void => onChange({ drumBars });
  const alwaysText = t('stage.drumBars.always');
  const testID = `${testIDPrefix}-drum-bars`;

  return (
    <>
      <PickerButton
        testID={testID}
        label={t('stage.drums')}
        valueText={song.drumBars === 0 ? alwaysText : t('stage.barCount', { count: song.drumBars })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('stage.drumBars.title')}
        isVisible={isOpen}
        onClose={closeSheet}
        footer={<Button testID={`${testID}-done`} label={t('common.done')} onPress={closeSheet} />}
      >
        <Segments
          testID={testID}
          label={t('stage.drumBars.title')}
          options={PRESET_BAR_COUNTS.map((value) => ({
            value,
            label: value === 0 ? alwaysText : String(value),
          }))}
          value={song.drumBars}
          onChange={changeDrumBars}
        />
        <Field label={t('stage.drumBars.label')} hint={t('stage.drumBars.hint')}>
          <Stepper
            isOnCard
            testID={`${testID}-input`}
            label={t('stage.drumBars.label')}
            value={song.drumBars}
            range={DRUM_BARS_RANGE}
            onChange={changeDrumBars}
          />
        </Field>
      </Sheet>
    </>
  );
}
