import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDeferredAction } from '../../hooks/useDeferredAction';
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
  const { deferAction, runDeferredAction } = useDeferredAction();

  function selectAction(onSelect: () => void): void {
    deferAction(onSelect);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} onClosed={runDeferredAction}>
      <View>
        {actions.map(({ onSelect, ...rowProps }, index) => (
          <ListRow key={index} {...rowProps} onPress={() => selectAction(onSelect)} />
        ))}
      </View>
    </Sheet>
  );
}
