import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FONT_SIZES } from '../../constants/tokens';
import { usePlaybackStore } from '../../hooks/useStores';
import { StopNotice } from '../controls/StopNotice';
import { StorageNotice, useHasStorageNotice } from '../storage/StorageNotice';
import { OptionBadges } from './OptionBadges';
import { SectionLine } from './SectionLine';
import { ToolButton } from './ToolButton';

const LARGE_NOTICE_MIN_FONT_SIZE = 26;

interface StatusRowProps {
  testIDPrefix: 'stage' | 'focus';
  /** The size of the section line. The row is three times as high. */
  fontSize?: number;
  isLocked?: boolean;
  /** Shown as the first badge. */
  warning?: string;
  /** Rendered between the two buttons, behind the badges or the section line. */
  background?: ReactNode;
}

function RestartButton({ testID, isLocked }: { testID: string; isLocked: boolean }): ReactElement {
  const { t } = useTranslation();
  const isPlaying = usePlaybackStore((state) => state.source === 'stage');
  const restartBar = usePlaybackStore((state) => state.restartBar);
  return (
    <ToolButton
      testID={testID}
      aria-label={t('stage.restartLabel')}
      icon="refresh-outline"
      caption={t('stage.restart')}
      activatesOnTouchDown
      disabled={isLocked || !isPlaying}
      onActivate={restartBar}
    />
  );
}

/** Mute, restart and the state of playback. Its height is fixed, so no notice moves a control. */
export function StatusRow({
  testIDPrefix,
  fontSize = FONT_SIZES.body,
  isLocked = false,
  warning,
  background,
}: StatusRowProps): ReactElement {
  const { t } = useTranslation();
  const section = usePlaybackStore((state) =>
    state.source === 'stage' ? state.barStatus?.section : null,
  );
  const isMuted = usePlaybackStore((state) => state.isMuted);
  const stopReason = usePlaybackStore((state) => state.stopReason);
  const toggleMute = usePlaybackStore((state) => state.toggleMute);
  const hasStorageNotice = useHasStorageNotice();
  const showsStorageNotice = usePlaybackStore(
    (state) => hasStorageNotice && !isLocked && state.source !== 'stage',
  );
  const style = { height: fontSize * 3 };

  if (stopReason || showsStorageNotice) {
    const isLarge = fontSize >= LARGE_NOTICE_MIN_FONT_SIZE;
    return (
      <View className="justify-center" style={style}>
        {stopReason ? (
          <StopNotice testIDPrefix={testIDPrefix} isCompact isLarge={isLarge} isLocked={isLocked} />
        ) : (
          <StorageNotice isCompact isLarge={isLarge} />
        )}
      </View>
    );
  }

  return (
    <View className="flex-row items-center gap-1" style={style}>
      <ToolButton
        testID={`${testIDPrefix}-mute`}
        role="switch"
        aria-label={t('stage.mute')}
        aria-checked={isMuted}
        icon={isMuted ? 'volume-mute' : 'volume-high-outline'}
        caption={isMuted ? t('stage.muted') : t('stage.mute')}
        isActive={isMuted}
        disabled={isLocked}
        onActivate={toggleMute}
      />
      <View className="flex-1 justify-center self-stretch">
        {background}
        {section ? (
          <SectionLine
            testID={`${testIDPrefix}-section`}
            section={section}
            fontSize={fontSize}
            isLocked={isLocked}
          />
        ) : (
          <OptionBadges testID={`${testIDPrefix}-badges`} warning={warning} />
        )}
      </View>
      <RestartButton testID={`${testIDPrefix}-restart`} isLocked={isLocked} />
    </View>
  );
}
