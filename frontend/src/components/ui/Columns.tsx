import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The gap between items and between the columns. */
  gapClassName?: string;
}

/** Side by side in a wide window, and stacked in a narrow one. */
export function Columns({ left, right, gapClassName = 'gap-8' }: ColumnsProps): ReactElement {
  const { hasTwoColumns } = useLayout();
  const columnClasses = `${gapClassName} ${hasTwoColumns ? 'flex-1' : ''}`;
  return (
    <View className={`${gapClassName} ${hasTwoColumns ? 'flex-row' : ''}`}>
      <View className={columnClasses}>{left}</View>
      <View className={columnClasses}>{right}</View>
    </View>
  );
}
