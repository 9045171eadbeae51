import type { Instant } from '@dawnline/core/time/zones';
import type { Logger } from 'pino';
import { openDatabase, type Database } from './db/database';
import type { Feature } from './feature';
import { FEATURES } from './features';
import { createLog } from './log';
import { smtpMailer, type Mailer } from './mail/mailer';
import { migrateDatabase } from './migrate';
import type { PurchaseVerifier } from './premium/verifier';
import type { ServerSettings } from './settings';
import { createTurns, type InTurn } from './sync/turns';

/** All that the API and the worker reach the world through. An entry point hands it in. */
export interface ServerServices {
  settings: ServerSettings;
  database: Database;
  mailer: Mailer;
  now: () => Instant;
  log: Logger;
  features: readonly Feature[];
  inUserTurn: InTurn;
  /** Without one, every purchase is refused. */
  verifyPurchase?: PurchaseVerifier;
}

/** The real services, on a database that is brought up to date first. */
export async function openServices(
  settings: ServerSettings,
  log: Logger = createLog(settings.LOG_LEVEL),
): Promise<ServerServices> {
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log);
  await migrateDatabase(database, log);
  return {
    settings,
    database,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    now: Date.now,
    log,
    features: FEATURES,
    inUserTurn: createTurns(),
  };
}

export function closeServices({ database }: ServerServices): Promise<void> {
  return database.$client.end();
}
