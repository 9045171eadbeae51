import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AskAiScreen } from '@/features/assistant/ask-ai-screen';
import { LogScreen } from '@/features/log/log-screen';
import { usePremium } from '@/features/premium/use-premium';
import { TodayScreen } from '@/features/today/today-screen';
import { TrendsScreen } from '@/features/trends/trends-screen';
import { WorkoutsScreen } from '@/features/workouts/workouts-screen';
import { ErrorBoundary } from '@/ui/error-boundary';
import { useLayout } from '@/ui/use-layout';
import type { TabRoutes } from './routes';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { isWide } = useLayout();
  const { unlock } = usePremium();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Trends" component={TrendsScreen} />
      <Tabs.Screen name="Workouts" component={WorkoutsScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen
        name="AskAi"
        component={AskAiScreen}
        listeners={({ navigation }) => ({
          // The tab switches first, since switching afterwards would close the Paywall.
          tabPress: (event) => {
            event.preventDefault();
            navigation.navigate('AskAi');
            unlock('chat');
          },
        })}
      />
    </Tabs.Navigator>
  );
}
