import { contract } from '@dawnline/core/api/contract';
import { apiErrorSchema, type Route } from '@dawnline/core/api/route';
import { updateUser } from '@dawnline/server/accounts/users';
import { FEATURES } from '@dawnline/server/features';
import { passkeys } from '@dawnline/server/passkeys/tables';
import fc from 'fast-check';
import JSZip from 'jszip';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { loggedMeal } from '../support/log-records';
import { plainImage } from '../support/plain-image';
import { push } from '../support/sync-calls';
import { startWearableWorld, type WearableWorld } from '../support/wearable-world';
import { newWearer } from '../support/wearer';
import { inputsOf } from './route-inputs';

const routes = Object.entries<Route>(contract);
const guarded = routes.filter(([, { access }]) => access !== 'public');
const PRIVATE_WORDS = 'Grandmother’s borscht';

let world: WearableWorld;
let jpeg: Buffer;
let owner: Awaited<ReturnType<typeof subscriber>>;

async function subscriber() {
  const me = await newWearer(world);
  await updateUser(world.server.services.database, me.user.id, { premium: true });
  return me;
}

/** The text of every row that is the owner's, in any table. */
async function ownersRows(): Promise<string[]> {
  const { query } = world.server;
  const tables = await query<{ name: string }>(
    `select table_name as name from information_schema.columns where column_name = 'user_id'`,
  );
  const selects = tables.map(({ name }) => `select t::text from ${name} t where user_id = $1`);
  const all = ['select t::text as row from users t where id = $1', ...selects].join(' union all ');
  return (await query<{ row: string }>(all, [owner.user.id])).map(({ row }) => row).sort();
}

async function textOf(response: Response): Promise<string> {
  if (response.headers.get('content-type') !== 'application/zip') return response.text();
  const { files } = await JSZip.loadAsync(await response.arrayBuffer());
  return (await Promise.all(Object.values(files).map((file) => file.async('text')))).join();
}

beforeAll(async () => {
  world = await startWearableWorld();
  jpeg = await plainImage(8, 8).jpeg().toBuffer();
  owner = await subscriber();
  const key = crypto.randomUUID();
  await owner.call(contract.uploadPhoto, {
    params: { key },
    body: await plainImage(9, 9).jpeg().toBuffer(),
  });
  await push(owner, { meals: [loggedMeal({ name: PRIVATE_WORDS, photoKey: key })] });
  await owner.call(contract.askQuestion, {
    body: { id: crypto.randomUUID(), text: PRIVATE_WORDS },
  });
  await owner.connect(owner.accountAt('polar'));
  await owner.consent(owner.accountAt('oura'));
  const passkey = { credentialId: 'c', publicKey: 'k', counter: 0, createdAt: world.clock.now };
  await world.server.services.database
    .insert(passkeys)
    .values({ ...passkey, madeOn: 'iphone', userId: owner.user.id });
  await world.idle();
});
afterAll(() => world.close());

test('the server implements the contract, and nothing beside it', () => {
  const served = FEATURES.flatMap((feature) => feature.routes ?? []).map(({ route }) => route);
  expect(new Set(served)).toEqual(new Set(Object.values(contract)));
});

test('only signing in and signing up are public', () => {
  const open = routes.filter(([, { access }]) => access === 'public').map(([, { path }]) => path);
  expect(open.filter((path) => !/^\/v1\/sign-(in|up)\//.test(path))).toEqual([]);
});

test.each(guarded)('%s needs a token', async (_name, route) => {
  for (const headers of [{}, { authorization: `Bearer ${owner.user.id}` }]) {
    const response = await world.server.send(route, { headers });
    expect([response.status, (await response.json()).code]).toEqual([401, 'unauthorized']);
  }
});

test.each(routes.filter(([, { access }]) => access === 'premium'))(
  '%s needs Premium that has not expired',
  async (_name, route) => {
    const lapsed = await subscriber();
    await updateUser(world.server.services.database, lapsed.user.id, {
      premiumExpiresAt: world.clock.now,
    });
    await expect(lapsed.call(route)).rejects.toMatchObject({
      status: 403,
      code: 'premiumRequired',
    });
  },
);

test.each(guarded)(
  '%s with another user’s ids neither shows nor changes their data',
  async (_name, route) => {
    const before = await ownersRows();
    const ids = new Set(before.join().match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g));
    expect(ids.size).toBeGreaterThanOrEqual(6);
    const other = await subscriber();

    for (const id of route.params || route.body ? ids : [owner.user.id]) {
      const inputs = inputsOf(route, {
        ids: fc.constant(id),
        bytes: fc.constant(jpeg),
        spoil: (valid) => valid,
      });
      for (const input of fc.sample(inputs, 2)) {
        const response = await other.send(route, input);
        expect(response.status).not.toBe(500);
        expect(response.headers.get('content-type')).not.toBe('image/jpeg');
        expect(await textOf(response)).not.toMatch(
          new RegExp(`${PRIVATE_WORDS}|${owner.user.email}`),
        );
      }
    }
    await world.idle();
    expect(await ownersRows()).toEqual(before);
  },
);

test('a pushed record with the id of another user’s is a record of its own', async () => {
  const before = await ownersRows();
  const reply = await push(await subscriber(), {
    meals: [loggedMeal({ updatedBy: 'z', deleted: true })],
  });
  expect(reply.corrections).toEqual({});
  expect(await ownersRows()).toEqual(before);
});

test.each(routes.filter(([, { params, body }]) => params || body))(
  '%s answers or refuses whatever it is sent',
  async (_name, route) => {
    const me = await subscriber();
    const junk = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom('', '\0', -1, 2 ** 53, 1e308, 'x'.repeat(3000)),
    );
    const inputs = inputsOf(route, {
      ids: fc.uuid({ version: 4 }),
      bytes: fc.oneof(
        fc.uint8Array(),
        fc.nat(jpeg.length).map((length) => jpeg.subarray(0, length)),
      ),
      spoil: (valid) => fc.oneof({ arbitrary: valid, weight: 15 }, junk),
    });
    await fc.assert(
      fc.asyncProperty(inputs, async (input) => {
        const response = await me.send(route, input);
        const text = await response.text();
        expect(response.status).not.toBe(500);
        if (!response.ok) apiErrorSchema.parse(JSON.parse(text));
      }),
      { numRuns: 30, endOnFailure: true },
    );
  },
);
