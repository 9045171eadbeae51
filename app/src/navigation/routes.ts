import type { PremiumFeature } from '@dawnline/core/premium/gates';
import type { Provider } from '@dawnline/core/sources/providers';
import type { LocalDate } from '@dawnline/core/time/days';
import type { TrendMetric } from '@dawnline/core/trends/trend';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const LOG_SECTIONS = ['meals', 'habits'] as const;
export const LEGAL_PAGES = ['scores', 'privacy', 'terms', 'disclaimer'] as const;

export type TabRoutes = {
  Today: undefined;
  Trends: { metric?: TrendMetric; days?: number; habitId?: string } | undefined;
  Workouts: undefined;
  Log: { section?: (typeof LOG_SECTIONS)[number]; date?: LocalDate } | undefined;
  AskAi: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  EmailSignIn: undefined;
  Disclaimer: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ConnectSources: { onboarding?: boolean } | undefined;
  SourceDetail: { provider: Provider };
  Sleep: { date?: LocalDate } | undefined;
  WorkoutDetail: { id: string };
  MealEditor: { id?: string; date?: LocalDate } | undefined;
  Paywall: { feature?: PremiumFeature } | undefined;
  Settings: undefined;
  SignInMethods: undefined;
  AddEmail: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  AiPrivacy: undefined;
  Legal: { page: (typeof LEGAL_PAGES)[number] };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;
