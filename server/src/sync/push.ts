import { syncRoutes } from '@dawnline/core/api/sync';
import { screenPush } from '@dawnline/core/sync/screen-push';
import { settlePush } from '@dawnline/core/sync/settle-push';
import { implement } from '../http/endpoint';
import { writeRecords } from './record-writer';

export const push = implement(syncRoutes.push, async ({ services, user, body }) => {
  const screened = screenPush(body.changes);
  const outcome = await writeRecords(services, user.id, async (writer) => {
    const hadMissedNothing = body.cursor === writer.version;
    const stored = await writer.storedFor(screened.candidates);
    const { writes, corrections, refused } = settlePush(screened, stored, writer.now);
    await writer.put(writes, stored);
    return { corrections, refused, cursor: hadMissedNothing ? writer.version : body.cursor };
  });
  return { ...outcome, serverTime: services.now() };
});
