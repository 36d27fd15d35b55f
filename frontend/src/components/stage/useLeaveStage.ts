import { useNavigation } from '@react-navigation/native';

import { useStores } from '../../hooks/useStores';

type Destination = 'Setlists' | 'PatternEditor' | 'Focus' | 'Settings';

/** Returns a function that opens another screen, after Save / Discard if a row has edits. */
export function useLeaveStage(): (destination: Destination) => void {
  const navigation = useNavigation();
  const { rowDraft } = useStores();
  return (destination) => rowDraft.getState().closeDraft(() => navigation.navigate(destination));
}
