import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import { memo, type ReactElement } from 'react';

import { COLORS, type ColorName } from '../../constants/tokens';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains the icon carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'primary',
}: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
});
