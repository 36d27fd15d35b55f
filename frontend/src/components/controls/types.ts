import type { SongContent } from '@steady-set/core/setlist/song';

/** `Field` names the song fields that the control reads. */
export interface SongControlProps<Field extends keyof SongContent> {
  song: Pick<SongContent, Field>;
  onChange: (patch: Partial<SongContent>) => void;
  testIDPrefix: string;
}
