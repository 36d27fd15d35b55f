import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PlayButton } from '../components/ui/PlayButton';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useLayout } from '../hooks/useLayout';
import { usePlaybackStore, useStageStore } from '../hooks/useStores';

interface ErrorScreenProps extends FallbackProps {
  /** Further buttons, shown below Try again. */
  children?: ReactNode;
}

/** The click continues through a render error, so this screen has its own Play/Stop. */
export function ErrorScreen({ resetErrorBoundary, children }: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const { isLandscape, isTablet } = useLayout();
  const isPlaying = usePlaybackStore((state) => state.source !== null);
  const stop = usePlaybackStore((state) => state.stop);
  const togglePlayback = useStageStore((state) => state.togglePlayback);

  // After an error at launch the navigator never becomes ready to hide the splash screen.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen testID="error-screen">
      <View className={`flex-1 ${isLandscape && !isTablet ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <ScrollContent>
            <EmptyState
              icon="alert-circle-outline"
              title={t('common.errorTitle')}
              hint={t('common.errorHint')}
            >
              <Button
                testID="error-retry"
                label={t('common.retry')}
                onPress={() => resetErrorBoundary()}
              />
              {children}
            </EmptyState>
          </ScrollContent>
        </View>
        <View className="items-center justify-center p-4">
          <PlayButton
            testID="error-play"
            isPlaying={isPlaying}
            onToggle={isPlaying ? stop : togglePlayback}
          />
        </View>
      </View>
    </Screen>
  );
}
