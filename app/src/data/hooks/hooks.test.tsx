import { settingDrafts } from '@dawnline/core/records/settings';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import times from 'lodash/times.js';
import { signedInApp, signedOutApp } from '../../../../test/support/app-under-test';
import { LOGGED_AT, loggedMeal } from '../../../../test/support/log-records';
import { useToday } from './use-device';
import { useNewestRecords, useSummaries } from './use-records';
import { useSettings } from './use-session';
import { useStoreQuery } from './use-store-query';

const DAY = { from: '2026-03-10', to: '2026-03-10' };

test('a meal saved offline raises the day’s total', async () => {
  const { wrapper, account, services } = await signedInApp({ records: { meals: [loggedMeal()] } });
  services.online.setState(false);
  const { result } = renderHook(() => useSummaries(DAY).data?.[0]?.kcalIn, { wrapper });
  await waitFor(() => expect(result.current).toBe(600));

  await act(() => account.store.save({ meals: [loggedMeal({ id: 'snack', kcal: 150 })] }));
  await waitFor(() => expect(result.current).toBe(750));
});

test('a query is read again for its own topics only', async () => {
  const { wrapper, account } = await signedInApp();
  let reads = 0;
  const { result } = renderHook(() => useStoreQuery(['n'], ['notes'], async () => ++reads).data, {
    wrapper,
  });
  await waitFor(() => expect(result.current).toBe(1));

  await act(() => account.store.save({ meals: [loggedMeal()] }));
  await act(() => account.store.transaction(async ({ touch }) => touch('notes')));
  await waitFor(() => expect(result.current).toBe(2));
  expect(reads).toBe(2);
});

test('the newest records come a page at a time', async () => {
  const meals = times(150, (n) => loggedMeal({ id: `meal-${n}`, eatenAt: LOGGED_AT + n }));
  const { wrapper } = await signedInApp({ records: { meals } });
  const { result } = renderHook(() => ({ ...useNewestRecords('meals') }), { wrapper });
  await waitFor(() => expect(result.current.data).toHaveLength(100));

  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(result.current.hasNextPage).toBe(false));
  expect(result.current.data?.map(({ id }) => id)).toEqual(meals.map(({ id }) => id).reverse());
});

test('settings follow a save, and return to the defaults on sign-out', async () => {
  const { wrapper, account, session } = await signedInApp();
  const { result } = renderHook(() => useSettings().units, { wrapper });

  await act(() => account.store.save({ settings: settingDrafts({ units: 'imperial' }) }));
  await waitFor(() => expect(result.current).toBe('imperial'));
  await act(session.signOut);
  expect(result.current).toBe('metric');
});

test('today moves on when the app returns after midnight', async () => {
  let now = Date.parse('2026-03-10T22:30Z');
  const { wrapper, services } = await signedOutApp({
    now: () => now,
    timeZone: () => 'Europe/Oslo',
  });
  const { result } = renderHook(useToday, { wrapper });
  expect(result.current).toBe('2026-03-10');

  act(() => services.foreground.setState(false));
  now = Date.parse('2026-03-10T23:30Z');
  act(() => services.foreground.setState(true));
  expect(result.current).toBe('2026-03-11');
});
