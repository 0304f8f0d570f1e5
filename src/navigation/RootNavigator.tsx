import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { JSX } from 'react';
import { DialogProvider } from '../components/ui/Dialog/DialogProvider';
import { ClassDetailScreen } from '../screens/ClassDetailScreen';
import { GetReadyScreen } from '../screens/GetReadyScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LiveBoardScreen } from '../screens/LiveBoardScreen';
import { PasteRosterScreen } from '../screens/PasteRosterScreen';
import { PlansScreen } from '../screens/PlansScreen';
import { PulseCheckScreen } from '../screens/PulseCheckScreen';
import { SessionSummaryScreen } from '../screens/SessionSummaryScreen';
import { StrapCheckScreen } from '../screens/StrapCheckScreen';
import { StudentHistoryScreen } from '../screens/StudentHistoryScreen';
import { TermReportScreen } from '../screens/TermReportScreen';
import { WallBoardScreen } from '../screens/WallBoardScreen';
import { useTheme } from '../theme';
import type { RootStackParamList } from '../types/navigation';
import { AppPrompts } from './AppPrompts';
import { BottomTabs } from './BottomTabs';
import { renderGatedScreen } from './NameGate';
import { renderSessionScreen } from './RunningSessionGate';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A transition would show names on the projector, and a swipe must not leave the wall board.
const BOARD_OPTIONS = { animation: 'none', gestureEnabled: false } as const;
const WALL_OPTIONS = { ...BOARD_OPTIONS, statusBarHidden: true } as const;

export function RootNavigator(): JSX.Element {
  const { isDark } = useTheme();

  return (
    <NavigationContainer theme={isDark ? DarkTheme : DefaultTheme}>
      <DialogProvider>
        <Stack.Navigator
          screenLayout={renderGatedScreen}
          screenOptions={{ headerShown: false, statusBarStyle: isDark ? 'light' : 'dark' }}
        >
          <Stack.Screen name="Tabs" component={BottomTabs} />
          <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
          <Stack.Screen name="PasteRoster" component={PasteRosterScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="GetReady" component={GetReadyScreen} />
          <Stack.Group screenLayout={renderSessionScreen}>
            <Stack.Screen name="LiveBoard" component={LiveBoardScreen} options={BOARD_OPTIONS} />
            <Stack.Screen name="WallBoard" component={WallBoardScreen} options={WALL_OPTIONS} />
            <Stack.Screen name="PulseCheck" component={PulseCheckScreen} />
          </Stack.Group>
          <Stack.Screen name="SessionSummary" component={SessionSummaryScreen} />
          <Stack.Screen name="StrapCheck" component={StrapCheckScreen} />
          <Stack.Screen name="StudentHistory" component={StudentHistoryScreen} />
          <Stack.Screen name="TermReport" component={TermReportScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
        <AppPrompts />
      </DialogProvider>
    </NavigationContainer>
  );
}
