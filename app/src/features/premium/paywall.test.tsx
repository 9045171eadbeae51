import { purchaseRoutes } from '@dawnline/core/api/purchases';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import type { StackRoutes } from '@/navigation/routes';
import { Button } from '@/ui/button';
import { api, signedInApp } from '../../../../test/support/app-under-test';
import { onRoute, refusal } from '../../../../test/support/memory-api/memory-api';
import type { Billing } from './billing';
import { followRenewals } from './follow-renewals';
import { PaywallScreen } from './paywall-screen';
import { usePremium } from './use-premium';

const NOTHING = { premium: false, expiresAt: null };
const BOUGHT = { premium: true, expiresAt: null, proof: 'receipt' };
const Stack = createNativeStackNavigator<StackRoutes>();
const proceed = jest.fn();
afterEach(() => proceed.mockClear());

function Gated() {
  const { hasPremium, unlock } = usePremium();
  return <Button label={hasPremium ? 'Open' : 'Locked'} onPress={() => unlock('chat', proceed)} />;
}

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

async function openPaywall(store: Partial<Billing> | null) {
  const idle = async () => NOTHING;
  const billing = store && { getStatus: idle, purchase: idle, restore: idle, ...store };
  const app = await signedInApp({ services: { billing } });
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Settings" component={Gated} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: app.wrapper },
  );
  await press('Locked');
  const confirm = jest.fn(() =>
    HttpResponse.json(Object.assign(app.server.user, { premium: true })),
  );
  api.use(onRoute(purchaseRoutes.confirmPurchase, confirm));
  return { ...app, confirm };
}

test.each([
  ['Get Premium', 'purchase'],
  ['Restore purchase', 'restore'],
])('%s unlocks and returns to what was tapped', async (button, errand) => {
  await openPaywall({ [errand]: async () => BOUGHT });
  await press(button);
  await screen.findByRole('button', { name: 'Open' });
  expect(proceed).toHaveBeenCalledTimes(1);
});

test.each([
  [/was cancelled/, async () => NOTHING],
  [/could not complete/, () => Promise.reject(new Error('declined'))],
  [/could not be verified/, async () => ({ premium: true, expiresAt: null })],
])('a purchase that ends with %s keeps the gate', async (message, purchase) => {
  const { session, server } = await openPaywall({ purchase });
  await press('Get Premium');
  await screen.findByText(message);
  expect(screen.queryByText(/Renews/)).toBeNull();
  await press('Close');
  await screen.findByRole('button', { name: 'Locked' });

  await act(() => session.updateUser({ ...server.user, premium: true }));
  expect(proceed).not.toHaveBeenCalled();
});

test('a build with no Billing says so, and offers nothing to buy', async () => {
  await openPaywall(null);
  await screen.findByText('Purchases are unavailable');
  expect(screen.queryByRole('button', { name: 'Get Premium' })).toBeNull();
});

test('the gate returns at expiry while offline', async () => {
  const { session, server, services } = await openPaywall(null);
  const premiumExpiresAt = Date.now() + 60_000;
  services.now = () => premiumExpiresAt - 20;
  await act(() => session.updateUser({ ...server.user, premium: true, premiumExpiresAt }));
  act(() => services.online.setState(false));
  await screen.findByRole('button', { name: 'Open' });

  services.now = () => premiumExpiresAt;
  expect(await screen.findByRole('button', { name: 'Locked' })).toBeOnTheScreen();
});

test('a payment that could not be confirmed is confirmed later, unasked', async () => {
  const app = await openPaywall({ purchase: async () => BOUGHT, getStatus: async () => BOUGHT });
  app.confirm.mockReturnValueOnce(refusal(503, 'storeUnavailable'));
  await press('Get Premium');
  await screen.findByText(/no need to pay again/);

  const stop = followRenewals(app.services).start!(app.account);
  await waitFor(() => expect(proceed).toHaveBeenCalled());
  stop();
});
