import { zodResolver } from '@hookform/resolvers/zod';
import { songNameSchema, songNotesSchema } from '@steady-set/core/setlist/formSchemas';
import {
  applySongPatch,
  diffSongContent,
  pickSongContent,
  songPatchSchema,
  type SongContent,
} from '@steady-set/core/setlist/song';
import { useCallback, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

const songTextSchema = z.object({ name: songNameSchema, notes: songNotesSchema });
type SongText = z.infer<typeof songTextSchema>;

interface SongForm {
  /** Controls the name and the notes. */
  control: Control<SongText>;
  /** Holds every other field. */
  draft: SongContent;
  hasChanges: boolean;
  changeDraft: (patch: Partial<SongContent>) => void;
  replaceContent: (content: SongContent) => void;
  /** Resolves to the whole song, or shows the errors and resolves to `null`. */
  validateContent: () => Promise<SongContent | null>;
}

/**
 * Text is kept apart from the fields that controls clamp, so that a keystroke renders one input
 * and does not reach the audio preview.
 */
export function useSongForm(initialSong: SongContent): SongForm {
  const [draft, setDraft] = useState(() => pickSongContent(initialSong));
  const { control, formState, getValues, setValue, trigger } = useForm<SongText>({
    defaultValues: { name: initialSong.name, notes: initialSong.notes },
    resolver: zodResolver(songTextSchema),
    mode: 'onChange',
  });

  const changeDraft = useCallback((patch: Partial<SongContent>): void => {
    setDraft((currentDraft) => applySongPatch(currentDraft, patch));
  }, []);

  function replaceContent(content: SongContent): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('name', content.name, options);
    setValue('notes', content.notes, options);
    setDraft(pickSongContent(content));
  }

  async function validateContent(): Promise<SongContent | null> {
    const isValid = await trigger(['name', 'notes'], { shouldFocus: true });
    if (!isValid) return null;
    return applySongPatch(draft, songPatchSchema.parse({ ...draft, ...getValues() }));
  }

  const hasChanges =
    formState.isDirty || Object.keys(diffSongContent(initialSong, draft)).length > 0;
  return { control, draft, hasChanges, changeDraft, replaceContent, validateContent };
}
