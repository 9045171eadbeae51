import { boolean, date, doublePrecision, integer, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns';
import { recordTable } from '../record-table';

export const meals = recordTable('meals', {
  date: date().notNull(),
  eatenAt: instant().notNull(),
  offsetMin: smallint().notNull(),
  mealType: text().notNull(),
  name: text().notNull(),
  photoKey: text(),
  kcal: integer().notNull(),
  proteinG: doublePrecision().notNull(),
  carbsG: doublePrecision().notNull(),
  fatG: doublePrecision().notNull(),
  notes: text(),
});

export const habits = recordTable('habits', {
  name: text().notNull(),
  kind: text().notNull(),
  unit: text(),
  archived: boolean().notNull(),
  createdAt: instant().notNull(),
  mergedInto: text(),
});

export const habitEntries = recordTable('habit_entries', {
  habitId: text().notNull(),
  date: date().notNull(),
  done: boolean(),
  amount: doublePrecision(),
});
