import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ShowToastContext, type Toast } from '../../hooks/useShowToast';
import { Notice, type NoticeStatus } from './Notice';

const DURATIONS_MS: Record<NoticeStatus, number> = { success: 2000, warning: 5000, danger: 5000 };

/** Shows toasts over the header, where they cover neither the beat bar nor the transport. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.status]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <View
          className="absolute inset-x-4 items-center"
          style={{ top: insets.top + 2, pointerEvents: 'none' }}
        >
          <View className="max-w-full">
            <Notice testID="toast" isCompact={toast.status === 'success'} {...toast} />
          </View>
        </View>
      )}
    </ShowToastContext>
  );
}
