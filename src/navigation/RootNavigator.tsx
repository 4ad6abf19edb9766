import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useLocale } from '../hooks/useLocale';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { DeleteDataScreen } from '../screens/backup/DeleteDataScreen';
import { MonthlyFocusScreen } from '../screens/focus/MonthlyFocusScreen';
import { GoalDetailScreen } from '../screens/goalDetail/GoalDetailScreen';
import { GoalEditorScreen } from '../screens/goalEditor/GoalEditorScreen';
import { GoalLibraryScreen } from '../screens/goalLibrary/GoalLibraryScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { HistoryDayScreen } from '../screens/history/HistoryDayScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { NoteSearchScreen } from '../screens/history/NoteSearchScreen';
import { InspirationScreen } from '../screens/inspiration/InspirationScreen';
import { BookScreen } from '../screens/library/BookScreen';
import { LibraryCategoryScreen } from '../screens/library/LibraryCategoryScreen';
import { LockSettingsScreen } from '../screens/lock/LockSettingsScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { ReflectionScreen } from '../screens/reflection/ReflectionScreen';
import { DisclaimerScreen } from '../screens/settings/DisclaimerScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { SosScreen } from '../screens/sos/SosScreen';
import { PastDayScreen } from '../screens/today/PastDayScreen';
import { useTheme } from '../theme/ThemeContext';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const { direction } = useLocale();
  const { isDark, colors } = useTheme();
  return (
    <NavigationContainer
      direction={direction}
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PastDay" component={PastDayScreen} />
        <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
        <Stack.Screen name="GoalDetail" component={GoalDetailScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="GoalLibrary" component={GoalLibraryScreen} />
        <Stack.Screen name="MonthlyFocus" component={MonthlyFocusScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="HistoryDay" component={HistoryDayScreen} />
        <Stack.Screen name="NoteSearch" component={NoteSearchScreen} />
        <Stack.Screen name="Reflection" component={ReflectionScreen} />
        <Stack.Screen name="Inspiration" component={InspirationScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Sos" component={SosScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="LibraryCategory" component={LibraryCategoryScreen} />
        <Stack.Screen name="Book" component={BookScreen} />
        <Stack.Screen name="Reader" component={ReaderScreen} />
        <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
