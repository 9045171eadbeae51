import { doublePrecision, jsonb, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { recordTable } from '../record-table';

export const sourceConnections = recordTable('source_connections', {
  provider: text().notNull(),
  deviceId: text(),
  status: text().notNull(),
  metrics: jsonb().notNull(),
  lastSyncAt: instant(),
  progress: doublePrecision(),
  reason: text(),
  accessEndedAt: instant(),
  errorMessage: text(),
});
