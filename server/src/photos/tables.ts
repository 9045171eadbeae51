import { customType, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../accounts/tables';
import { instant } from '../db/columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const photos = pgTable(
  'photos',
  {
    userId: owner(),
    key: text().notNull(),
    jpeg: bytes().notNull(),
    /** When the clean-up first found no meal showing this photo. */
    unusedSince: instant(),
  },
  ({ userId, key }) => [primaryKey({ columns: [userId, key] })],
);
