import { z } from 'zod';
import { userSchema } from '../records/user';
import { emptySchema, type Route } from './route';

export const EMAIL_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .max(320)
  .overwrite((typed) => typed.replace(/\s/g, '').toLowerCase())
  .pipe(z.email());

export const emailCodeSchema = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`));

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const accountRoutes = {
  requestEmailCode: {
    method: 'POST',
    path: '/v1/sign-in/email',
    summary: 'Mail a sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: emptySchema,
  },
  verifyEmailCode: {
    method: 'POST',
    path: '/v1/sign-in/email/verify',
    summary: 'Exchange a mailed code for a token',
    access: 'public',
    body: z.object({ email: emailSchema, code: emailCodeSchema }),
    response: signedInSchema,
  },
  signOut: {
    method: 'POST',
    path: '/v1/sign-out',
    summary: 'Revoke this token',
    access: 'user',
    response: emptySchema,
  },
  currentUser: {
    method: 'GET',
    path: '/v1/account',
    summary: 'Read the signed-in user',
    access: 'user',
    response: userSchema,
  },
  acceptDisclaimer: {
    method: 'POST',
    path: '/v1/account/disclaimer',
    summary: 'Record that the user acknowledged the disclaimer',
    access: 'user',
    response: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/account',
    summary: 'Erase the account and everything in it',
    access: 'user',
    response: emptySchema,
  },
} as const satisfies Record<string, Route>;
