import type { Song } from '@steady-set/core/setlist/records';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useStores } from '../../hooks/useStores';
import type { SheetAction } from '../ui/ActionSheet';

interface MoveAction extends SheetAction {
  /** Identifies the action to a screen reader. */
  name: 'moveUp' | 'moveDown';
}

/** The alternative to dragging, for the song at `index`. */
export function useMoveActions(song: Song, index: number, isLast: boolean): MoveAction[] {
  const { t } = useTranslation();
  const { library } = useStores();

  function moveSong(toIndex: number): void {
    library.getState().moveSong(song.setlistId, song.id, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('setlists.movedTo', { name: song.name, position: toIndex + 1 }),
    );
  }

  return [
    {
      name: 'moveUp',
      label: t('setlists.moveUp'),
      icon: 'arrow-up-outline',
      disabled: index === 0,
      onSelect: () => moveSong(index - 1),
    },
    {
      name: 'moveDown',
      label: t('setlists.moveDown'),
      icon: 'arrow-down-outline',
      disabled: isLast,
      onSelect: () => moveSong(index + 1),
    },
  ];
}
