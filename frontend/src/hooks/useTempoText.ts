import { getCountedNote, type CountedNote } from '@steady-set/core/rhythm/tempo';
import type { SongContent } from '@steady-set/core/setlist/song';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

type Tempo = Pick<SongContent, 'bpm' | 'signature' | 'tempoUnit' | 'tempoNotSet'>;

interface TempoText {
  note: CountedNote;
  /** "124", or a dash while the tempo is not set. */
  number: string;
  /** "BPM", with the counted note in x/8: "♪ BPM" or "♩. BPM". */
  unit: string;
  /** "124 BPM" or "tempo not set". */
  text: string;
  /** `text` with the note's name in place of its symbol. */
  accessibilityLabel: string;
}

/** List rows call this directly: each `useTranslation` adds to the time that a row takes to mount. */
export function formatTempo(song: Tempo, t: TFunction): TempoText {
  const note = getCountedNote(song);
  const unit = t(`stage.tempoUnits.${note}`);
  if (song.tempoNotSet) {
    const text = t('common.tempoNotSet');
    return { note, number: '–', unit, text, accessibilityLabel: text };
  }
  return {
    note,
    number: String(song.bpm),
    unit,
    text: `${song.bpm} ${unit}`,
    accessibilityLabel: t(`stage.spokenTempos.${note}`, { bpm: song.bpm }),
  };
}

export function useTempoText(): (song: Tempo) => TempoText {
  const { t } = useTranslation();
  return useCallback((song) => formatTempo(song, t), [t]);
}
