import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStageStore } from '../../hooks/useStores';
import { IconButton } from '../ui/IconButton';

const REPEAT_INTERVAL_MS = 80;

const DIRECTIONS = {
  decrease: { icon: 'remove', delta: -1 },
  increase: { icon: 'add', delta: 1 },
} as const;

/** Changes the tempo by one BPM, and repeats while it is held. */
export function NudgeButton({ direction }: { direction: keyof typeof DIRECTIONS }): ReactElement {
  const { t } = useTranslation();
  const nudgeBpm = useStageStore((state) => state.nudgeBpm);
  const [isHeld, setIsHeld] = useState(false);
  const { icon, delta } = DIRECTIONS[direction];

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => nudgeBpm(delta), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld, delta, nudgeBpm]);

  function startRepeat(): void {
    nudgeBpm(delta);
    setIsHeld(true);
  }

  return (
    <IconButton
      testID={`stage-bpm-${direction}`}
      icon={icon}
      label={t(`common.${direction}`, { label: t('stage.tempo') })}
      onPress={() => nudgeBpm(delta)}
      onLongPress={startRepeat}
      onPressOut={() => setIsHeld(false)}
      className="h-[52px] w-[52px] rounded-full bg-card"
    />
  );
}
