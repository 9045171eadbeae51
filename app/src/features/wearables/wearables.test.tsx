import { WEARABLE_RETURN_PATH, wearableRoutes } from '@dawnline/core/api/wearables';
import type { SourceConnection } from '@dawnline/core/records/connection';
import type { Provider } from '@dawnline/core/sources/providers';
import {
  NavigationContainer,
  NavigationRouteContext,
  getStateFromPath,
} from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { api, signedInApp } from '../../../../test/support/app-under-test';
import { onRoute } from '../../../../test/support/memory-api/memory-api';
import { linkingFrom } from '@/navigation/linking';
import { ReconnectBanner } from './reconnect-banner';
import { WearableRows } from './wearable-rows';

jest.mock('expo-auth-session', () => ({ makeRedirectUri: () => 'dawnline://wearables/return' }));

function connection(provider: Provider, fields: Partial<SourceConnection>) {
  const unset = {
    deviceId: null,
    lastSyncAt: null,
    progress: null,
    reason: null,
    accessEndedAt: null,
    errorMessage: null,
  };
  return { ...unset, id: provider, provider, status: 'connected' as const, metrics: [], ...fields };
}

async function show(connections: ReturnType<typeof connection>[]) {
  const wearables = [
    { provider: 'suunto', isSetUp: false, supplies: ['sleep', 'hrv', 'rhr'], accountId: null },
    { provider: 'wahoo', isSetUp: true, supplies: ['workouts'], accountId: null },
  ];
  const { wrapper, services } = await signedInApp({ records: { connections } });
  api.use(onRoute(wearableRoutes.listWearables, () => HttpResponse.json({ wearables })));
  render(
    <NavigationContainer>
      <ReconnectBanner />
      <NavigationRouteContext value={{ key: 'sources', name: 'ConnectSources' }}>
        <WearableRows />
      </NavigationRouteContext>
    </NavigationContainer>,
    { wrapper },
  );
  await screen.findByText('Sleep, HRV');
  return services;
}

it('offers no Connect for a service that is not set up, and says when the network is needed', async () => {
  const { online } = await show([]);
  expect(screen.getByText('Not set up')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Connect Suunto' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Connect Wahoo' })).toBeVisible();

  await act(async () => online.setState(false));
  expect(await screen.findAllByText('Needs connection')).toHaveLength(7);
});

it('shows no progress while offline, and forgets a failed attempt once back online', async () => {
  const { online } = await show([connection('oura', { progress: 0.5 })]);
  api.use(onRoute(wearableRoutes.beginWearableLink, () => HttpResponse.error()));
  await act(async () => online.setState(false));
  fireEvent.press(screen.getByRole('button', { name: 'Connect Wahoo' }));
  expect(await screen.findByText(/could not be reached/)).toBeVisible();
  expect(screen.queryByText(/50%/)).toBeNull();

  await act(async () => online.setState(true));
  expect(await screen.findByText(/50%/)).toBeVisible();
  expect(screen.queryByText(/could not be reached/)).toBeNull();
});

it('asks for Reconnect only of dead grants, and explains a passing fault', async () => {
  await show([
    connection('oura', { status: 'error', reason: 'refreshRefused' }),
    connection('garmin', { status: 'error', reason: 'deregistered' }),
    connection('polar', { reason: 'throttled' }),
  ]);
  expect(screen.getByText('2 sources have stopped syncing')).toBeVisible();
  expect(screen.getByText(/^Reconnect Garmin and Oura/)).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Reconnect / })).toHaveLength(2);
  expect(screen.getByText(/Polar is limiting requests/)).toBeVisible();
});

it('opens no screen for the return address, which Android also delivers as a link', () => {
  expect(
    getStateFromPath(`${WEARABLE_RETURN_PATH}?code=a`, linkingFrom('Tabs').config),
  ).toBeUndefined();
});
