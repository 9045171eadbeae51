import { purchaseRoutes } from '@dawnline/core/api/purchases';
import { HttpResponse } from 'msw';
import { api, signedInApp } from '../../../../test/support/app-under-test';
import { onRoute } from '../../../../test/support/memory-api/memory-api';
import { confirmLatest } from './follow-renewals';

async function proofsSent(premium: boolean, proofs: string[]) {
  const { account, server } = await signedInApp({ user: { premium } });
  const confirm = jest.fn(() => HttpResponse.json(server.user));
  api.use(onRoute(purchaseRoutes.confirmPurchase, confirm));
  for (const proof of proofs) {
    await confirmLatest(
      { getStatus: async () => ({ premium: true, expiresAt: null, proof }) },
      account,
    );
  }
  return confirm.mock.calls.length;
}

test('each of a subscriber’s proofs is sent once', async () => {
  expect(await proofsSent(true, ['first', 'first', 'renewed', 'renewed'])).toBe(2);
});

test('an account that never went to the store does not take the device’s subscription', async () => {
  expect(await proofsSent(false, ['first', 'renewed'])).toBe(0);
});
