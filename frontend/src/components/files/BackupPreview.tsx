import type { Backup } from '@steady-set/core/files/importResult';
import { planRestore, type RestoreItem } from '@steady-set/core/files/restorePlan';
import { joinSummary } from '@steady-set/core/text/summary';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useShowToast } from '../../hooks/useShowToast';
import { useLibraryStore, useStores } from '../../hooks/useStores';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ImportFooter } from './ImportFooter';

function RestoreRow({ status, setlist }: RestoreItem): ReactElement {
  const { t } = useTranslation();
  const isPresent = status === 'present';
  const songCount = t('common.songCount', { count: setlist.songs.length });
  return (
    <View testID="restore-row" className="flex-row items-center gap-3 border-b border-divider py-3">
      <Icon
        name={isPresent ? 'checkmark' : 'musical-notes'}
        color={isPresent ? 'secondary' : 'accent'}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="row" tone={isPresent ? 'secondary' : 'primary'} numberOfLines={2}>
          {setlist.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinSummary([songCount, t(`files.backup.statuses.${status}`)])}
        </Text>
      </View>
    </View>
  );
}

interface BackupPreviewProps {
  backup: Backup;
  onRestored: () => void;
  onCancel: () => void;
}

export function BackupPreview({ backup, onRestored, onCancel }: BackupPreviewProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  const showToast = useShowToast();
  const setlists = useLibraryStore((state) => state.setlists);
  const items = useMemo(() => planRestore(backup, setlists), [backup, setlists]);
  const additions = items.filter(({ status }) => status !== 'present');
  const count = additions.length;
  const date = new Date(backup.exportedAt).toLocaleDateString(i18n.language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

  function restoreSetlists(): void {
    if (!checkEdit(library.getState().addSetlists(additions.map(({ setlist }) => setlist)))) return;
    showToast({ status: 'success', message: t('files.backup.restored', { count }) });
    onRestored();
  }

  return (
    <>
      <FlatList
        data={items}
        renderItem={({ item }) => <RestoreRow {...item} />}
        ListHeaderComponent={
          <Card className="mb-2">
            <Text role="heading" variant="button">
              {t('files.backup.date', { date })}
            </Text>
            <Text variant="small" tone="secondary">
              {count > 0 ? t('files.backup.hint') : t('files.backup.nothingNew')}
            </Text>
          </Card>
        }
        tabIndex={0}
        indicatorStyle="white"
        contentContainerClassName="w-full max-w-[640px] self-center px-4 pb-4 pt-2"
      />
      <ImportFooter
        confirmLabel={count > 0 ? t('files.backup.confirm', { count }) : t('files.backup.upToDate')}
        canConfirm={count > 0}
        onConfirm={restoreSetlists}
        onCancel={onCancel}
      />
    </>
  );
}
