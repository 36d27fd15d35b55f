import { z } from 'zod';

import type { ImportFailure } from '../importResult';

export function createStructureFailure(path: readonly PropertyKey[] = []): ImportFailure {
  return { kind: 'failure', cause: 'invalidStructure', path: z.core.toDotPath(path) };
}
