import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditFeedback } from '../../hooks/useEditFeedback';
import { useStores } from '../../hooks/useStores';
import type { OverlayProps } from '../ui/Overlay';
import { SetlistNameDialog } from './SetlistNameDialog';

/** Creates a setlist and opens it. It becomes active unless another one is. */
export function NewSetlistDialog({
  isVisible,
  onClose,
}: Pick<OverlayProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useStores();
  const checkEdit = useEditFeedback();

  function createSetlist(name: string): void {
    onClose();
    const { addSetlists, activeSetlistId, activateSetlist } = library.getState();
    const result = addSetlists([{ name, songs: [] }]);
    const [setlistId] = checkEdit(result) ? result.value : [];
    if (!setlistId) return;
    if (activeSetlistId === null) activateSetlist(setlistId);
    navigation.navigate('SetlistDetail', { setlistId });
  }

  return (
    <SetlistNameDialog
      title={t('setlists.newSetlist')}
      confirmLabel={t('setlists.create')}
      isVisible={isVisible}
      onSubmit={createSetlist}
      onClose={onClose}
    />
  );
}
