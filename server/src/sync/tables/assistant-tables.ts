import { boolean, date, jsonb, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { recordTable } from '../record-table';

const reply = {
  status: text().notNull(),
  text: text().notNull(),
  chips: jsonb().notNull(),
  wordedByAi: boolean().notNull(),
  shown: jsonb().notNull(),
};

export const briefings = recordTable('briefings', {
  ...reply,
  date: date().notNull(),
  metricsUsed: jsonb().notNull(),
  full: boolean().notNull(),
  basis: text().notNull(),
});

export const chatMessages = recordTable('chat_messages', {
  ...reply,
  role: text().notNull(),
  sourcesUsed: jsonb().notNull(),
  createdAt: instant().notNull(),
  outcome: text(),
  chart: jsonb().notNull(),
  plan: jsonb(),
});
