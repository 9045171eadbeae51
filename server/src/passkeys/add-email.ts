import type { User } from '@dawnline/core/records/user';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { userColumns } from '../accounts/users';
import type { Executor } from '../db/database';
import { isDuplicate } from '../db/failures';
import { ApiError } from '../http/api-error';

function refuseTaken(error: Error): never {
  throw isDuplicate(error)
    ? new ApiError(409, 'emailTaken', 'This address belongs to another account.')
    : error;
}

export async function addEmail(executor: Executor, userId: string, email: string): Promise<User> {
  const [user] = await executor
    .update(users)
    .set({ email })
    .where(and(eq(users.id, userId), isNull(users.email)))
    .returning(userColumns)
    .catch(refuseTaken);
  if (!user) throw new ApiError(409, 'emailAlreadySet', 'This account already has an address.');
  return user;
}
