import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@dawnline/core/api/accounts';
import { exportRoutes } from '@dawnline/core/api/export';
import { purchaseRoutes } from '@dawnline/core/api/purchases';
import { DAY_MS } from '@dawnline/core/time/days';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { loggedMeal } from '../../../test/support/log-records';
import { pull, push } from '../../../test/support/sync-calls';
import { startTestServer, type TestServer, type TestUser } from '../../../test/support/test-server';
import { grantPremium } from './entitlements';
import type { Purchase } from './verifier';

let now = Date.parse('2026-03-11T08:00Z');
const store = new Map<string, Purchase>();
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ services: { now: () => now } })));
beforeEach(() => void (server.services.verifyPurchase = async (proof) => store.get(proof) ?? null));
afterAll(() => server.close());

function sell(days: number, id: string = randomUUID()): string {
  const proof = randomUUID();
  store.set(proof, { id, expiresAt: now + days * DAY_MS });
  return proof;
}

const confirm = (me: TestUser, proof: string) =>
  me.call(purchaseRoutes.confirmPurchase, { body: { proof } });
const isUnlocked = async (me: TestUser) => (await me.send(exportRoutes.planExport)).ok;

test('a verified purchase unlocks until it expires, and expiry deletes nothing', async () => {
  const me = await server.signIn();
  await push(me, { meals: [loggedMeal()] });
  expect(await isUnlocked(me)).toBe(false);

  const premiumExpiresAt = now + 30 * DAY_MS;
  expect(await confirm(me, sell(30))).toMatchObject({ premium: true, premiumExpiresAt });
  now = premiumExpiresAt - 1;
  expect(await isUnlocked(me)).toBe(true);
  now = premiumExpiresAt;
  expect(await isUnlocked(me)).toBe(false);
  expect((await pull(me)).changes.meals).toEqual([loggedMeal()]);
});

test('a renewal extends a subscription and a refund ends it', async () => {
  const me = await server.signIn();
  await confirm(me, sell(30, 'renewed'));
  expect((await confirm(me, sell(60, 'renewed'))).premiumExpiresAt).toBe(now + 60 * DAY_MS);
  await confirm(me, sell(0, 'renewed'));
  expect(await isUnlocked(me)).toBe(false);
});

test('a lapsed purchase shortens neither another purchase nor a grant', async () => {
  const me = await server.signIn();
  await confirm(me, sell(30));
  expect((await confirm(me, sell(-1))).premiumExpiresAt).toBe(now + 30 * DAY_MS);
  await grantPremium(server.services.database, me.user.id, null);
  expect(await confirm(me, sell(-1))).toMatchObject({ premium: true, premiumExpiresAt: null });
});

test('one purchase unlocks one account, whichever of its proofs is shown', async () => {
  const users = await Promise.all([server.signIn(), server.signIn(), server.signIn()]);
  const tries = await Promise.allSettled(users.map((user) => confirm(user, sell(30, 'shared'))));
  const taken = { reason: { status: 409, code: 'purchaseTaken' } };
  expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject([taken, taken]);
  expect((await Promise.all(users.map(isUnlocked))).sort()).toEqual([false, false, true]);
});

test('deleting an account frees its purchase', async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const proof = sell(30);
  await confirm(first, proof);
  await first.call(accountRoutes.deleteAccount);
  await confirm(second, proof);
  expect(await isUnlocked(second)).toBe(true);
});

test.each([
  ['purchaseRefused', async () => null],
  ['storeUnavailable', () => Promise.reject(new Error('down'))],
  ['purchasesUnavailable', undefined],
])('%s leaves the free gates in place', async (code, verifier) => {
  const me = await server.signIn();
  server.services.verifyPurchase = verifier;
  await expect(confirm(me, sell(30))).rejects.toMatchObject({ code });
  expect(await isUnlocked(me)).toBe(false);
});
