import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const rateLimits = pgTable('rate_limits', {
  /** A keyed hash of the limit and whom it counts, so that no address is stored. */
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
