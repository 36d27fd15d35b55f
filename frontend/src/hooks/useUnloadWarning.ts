import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes the browser confirm a reload or a closed tab. Phones have no such event. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled) return;
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}
