import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { passkeyRoutes, type NewPasskey } from '@dawnline/core/api/passkeys';
import type { Assertion, CreationOptions } from '@dawnline/core/api/webauthn';
import { isoCBOR } from '@simplewebauthn/server/helpers';
import { apiCaller, type ApiCaller } from './api-caller';
import { REQUIRED_SETTINGS, type TestServer } from './test-server';

const [PRESENT, VERIFIED, HAS_CREDENTIAL] = [0x01, 0x04, 0x40];

const USUAL = {
  origin: REQUIRED_SETTINGS.PUBLIC_URL,
  domain: new URL(REQUIRED_SETTINGS.PUBLIC_URL).hostname,
  verified: true,
  counter: 0,
};
export type Circumstances = Partial<typeof USUAL>;

const sha256 = (data: string) => createHash('sha256').update(data).digest();
const encode = (data: string | Uint8Array) => Buffer.from(data).toString('base64url');

/** A P-256 credential that answers challenges as a phone's authenticator does. */
export function softwarePasskey() {
  const id = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  let userHandle = '';

  function signedParts(type: string, challenge: string, how: Circumstances, moreFlags = 0) {
    const { origin, domain, verified, counter } = { ...USUAL, ...how };
    const flags = PRESENT | (verified ? VERIFIED : 0) | moreFlags;
    return {
      clientData: JSON.stringify({ type, challenge, origin }),
      authData: Buffer.from([...sha256(domain), flags, 0, 0, 0, counter]),
    };
  }

  function create(options: CreationOptions, how: Circumstances = {}): NewPasskey {
    userHandle = options.user.id;
    const parts = signedParts('webauthn.create', options.challenge, how, HAS_CREDENTIAL);
    const { x, y } = publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, number | Uint8Array>()
      .set(1, 2)
      .set(3, -7)
      .set(-1, 1)
      .set(-2, Buffer.from(x!, 'base64url'))
      .set(-3, Buffer.from(y!, 'base64url'));
    const credential = [...Buffer.alloc(16), 0, id.length, ...id, ...isoCBOR.encode(coseKey)];
    const authData = Uint8Array.from([...parts.authData, ...credential]);
    const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
    const response = {
      clientDataJSON: encode(parts.clientData),
      attestationObject: encode(isoCBOR.encode(attestation)),
    };
    return { credential: { id: encode(id), response }, madeOn: 'iphone' };
  }

  function get({ challenge }: { challenge: string }, how: Circumstances = {}): Assertion {
    const { clientData, authData } = signedParts('webauthn.get', challenge, how);
    const response = {
      clientDataJSON: encode(clientData),
      authenticatorData: encode(authData),
      signature: encode(sign('sha256', Buffer.concat([authData, sha256(clientData)]), privateKey)),
      userHandle,
    };
    return { id: encode(id), response };
  }

  return { create, get };
}

export type SoftwarePasskey = ReturnType<typeof softwarePasskey>;

export async function signUpWithPasskey(
  server: TestServer,
  how?: Circumstances,
  passkey = softwarePasskey(),
) {
  const body = passkey.create(await server.call(passkeyRoutes.beginPasskeySignUp), how);
  const signedIn = await server.call(passkeyRoutes.finishPasskeySignUp, { body });
  return { ...signedIn, ...apiCaller(server.url, signedIn.token), passkey };
}

export async function addSoftwarePasskey(me: ApiCaller, how?: Circumstances) {
  const passkey = softwarePasskey();
  const body = passkey.create(await me.call(passkeyRoutes.beginAddingPasskey), how);
  return { passkey, ...(await me.call(passkeyRoutes.finishAddingPasskey, { body })) };
}
