import type { PremiumFeature } from '@dawnline/core/premium/gates';
import { localDateSchema } from '@dawnline/core/records/fields';
import { PROVIDERS } from '@dawnline/core/sources/providers';
import { TREND_METRICS } from '@dawnline/core/trends/trend';
import type { LinkingOptions } from '@react-navigation/native';
import { z } from 'zod';
import { LEGAL_PAGES, LOG_SECTIONS, type StackRoutes } from './routes';

/** Anyone can write a link, so a value that does not fit is dropped. */
function checked<T>(schema: z.ZodType<T>): (text: string) => T | undefined {
  return (text) => schema.safeParse(text).data;
}

const date = checked(localDateSchema);
const PAYWALL_FEATURES: PremiumFeature[] = ['chat', 'fullBriefing', 'longTrends', 'export'];

/** `home` lies beneath whatever a link opens, so that Back leads somewhere. */
export function linkingFrom(home: 'Tabs' | 'Welcome'): LinkingOptions<StackRoutes> {
  return {
    prefixes: ['dawnline://'],
    config: {
      initialRouteName: home,
      screens: {
        Welcome: 'welcome',
        EmailSignIn: 'sign-in',
        Disclaimer: 'disclaimer',
        Tabs: {
          screens: {
            Today: '',
            Trends: {
              path: 'trends',
              parse: {
                metric: checked(z.enum(TREND_METRICS)),
                days: checked(z.coerce.number().int().positive()),
              },
            },
            Workouts: 'workouts',
            Log: { path: 'log', parse: { section: checked(z.enum(LOG_SECTIONS)), date } },
            AskAi: 'ask',
          },
        },
        ConnectSources: { path: 'sources', parse: { onboarding: checked(z.stringbool()) } },
        SourceDetail: `sources/:provider(${PROVIDERS.join('|')})`,
        Sleep: { path: 'sleep', parse: { date } },
        WorkoutDetail: 'workouts/:id',
        MealEditor: { path: 'meal', parse: { date } },
        Paywall: `premium/:feature(${PAYWALL_FEATURES.join('|')})?`,
        Settings: 'settings',
        SignInMethods: 'settings/sign-in',
        AddEmail: 'settings/email',
        Export: 'settings/export',
        DeleteAccount: 'settings/delete',
        AiPrivacy: 'settings/ai',
        Legal: `legal/:page(${LEGAL_PAGES.join('|')})`,
      },
    },
  };
}
