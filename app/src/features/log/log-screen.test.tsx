import type { Drafts } from '@dawnline/core/records/collections';
import { settingDrafts } from '@dawnline/core/records/settings';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { recordsIn } from '@/data/store/record-queries';
import type { StackRoutes, TabRoutes } from '@/navigation/routes';
import { signedInApp } from '../../../../test/support/app-under-test';
import { loggedHabit } from '../../../../test/support/log-records';
import { MealEditorScreen } from '../meals/meal-editor-screen';
import { LogScreen } from './log-screen';

const Stack = createNativeStackNavigator<StackRoutes>();
const Tab = createBottomTabNavigator<TabRoutes>();

function LogTab() {
  return (
    <Tab.Navigator tabBar={() => null} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Log" component={LogScreen} />
    </Tab.Navigator>
  );
}

async function openLog(time: string, zone: string, records: Drafts = {}) {
  const place = { time, zone };
  const { wrapper, account, services } = await signedInApp({
    records: { habits: [loggedHabit('alcohol', 'Alcohol')], ...records },
    services: { now: () => Date.parse(place.time), timeZone: () => place.zone },
  });
  account.sync.stop();
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={LogTab} />
        <Stack.Screen name="MealEditor" component={MealEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
  return {
    store: account.store,
    stored: (name: 'meals' | 'habitEntries') => account.store.read((sql) => recordsIn(sql, name)),
    reopenAt: (next: typeof place) =>
      act(async () => {
        services.foreground.setState(false);
        Object.assign(place, next);
        services.foreground.setState(true);
      }),
  };
}

const press = async (name: string | RegExp) => fireEvent.press(await screen.findByLabelText(name));
const type = async (name: string, text: string) => {
  const field = await screen.findByLabelText(name);
  await act(async () => fireEvent.changeText(field, text));
};

async function addMeal() {
  await press('Add meal');
  await type('Name', 'Kaya toast');
  await type('Calories', '450');
  await press('Save meal');
}

async function addMealAndTick() {
  await addMeal();
  await screen.findByLabelText(/^450 of/);
  fireEvent.press(screen.getByText('Habits'));
  fireEvent.press(await screen.findByRole('checkbox'));
  await screen.findByText('Yes');
}

test.each([
  ['20:25', '00:00', '2026-03-10'],
  ['01:30', '00:00', '2026-03-10'],
  ['01:30', '04:00', '2026-03-09'],
])(
  'at %s in New York, with days starting at %s, entries go on %s',
  async (time, dayStartsAt, date) => {
    const now = `2026-03-10T${time}-04:00`;
    const { stored } = await openLog(now, 'America/New_York', {
      settings: settingDrafts({ dayStartsAt }),
    });
    await addMealAndTick();
    expect(await stored('meals')).toMatchObject([
      { date, eatenAt: Date.parse(now), offsetMin: -240 },
    ]);
    expect(await stored('habitEntries')).toMatchObject([{ date }]);
  },
);

test('entries from Singapore keep their date, and stay in reach, in San Francisco’s yesterday', async () => {
  const { stored, reopenAt } = await openLog('2026-03-10T00:30+08:00', 'Asia/Singapore');
  await addMealAndTick();
  await reopenAt({ time: '2026-03-09T23:30-07:00', zone: 'America/Los_Angeles' });
  await screen.findByText('Not logged');

  await press(/^Tuesday/);
  await screen.findByText('Yes');
  fireEvent.press(screen.getByText('Meals'));
  fireEvent.press(await screen.findByText('Kaya toast'));
  await type('Calories', '500');
  await press('Save meal');
  await screen.findByLabelText(/^500 of/);
  expect(await stored('meals')).toMatchObject([
    { date: '2026-03-10', eatenAt: Date.parse('2026-03-10T00:30+08:00'), offsetMin: 480 },
  ]);
});

test('a failed save is shown, and what was typed can be saved afterwards', async () => {
  const { store, stored } = await openLog('2026-03-10T08:00Z', 'UTC');
  jest.spyOn(store, 'save').mockRejectedValueOnce(new Error('database or disk is full'));
  await addMeal();
  await screen.findByText('Not saved');
  await press('Save meal');
  await screen.findByLabelText(/^450 of/);
  expect(await stored('meals')).toMatchObject([{ name: 'Kaya toast', mealType: 'breakfast' }]);
});
