import { joinSummary } from '@steady-set/core/text/summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import type { DeletedItem } from '../../store/library/types';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

export function DeletedItemRow({ item }: { item: DeletedItem }): ReactElement {
  const { t } = useTranslation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();
  const showToast = useShowToast();
  const { name } = item;

  function restoreItem(): void {
    if (checkEdit(library.getState().restoreDeletedItem(item)))
      showToast({ status: 'success', message: t('setlists.deleted.restored', { name }) });
  }

  return (
    <View
      testID="deleted-item"
      className="flex-row items-center gap-3.5 border-b border-divider py-3"
    >
      <Icon
        name={item.kind === 'song' ? 'musical-note-outline' : 'musical-notes-outline'}
        color="accent"
      />
      <View accessible className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {item.kind === 'song'
            ? t('setlists.deleted.songDetail', { name: item.setlistName })
            : joinSummary([
                t('setlists.deleted.setlist'),
                t('common.songCount', { count: item.songCount }),
              ])}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('setlists.deleted.remainingDays', { count: item.remainingDays })}
        </Text>
      </View>
      <Pill
        testID="deleted-restore"
        label={t('setlists.deleted.restore')}
        aria-label={`${t('setlists.deleted.restore')}: ${name}`}
        onPress={restoreItem}
      />
    </View>
  );
}
