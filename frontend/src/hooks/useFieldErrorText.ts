import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import type { FieldErrorCode } from '@steady-set/core/setlist/formSchemas';
import { MAX_SETLIST_NAME_LENGTH } from '@steady-set/core/setlist/records';
import { MAX_NOTES_LENGTH, MAX_SONG_NAME_LENGTH } from '@steady-set/core/setlist/song';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates the message of a form schema's error. */
export function useFieldErrorText(): (code: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (code) => {
    if (code === undefined) return undefined;
    const texts: Record<string, string> = {
      nameRequired: t('setlists.errors.nameRequired'),
      songNameTooLong: t('setlists.errors.tooLong', { max: MAX_SONG_NAME_LENGTH }),
      setlistNameTooLong: t('setlists.errors.tooLong', { max: MAX_SETLIST_NAME_LENGTH }),
      notesTooLong: t('setlists.errors.tooLong', { max: MAX_NOTES_LENGTH }),
      bpmNotNumeric: t('setlists.errors.bpmNotNumeric', BPM_RANGE),
    } satisfies Record<FieldErrorCode, string>;
    return texts[code];
  };
}
