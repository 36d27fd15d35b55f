import { findGroove } from '@steady-set/core/rhythm/grooves';
import { hasHits } from '@steady-set/core/rhythm/pattern';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLayout } from '../../hooks/useLayout';
import { PatternPanel } from '../pattern/PatternPanel';
import { CollapsibleGroup } from '../ui/CollapsibleGroup';
import type { SongFieldsProps } from './types';

export const PatternGroup = memo(function PatternGroup(
  props: SongFieldsProps & { hasPlayhead: boolean },
): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useLayout();

  function getSummary(): string {
    const groove = findGroove(props.song);
    if (groove) return t(`pattern.grooves.${groove.name}`);
    return hasHits(props.song.pattern) ? t('song.pattern.custom') : t('song.pattern.none');
  }

  return (
    <CollapsibleGroup
      testID="song-group-pattern"
      icon="grid-outline"
      title={t('song.pattern.title')}
      summary={getSummary()}
      isInitiallyExpanded={isTablet}
    >
      <PatternPanel {...props} source="preview" />
    </CollapsibleGroup>
  );
});
