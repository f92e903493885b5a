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
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Run"
        component={RunScreen}
        options={{
          animation: 'fade',
          autoHideHomeIndicator: true,
          contentStyle: { backgroundColor: 'black' },
          gestureEnabled: false,
        }}
      />
      <Stack.Screen name="Intro" component={IntroScreen} />
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="Detail" component={DetailScreen} />
      <Stack.Screen
        name="CombinationEditor"
        component={CombinationEditorScreen}
      />
      <Stack.Screen name="Schemes" component={SchemesScreen} />
      <Stack.Screen name="SchemeEditor" component={SchemeEditorScreen} />
      <Stack.Screen name="Batches" component={BatchesScreen} />
      <Stack.Screen name="BatchEditor" component={BatchEditorScreen} />
      <Stack.Screen name="Log" component={LogScreen} />
      <Stack.Screen name="LogEntry" component={LogEntryScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
      <Stack.Screen name="CatalogueAdmin" component={CatalogueAdminScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
    </Stack.Navigator>
  );
}
