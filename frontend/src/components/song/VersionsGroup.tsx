import type { SongContent } from '@steady-set/core/setlist/song';
import { joinSummary } from '@steady-set/core/text/summary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowToast } from '../../hooks/useShowToast';
import { useTempoText } from '../../hooks/useTempoText';
import type { ReplacedVersion } from '../../store/library/types';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CollapsibleGroup } from '../ui/CollapsibleGroup';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Text } from '../ui/Text';

const DATE_FORMAT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

interface VersionsGroupProps {
  versions: readonly ReplacedVersion[];
  /** Restoring then asks first, since it replaces the whole form. */
  hasUnsavedChanges: boolean;
  onRestore: (song: SongContent) => void;
}

/** Versions of the song that sync replaced. Restoring one fills the form; Save then keeps it. */
export function VersionsGroup({
  versions,
  hasUnsavedChanges,
  onRestore,
}: VersionsGroupProps): ReactElement {
  const { t, i18n } = useTranslation();
  const getTempoText = useTempoText();
  const showToast = useShowToast();
  const [pendingSong, setPendingSong] = useState<SongContent | null>(null);

  function restoreVersion(song: SongContent): void {
    setPendingSong(null);
    onRestore(song);
    showToast({ status: 'success', message: t('song.versions.restored') });
  }

  return (
    <CollapsibleGroup
      testID="song-group-versions"
      icon="time-outline"
      title={t('song.versions.title')}
      summary={t('song.versions.count', { count: versions.length })}
    >
      <Text variant="caption" tone="secondary">
        {t('song.versions.hint')}
      </Text>
      {versions.map(({ song, replacedAt }, index) => {
        const date = new Date(replacedAt).toLocaleString(i18n.language, DATE_FORMAT);
        return (
          <Card key={index} className="flex-row items-center">
            <View className="flex-1 gap-0.5">
              <Text variant="row" numberOfLines={2}>
                {song.name}
              </Text>
              <Text variant="caption" tone="secondary" numberOfLines={3}>
                {joinSummary([getTempoText(song).text, song.signature, song.notes])}
              </Text>
              <Text variant="caption" tone="secondary">
                {t('song.versions.replacedAt', { date })}
              </Text>
            </View>
            <Button
              testID="song-version-restore"
              variant="link"
              label={t('song.versions.restore')}
              aria-label={`${t('song.versions.restore')}: ${song.name}, ${date}`}
              onPress={() => (hasUnsavedChanges ? setPendingSong(song) : restoreVersion(song))}
            />
          </Card>
        );
      })}
      <ConfirmDialog
        isVisible={pendingSong !== null}
        title={t('song.versions.confirmTitle')}
        message={t('song.versions.confirmMessage')}
        confirmLabel={t('song.versions.restore')}
        onConfirm={() => pendingSong && restoreVersion(pendingSong)}
        onClose={() => setPendingSong(null)}
      />
    </CollapsibleGroup>
  );
}
