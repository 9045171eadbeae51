import { accountRoutes } from '@dawnline/core/api/accounts';
import { passkeyRoutes } from '@dawnline/core/api/passkeys';
import { DAY_MS } from '@dawnline/core/time/days';
import omit from 'lodash/omit.js';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { fullAccount } from '../../../test/support/full-account';
import { loggedMeal } from '../../../test/support/log-records';
import { pull, push } from '../../../test/support/sync-calls';
import { startWearableWorld, type WearableWorld } from '../../../test/support/wearable-world';
import { newWearer } from '../../../test/support/wearer';
import { FEATURES } from '../features';
import { enqueue } from '../jobs/queue';

/** These keep hashes that name nobody, until they expire. */
const ANONYMOUS = ['sessions', 'rate_limits'];
const JOBS = 'graphile_worker._private_jobs';
const NOT_ABOUT_USERS = ['wearable_pauses'];

let world: WearableWorld;
beforeAll(async () => void (world = await startWearableWorld()));
afterEach(() => world.reset());
afterAll(() => world.close());

/** Every row of every table that the schema has, and of the job queue, as text. */
async function readEverything(): Promise<Record<string, string[]>> {
  const { query } = world.server;
  const tables = await query<{ name: string }>(`
    select table_name::text as name from information_schema.tables where table_schema = 'public'
    union select '${JOBS}'`);
  const everything: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await query<{ row: string }>(`select t::text as row from ${name} t order by 1`);
    everything[name] = rows.map(({ row }) => row);
  }
  return everything;
}

/** A full account, with work of every kind left unfinished. */
async function busyAccount() {
  const me = await fullAccount(world);
  const userId = me.user.id;
  const later = world.clock.now + DAY_MS;
  await me.begin('polar');
  await me.call(passkeyRoutes.beginAddingPasskey);
  await world.server.query(
    `insert into wearable_inbox (grant_id, events, received_at, due_at)
     select id, '[]', $2, $2 from wearable_grants where user_id = $1`,
    [userId, later],
  );
  const job = { name: 'later', payload: z.object({ userId: z.string() }), maxAttempts: 1 };
  await enqueue(world.server.services.database, job, { userId }, { runAt: later });
  return me;
}

test('leaves no row of the user in any table, and every row of another user', async () => {
  await busyAccount();
  const before = await readEverything();
  const me = await busyAccount();
  const during = await readEverything();
  const untouched = Object.keys(before).filter(
    (name) => during[name]!.length === before[name]!.length,
  );
  expect(untouched, 'A new table needs a row in busyAccount').toEqual(NOT_ABOUT_USERS);

  await me.call(accountRoutes.deleteAccount);
  await world.idle();

  const after = await readEverything();
  expect(omit(after, ANONYMOUS)).toEqual(omit(before, ANONYMOUS));
  const queues = await world.server.query('select * from graphile_worker._private_job_queues');
  for (const trace of [me.user.id, me.user.email]) {
    expect(JSON.stringify([after, queues])).not.toContain(trace);
  }

  world.clock.now += 181 * DAY_MS;
  for (const { cleanUp } of FEATURES) await cleanUp?.(world.server.services);
  const atLast = await readEverything();
  expect(ANONYMOUS.flatMap((name) => atLast[name])).toEqual([]);
});

test('ends every sign-in, and signing in again makes an account that old devices cannot fill', async () => {
  const phone = await world.server.signIn();
  const tablet = await world.server.signIn(phone.user.email!);
  await push(phone, { meals: [loggedMeal()] });
  await phone.call(accountRoutes.deleteAccount);

  const again = await world.server.signIn(phone.user.email!);
  expect(again.user.id).not.toBe(phone.user.id);
  await expect(push(tablet, { meals: [loggedMeal()] })).rejects.toMatchObject({
    status: 401,
    code: 'accountDeleted',
  });
  expect((await pull(again)).changes).toEqual({});
});

test('a provider that is down is asked again later, by a job that names nobody', async () => {
  const me = await newWearer(world);
  const oura = await me.connect(me.accountAt('oura'));
  world.hooks.intercept = () => 'down';
  await me.call(accountRoutes.deleteAccount);
  await world.idle();

  const left = await readEverything();
  expect(left[JOBS]).toHaveLength(1);
  for (const trace of [me.user.id, oura.id]) expect(JSON.stringify(left)).not.toContain(trace);
});

test('a feature that fails or hangs does not hold it up', async ({ onTestFinished }) => {
  const { services, signIn, query } = world.server;
  onTestFinished(() => void (services.features = FEATURES));
  services.features = [
    { beforeAccountDeletion: () => Promise.reject(new Error('The provider is down')) },
    { beforeAccountDeletion: () => new Promise(() => {}) },
  ];
  await (await signIn()).call(accountRoutes.deleteAccount);
  expect(await query('select from users')).toEqual([]);
});

test('an import that is still running cannot write the user back', async () => {
  const before = await readEverything();
  const me = await newWearer(world);
  let deletion: Promise<unknown> | undefined;
  await world.withoutWorker(async () => {
    await me.link(me.accountAt('oura'));
    world.hooks.intercept = async () => {
      delete world.hooks.intercept;
      await (deletion = me.call(accountRoutes.deleteAccount));
    };
  });
  await world.idle();

  expect(await deletion).toEqual({});
  expect(omit(await readEverything(), ANONYMOUS)).toEqual(omit(before, ANONYMOUS));
});
