import type { NotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  createdAt: instant().notNull(),
  timeZone: text().notNull().default('UTC'),
  disclaimerAcceptedAt: instant(),
  premium: boolean().notNull().default(false),
  premiumExpiresAt: instant(),
  /** The highest version given to any of this user's records. */
  version: bigint({ mode: 'number' }).notNull().default(0),
  /** The operator renews it after restoring a backup, which has devices send what was lost. */
  historyId: uuid().notNull().defaultRandom(),
});

/** The `userId` column of any table. Its rows go when the user does. */
export function owner(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, so that the device can be told to erase its copy. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_expiry').on(table.expiresAt),
  ],
);

export const emailCodes = pgTable('email_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});
