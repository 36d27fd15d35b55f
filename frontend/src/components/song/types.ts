import type { SongContent } from '@steady-set/core/setlist/song';

export interface SongFieldsProps {
  song: SongContent;
  onChange: (patch: Partial<SongContent>) => void;
}
