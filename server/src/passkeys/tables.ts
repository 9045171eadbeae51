import type { Passkey } from '@dawnline/core/api/passkeys';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner, users } from '../accounts/tables';
import { instant } from '../db/columns';

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    credentialId: text().notNull().unique('passkeys_by_credential'),
    /** A COSE key, in base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    madeOn: text().$type<Passkey['madeOn']>().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index('passkeys_by_user').on(table.userId)],
);

export const passkeyChallenges = pgTable(
  'passkey_challenges',
  {
    challengeHash: text().primaryKey(),
    purpose: text().$type<'signUp' | 'signIn' | 'add'>().notNull(),
    /** Who is adding a passkey. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The id that a sign-up will give its account. The passkey holds it from the start. */
    newUserId: uuid(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('passkey_challenges_by_user').on(table.userId)],
);
