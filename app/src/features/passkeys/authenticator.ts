import type { NewPasskey, Passkey } from '@dawnline/core/api/passkeys';
import {
  assertionSchema,
  attestationSchema,
  type Assertion,
  type CreationOptions,
  type RequestOptions,
} from '@dawnline/core/api/webauthn';
import { Platform } from 'react-native';
import { create, get } from 'react-native-passkeys';
import { PasskeyPromptError } from './prompt-error';

function failPrompt(cause: unknown): never {
  throw new PasskeyPromptError(cause);
}

function thisDevice(): Passkey['madeOn'] {
  if (Platform.OS === 'ios') return Platform.isPad ? 'ipad' : 'iphone';
  return Platform.OS === 'android' ? 'android' : 'other';
}

export async function makePasskey(options: CreationOptions): Promise<NewPasskey> {
  const credential = attestationSchema.parse(await create(options).catch(failPrompt));
  return { credential, madeOn: thisDevice() };
}

export async function signChallenge(options: RequestOptions): Promise<Assertion> {
  return assertionSchema.parse(await get(options).catch(failPrompt));
}
