import { createEmptyPattern } from '@steady-set/core/rhythm/pattern';
import { BPM_RANGE } from '@steady-set/core/rhythm/tempo';
import { createSectionLoopSong } from '@steady-set/core/setlist/previewSongs';
import {
  MAX_SECTION_NAME_LENGTH,
  SECTION_BARS_RANGE,
  type Section,
} from '@steady-set/core/setlist/section';
import type { SongContent } from '@steady-set/core/setlist/song';
import { truncateCodePoints } from '@steady-set/core/text/sanitize';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useTempoText } from '../../hooks/useTempoText';
import { SignatureControl } from '../controls/SignatureControl';
import { PatternPanel } from '../pattern/PatternPanel';
import { Field } from '../ui/Field';
import { StepperField } from '../ui/StepperField';
import { SwitchRow } from '../ui/SwitchRow';
import { TextField } from '../ui/TextField';

export interface SectionFieldsProps {
  song: SongContent;
  section: Section;
  index: number;
  onChange: (patch: Partial<Section>) => void;
}

export function SectionFields({
  song,
  section,
  index,
  onChange,
}: SectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const getTempoText = useTempoText();
  const loopSong = createSectionLoopSong(song, index);
  const { signature } = loopSong;
  // Switching "Own pattern" off and on again brings the pattern back.
  const [removedPattern, setRemovedPattern] = useState<Section['pattern']>(null);

  function switchOwnPattern(hasOwnPattern: boolean): void {
    setRemovedPattern(section.pattern);
    onChange({ pattern: hasOwnPattern ? (removedPattern ?? loopSong.pattern) : null });
  }

  return (
    <>
      <TextField
        testID="section-name"
        label={t('song.sections.name')}
        placeholder={t('song.sections.namePlaceholder')}
        returnKeyType="done"
        value={section.name}
        onChangeText={(name) =>
          onChange({ name: truncateCodePoints(name, MAX_SECTION_NAME_LENGTH) })
        }
      />
      <StepperField
        testID="section-bars"
        label={t('song.sections.bars')}
        value={section.bars}
        range={SECTION_BARS_RANGE}
        onChange={(bars) => onChange({ bars })}
      />
      <Field label={t('stage.signature')}>
        <SignatureControl
          testIDPrefix="section"
          song={{ signature, pattern: section.pattern ?? createEmptyPattern(signature) }}
          onChange={(patch) => onChange({ signature: patch.signature ?? signature })}
        />
      </Field>
      <SwitchRow
        testID="section-own-tempo"
        label={t('song.sections.ownTempo')}
        value={section.bpm !== null}
        onChange={(hasOwnTempo) => onChange({ bpm: hasOwnTempo ? loopSong.bpm : null })}
      />
      {section.bpm !== null && (
        <StepperField
          testID="section-bpm"
          label={t('song.tempo', { unit: getTempoText(loopSong).unit })}
          value={section.bpm}
          range={BPM_RANGE}
          onChange={(bpm) => onChange({ bpm })}
        />
      )}
      <SwitchRow
        testID="section-vamp"
        label={t('song.sections.vamp')}
        hint={t('song.sections.vampHint')}
        value={section.vamp}
        onChange={(vamp) => onChange({ vamp })}
      />
      <SwitchRow
        testID="section-drums"
        label={t('stage.drums')}
        value={section.drums}
        onChange={(drums) => onChange({ drums })}
      />
      {section.drums && (
        <SwitchRow
          testID="section-own-pattern"
          label={t('song.sections.ownPattern')}
          value={section.pattern !== null}
          onChange={switchOwnPattern}
        />
      )}
      {section.drums && section.pattern && (
        <PatternPanel
          song={loopSong}
          source="preview"
          canSetSwing={false}
          onChange={(patch) => onChange({ pattern: patch.pattern ?? section.pattern })}
        />
      )}
    </>
  );
}
