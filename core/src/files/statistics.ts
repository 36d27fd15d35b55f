/** Returns the fraction of `items` that satisfy `predicate`, or 0 for an empty array. */
export function getFraction<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}

/** Returns the most frequent value; the first to reach the highest count wins a tie. */
export function getMode<Value>(values: readonly Value[]): Value | undefined {
  const counts = new Map<Value, number>();
  let mode: Value | undefined;
  let modeCount = 0;
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    if (count > modeCount) [mode, modeCount] = [value, count];
  }
  return mode;
}

/** True when at least `minFraction` of the steps between neighbouring `numbers` are +1. */
export function isCountingSequence(numbers: readonly number[], minFraction = 0.5): boolean {
  const steps = numbers.slice(1).map((value, index) => value - numbers[index]!);
  return getFraction(steps, (step) => step === 1) >= minFraction;
}
