import type { NumericRange } from '@steady-set/core/clamp';

/** Returns `rangeMs.min` after the first failure and doubles it after each further one. */
export function getBackoffMs(failureCount: number, rangeMs: NumericRange): number {
  return Math.min(rangeMs.max, rangeMs.min * 2 ** (failureCount - 1));
}
