import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaybackStore } from '../../hooks/useStores';
import { Notice, type NoticeSizeProps } from '../ui/Notice';

interface StopNoticeProps extends NoticeSizeProps {
  testIDPrefix: string;
  isLocked?: boolean;
}

/** Says why playback stopped or failed without a user action. Otherwise it renders nothing. */
export function StopNotice({
  testIDPrefix,
  isLocked,
  ...sizeProps
}: StopNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const stopReason = usePlaybackStore((state) => state.stopReason);
  const clearStopReason = usePlaybackStore((state) => state.clearStopReason);
  if (!stopReason) return null;
  return (
    <Notice
      testID={`${testIDPrefix}-stop-notice`}
      {...sizeProps}
      status={stopReason === 'audioUnavailable' ? 'danger' : 'warning'}
      message={t(`stage.stopReasons.${stopReason}`)}
      action={{
        testID: `${testIDPrefix}-stop-notice-close`,
        icon: 'close',
        label: t('common.close'),
        disabled: isLocked,
        onPress: clearStopReason,
      }}
    />
  );
}
