import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { PlayButton } from '../components/ui/PlayButton';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { usePlaybackStore, useStageStore } from '../hooks/useStores';

// The click continues through a render error, so this screen has its own Play/Stop.
function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPlaying = usePlaybackStore((state) => state.source !== null);
  const stop = usePlaybackStore((state) => state.stop);
  const togglePlayback = useStageStore((state) => state.togglePlayback);
  return (
    <Screen testID="error-screen">
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.errorTitle')}
          hint={t('common.errorHint')}
        >
          <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
          {navigation.canGoBack() && (
            <Button
              variant="secondary"
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </EmptyState>
      </ScrollContent>
      <View className="items-center p-4">
        <PlayButton
          testID="error-play"
          isPlaying={isPlaying}
          onToggle={isPlaying ? stop : togglePlayback}
        />
      </View>
    </Screen>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ErrorScreen}>{children}</ErrorBoundary>;
}
