import { findSetlist } from '@steady-set/core/setlist/lookup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StopNotice } from '../components/controls/StopNotice';
import { TempoEntry } from '../components/files/TempoEntry';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useLibraryStore } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function MissingTemposScreen({
  navigation,
  route,
}: ScreenProps<'MissingTempos'>): ReactElement {
  const { t } = useTranslation();
  const setlist = useLibraryStore((state) => findSetlist(state.setlists, route.params.setlistId));
  const [visitedIds, setVisitedIds] = useState<ReadonlySet<string>>(new Set());
  const songsWithoutTempo = setlist?.songs.filter((song) => song.tempoNotSet) ?? [];
  const remainingSongs = songsWithoutTempo.filter(({ id }) => !visitedIds.has(id));
  const [song] = remainingSongs;

  function getEndTitle(): string {
    if (!setlist) return t('setlists.notFoundTitle');
    const count = songsWithoutTempo.length;
    return count > 0 ? t('files.tempos.skippedCount', { count }) : t('files.tempos.complete');
  }

  return (
    <Screen testID="missing-tempos-screen">
      <Header title={t('files.tempos.title')} />
      <ScrollContent>
        <StopNotice testIDPrefix="tempos" />
        {song ? (
          <TempoEntry
            key={song.id}
            song={song}
            progress={t('files.tempos.progress', {
              number: visitedIds.size + 1,
              total: visitedIds.size + remainingSongs.length,
            })}
            isLast={remainingSongs.length === 1}
            onNext={() => setVisitedIds(new Set(visitedIds).add(song.id))}
          />
        ) : (
          <EmptyState
            icon={
              setlist && songsWithoutTempo.length === 0
                ? 'checkmark-circle-outline'
                : 'help-circle-outline'
            }
            title={getEndTitle()}
          >
            <Button testID="tempos-done" label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
