import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/ui/Button';
import { ErrorScreen } from '../screens/ErrorScreen';

function ScreenFallback(props: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { resetErrorBoundary } = props;

  // The user may have removed the cause on another screen, for example by loading another song.
  useEffect(
    () => navigation.addListener('focus', () => resetErrorBoundary()),
    [navigation, resetErrorBoundary],
  );

  // Stage is the root route, so its button opens Setlists.
  const canGoBack = navigation.canGoBack();
  return (
    <ErrorScreen {...props}>
      <Button
        testID="error-leave"
        variant="secondary"
        label={canGoBack ? t('common.back') : t('setlists.showSetlists')}
        onPress={() => (canGoBack ? navigation.goBack() : navigation.navigate('Setlists'))}
      />
    </ErrorScreen>
  );
}

export function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFallback}>{children}</ErrorBoundary>;
}
