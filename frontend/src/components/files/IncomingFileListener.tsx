import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useStores } from '../../hooks/useStores';

/**
 * Shows Import preview for an "Open with" file. The preview opens over the current screen, which
 * stays mounted, so the click and any unsaved edits carry on.
 */
export function IncomingFileListener(): null {
  const navigation = useNavigation();
  const { files } = useStores();
  useEffect(
    () => files.getState().watchIncomingFiles(() => navigation.navigate('ImportPreview')),
    [files, navigation],
  );
  return null;
}
