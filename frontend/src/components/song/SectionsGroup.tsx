import { DEFAULT_SECTION, MAX_SECTION_COUNT } from '@steady-set/core/setlist/section';
import { moveSection, updateSection } from '@steady-set/core/setlist/sectionEdits';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddButton } from '../ui/AddButton';
import { CollapsibleGroup } from '../ui/CollapsibleGroup';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { SegmentsField } from '../ui/SegmentsField';
import { Text } from '../ui/Text';
import { SectionRow } from './SectionRow';
import type { SongFieldsProps } from './types';

const ENDINGS = ['continue', 'stop'] as const;

interface SectionsGroupProps extends SongFieldsProps {
  expandedIndex: number | null;
  onExpand: (index: number | null) => void;
}

export const SectionsGroup = memo(function SectionsGroup({
  song,
  onChange,
  expandedIndex,
  onExpand,
}: SectionsGroupProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { sections } = song;
  const count = sections.length;

  function addSection(): void {
    onChange({ sections: [...sections, DEFAULT_SECTION] });
    onExpand(count);
  }

  function swapSections(fromIndex: number, toIndex: number): void {
    onChange({ sections: moveSection(sections, fromIndex, toIndex) });
    if (expandedIndex === fromIndex) onExpand(toIndex);
    if (expandedIndex === toIndex) onExpand(fromIndex);
  }

  function removeExpandedSection(): void {
    setIsConfirmingRemoval(false);
    onChange({ sections: sections.filter((_, index) => index !== expandedIndex) });
    onExpand(null);
  }

  return (
    <CollapsibleGroup
      testID="song-group-sections"
      icon="layers-outline"
      title={t('song.sections.title')}
      summary={count > 0 ? t('stage.badges.sections', { count }) : t('song.sections.none')}
      onToggle={() => onExpand(null)}
    >
      <Text variant="caption" tone="secondary">
        {t('song.sections.hint', { maxCount: MAX_SECTION_COUNT })}
      </Text>
      <View className="gap-2">
        {sections.map((section, index) => (
          <SectionRow
            key={index}
            song={song}
            section={section}
            index={index}
            isExpanded={index === expandedIndex}
            onToggle={() => onExpand(index === expandedIndex ? null : index)}
            onChange={(patch) => onChange({ sections: updateSection(song, index, patch) })}
            onMove={(toIndex) => swapSections(index, toIndex)}
            onRemove={() => setIsConfirmingRemoval(true)}
          />
        ))}
        <AddButton
          testID="section-add"
          label={t('song.sections.add')}
          disabled={count >= MAX_SECTION_COUNT}
          onPress={addSection}
        />
      </View>
      {count > 0 && (
        <SegmentsField
          testID="song-sections-ending"
          label={t('song.sections.ending')}
          options={ENDINGS.map((value) => ({ value, label: t(`song.sections.endings.${value}`) }))}
          value={song.stopAfterSections ? 'stop' : 'continue'}
          onChange={(ending) => onChange({ stopAfterSections: ending === 'stop' })}
        />
      )}
      <ConfirmDialog
        isDestructive
        isVisible={isConfirmingRemoval}
        title={t('song.sections.removeTitle')}
        confirmLabel={t('song.sections.removeConfirm')}
        onConfirm={removeExpandedSection}
        onClose={() => setIsConfirmingRemoval(false)}
      />
    </CollapsibleGroup>
  );
});
