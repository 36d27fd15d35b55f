import {
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';

import { IncomingFileListener } from '../components/files/IncomingFileListener';
import { RowDraftPrompt } from '../components/setlist/RowDraftPrompt';
import { COLORS } from '../constants/tokens';
import { AccountScreen } from '../screens/AccountScreen';
import { CalibrationScreen } from '../screens/CalibrationScreen';
import { DataInfoScreen } from '../screens/DataInfoScreen';
import { FocusScreen } from '../screens/FocusScreen';
import { ImportPreviewScreen } from '../screens/ImportPreviewScreen';
import { MissingTemposScreen } from '../screens/MissingTemposScreen';
import { PasteListScreen } from '../screens/PasteListScreen';
import { PatternEditorScreen } from '../screens/PatternEditorScreen';
import { PedalsScreen } from '../screens/PedalsScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeletedScreen';
import { SetlistDetailScreen } from '../screens/SetlistDetailScreen';
import { SetlistsScreen } from '../screens/SetlistsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SongEditorScreen } from '../screens/SongEditorScreen';
import { StageScreen } from '../screens/StageScreen';
import type { RootStackParams } from './routes';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';

const Stack = createNativeStackNavigator<RootStackParams>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.screen, primary: COLORS.accent },
};

// Paths connect the browser's Back button to the stack. On a phone, an incoming URL is a file.
const LINKING: LinkingOptions<RootStackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: 'Stage',
    screens: {
      Stage: '',
      Focus: 'focus',
      PatternEditor: 'pattern',
      Setlists: 'setlists',
      SetlistDetail: 'setlists/:setlistId',
      SongEditor: 'setlists/:setlistId/song/:songId?',
      MissingTempos: 'setlists/:setlistId/tempos',
      RecentlyDeleted: 'deleted',
      PasteList: 'paste',
      ImportPreview: 'import',
      Settings: 'settings',
      Pedals: 'settings/pedals',
      Calibration: 'settings/calibration',
      DataInfo: 'settings/data',
      Account: 'account',
    },
  },
};

export function Navigator({ onReady }: { onReady: () => void }): ReactElement {
  return (
    <NavigationContainer
      theme={THEME}
      linking={LINKING}
      documentTitle={{ enabled: false }}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          // On iOS 26 a swipe anywhere goes back by default, which competes with the sliders.
          fullScreenGestureEnabled: false,
        }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        <Stack.Screen name="Stage" component={StageScreen} />
        <Stack.Screen name="Focus" component={FocusScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="PatternEditor" component={PatternEditorScreen} />
        <Stack.Screen name="Setlists" component={SetlistsScreen} />
        <Stack.Screen name="SetlistDetail" component={SetlistDetailScreen} />
        <Stack.Screen name="SongEditor" component={SongEditorScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="PasteList" component={PasteListScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Stack.Screen name="MissingTempos" component={MissingTemposScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Pedals" component={PedalsScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="DataInfo" component={DataInfoScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
      </Stack.Navigator>
      {/* The app stays usable without "Open with". */}
      <ErrorBoundary fallback={null}>
        <IncomingFileListener />
      </ErrorBoundary>
      <RowDraftPrompt />
    </NavigationContainer>
  );
}
