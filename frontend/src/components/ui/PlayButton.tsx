import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { InstantTouchable } from './InstantTouchable';

interface PlayButtonProps {
  isPlaying: boolean;
  onToggle: () => void;
  testID: string;
}

export function PlayButton({ isPlaying, onToggle, testID }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InstantTouchable
      testID={testID}
      aria-label={isPlaying ? t('common.stop') : t('common.play')}
      onActivate={() => onToggle()}
      // The padding centres the triangle optically.
      className={`h-play w-play items-center justify-center rounded-full bg-primary ${isPlaying ? '' : 'pl-1'}`}
    >
      <Icon name={isPlaying ? 'stop' : 'play'} size={32} color="screen" />
    </InstantTouchable>
  );
}
