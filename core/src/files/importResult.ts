import type { SetlistContent } from '../setlist/records';
import type { SongContent } from '../setlist/song';

export interface ImportNotice {
  kind: 'clamped';
  songName?: string;
  field?: keyof SongContent;
  original?: string;
  result?: string;
}

export interface ImportDraft extends SetlistContent {
  kind: 'draft';
  notices: readonly ImportNotice[];
}

export interface ImportFailure {
  kind: 'failure';
  cause: 'otherJson';
}

export type ImportResult = ImportDraft | ImportFailure;
