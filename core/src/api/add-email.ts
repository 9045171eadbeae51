import { z } from 'zod';
import { userSchema } from '../records/user';
import { emailCodeSchema, emailSchema } from './accounts';
import type { Route } from './route';

export const addEmailRoutes = {
  addEmail: {
    method: 'POST',
    path: '/v1/account/email',
    summary: 'Give a passkey-only account the address that a sign-in code was mailed to',
    access: 'user',
    body: z.object({ email: emailSchema, code: emailCodeSchema }),
    response: userSchema,
  },
} as const satisfies Record<string, Route>;
