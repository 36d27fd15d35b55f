import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { ScrollContent } from '../ui/ScrollContent';

interface EditorColumnsProps {
  fields: ReactNode;
  groups: ReactNode;
  deleteButton: ReactNode;
}

/** Two columns scroll separately, so the tempo stays in view beside a long list of sections. */
export function EditorColumns({ fields, groups, deleteButton }: EditorColumnsProps): ReactElement {
  const { hasTwoColumns } = useLayout();
  if (!hasTwoColumns) {
    return (
      <ScrollContent>
        {fields}
        {groups}
        {deleteButton}
      </ScrollContent>
    );
  }
  return (
    <View className="w-full max-w-[1200px] flex-1 flex-row self-center">
      <View className="max-w-[412px] flex-1">
        <ScrollContent>
          {fields}
          {deleteButton}
        </ScrollContent>
      </View>
      <View className="flex-1 border-l border-divider">
        <ScrollContent isWide>{groups}</ScrollContent>
      </View>
    </View>
  );
}
