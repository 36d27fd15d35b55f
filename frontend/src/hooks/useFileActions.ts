import { useNavigation } from '@react-navigation/native';
import type { SetlistContent } from '@steady-set/core/setlist/records';

import { useStores } from './useStores';

interface FileActions {
  importFiles: () => void;
  exportSetlistFile: (setlist: SetlistContent) => void;
  backUpLibrary: () => void;
  isBusy: boolean;
}

export function useFileActions(): FileActions {
  const navigation = useNavigation();
  const files = useStores().files.getState();
  return {
    importFiles: () =>
      void files.pickFiles().then((hasFiles) => hasFiles && navigation.navigate('ImportPreview')),
    exportSetlistFile: (setlist) => void files.exportSetlistFile(setlist),
    backUpLibrary: () => void files.backUpLibrary(),
    isBusy: false,
  };
}
