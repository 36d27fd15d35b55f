import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { ScrollContent } from '../ui/ScrollContent';

interface EditorColumnsProps {
  fields: ReactNode;
  groups: ReactNode;
  deleteButton: ReactNode;
  previewBar: ReactNode;
}

/** Two columns scroll separately, so the tempo stays in view beside a long list of sections. */
export function EditorColumns({
  fields,
  groups,
  deleteButton,
  previewBar,
}: EditorColumnsProps): ReactElement {
  const { hasTwoColumns } = useLayout();

  // The groups and the preview keep their position in the tree, and so their state, on rotation.
  return (
    <View className="w-full max-w-[1200px] flex-1 flex-row self-center">
      {hasTwoColumns && (
        <View className="max-w-[412px] flex-1 border-r border-divider">
          <ScrollContent>
            {fields}
            {deleteButton}
          </ScrollContent>
        </View>
      )}
      <View className="flex-1">
        <ScrollContent>
          {!hasTwoColumns && fields}
          {groups}
          {!hasTwoColumns && deleteButton}
        </ScrollContent>
        {previewBar}
      </View>
    </View>
  );
}
