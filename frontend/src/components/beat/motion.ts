import type { Position } from '@steady-set/core/timeline/types';

export type Side = 'left' | 'right';

const FLASH_HOLD_SECONDS = 0.06;
const FLASH_FADE_SECONDS = 0.11;

/** Returns 0 at the left edge and 1 at the right. Even pulses fall on the left edge. */
export function getPendulumFraction(position: Position | null): number {
  'worklet';
  if (!position) return 0;
  const distanceFromEdge = Math.abs(position.pulsePhase);
  return position.pulseIndex % 2 === 0 ? distanceFromEdge : 1 - distanceFromEdge;
}

/** Returns the brightness of one edge, from 0 to 1. A flash ends within the shortest pulse. */
export function getFlashLevel(position: Position | null, side: Side): number {
  'worklet';
  if (!position || position.isFlashHidden) return 0;
  if (side !== (position.pulseIndex % 2 === 0 ? 'left' : 'right')) return 0;
  const fadeSeconds = position.pulsePhase * position.pulseSeconds - FLASH_HOLD_SECONDS;
  return Math.min(1, Math.max(0, 1 - fadeSeconds / FLASH_FADE_SECONDS));
}
