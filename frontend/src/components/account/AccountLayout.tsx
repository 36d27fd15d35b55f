import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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

  return (
    <ScrollContent>
      <View className={`items-center ${directionClasses} ${spacingClasses}`}>
        <View className={`items-center gap-2 ${columnClasses}`}>
          <View className="py-3">
            <Wordmark fontSize={WORDMARK_FONT_SIZES[isTablet ? 'tablet' : 'phone']} />
          </View>
          <Text variant="title" className="text-center">
            {t('account.tagline')}
          </Text>
          <Text variant="small" tone="secondary" className="max-w-[320px] text-center">
            {t('account.introduction')}
          </Text>
        </View>
        <View className={`gap-4 ${columnClasses}`}>{children}</View>
      </View>
    </ScrollContent>
  );
}
