import { COLLECTIONS, type Drafts } from '@dawnline/core/records/collections';
import { DEFAULT_SETTINGS, settingDrafts } from '@dawnline/core/records/settings';
import { clockTimeInZone } from '@dawnline/core/time/zones';
import { startSession } from '@dawnline/server/accounts/sessions';
import { findOrCreateUser, updateUser } from '@dawnline/server/accounts/users';
import type { Feature } from '@dawnline/server/feature';
import { implement } from '@dawnline/server/http/endpoint';
import type { ServerServices } from '@dawnline/server/services';
import { readRecordsById } from '@dawnline/server/sync/read-records';
import { writeRecords } from '@dawnline/server/sync/record-writer';
import differenceBy from 'lodash/differenceBy.js';
import { createDemoConnections } from '../demo/connections';
import { demoHistory } from '../demo/history';
import { testLoginRoute } from './route';

/** Adds only what the account never had, so a tester's edits and deletions survive the next login. */
async function topUp(services: ServerServices, userId: string, history: Drafts): Promise<void> {
  await writeRecords(services, userId, async (writer) => {
    for (const collection of COLLECTIONS) {
      const drafts: { id: string }[] = history[collection] ?? [];
      const ids = drafts.map(({ id }) => id);
      const stored = await readRecordsById(writer.tx, userId, collection, ids);
      await writer.save({ [collection]: differenceBy(drafts, stored, 'id') });
    }
  });
}

export const testLogins: Feature = {
  routes: [
    implement(testLoginRoute, async ({ services, body: { persona, email, days, timeZone } }) => {
      const now = services.now();
      const found = await findOrCreateUser(services.database, email, now);
      const user = await updateUser(services.database, found.id, {
        timeZone,
        ...(persona !== 'new' && {
          disclaimerAcceptedAt: found.disclaimerAcceptedAt ?? now,
          premium: persona === 'premium',
          premiumExpiresAt: null,
        }),
      });
      if (days > 0) {
        // So that Today is full in the small hours too.
        const isEarly = clockTimeInZone(now, timeZone) < DEFAULT_SETTINGS.briefingTime;
        const settings = isEarly ? settingDrafts({ briefingTime: '00:00' }) : [];
        await topUp(services, user.id, {
          ...demoHistory(days, timeZone, now),
          connections: createDemoConnections(now),
          settings,
        });
      }
      return startSession(services, user);
    }),
  ],
};
