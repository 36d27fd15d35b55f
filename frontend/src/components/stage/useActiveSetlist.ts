import type { Setlist } from '@steady-set/core/setlist/records';

import { useLibraryStore } from '../../hooks/useStores';

export function useActiveSetlist(): Setlist | undefined {
  return useLibraryStore((state) => state.setlists.find(({ id }) => id === state.activeSetlistId));
}
