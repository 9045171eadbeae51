import { z } from 'zod';
import { instantSchema } from '../records/fields';
import { signedInSchema } from './accounts';
import type { Route } from './route';
import {
  assertionSchema,
  attestationSchema,
  creationOptionsSchema,
  requestOptionsSchema,
} from './webauthn';

export const MAX_PASSKEYS = 20;

const passkeySchema = z.object({
  id: z.uuid(),
  madeOn: z.enum(['iphone', 'ipad', 'android', 'other']),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

const newPasskeySchema = z.object({
  credential: attestationSchema,
  madeOn: passkeySchema.shape.madeOn,
});
export type NewPasskey = z.infer<typeof newPasskeySchema>;

const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) });

export const passkeyRoutes = {
  beginPasskeySignUp: {
    method: 'POST',
    path: '/v1/sign-up/passkey',
    summary: 'Get the challenge for a new account’s passkey',
    access: 'public',
    response: creationOptionsSchema,
  },
  finishPasskeySignUp: {
    method: 'POST',
    path: '/v1/sign-up/passkey/verify',
    summary: 'Create an account from a new passkey',
    access: 'public',
    body: newPasskeySchema,
    response: signedInSchema,
  },
  beginPasskeySignIn: {
    method: 'POST',
    path: '/v1/sign-in/passkey',
    summary: 'Get a challenge for a passkey to sign',
    access: 'public',
    response: requestOptionsSchema,
  },
  finishPasskeySignIn: {
    method: 'POST',
    path: '/v1/sign-in/passkey/verify',
    summary: 'Exchange a signed challenge for a token',
    access: 'public',
    body: z.object({ credential: assertionSchema }),
    response: signedInSchema,
  },
  listPasskeys: {
    method: 'GET',
    path: '/v1/account/passkeys',
    summary: 'List the account’s passkeys, oldest first',
    access: 'user',
    response: passkeyListSchema,
  },
  beginAddingPasskey: {
    method: 'POST',
    path: '/v1/account/passkeys',
    summary: 'Get the challenge for another passkey',
    access: 'user',
    response: creationOptionsSchema,
  },
  finishAddingPasskey: {
    method: 'POST',
    path: '/v1/account/passkeys/verify',
    summary: 'Add a new passkey to the account',
    access: 'user',
    body: newPasskeySchema,
    response: passkeyListSchema,
  },
  removePasskey: {
    method: 'DELETE',
    path: '/v1/account/passkeys/:id',
    summary: 'Remove a passkey, unless it is the last way to sign in',
    access: 'user',
    params: passkeySchema.pick({ id: true }),
    response: passkeyListSchema,
  },
} as const satisfies Record<string, Route>;
