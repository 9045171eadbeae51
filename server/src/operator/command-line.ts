import { emailSchema } from '@dawnline/core/api/accounts';
import type { User } from '@dawnline/core/records/user';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../accounts/tables';
import { userColumns } from '../accounts/users';
import type { ServerServices } from '../services';
import { StartError } from '../start-error';
import { COMMANDS, type Command } from './commands';

function usageLine({ name, argument, summary }: Command): string {
  const form = argument ? `${name} ACCOUNT [${argument}]` : `${name} ACCOUNT`;
  return `  ${form.padEnd(34)}${summary}`;
}

const USAGE = [
  'Usage: npm run operator -- COMMAND',
  ...COMMANDS.map(usageLine),
  'ACCOUNT is an email address, or the account ID that Settings shows.',
].join('\n');

async function findAccount({ database }: ServerServices, account: string): Promise<User> {
  const id = z.uuid().safeParse(account.trim()).data;
  const email = emailSchema.safeParse(account).data ?? account;
  const [user] = await database
    .select(userColumns)
    .from(users)
    .where(id ? eq(users.id, id) : eq(users.email, email));
  if (!user) throw new StartError(`No account has the address or ID "${account}".`);
  return user;
}

/** The work that these arguments ask for. It gives what to print. */
export function readCommandLine(args: string[]): (services: ServerServices) => Promise<string> {
  const [name, account, ...rest] = args;
  const command = COMMANDS.find((known) => known.name === name);
  if (!command || !account || rest.length > (command.argument ? 1 : 0)) throw new StartError(USAGE);
  return async (services) => command.run(services, await findAccount(services, account), rest[0]);
}
