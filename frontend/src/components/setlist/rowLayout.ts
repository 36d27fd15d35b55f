export interface RowMetrics {
  rowHeight: number;
  /** -1 when no row is expanded. */
  expandedIndex: number;
  expandedHeight: number;
}

/** A vertical range of the list's content. */
export interface Extent {
  offset: number;
  length: number;
}

export function getRowExtent(
  { rowHeight, expandedIndex, expandedHeight }: RowMetrics,
  index: number,
): Extent {
  const isBelowExpandedRow = expandedIndex >= 0 && index > expandedIndex;
  return {
    offset: index * rowHeight + (isBelowExpandedRow ? expandedHeight - rowHeight : 0),
    length: index === expandedIndex ? expandedHeight : rowHeight,
  };
}

/** Returns the scroll offset nearest to `viewport` that shows `target`, or its start if too long. */
export function getRevealOffset(target: Extent, viewport: Extent): number {
  const endAlignedOffset = target.offset + target.length - viewport.length;
  return Math.min(target.offset, Math.max(viewport.offset, endAlignedOffset));
}

/** Returns the index of the row from `fromIndex` when its top edge is dropped at `offset`. */
export function getDropIndex(
  metrics: RowMetrics,
  { rowCount, fromIndex, offset }: { rowCount: number; fromIndex: number; offset: number },
): number {
  function getCenterOffset(index: number): number {
    const extent = getRowExtent(metrics, index);
    return extent.offset + extent.length / 2;
  }

  let index = fromIndex;
  while (index > 0 && offset < getCenterOffset(index - 1)) index--;
  while (index < rowCount - 1 && offset + metrics.rowHeight > getCenterOffset(index + 1)) index++;
  return index;
}

/** Returns the direction in which the row at `index` moves to leave a gap at `toIndex`. */
export function getShiftDirection(index: number, fromIndex: number, toIndex: number): -1 | 0 | 1 {
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}
