import type { NumericRange } from '@steady-set/core/clamp';
import {
  createSpeedTrainer,
  DEFAULT_GAP_TRAINER,
  DEFAULT_TIMER_SECONDS,
  STEP_BPM_RANGE,
  TIMER_MINUTES_RANGE,
  TRAINER_BARS_RANGE,
  type PracticeOptions,
} from '@steady-set/core/rhythm/practice';
import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStageStore } from '../../hooks/useStores';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import type { OverlayProps } from '../ui/Overlay';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';

const FIELDS = {
  startBpm: { range: BPM_RANGE, testID: 'practice-start-bpm' },
  targetBpm: { range: BPM_RANGE, testID: 'practice-target-bpm' },
  stepBpm: { range: STEP_BPM_RANGE, testID: 'practice-step-bpm' },
  barsPerStep: { range: TRAINER_BARS_RANGE, testID: 'practice-bars-per-step' },
  audibleBars: { range: TRAINER_BARS_RANGE, testID: 'practice-audible-bars' },
  silentBars: { range: TRAINER_BARS_RANGE, testID: 'practice-silent-bars' },
  minutes: { range: TIMER_MINUTES_RANGE, testID: 'practice-minutes' },
} satisfies Record<string, { range: NumericRange; testID: string }>;

interface NumberFieldsProps<Name extends keyof typeof FIELDS> {
  names: readonly Name[];
  values: Record<NoInfer<Name>, number>;
  onChange: (name: Name, value: number) => void;
}

function NumberFields<Name extends keyof typeof FIELDS>({
  names,
  values,
  onChange,
}: NumberFieldsProps<Name>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-end gap-x-4 gap-y-3">
      {names.map((name) => {
        const label = t(`stage.practice.${name as keyof typeof FIELDS}`);
        return (
          <Field key={name} label={label} className="min-w-[156px] grow basis-[40%]">
            <Stepper
              {...FIELDS[name]}
              isOnCard
              label={label}
              value={values[name]}
              onChange={(value) => onChange(name, value)}
            />
          </Field>
        );
      })}
    </View>
  );
}

function PracticeForm(): ReactElement {
  const { t } = useTranslation();
  const practice = useStageStore((state) => state.practice);
  const songBpm = useStageStore((state) => state.workingSong.bpm);
  const setPractice = useStageStore((state) => state.setPractice);
  const changePractice = (patch: Partial<PracticeOptions>): void =>
    setPractice({ ...practice, ...patch });
  const { speedTrainer, gapTrainer, timerSeconds } = practice;

  return (
    <>
      <Text variant="label" tone="secondary">
        {t('stage.practice.hint')}
      </Text>
      <SwitchRow
        testID="practice-speed-trainer"
        label={t('stage.practice.speedTrainer')}
        hint={t('stage.practice.speedTrainerHint')}
        value={speedTrainer !== null}
        onChange={(isOn) =>
          changePractice({ speedTrainer: isOn ? createSpeedTrainer(songBpm) : null })
        }
      />
      {speedTrainer && (
        <NumberFields
          names={['startBpm', 'targetBpm', 'stepBpm', 'barsPerStep']}
          values={speedTrainer}
          onChange={(name, value) =>
            changePractice({ speedTrainer: { ...speedTrainer, [name]: value } })
          }
        />
      )}
      <View className="h-px bg-divider" />
      <SwitchRow
        testID="practice-gap-trainer"
        label={t('stage.practice.gapTrainer')}
        hint={t('stage.practice.gapTrainerHint')}
        value={gapTrainer !== null}
        onChange={(isOn) => changePractice({ gapTrainer: isOn ? DEFAULT_GAP_TRAINER : null })}
      />
      {gapTrainer && (
        <>
          <NumberFields
            names={['audibleBars', 'silentBars']}
            values={gapTrainer}
            onChange={(name, value) =>
              changePractice({ gapTrainer: { ...gapTrainer, [name]: value } })
            }
          />
          <SwitchRow
            testID="practice-hides-flash"
            label={t('stage.practice.hidesFlash')}
            value={gapTrainer.hidesFlash}
            onChange={(hidesFlash) => changePractice({ gapTrainer: { ...gapTrainer, hidesFlash } })}
          />
        </>
      )}
      <View className="h-px bg-divider" />
      <SwitchRow
        testID="practice-timer"
        label={t('stage.practice.timer')}
        hint={t('stage.practice.timerHint')}
        value={timerSeconds !== null}
        onChange={(isOn) => changePractice({ timerSeconds: isOn ? DEFAULT_TIMER_SECONDS : null })}
      />
      {timerSeconds !== null && (
        <NumberFields
          names={['minutes']}
          values={{ minutes: timerSeconds / 60 }}
          onChange={(_name, minutes) => changePractice({ timerSeconds: minutes * 60 })}
        />
      )}
    </>
  );
}

export function PracticeSheet(props: Pick<OverlayProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...props}
      testID="practice-sheet"
      title={t('stage.practice.title')}
      footer={<Button testID="practice-done" label={t('common.done')} onPress={props.onClose} />}
    >
      <PracticeForm />
    </Sheet>
  );
}
