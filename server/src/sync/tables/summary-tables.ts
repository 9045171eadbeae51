import type { DailySummary } from '@dawnline/core/summaries/daily-summary';
import { date, json, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owner } from '../../accounts/tables';

/** Derived from the records and always read whole. A date with nothing to say has no row. */
export const dailySummaries = pgTable(
  'daily_summaries',
  { userId: owner(), date: date().notNull(), summary: json().$type<DailySummary>().notNull() },
  (table) => [primaryKey({ name: 'daily_summaries_pkey', columns: [table.userId, table.date] })],
);
