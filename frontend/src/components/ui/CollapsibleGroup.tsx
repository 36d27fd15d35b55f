import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface CollapsibleGroupProps {
  title: string;
  /** The current values, which stay visible while the group is collapsed. */
  summary: string;
  icon: IconName;
  isInitiallyExpanded?: boolean;
  onToggle?: () => void;
  testID: string;
  children: ReactNode;
}

/** The content has no side padding, so that a pattern grid gets the screen's full width. */
export function CollapsibleGroup({
  title,
  summary,
  icon,
  isInitiallyExpanded = false,
  onToggle,
  testID,
  children,
}: CollapsibleGroupProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  function toggleGroup(): void {
    setIsExpanded(!isExpanded);
    onToggle?.();
  }

  return (
    <View className="border-b border-divider">
      <ListRow
        testID={testID}
        aria-expanded={isExpanded}
        icon={icon}
        label={title}
        detail={summary}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={toggleGroup}
      />
      {isExpanded && <View className="gap-4 pb-4 pt-2">{children}</View>}
    </View>
  );
}
