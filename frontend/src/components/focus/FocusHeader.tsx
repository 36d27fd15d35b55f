import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { PositionBadge } from '../stage/PositionBadge';
import { IconButton } from '../ui/IconButton';
import { LockButton } from './LockButton';

interface FocusHeaderProps {
  isLocked: boolean;
  onLockChange: (isLocked: boolean) => void;
  onFindSong: () => void;
  /** Fills the space beside the position. */
  children?: ReactNode;
}

export function FocusHeader({
  isLocked,
  onLockChange,
  onFindSong,
  children,
}: FocusHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  // Equal sides centre the position, except when a phone needs the space for the unlock button.
  const isCentered = !children && (isTablet || !isLocked);
  const sideClasses = isCentered ? 'flex-1' : '';
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-1.5">
      <View className={`flex-row ${sideClasses}`}>
        <IconButton
          testID="focus-close"
          icon="close"
          label={t('focus.close')}
          disabled={isLocked}
          onPress={() => navigation.goBack()}
        />
      </View>
      <PositionBadge testID="focus-position" />
      {!isCentered && <View className="flex-1 py-1">{children}</View>}
      <View className={`flex-row justify-end ${sideClasses}`}>
        {!isLocked && (
          <IconButton
            testID="focus-find-song"
            icon="search-outline"
            label={t('stage.call.title')}
            onPress={onFindSong}
          />
        )}
        <LockButton isLocked={isLocked} onChange={onLockChange} />
      </View>
    </View>
  );
}
