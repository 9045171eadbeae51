import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { hasPremium } from '@dawnline/core/premium/gates';
import { instantSchema, localDateSchema } from '@dawnline/core/records/fields';
import type { User } from '@dawnline/core/records/user';
import { addDays } from '@dawnline/core/time/days';
import { instantInZone, type Instant } from '@dawnline/core/time/zones';
import { planExport } from '../export/plan';
import { streamExport } from '../export/stream-export';
import { endPremium, grantPremium } from '../premium/entitlements';
import type { ServerServices } from '../services';
import { StartError } from '../start-error';

export interface Command {
  name: string;
  /** What may follow the account. */
  argument?: string;
  summary: string;
  /** Gives what to print. */
  run: (services: ServerServices, user: User, argument?: string) => Promise<string>;
}

function describePlan(user: User, now: Instant): string {
  const name = user.email ?? user.id;
  if (!hasPremium(user, now)) return `${name} is on the free plan.`;
  return user.premiumExpiresAt === null
    ? `${name} has Premium with no end date.`
    : `${name} has Premium until ${new Date(user.premiumExpiresAt).toISOString()}.`;
}

function endOfDay(lastDay: string, { timeZone }: User, now: Instant): Instant {
  const expiry = localDateSchema
    .transform((date) => instantInZone(addDays(date, 1), 0, timeZone))
    .pipe(instantSchema.gt(now))
    .safeParse(lastDay);
  if (expiry.success) return expiry.data;
  throw new StartError('LAST_DAY must be a date (YYYY-MM-DD) from today up to the year 2098.');
}

function refuseFolder({ message }: Error): never {
  throw new StartError(`The export could not be written (${message}).`);
}

async function grant(
  { database, now }: ServerServices,
  user: User,
  lastDay?: string,
): Promise<string> {
  const expiresAt = lastDay === undefined ? null : endOfDay(lastDay, user, now());
  return describePlan(await grantPremium(database, user.id, expiresAt), now());
}

async function end({ database, now }: ServerServices, user: User): Promise<string> {
  return describePlan(await endPremium(database, user.id, now()), now());
}

async function writeExport(services: ServerServices, user: User, folder = '.'): Promise<string> {
  await mkdir(folder, { recursive: true }).catch(refuseFolder);
  const paths: string[] = [];
  for (const { part, fileName } of (await planExport(services, user)).parts) {
    const path = resolve(folder, `${user.id}-${fileName}`);
    const zip = await streamExport(services, user, part);
    await pipeline(zip, createWriteStream(path, { mode: 0o600 })).catch(refuseFolder);
    paths.push(path);
  }
  return paths.join('\n');
}

export const COMMANDS: Command[] = [
  {
    name: 'grant-premium',
    argument: 'LAST_DAY',
    summary: 'Give Premium for good, or through a date in the user’s time zone',
    run: grant,
  },
  { name: 'end-premium', summary: 'End Premium now, deleting nothing', run: end },
  {
    name: 'export',
    argument: 'FOLDER',
    summary: 'Write the account’s export, by default to the current folder',
    run: writeExport,
  },
];
