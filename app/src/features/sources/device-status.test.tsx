import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, waitFor, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { connectionsOf } from '@/health/import/connections';
import { HEALTH_TOPIC, healthState, initialState, type HealthState } from '@/health/import/state';
import type { HealthSource } from '@/health/source';
import { signedInApp } from '../../../../test/support/app-under-test';
import { DataRows } from '../settings/data-rows';
import { ConnectStoreBanner } from './connect-store-banner';
import { DeviceRows } from './device-rows';

// Local times, because the rows format instants in the process's time zone.
const NOW = Date.parse('2026-03-20T12:00');
const LAST_SYNC_AT = Date.parse('2026-01-15T12:00');
const OTHER_DEVICE_SUBTITLE = 'Last synced Jan 15 on another device';

const CONNECTED_STATE: HealthState = {
  ...initialState(NOW),
  status: 'connected',
  lastChangeAt: LAST_SYNC_AT,
  lastWatchReadingAt: LAST_SYNC_AT,
};

const services = {
  now: () => NOW,
  health: { store: 'healthKit', availability: async () => 'ready' } as HealthSource,
};

const Stack = createNativeStackNavigator();

interface DeviceStates {
  /** In this device's database. Signing out erases it. */
  local?: HealthState;
  /** What this device last uploaded. It outlives a sign-out. */
  uploaded?: HealthState;
  /** What each other device last uploaded. Null means that it disconnected. */
  otherDevices?: (HealthState | null)[];
}

async function renderRows(
  Rows: ComponentType,
  { local, uploaded, otherDevices = [] }: DeviceStates,
) {
  const connections = otherDevices.flatMap((state, index) =>
    connectionsOf(state, `device-${index}`),
  );
  const { wrapper, account } = await signedInApp({ records: { connections }, services });
  const { store, deviceId } = account;
  if (uploaded) await store.save({ connections: connectionsOf(uploaded, deviceId) });
  if (local) await store.transaction((transaction) => healthState.write(transaction, local));
  await account.sync.run();
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Rows" component={Rows} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
  return account;
}

describe('the sources row in Settings', () => {
  test('counts the health store and watch that this device reads', async () => {
    await renderRows(DataRows, { local: CONNECTED_STATE, uploaded: CONNECTED_STATE });
    expect(await screen.findByText('2 sources')).toBeOnTheScreen();
  });

  test('ignores the connections that this device uploaded before a sign-out', async () => {
    await renderRows(DataRows, { uploaded: CONNECTED_STATE });
    expect(await screen.findByText('None connected')).toBeOnTheScreen();
  });

  test('shows the latest sync among other devices', async () => {
    const olderState = { ...CONNECTED_STATE, lastChangeAt: Date.parse('2026-01-02T12:00') };
    await renderRows(DataRows, { otherDevices: [olderState, CONNECTED_STATE] });
    expect(await screen.findByText(OTHER_DEVICE_SUBTITLE)).toBeOnTheScreen();
  });

  test('ignores another device that disconnected', async () => {
    await renderRows(DataRows, { otherDevices: [null] });
    expect(await screen.findByText('None connected')).toBeOnTheScreen();
  });
});

describe('the device rows in Connect Sources', () => {
  test.each(['Apple Health', 'Apple Watch'])(
    '%s shows another device’s last sync',
    async (name) => {
      await renderRows(DeviceRows, { otherDevices: [CONNECTED_STATE] });
      const row = within(await screen.findByLabelText(name));
      expect(await row.findByText(OTHER_DEVICE_SUBTITLE)).toBeOnTheScreen();
    },
  );

  test('the watch row shows this device’s status once its health store is connected', async () => {
    const local = { ...CONNECTED_STATE, lastWatchReadingAt: null };
    await renderRows(DeviceRows, { local, otherDevices: [CONNECTED_STATE] });
    expect(await screen.findByText('No readings in Apple Health yet')).toBeOnTheScreen();
  });
});

describe('the health store banner on Today', () => {
  const BANNER_TITLE = 'Apple Health has stopped syncing';

  test('appears after a sign-out', async () => {
    await renderRows(ConnectStoreBanner, { uploaded: CONNECTED_STATE });
    expect(await screen.findByText(BANNER_TITLE)).toBeOnTheScreen();
  });

  test('disappears when this device connects', async () => {
    const { store } = await renderRows(ConnectStoreBanner, { uploaded: CONNECTED_STATE });
    await screen.findByText(BANNER_TITLE);
    await act(() =>
      store.transaction(async (transaction) => {
        await healthState.write(transaction, CONNECTED_STATE);
        transaction.touch(HEALTH_TOPIC);
      }),
    );
    await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).toBeNull());
  });
});
