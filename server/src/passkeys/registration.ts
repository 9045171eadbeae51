import type { NewPasskey } from '@dawnline/core/api/passkeys';
import { creationOptionsSchema, type CreationOptions } from '@dawnline/core/api/webauthn';
import type { User } from '@dawnline/core/records/user';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import type { ServerServices } from '../services';
import { CHALLENGE_LIFE_MS, keepChallenge, spendChallenge, type Ceremony } from './challenges';
import { expectedParty, inFull, passkeyDomain, refusePasskey } from './relying-party';
import { passkeysOf, type VerifiedPasskey } from './stored-passkeys';

export async function beginRegistration(
  services: ServerServices,
  { id, email }: Pick<User, 'id' | 'email'>,
  ceremony: Ceremony,
): Promise<CreationOptions> {
  // The system lists passkeys by this name, so two accounts must not share one.
  const name = email ?? `Dawnline account ${id.slice(0, 8)}`;
  const existing = await passkeysOf(services.database, id);
  const options = await generateRegistrationOptions({
    rpName: 'Dawnline',
    rpID: passkeyDomain(services.settings),
    userID: new TextEncoder().encode(id),
    userName: name,
    userDisplayName: name,
    timeout: CHALLENGE_LIFE_MS,
    excludeCredentials: existing.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await keepChallenge(services, options.challenge, ceremony);
  return creationOptionsSchema.parse(options);
}

export async function verifyRegistration(
  services: ServerServices,
  { credential, madeOn }: NewPasskey,
  ceremony: Ceremony,
): Promise<{ passkey: VerifiedPasskey; newUserId: string | null }> {
  const { clientDataJSON } = credential.response;
  const { challenge, newUserId } = await spendChallenge(services, clientDataJSON, ceremony);
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectedParty(services.settings),
    expectedChallenge: challenge,
    response: inFull(credential),
  }).catch(refusePasskey);
  if (!registrationInfo) refusePasskey(new Error('Its attestation does not hold'));

  const { id, publicKey, counter } = registrationInfo.credential;
  const passkey = {
    credentialId: id,
    publicKey: isoBase64URL.fromBuffer(publicKey),
    counter,
    madeOn,
    createdAt: services.now(),
  };
  return { passkey, newUserId };
}
