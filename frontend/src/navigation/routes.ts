import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParams = {
  Stage: undefined;
  Focus: undefined;
  PatternEditor: undefined;
  Setlists: undefined;
  SetlistDetail: { setlistId: string };
  /** Without `songId`, the editor creates a song. */
  SongEditor: { setlistId: string; songId?: string };
  RecentlyDeleted: undefined;
  PasteList: undefined;
  ImportPreview: undefined;
  MissingTempos: { setlistId: string };
  Settings: undefined;
  Pedals: undefined;
  Calibration: undefined;
  DataInfo: undefined;
  Account: undefined;
};

export type ScreenProps<Route extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Route
>;

declare global {
  // React Navigation types useNavigation() through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
