import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_BUTTON_FONT_SCALE, MAX_CONTROL_FONT_SCALE } from '../../constants/tokens';
import { useLayout } from '../../hooks/useLayout';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';
import { Wordmark } from '../ui/Wordmark';

const WORDMARK_FONT_SIZES = { phone: 30, tablet: 42 } as const;

/** The wordmark sits above `children` in portrait and beside them in landscape. */
export function AccountLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { isTablet, isLandscape } = useLayout();
  const columnClasses = `max-w-[420px] ${isLandscape ? 'flex-1' : 'w-full'}`;
  const directionClasses = isLandscape ? 'flex-row justify-center' : '';
  const spacingClasses = isTablet ? 'grow justify-center gap-12 pb-40' : 'gap-6 pt-2';
  // Centred beside a form that scrolls, the wordmark would start below a phone's bottom edge.
  const alignmentClasses = isLandscape && !isTablet ? 'items-start' : 'items-center';

  return (
    <ScrollContent>
      <View className={`${alignmentClasses} ${directionClasses} ${spacingClasses}`}>
        <View className={`items-center gap-2 ${columnClasses}`}>
          <View className="py-3">
            <Wordmark fontSize={WORDMARK_FONT_SIZES[isTablet ? 'tablet' : 'phone']} />
          </View>
          <Text
            variant="title"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            className="text-center"
          >
            {t('account.tagline')}
          </Text>
          <Text
            variant="small"
            tone="secondary"
            maxFontSizeMultiplier={MAX_BUTTON_FONT_SCALE}
            className="max-w-[320px] text-center"
          >
            {t('account.introduction')}
          </Text>
        </View>
        <View className={`gap-4 ${columnClasses}`}>{children}</View>
      </View>
    </ScrollContent>
  );
}
