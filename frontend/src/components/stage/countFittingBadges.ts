/** A badge's padding. The label widths are upper estimates, which covers the gaps. */
const PADDING_WIDTH = 16;
const COUNTER_WIDTH = 48;

/** Counts the badges from `startIndex` that fit beside a counter of the others. At least 1. */
export function countFittingBadges(
  labelWidths: readonly number[],
  startIndex: number,
  rowWidth: number,
): number {
  const badgeWidths = labelWidths.slice(startIndex).map((width) => width + PADDING_WIDTH);
  for (let count = badgeWidths.length; count > 1; count--) {
    const counterWidth = count === labelWidths.length ? 0 : COUNTER_WIDTH;
    const totalWidth = badgeWidths
      .slice(0, count)
      .reduce((sum, width) => sum + width, counterWidth);
    if (totalWidth <= rowWidth) return count;
  }
  return 1;
}
