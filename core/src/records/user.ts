import { z } from 'zod';
import { instantSchema } from './fields';

/** The part of the user that only the server writes. Their preferences are `Settings`. */
export const userSchema = z.object({
  id: z.uuid(),
  email: z.string().nullable(),
  createdAt: instantSchema,
  timeZone: z.string(),
  disclaimerAcceptedAt: instantSchema.nullable(),
  premium: z.boolean(),
  premiumExpiresAt: instantSchema.nullable(),
});

export type User = z.infer<typeof userSchema>;
