import { getSectionContent } from '@steady-set/core/setlist/sectionContent';
import { joinSummary } from '@steady-set/core/text/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTempoText } from '../../hooks/useTempoText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { SectionFields, type SectionFieldsProps } from './SectionFields';

interface SectionRowProps extends SectionFieldsProps {
  isExpanded: boolean;
  onToggle: () => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

export function SectionRow({
  song,
  section,
  index,
  isExpanded,
  onToggle,
  onChange,
  onMove,
  onRemove,
}: SectionRowProps): ReactElement {
  const { t } = useTranslation();
  const getTempoText = useTempoText();
  const name = section.name.trim() || t('stage.section.unnamed', { number: index + 1 });
  const summary = joinSummary([
    t('stage.barCount', { count: section.bars }),
    section.bpm !== null && getTempoText(getSectionContent(song, index)).text,
    section.signature,
    section.vamp && t('song.sections.vamp'),
    section.drums ? section.pattern && t('song.sections.ownPattern') : t('song.pattern.none'),
  ]);

  return (
    <View>
      <View
        className={`flex-row items-center rounded-input border bg-card ${isExpanded ? 'border-accent' : 'border-raised'}`}
      >
        <Touchable
          testID="section-row"
          aria-label={`${name}, ${summary}`}
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2 pl-3"
        >
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-forward'}
            size={20}
            color="secondary"
          />
          <View className="flex-1 gap-0.5">
            <Text variant="row" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" tone="secondary">
              {summary}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="arrow-up"
          size={20}
          label={t('song.sections.moveUp', { name })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={t('song.sections.moveDown', { name })}
          disabled={index === song.sections.length - 1}
          onPress={() => onMove(index + 1)}
        />
      </View>
      {isExpanded && (
        <View className="gap-3 py-3">
          <SectionFields song={song} section={section} index={index} onChange={onChange} />
          <Button
            testID="section-remove"
            variant="destructive"
            label={t('song.sections.remove')}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}
