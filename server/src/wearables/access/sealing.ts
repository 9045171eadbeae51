import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { ServerSettings } from '../../settings';
import { ProviderFault } from '../provider/fault';

type Keyed = Pick<ServerSettings, 'SECRET_KEY'>;

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function keyOf({ SECRET_KEY }: Keyed): Buffer {
  return Buffer.from(hkdfSync('sha256', SECRET_KEY, '', 'wearable tokens', 32));
}

export function seal(settings: Keyed, value: unknown): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(settings), iv);
  const parts = [iv, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64url');
}

/** Under a changed SECRET_KEY the fault is the operator's, and the grant itself still stands. */
export function unseal<T>(settings: Keyed, sealed: string): T {
  const bytes = Buffer.from(sealed, 'base64url');
  try {
    const decipher = createDecipheriv(CIPHER, keyOf(settings), bytes.subarray(0, IV_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    return JSON.parse(Buffer.concat(parts).toString()) as T;
  } catch {
    throw new ProviderFault('misconfigured');
  }
}
