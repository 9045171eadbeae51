import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { StackRoutes } from '@/navigation/routes';
import { signedInApp } from '../../../../test/support/app-under-test';
import { DisclaimerScreen } from './disclaimer-screen';

const Stack = createNativeStackNavigator<StackRoutes>();

test('the disclaimer and its footer render no string directly inside a View', async () => {
  const { wrapper } = await signedInApp({ user: { disclaimerAcceptedAt: null } });
  render(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper },
  );
  await screen.findByRole('button', { name: 'I understand' });
  const views = screen.root.findAll(({ type }) => String(type) === 'View');
  const viewChildren = views.flatMap(({ children }) => children);
  expect(viewChildren.filter((child) => typeof child === 'string')).toEqual([]);
});
