import { z } from 'zod';
import type { Sql } from '../database/database';
import { localValue } from './local-values';

const cursor = localValue('cursor', z.int());

/** How far this device has read the server's changes. */
export async function readCursor(sql: Sql): Promise<number> {
  return (await cursor.read(sql)) ?? 0;
}

/** Does nothing if the cursor was rewound while the request was under way. */
export async function advanceCursor(sql: Sql, sent: number, received: number): Promise<void> {
  if ((await readCursor(sql)) === sent) await cursor.write(sql, received);
}

/** Makes the next sync read everything again. */
export const rewindCursor = cursor.clear;
