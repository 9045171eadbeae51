import { syncRoutes } from '@dawnline/core/api/sync';
import { settingDrafts } from '@dawnline/core/records/settings';
import { updateUser } from '@dawnline/server/accounts/users';
import { writeRecords } from '@dawnline/server/sync/record-writer';
import { TODAY, steadyHistory } from './asking-user';
import { startModelServer } from './model-server';
import { startTestServer } from './test-server';

/** The real server on a clock that the test sets, with the scripted model behind it. */
export async function startAssistantServer() {
  const model = await startModelServer();
  let now = 0;
  const setTime = (time: string) => void (now = Date.parse(`${TODAY}T${time}Z`));
  const server = await startTestServer({
    env: { MODEL_URL: model.url },
    services: { now: () => (now += 2) },
  });

  async function newUser({
    premium = true,
    records = steadyHistory() as object,
    settings = {},
  } = {}) {
    const me = await server.signIn();
    const save = (drafts: object) =>
      writeRecords(server.services, me.user.id, (writer) => writer.save(drafts));
    const pull = async ({ refresh = false, timeZone = 'UTC' } = {}) =>
      (await me.call(syncRoutes.pull, { body: { cursor: 0, timeZone, refresh } })).changes;
    await updateUser(server.services.database, me.user.id, { premium });
    await save({ ...records, settings: settingDrafts({ aiConsentAt: now, ...settings }) });
    return { ...me, save, pull };
  }

  const dropJobs = () =>
    server.query(
      'select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))',
    );

  async function reset() {
    setTime('12:00');
    await dropJobs();
    await model.behave('faithful');
  }

  const close = () => Promise.all([server.close(), model.close()]);
  return { ...server, model, setTime, newUser, dropJobs, reset, close };
}

export type AssistantServer = Awaited<ReturnType<typeof startAssistantServer>>;
