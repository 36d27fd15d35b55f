import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useStageStore } from '../../hooks/useStores';
import { selectCanSaveToSong } from '../../store/stage/stageState';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Renders nothing unless the loaded song has temporary changes. */
export function SaveToSongButton(): ReactElement | null {
  const { t } = useTranslation();
  const canSave = useStageStore(selectCanSaveToSong);
  const saveToSong = useStageStore((state) => state.saveToSong);
  const checkEdit = useEditFeedback();
  if (!canSave) return null;
  return (
    <Touchable
      testID="stage-save-to-song"
      onPress={() => checkEdit(saveToSong())}
      className="min-h-touch max-w-[112px] justify-center rounded-input border border-accent px-2.5"
    >
      <Text variant="control" tone="accent" allowFontScaling={false} className="text-center">
        {t('stage.saveToSong')}
      </Text>
    </Touchable>
  );
}
