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
