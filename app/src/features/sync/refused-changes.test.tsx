import { syncRoutes } from '@dawnline/core/api/sync';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { api, signedInApp } from '../../../../test/support/app-under-test';
import { loggedMeal } from '../../../../test/support/log-records';
import { onRoute } from '../../../../test/support/memory-api/memory-api';
import { RefusedChanges } from './refused-changes';

test.each([
  ['Try again', 1],
  ['Discard', 0],
])('a refused meal is named, and “%s” settles it', async (choice, mealsOnServer) => {
  const { wrapper, account, server } = await signedInApp();
  const refused = [{ collection: 'meals', id: 'meal', reason: 'invalid', message: '' }];
  const reply = { serverTime: Date.now(), refused, corrections: {}, cursor: 0 };
  api.use(onRoute(syncRoutes.push, () => HttpResponse.json(reply), { once: true }));
  await account.store.save({ meals: [loggedMeal()] });
  await account.sync.run();

  render(<RefusedChanges />, { wrapper });
  await screen.findByText('1 change was not accepted');
  await userEvent.press(screen.getByRole('button', { name: 'Review' }));
  expect(screen.getByText('Salmon bowl')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: choice }));
  await waitFor(() => expect(screen.queryByText(/not accepted/)).toBeNull());

  await act(account.sync.run);
  expect(server.records.stored().meals ?? []).toHaveLength(mealsOnServer);
  expect(await account.countUnsent()).toBe(0);
});
