import type { SectionStatus } from '@steady-set/core/timeline/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlaybackStore, useStageStore } from '../../hooks/useStores';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const CUE_FONT_SCALE = 0.85;

interface SectionLineProps {
  section: SectionStatus;
  fontSize: number;
  isLocked: boolean;
  testID: string;
}

/** The section, its bar and, one bar ahead, what follows. In a vamp it is the button that exits. */
export function SectionLine({
  section,
  fontSize,
  isLocked,
  testID,
}: SectionLineProps): ReactElement {
  const { t } = useTranslation();
  const sections = useStageStore((state) => state.workingSong.sections);
  const stopAfterSections = useStageStore((state) => state.workingSong.stopAfterSections);
  const exitVamp = usePlaybackStore((state) => state.exitVamp);
  const { index, barNumber, barCount, isVamping, isLastBar } = section;

  function getSectionName(sectionIndex: number): string {
    return sections[sectionIndex]?.name || t('stage.section.unnamed', { number: sectionIndex + 1 });
  }

  function getCueText(): string {
    if (isVamping) return isLocked ? t('stage.section.vamp') : t('stage.section.exitVamp');
    if (!isLastBar) return '';
    if (index + 1 < sections.length) return t('stage.nextUp', { name: getSectionName(index + 1) });
    return stopAfterSections ? t('stage.section.lastBar') : '';
  }

  const textProps = { variant: 'display', numberOfLines: 1, allowFontScaling: false } as const;
  const lineHeight = Math.round(fontSize * 1.25);
  const content = (
    <>
      <View className="max-w-full flex-row">
        <Text {...textProps} className="shrink" style={{ fontSize, lineHeight }}>
          {getSectionName(index)}
        </Text>
        <Text {...textProps} tone="secondary" className="shrink-0" style={{ fontSize, lineHeight }}>
          {`\u00A0· ${t('stage.section.bar', { barNumber, barCount })}`}
        </Text>
      </View>
      <Text
        {...textProps}
        tone="accent"
        style={{ fontSize: fontSize * CUE_FONT_SCALE, lineHeight, height: lineHeight }}
      >
        {getCueText()}
      </Text>
    </>
  );

  return isVamping && !isLocked ? (
    <Touchable
      testID={testID}
      onPress={exitVamp}
      className="min-h-touch items-center justify-center rounded-input bg-accent/15 px-1"
    >
      {content}
    </Touchable>
  ) : (
    <View testID={testID} accessible className="items-center px-1">
      {content}
    </View>
  );
}
