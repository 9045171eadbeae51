import type { WearableProvider } from '@dawnline/core/sources/providers';
import { bigint, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../db/columns';
import type { SyncState } from './engine/sync-state';

/** A connection on its way through a consent page. */
export const wearableLinks = pgTable(
  'wearable_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    provider: text().$type<WearableProvider>().notNull(),
    returnUrl: text().notNull(),
    stateHash: text().notNull().unique(),
    /** The PKCE verifier. Null once the state has been used. */
    verifier: text(),
    /** These four are set once the user has consented. */
    codeHash: text(),
    accountId: text(),
    sealedTokens: text(),
    scopes: text().array(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** The server's side of a connection. It outlasts a disconnect that keeps the history. */
export const wearableGrants = pgTable(
  'wearable_grants',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    provider: text().$type<WearableProvider>().notNull(),
    /** The provider's id for the user. */
    accountId: text().notNull(),
    sealedTokens: text(),
    state: jsonb().$type<SyncState>().notNull(),
    /** When to read next. */
    dueAt: instant(),
    /** Only the job that holds the lease may call the provider, refresh, or store what it read. */
    leaseId: uuid(),
    leaseUntil: instant().notNull().default(0),
  },
  (table) => [
    unique('wearable_grants_one_each').on(table.userId, table.provider),
    index().on(table.provider, table.accountId),
    index().on(table.dueAt),
  ],
);

export type Grant = typeof wearableGrants.$inferSelect;

/** Webhook events that have been acknowledged and not yet applied. */
export const wearableInbox = pgTable(
  'wearable_inbox',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    grantId: uuid()
      .notNull()
      .references(() => wearableGrants.id, { onDelete: 'cascade' }),
    /** A JSON array, as text because jsonb refuses some strings. */
    events: text().notNull(),
    receivedAt: instant().notNull(),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.grantId, table.id), index().on(table.dueAt)],
);

export const wearablePauses = pgTable('wearable_pauses', {
  provider: text().$type<WearableProvider>().primaryKey(),
  until: instant().notNull(),
});
