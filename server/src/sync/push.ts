import { syncRoutes } from '@dawnline/core/api/sync';
import { withHabitsMerged } from '@dawnline/core/habits/merge-push';
import { screenPush } from '@dawnline/core/sync/screen-push';
import { settlePush } from '@dawnline/core/sync/settle-push';
import { inArray, sql } from 'drizzle-orm';
import { implement } from '../http/endpoint';
import { readRecordsWhere } from './read-records';
import { limitSync } from './limit';
import { writeRecords } from './record-writer';
import { habitEntries } from './tables/log-tables';

export const push = implement(syncRoutes.push, async ({ services, user, body }) => {
  await limitSync(services, user.id);
  const screened = screenPush(body.changes);
  const outcome = await writeRecords(services, user.id, async (writer) => {
    const hadMissedNothing = body.cursor === writer.version;
    const stored = await writer.readStoredRecords(screened.candidates);
    const settled = settlePush(screened, stored, writer.now);
    const { writes, corrections, refused } = await withHabitsMerged(settled, {
      habits: () => readRecordsWhere(writer.tx, user.id, 'habits', sql`true`),
      entriesOf: (ids) =>
        readRecordsWhere(writer.tx, user.id, 'habitEntries', inArray(habitEntries.habitId, ids)),
    });
    // A merge also rewrites rows that were not pushed.
    const mayHaveMerged = corrections.habits ?? corrections.habitEntries;
    await writer.put(writes, mayHaveMerged ? await writer.readStoredRecords(writes) : stored);
    return { corrections, refused, cursor: hadMissedNothing ? writer.version : body.cursor };
  });
  return { ...outcome, serverTime: services.now() };
});
