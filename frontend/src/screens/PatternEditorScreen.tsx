import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PatternGrid } from '../components/pattern/PatternGrid';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollContent } from '../components/ui/ScrollContent';
import { useStageStore } from '../hooks/useStores';

export function PatternEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const song = useStageStore((state) => state.workingSong);
  const changeSong = useStageStore((state) => state.changeWorkingSong);
  return (
    <Screen testID="pattern-editor-screen">
      <Header title={t('pattern.title')} />
      <ScrollContent isWide>
        <PatternGrid song={song} source="stage" onChange={(pattern) => changeSong({ pattern })} />
      </ScrollContent>
    </Screen>
  );
}
