import { wearableRoutes } from '@dawnline/core/api/wearables';
import { briefingBasis } from '@dawnline/core/briefing/timing';
import type { Drafts } from '@dawnline/core/records/collections';
import { DEFAULT_SETTINGS } from '@dawnline/core/records/settings';
import { emptySummary } from '@dawnline/core/summaries/daily-summary';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { Dimensions } from 'react-native';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { SleepScreen } from '@/features/sleep/sleep-screen';
import { SourceDetailScreen } from '@/features/sources/source-detail-screen';
import { TodayScreen } from '@/features/today/today-screen';
import type { HealthSource } from '@/health/source';
import { api, signedInApp } from '../../../test/support/app-under-test';
import { untimedSleep } from '../../../test/support/health-records';
import { onRoute } from '../../../test/support/memory-api/memory-api';
import type { StackRoutes } from './routes';

jest.mock('expo-auth-session', () => ({ makeRedirectUri: () => 'dawnline://wearables/return' }));

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };
const TODAY = '2026-03-20';
const SLEEP_MIN = 480;

const records: Drafts = {
  sleep: [untimedSleep(TODAY, SLEEP_MIN, { source: 'oura' })],
  briefings: [
    {
      id: TODAY,
      date: TODAY,
      status: 'ready',
      basis: briefingBasis(
        { ...emptySummary(TODAY, 0), sleepMin: SLEEP_MIN },
        DEFAULT_SETTINGS,
        true,
      ),
      full: true,
      text: 'You slept well.',
      metricsUsed: [],
      chips: [],
      wordedByAi: true,
      shown: [{ purpose: 'wording', instructions: 'Be brief.', input: 'Sleep: 8 h' }],
    },
  ],
};

const services = {
  now: () => Date.parse(`${TODAY}T08:00Z`),
  timeZone: () => 'UTC',
  health: { store: 'healthKit', availability: async () => 'ready' } as HealthSource,
};

const Stack = createNativeStackNavigator<StackRoutes>();

async function resizeWindow(size: { width: number; height: number }) {
  await act(async () => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
}

async function renderInPortrait(routeName: keyof StackRoutes) {
  const { wrapper } = await signedInApp({ user: { premium: true }, records, services });
  api.use(onRoute(wearableRoutes.listWearables, () => HttpResponse.json({ wearables: [] })));
  await resizeWindow(PORTRAIT);
  render(
    <NavigationContainer>
      <Stack.Navigator initialRouteName={routeName} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TodayScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Sleep" component={SleepScreen} />
        <Stack.Screen
          name="SourceDetail"
          component={SourceDetailScreen}
          initialParams={{ provider: 'oura' }}
        />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
}

test('text typed in a sheet survives a rotation', async () => {
  await renderInPortrait('Settings');
  fireEvent.press(await screen.findByText('Calories'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Daily target'), '2500'));
  await resizeWindow(LANDSCAPE);
  expect(screen.getByLabelText('Daily target')).toHaveDisplayValue('2500');
});

test('the sign-out dialog stays open after a rotation', async () => {
  await renderInPortrait('Settings');
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Sign out?');
  await resizeWindow(LANDSCAPE);
  expect(screen.getByText('Sign out?')).toBeOnTheScreen();
});

test('the night calendar stays open after a rotation', async () => {
  await renderInPortrait('Sleep');
  fireEvent.press(await screen.findByLabelText(/^Choose a night, /));
  await resizeWindow(LANDSCAPE);
  expect(screen.getByText('March 2026')).toBeOnTheScreen();
});

test('the dialog for removing a source’s data stays open after a rotation', async () => {
  await renderInPortrait('SourceDetail');
  fireEvent.press(await screen.findByText(/^Remove/));
  await resizeWindow(LANDSCAPE);
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});

test('the briefing’s model requests stay open after a rotation', async () => {
  await renderInPortrait('Tabs');
  fireEvent.press(await screen.findByText('You slept well.'));
  fireEvent.press(screen.getByText('See what the AI was shown'));
  await resizeWindow(LANDSCAPE);
  expect(screen.getByText('Sleep: 8 h')).toBeOnTheScreen();
});
