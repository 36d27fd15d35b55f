import type { Section } from '../setlist/section';
import type { BarStatus } from '../timeline/types';

/** Stays true from an exit request to the bar line, so that a second press cannot act as Next. */
export function isVampBar(status: BarStatus | null, sections: readonly Section[]): boolean {
  if (!status?.section) return false;
  const { index, isVamping, isLastBar } = status.section;
  return isVamping || (isLastBar && sections[index]?.vamp === true);
}
