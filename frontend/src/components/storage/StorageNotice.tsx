import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStorageStore } from '../../hooks/useStores';
import { SETLIST_KEY_PREFIX } from '../../store/library/libraryStore';
import type { StorageState } from '../../store/storage/types';
import { Notice, type NoticeSizeProps } from '../ui/Notice';

interface StorageNoticeProps extends NoticeSizeProps {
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
  className,
  ...sizeProps
}: StorageNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const storage = useStorageStore((state) => state);

  if (storage.hasFailedWrite) {
    return (
      <View className={className}>
        <Notice
          {...sizeProps}
          testID="storage-save-failed"
          status="danger"
          message={t('storage.saveFailed')}
          hint={t('storage.saveFailedHint')}
          action={{
            testID: 'storage-retry',
            icon: 'refresh',
            color: 'primary',
            label: t('common.retry'),
            onPress: storage.retryWrites,
          }}
        />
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
        {...sizeProps}
        testID="storage-unreadable"
        status="warning"
        message={summary}
        hint={t('storage.unreadableHint')}
        action={{
          testID: 'storage-dismiss',
          icon: 'close',
          label: t('common.close'),
          onPress: storage.dismissUnreadableKeys,
        }}
      />
    </View>
  );
}
