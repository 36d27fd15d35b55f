import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { StorageNotice } from '../storage/StorageNotice';

export function useHasSidePanel(): boolean {
  const { isTablet, isLandscape } = useLayout();
  return isTablet || isLandscape;
}

interface ListLayoutProps {
  /** Pass it when `useHasSidePanel` is true. */
  sidePanel: ReactNode;
  children: ReactNode;
}

/** The body of Setlists and Setlist detail: a list, with its actions beside it on a wide screen. */
export function ListLayout({ sidePanel, children }: ListLayoutProps): ReactElement {
  return (
    <View className="w-full max-w-[1040px] flex-1 self-center">
      <StorageNotice className="px-4 pb-2" />
      <View className="flex-1 flex-row">
        <View className="flex-1">{children}</View>
        {sidePanel ? (
          <View className="w-[46%] max-w-[376px] border-l border-divider">
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-3 px-4 py-2"
            >
              {sidePanel}
            </ScrollView>
          </View>
        ) : null}
      </View>
    </View>
  );
}
