import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStorageStore } from '../../hooks/useStores';
import { SETLIST_KEY_PREFIX } from '../../store/library/libraryStore';
import type { StorageState } from '../../store/storage/types';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

interface StorageNoticeProps {
  /** Shows only the first sentence. */
  isCompact?: boolean;
  /** Applied only while there is a notice, so that margins take no space otherwise. */
  className?: string;
}

function listUndismissedKeys({ unreadableKeys, dismissedKeys }: StorageState): string[] {
  return unreadableKeys.filter((key) => !dismissedKeys.includes(key));
}

export function useHasStorageNotice(): boolean {
  return useStorageStore((state) => state.hasFailedWrite || listUndismissedKeys(state).length > 0);
}

/** Reports a failed save, or else unreadable data. Renders nothing when there is neither. */
export function StorageNotice({
  isCompact = false,
  className,
}: StorageNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const storage = useStorageStore((state) => state);
  const formatMessage = (summary: string, hint: string): string =>
    isCompact ? summary : `${summary} ${hint}`;

  if (storage.hasFailedWrite) {
    const message = formatMessage(t('storage.saveFailed'), t('storage.saveFailedHint'));
    return (
      <View className={className}>
        <Notice
          status="danger"
          isCompact={isCompact}
          message={message}
          testID="storage-save-failed"
        >
          <IconButton
            icon="refresh"
            label={t('common.retry')}
            onPress={storage.retryWrites}
            testID="storage-retry"
          />
        </Notice>
      </View>
    );
  }

  const keys = listUndismissedKeys(storage);
  if (keys.length === 0) return null;

  // The prefix alone means that the keys could not be listed, so the count is unknown.
  const count = keys.filter(
    (key) => key.startsWith(SETLIST_KEY_PREFIX) && key !== SETLIST_KEY_PREFIX,
  ).length;
  const summary =
    count > 0 ? t('storage.unreadableSetlists', { count }) : t('storage.unreadableData');
  return (
    <View className={className}>
      <Notice
        status="warning"
        isCompact={isCompact}
        message={formatMessage(summary, t('storage.unreadableHint'))}
        testID="storage-unreadable"
      >
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={storage.dismissUnreadableKeys}
          testID="storage-dismiss"
        />
      </Notice>
    </View>
  );
}
