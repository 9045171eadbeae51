import type { Route } from '@dawnline/core/api/route';
import { instantSchema } from '@dawnline/core/records/fields';
import { userSchema } from '@dawnline/core/records/user';
import { z } from 'zod';

export const setExpiryRoute = {
  method: 'POST',
  path: '/dev/premium',
  summary: 'Make the user’s Premium last exactly until then',
  access: 'user',
  body: z.object({ expiresAt: instantSchema }),
  response: userSchema,
} as const satisfies Route;
