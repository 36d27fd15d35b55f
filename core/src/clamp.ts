export interface NumericRange {
  readonly min: number;
  readonly max: number;
}

export function clampToRange(value: number, range: NumericRange): number {
  return Math.min(range.max, Math.max(range.min, value));
}
