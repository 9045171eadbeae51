import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../db/columns';

/** Each reason why a user has Premium. The user's own two fields follow the longest. */
export const entitlements = pgTable(
  'entitlements',
  {
    kind: text().$type<'purchase' | 'grant'>().notNull(),
    /** The store's id for a purchase, which ties it to one account. For a grant, the user's id. */
    id: text().notNull(),
    userId: owner(),
    expiresAt: instant(),
  },
  ({ kind, id, userId }) => [
    primaryKey({ columns: [kind, id] }),
    index('entitlements_by_user').on(userId),
  ],
);
