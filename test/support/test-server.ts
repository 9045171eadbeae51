import { randomUUID } from 'node:crypto';
import { accountRoutes, type SignedIn } from '@dawnline/core/api/accounts';
import { buildServer } from '@dawnline/server/http/server';
import { startWorker } from '@dawnline/server/jobs/start-worker';
import { createLog } from '@dawnline/server/log';
import type { Mail } from '@dawnline/server/mail/mailer';
import { closeServices, openServices, type ServerServices } from '@dawnline/server/services';
import { readSettings } from '@dawnline/server/settings';
import { dropDatabase, ensureDatabase } from '../../dev/database';
import { apiCaller, type ApiCaller } from './api-caller';
import { waitUntil } from './wait-until';

export const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://127.0.0.1/dawnline',
  SECRET_KEY: 'a key that only tests use, long enough',
  PUBLIC_URL: 'https://api.dawnline.test',
  SMTP_URL: 'smtp://mail.dawnline.test',
  MAIL_FROM: 'Dawnline <hello@dawnline.test>',
};

export type TestUser = SignedIn & ApiCaller;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface Options {
  env?: Record<string, string>;
  services?: Partial<ServerServices>;
  database?: Awaited<ReturnType<typeof createTestDatabase>>;
}

export async function createTestDatabase() {
  const name = `dawnline_test_${randomUUID().replaceAll('-', '')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** The real API on a loopback port and its own database. Mail and log lines are kept in lists. */
export async function startTestServer(options: Options = {}) {
  const database = options.database ?? (await createTestDatabase());
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const settings = readSettings({
    ...REQUIRED_SETTINGS,
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '4',
    WORKER_CONCURRENCY: '3',
    SIGN_INS_PER_IP_PER_HOUR: '100000',
    SYNCS_PER_USER_PER_MINUTE: '100000',
    ...options.env,
  });
  const services: ServerServices = {
    ...(await openServices(settings, createLog('debug', { write: (line) => logLines.push(line) }))),
    mailer: { send: async (mail) => void mails.push(mail) },
    ...options.services,
  };
  const server = await buildServer(services);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const stranger = apiCaller(url);

  const lastCode = (email: string): string =>
    /\d{6}/.exec(mails.findLast(({ to }) => to === email)!.text)![0];

  async function signIn(email = `${randomUUID()}@example.com`): Promise<TestUser> {
    await stranger.call(accountRoutes.requestEmailCode, { body: { email } });
    const body = { email, code: lastCode(email) };
    const signedIn = await stranger.call(accountRoutes.verifyEmailCode, { body });
    return { ...signedIn, ...apiCaller(url, signedIn.token) };
  }

  async function query<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return (await services.database.$client.query(text, values)).rows;
  }

  /** Runs the real worker until no job is due. With `early`, retries and later jobs are due now. */
  async function runJobs({ early = false } = {}): Promise<void> {
    if (early) {
      await query(`select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs), run_at => now())`);
    }
    const worker = await startWorker(services);
    const unfinished = `select from graphile_worker.jobs
      where locked_at is not null or (run_at <= now() and attempts < max_attempts)`;
    await waitUntil(async () => (await query(unfinished)).length === 0).finally(() =>
      worker.stop(),
    );
  }

  async function close(): Promise<void> {
    await server.close();
    await closeServices(services);
    await database.drop();
  }

  return { ...stranger, url, services, mails, logLines, lastCode, signIn, query, runJobs, close };
}
