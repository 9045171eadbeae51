import { syncRoutes } from '@dawnline/core/api/sync';
import type { User } from '@dawnline/core/records/user';
import { isTimeZone } from '@dawnline/core/time/zones';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { ofLivingUser, updateUser } from '../accounts/users';
import { implement, WrittenJson } from '../http/endpoint';
import type { ServerServices } from '../services';
import { limitSync } from './limit';
import { readPage } from './read-page';

const besideChanges = syncRoutes.pull.response.omit({ changes: true });

async function inZone(services: ServerServices, user: User, timeZone: string): Promise<User> {
  if (timeZone === user.timeZone || !isTimeZone(timeZone)) return user;
  return services.inUserTurn(user.id, () => updateUser(services.database, user.id, { timeZone }));
}

/** One feature's failure holds back neither the others nor the user's records. */
async function refresh(services: ServerServices, user: User): Promise<void> {
  for (const feature of services.features) {
    await feature
      .onRefresh?.(services, user)
      .catch((err: unknown) => services.log.error({ err }, 'A refresh failed'));
  }
}

export const pull = implement(syncRoutes.pull, async ({ services, user: caller, body }) => {
  const { database, now } = services;
  const located = await inZone(services, caller, body.timeZone);
  if (body.refresh) await refresh(services, located);

  const { version, historyId, ...user } = ofLivingUser(
    await database.select().from(users).where(eq(users.id, caller.id)),
  );
  // A cursor from the future was given out before the database was restored from a backup.
  const cursor = body.cursor > version ? 0 : body.cursor;
  if (cursor === version) {
    return { changes: {}, cursor, hasMore: false, historyId, user, serverTime: now() };
  }

  await limitSync(services, user.id);
  const page = await readPage(database, user.id, cursor);
  const hasMore = cursor < page.cursor && page.cursor < version;
  const rest = besideChanges.parse({
    cursor: page.cursor,
    hasMore,
    historyId,
    user,
    serverTime: now(),
  });
  // The records were checked on their way in, so they leave as PostgreSQL wrote them.
  return new WrittenJson(`{"changes":${page.changesJson},${JSON.stringify(rest).slice(1)}`);
});
