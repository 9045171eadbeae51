import {
  requestOptionsSchema,
  type Assertion,
  type RequestOptions,
} from '@dawnline/core/api/webauthn';
import type { User } from '@dawnline/core/records/user';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { eq, sql } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { userColumns } from '../accounts/users';
import { ApiError } from '../http/api-error';
import type { ServerServices } from '../services';
import { CHALLENGE_LIFE_MS, keepChallenge, spendChallenge } from './challenges';
import { expectedParty, inFull, passkeyDomain, refusePasskey } from './relying-party';
import { passkeys } from './tables';

export async function beginAuthentication(services: ServerServices): Promise<RequestOptions> {
  const options = await generateAuthenticationOptions({
    rpID: passkeyDomain(services.settings),
    timeout: CHALLENGE_LIFE_MS,
    userVerification: 'required',
  });
  await keepChallenge(services, options.challenge, { purpose: 'signIn' });
  return requestOptionsSchema.parse(options);
}

export async function authenticate(services: ServerServices, assertion: Assertion): Promise<User> {
  const { database, settings, now } = services;
  const { clientDataJSON, userHandle } = assertion.response;
  const { challenge } = await spendChallenge(services, clientDataJSON, { purpose: 'signIn' });
  const [found] = await database
    .select({ passkey: passkeys, user: userColumns })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, assertion.id));
  if (!found) throw new ApiError(400, 'unknownPasskey', 'No account has this passkey.');

  const { passkey, user } = found;
  if (userHandle !== isoBase64URL.fromUTF8String(user.id)) {
    refusePasskey(new Error('It names another account'));
  }
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectedParty(settings),
    expectedChallenge: challenge,
    response: inFull(assertion),
    credential: {
      id: passkey.credentialId,
      publicKey: isoBase64URL.toBuffer(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(refusePasskey);
  if (!verified) refusePasskey(new Error('Its signature does not hold'));

  const counter = sql`greatest(${passkeys.counter}, ${authenticationInfo.newCounter})`;
  await database
    .update(passkeys)
    .set({ counter, lastUsedAt: now() })
    .where(eq(passkeys.id, passkey.id));
  return user;
}
