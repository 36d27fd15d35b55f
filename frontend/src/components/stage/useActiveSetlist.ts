import { findSetlist } from '@steady-set/core/setlist/lookup';
import type { Setlist } from '@steady-set/core/setlist/records';

import { useLibraryStore } from '../../hooks/useStores';

export function useActiveSetlist(): Setlist | undefined {
  return useLibraryStore((state) => findSetlist(state.setlists, state.activeSetlistId));
}
