import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  disabled?: boolean;
  testID?: string;
  onSelect: () => void;
}

interface ActionSheetProps extends Omit<OverlayProps, 'onClosed' | 'children'> {
  actions: readonly SheetAction[];
}

/** Runs the selected action after the sheet has closed, so that it can present another modal. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedActionRef = useRef<(() => void) | null>(null);

  function selectAction(onSelect: () => void): void {
    selectedActionRef.current = onSelect;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const onSelect = selectedActionRef.current;
    selectedActionRef.current = null;
    onSelect?.();
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
      <View>
        {actions.map(({ onSelect, ...rowProps }, index) => (
          <ListRow key={index} {...rowProps} onPress={() => selectAction(onSelect)} />
        ))}
      </View>
    </Sheet>
  );
}
