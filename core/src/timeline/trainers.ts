import type { Cursor } from './types';

interface SpeedStep {
  bpm: number;
  /** The first bar of the following step, or `Infinity`. */
  endBarIndex: number;
}

interface GapStep {
  isSilent: boolean;
  endBarIndex: number;
}

/** The count-in takes the first step's tempo, and the target tempo holds once reached. */
export function getSpeedStep(cursor: Cursor): SpeedStep {
  const trainer = cursor.practice.speedTrainer;
  if (!trainer) return { bpm: cursor.song.bpm, endBarIndex: Infinity };

  const { startBpm, targetBpm, stepBpm, barsPerStep } = trainer;
  const elapsedBars = Math.max(0, cursor.barIndex - cursor.speedTrainerStartBarIndex);
  const stepIndex = Math.floor(elapsedBars / barsPerStep);
  const bpmChange = stepIndex * stepBpm;
  if (bpmChange >= Math.abs(targetBpm - startBpm)) return { bpm: targetBpm, endBarIndex: Infinity };
  return {
    bpm: startBpm + Math.sign(targetBpm - startBpm) * bpmChange,
    endBarIndex: cursor.speedTrainerStartBarIndex + (stepIndex + 1) * barsPerStep,
  };
}

export function getGapStep({ practice, barIndex, gapTrainerStartBarIndex }: Cursor): GapStep {
  if (!practice.gapTrainer || barIndex < 0) return { isSilent: false, endBarIndex: Infinity };

  const { audibleBars, silentBars } = practice.gapTrainer;
  const cycleBars = audibleBars + silentBars;
  const elapsedBars = (barIndex - gapTrainerStartBarIndex) % cycleBars;
  const isSilent = elapsedBars >= audibleBars;
  return { isSilent, endBarIndex: barIndex - elapsedBars + (isSilent ? cycleBars : audibleBars) };
}
