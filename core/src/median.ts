/** Returns the upper median, or 0 for an empty array. */
export function getMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor(sortedValues.length / 2)] ?? 0;
}
