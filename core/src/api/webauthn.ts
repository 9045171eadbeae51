import { z } from 'zod';

// The parts of WebAuthn's JSON forms that we use. Parsing drops the rest, extensions included.

const bytesSchema = z.base64url().max(20_000);
const publicKeySchema = z.literal('public-key');
const requiredSchema = z.literal('required');

export const creationOptionsSchema = z.object({
  challenge: bytesSchema,
  timeout: z.int(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: bytesSchema, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: publicKeySchema, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: publicKeySchema, id: bytesSchema })),
  authenticatorSelection: z.object({
    residentKey: requiredSchema,
    requireResidentKey: z.boolean(),
    userVerification: requiredSchema,
  }),
  attestation: z.literal('none'),
});
export type CreationOptions = z.infer<typeof creationOptionsSchema>;

export const requestOptionsSchema = z.object({
  challenge: bytesSchema,
  timeout: z.int(),
  rpId: z.string(),
  userVerification: requiredSchema,
});
export type RequestOptions = z.infer<typeof requestOptionsSchema>;

/** WebAuthn allows an id of 1,023 bytes. */
const credentialIdSchema = z.base64url().min(1).max(1364);

/** A newly made passkey. */
export const attestationSchema = z.object({
  id: credentialIdSchema,
  response: z.object({ clientDataJSON: bytesSchema, attestationObject: bytesSchema }),
});

/** A passkey's signature over a challenge. */
export const assertionSchema = z.object({
  id: credentialIdSchema,
  response: z.object({
    clientDataJSON: bytesSchema,
    authenticatorData: bytesSchema,
    signature: bytesSchema,
    userHandle: bytesSchema,
  }),
});
export type Assertion = z.infer<typeof assertionSchema>;
