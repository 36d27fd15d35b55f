import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from '../../hooks/useStores';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

interface StopNoticeProps {
  testIDPrefix: string;
  isCompact?: boolean;
  isLocked?: boolean;
}

/** Says why playback stopped or failed without a user action. Otherwise it renders nothing. */
export function StopNotice({
  testIDPrefix,
  isCompact,
  isLocked,
}: StopNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const stopReason = usePlaybackStore((state) => state.stopReason);
  const clearStopReason = usePlaybackStore((state) => state.clearStopReason);
  if (!stopReason) return null;
  return (
    <Notice
      testID={`${testIDPrefix}-stop-notice`}
      isCompact={isCompact}
      status={stopReason === 'audioUnavailable' ? 'danger' : 'warning'}
      message={t(`stage.stopReasons.${stopReason}`)}
    >
      <IconButton
        testID={`${testIDPrefix}-stop-notice-close`}
        icon="close"
        size={20}
        color="secondary"
        label={t('common.close')}
        disabled={isLocked}
        onPress={clearStopReason}
        className="-mx-3"
      />
    </Notice>
  );
}
