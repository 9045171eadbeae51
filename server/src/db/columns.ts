import { bigint, type PgBigInt53BuilderInitial } from 'drizzle-orm/pg-core';

/** Epoch milliseconds. */
export function instant(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}
