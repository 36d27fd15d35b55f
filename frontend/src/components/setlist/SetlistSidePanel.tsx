import type { Setlist } from '@steady-set/core/setlist/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStores } from '../../hooks/useStores';
import type { SheetAction } from '../ui/ActionSheet';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SongListActions } from './SongListActions';

interface SetlistSidePanelProps {
  setlist: Setlist;
  actions: readonly SheetAction[];
}

export function SetlistSidePanel({ setlist, actions }: SetlistSidePanelProps): ReactElement {
  const { closeDraft } = useStores().rowDraft.getState();
  return (
    <>
      <Card>
        <SongListActions setlist={setlist} />
      </Card>
      <View className="rounded-card bg-card px-4 py-1">
        {actions.map(({ onSelect, ...rowProps }) => (
          <ListRow key={rowProps.testID} {...rowProps} onPress={() => closeDraft(onSelect)} />
        ))}
      </View>
    </>
  );
}
