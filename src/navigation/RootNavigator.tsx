import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { BatchEditorScreen } from '../screens/Batches/BatchEditorScreen';
import { BatchesScreen } from '../screens/Batches/BatchesScreen';
import { CatalogueScreen } from '../screens/Catalogue/CatalogueScreen';
import { CombinationEditorScreen } from '../screens/CombinationEditor/CombinationEditorScreen';
import { BlockedMembersScreen } from '../screens/Community/BlockedMembersScreen';
import { CatalogueAdminScreen } from '../screens/Curation/CatalogueAdminScreen';
import { ReportsScreen } from '../screens/Curation/ReportsScreen';
import { DetailScreen } from '../screens/Detail/DetailScreen';
import { IntroScreen } from '../screens/Intro/IntroScreen';
import { LogScreen } from '../screens/Log/LogScreen';
import { LogEntryScreen } from '../screens/Log/LogEntryScreen';
import { RunScreen } from '../screens/Run/RunScreen';
import { SchemeEditorScreen } from '../screens/Schemes/SchemeEditorScreen';
import { SchemesScreen } from '../screens/Schemes/SchemesScreen';
import { DefaultStepsScreen } from '../screens/Settings/DefaultStepsScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Metro inlines imports, so `getComponent` loads a screen on its first use. */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Run"
        getComponent={() => RunScreen}
        options={{
          animation: 'fade',
          autoHideHomeIndicator: true,
          contentStyle: { backgroundColor: 'black' },
          gestureEnabled: false,
        }}
      />
      <Stack.Screen name="Intro" getComponent={() => IntroScreen} />
      <Stack.Screen name="Catalogue" getComponent={() => CatalogueScreen} />
      <Stack.Screen name="Detail" getComponent={() => DetailScreen} />
      <Stack.Screen
        name="CombinationEditor"
        getComponent={() => CombinationEditorScreen}
      />
      <Stack.Screen
        name="DefaultSteps"
        getComponent={() => DefaultStepsScreen}
      />
      <Stack.Screen name="Schemes" getComponent={() => SchemesScreen} />
      <Stack.Screen
        name="SchemeEditor"
        getComponent={() => SchemeEditorScreen}
      />
      <Stack.Screen name="Batches" getComponent={() => BatchesScreen} />
      <Stack.Screen name="BatchEditor" getComponent={() => BatchEditorScreen} />
      <Stack.Screen name="Log" getComponent={() => LogScreen} />
      <Stack.Screen name="LogEntry" getComponent={() => LogEntryScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Screen
        name="BlockedMembers"
        getComponent={() => BlockedMembersScreen}
      />
      <Stack.Screen
        name="CatalogueAdmin"
        getComponent={() => CatalogueAdminScreen}
      />
      <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
    </Stack.Navigator>
  );
}
