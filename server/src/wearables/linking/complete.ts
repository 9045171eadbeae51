import { wearableRoutes, type HistoryChoice } from '@dawnline/core/api/wearables';
import { addDays, type LocalDate } from '@dawnline/core/time/days';
import { and, desc, eq, gt, not } from 'drizzle-orm';
import max from 'lodash/max.js';
import { ApiError } from '../../http/api-error';
import { implement } from '../../http/endpoint';
import { hashToken } from '../../secrets';
import { readRecordsById } from '../../sync/read-records';
import type { RecordWriter } from '../../sync/record-writer';
import { sleepSessions, vitalSamples, workouts } from '../../sync/tables/health-tables';
import { updateGrant, withGrant, type GrantKey, type Locked } from '../engine/grants';
import { NO_LEASE } from '../engine/lease';
import { planGap, withAccess } from '../engine/planning';
import { NEW_STATE, restingState, type SyncState } from '../engine/sync-state';
import { readNow } from '../engine/transitions';
import { wearableGrants, wearableInbox, wearableLinks, type Grant } from '../tables';
import { letGo } from './disconnect';
import { eraseHistory } from './erase-history';

interface Consent {
  accountId: string;
  sealedTokens: string;
  scopes: string[];
}

async function findConsent(
  { tx, now }: RecordWriter,
  { userId, provider }: GrantKey,
  { linkId, code }: { linkId: string; code: string },
): Promise<Consent> {
  const [link] = await tx
    .select()
    .from(wearableLinks)
    .where(
      and(
        eq(wearableLinks.id, linkId),
        eq(wearableLinks.userId, userId),
        eq(wearableLinks.provider, provider),
        eq(wearableLinks.codeHash, hashToken(code)),
        gt(wearableLinks.expiresAt, now),
      ),
    )
    .for('update');
  const { accountId, sealedTokens, scopes } = link ?? {};
  if (accountId && sealedTokens && scopes) return { accountId, sealedTokens, scopes };
  throw new ApiError(400, 'wearableLinkExpired', 'This link has expired, or was begun elsewhere.');
}

async function readLastStoredDate(
  { tx }: RecordWriter,
  grant: Grant,
): Promise<LocalDate | undefined> {
  const dates: LocalDate[] = [];
  for (const table of [sleepSessions, vitalSamples, workouts]) {
    const [latest] = await tx
      .select({ date: table.date })
      .from(table)
      .where(
        and(eq(table.userId, grant.userId), eq(table.source, grant.provider), not(table.deleted)),
      )
      .orderBy(desc(table.date))
      .limit(1);
    if (latest) dates.push(latest.date);
  }
  return max(dates);
}

/** Null until the user has said what becomes of the earlier account's history. */
async function stateForOtherAccount(
  writer: RecordWriter,
  earlier: Grant,
  history: HistoryChoice | undefined,
): Promise<SyncState | null> {
  const lastDate = await readLastStoredDate(writer, earlier);
  if (!lastDate) return NEW_STATE;
  if (!history) return null;
  if (history === 'keep') return { ...NEW_STATE, firstDate: addDays(lastDate, 1) };
  await eraseHistory(writer, earlier);
  return NEW_STATE;
}

async function attach(
  { writer, situation }: Locked,
  key: GrantKey,
  { scopes, ...account }: Consent,
  earlier: SyncState,
): Promise<void> {
  // The connection outlasts a grant that was removed with its data.
  const [known] = await readRecordsById(writer.tx, key.userId, 'connections', [key.provider]);
  const linked = { ...earlier, relinkedAt: known ? writer.now : null };
  const state = planGap(withAccess(linked, { scopes, refused: [] }, situation), situation);
  const fields = { ...account, ...readNow(state, situation), ...NO_LEASE };
  const grants = await writer.tx
    .insert(wearableGrants)
    .values({ ...key, ...fields })
    .onConflictDoUpdate({ target: [wearableGrants.userId, wearableGrants.provider], set: fields })
    .returning();
  for (const grant of grants) {
    // Events that waited for a working token can be followed now.
    await writer.tx
      .update(wearableInbox)
      .set({ dueAt: 0 })
      .where(eq(wearableInbox.grantId, grant.id));
    await updateGrant(writer, grant, fields);
  }
}

export const completeLink = implement(
  wearableRoutes.completeWearableLink,
  ({ services, user, params: { provider }, body }) => {
    const key = { userId: user.id, provider };
    return withGrant(services, key, async (earlier, locked) => {
      const { writer } = locked;
      const consent = await findConsent(writer, key, body);
      const isOtherAccount = earlier && earlier.accountId !== consent.accountId;
      const state = isOtherAccount
        ? await stateForOtherAccount(writer, earlier, body.earlierHistory)
        : restingState(earlier?.state ?? NEW_STATE);
      if (!state) return { outcome: 'differentAccount' as const };

      if (isOtherAccount) await letGo(services.settings, writer.tx, earlier);
      await writer.tx.delete(wearableLinks).where(eq(wearableLinks.id, body.linkId));
      await attach(locked, key, consent, state);
      return { outcome: 'connected' as const };
    });
  },
);
