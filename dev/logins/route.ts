import { emailSchema, signedInSchema } from '@dawnline/core/api/accounts';
import type { Route } from '@dawnline/core/api/route';
import { isTimeZone } from '@dawnline/core/time/zones';
import { z } from 'zod';

const personaSchema = z.enum(['new', 'free', 'premium']);
export type Persona = z.infer<typeof personaSchema>;

export const testLoginRoute = {
  method: 'POST',
  path: '/dev/login',
  summary: 'Sign in as a generated user',
  access: 'public',
  body: z.object({
    persona: personaSchema,
    email: emailSchema,
    /** How many generated days the account holds, ending today. */
    days: z.int().min(0).max(7300),
    timeZone: z.string().refine(isTimeZone),
  }),
  response: signedInSchema,
} as const satisfies Route;
