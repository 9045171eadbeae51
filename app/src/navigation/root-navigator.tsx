import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useSessionState } from '@/data/hooks/use-session';
import { AiPrivacyScreen } from '@/features/assistant/ai-privacy-screen';
import { LegalScreen } from '@/features/legal/legal-screen';
import { MealEditorScreen } from '@/features/meals/meal-editor-screen';
import { AddEmailScreen } from '@/features/passkeys/add-email-screen';
import { SignInMethodsScreen } from '@/features/passkeys/sign-in-methods-screen';
import { PaywallScreen } from '@/features/premium/paywall-screen';
import { DeleteAccountScreen } from '@/features/settings/delete-account-screen';
import { ExportScreen } from '@/features/settings/export/export-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SleepScreen } from '@/features/sleep/sleep-screen';
import { ConnectSourcesScreen } from '@/features/sources/connect-sources-screen';
import { SourceDetailScreen } from '@/features/sources/source-detail-screen';
import { DisclaimerScreen } from '@/features/welcome/disclaimer-screen';
import { EmailSignInScreen } from '@/features/welcome/email-sign-in-screen';
import { WelcomeScreen } from '@/features/welcome/welcome-screen';
import { WorkoutDetailScreen } from '@/features/workouts/workout-detail-screen';
import { ErrorBoundary } from '@/ui/error-boundary';
import { BackHeader } from './back-header';
import type { StackRoutes } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// Not a native modal, which on iOS would cover the snackbar.
const FROM_BELOW = { animation: 'slide_from_bottom', animationDuration: 280 } as const;

// A swipe across a chart scrubs it, so only one from the screen's edge goes back.
const SCRUBBED = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactNode {
  const userId = useSessionState(({ user }) => user?.id);
  const hasAccepted = useSessionState(({ user }) => Boolean(user?.disclaimerAcceptedAt));
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ErrorBoundary header={<BackHeader />}>{children}</ErrorBoundary>
      )}
    >
      <Stack.Group navigationKey={userId ?? 'signedOut'}>
        {hasAccepted && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="ConnectSources" component={ConnectSourcesScreen} />
            <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
            <Stack.Screen name="Sleep" component={SleepScreen} options={SCRUBBED} />
            <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
            <Stack.Screen name="MealEditor" component={MealEditorScreen} options={FROM_BELOW} />
            <Stack.Screen name="Paywall" component={PaywallScreen} options={FROM_BELOW} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="SignInMethods" component={SignInMethodsScreen} />
            <Stack.Screen name="AddEmail" component={AddEmailScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
            <Stack.Screen name="AiPrivacy" component={AiPrivacyScreen} />
          </>
        )}
        {userId ? (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
          </>
        )}
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
