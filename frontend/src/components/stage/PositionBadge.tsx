import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStageStore } from '../../hooks/useStores';
import { Badge } from '../ui/Badge';

/** The position in the set, such as "2 / 14". */
export function PositionBadge({ testID }: { testID: string }): ReactElement | null {
  const { t } = useTranslation();
  const songNumber = useStageStore((state) => state.songNumber);
  const songCount = useStageStore((state) => state.songCount);
  const isCalled = useStageStore((state) => state.isLoadedSongCalled);
  if (isCalled) return <Badge testID={testID} label={t('stage.call.called')} />;
  return songNumber > 0 ? <Badge testID={testID} label={`${songNumber} / ${songCount}`} /> : null;
}
