import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The gap between items and between the columns. */
  gapClassName?: string;
}

/** Side by side in landscape. In portrait, two columns would fill only half a tablet. */
export function Columns({ left, right, gapClassName = 'gap-8' }: ColumnsProps): ReactElement {
  const { hasTwoColumns, isLandscape } = useLayout();
  const isSideBySide = hasTwoColumns && isLandscape;
  const columnClasses = `${gapClassName} ${isSideBySide ? 'flex-1' : ''}`;
  return (
    <View className={`${gapClassName} ${isSideBySide ? 'flex-row' : ''}`}>
      <View className={columnClasses}>{left}</View>
      <View className={columnClasses}>{right}</View>
    </View>
  );
}
