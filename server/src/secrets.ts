import { createHash, createHmac, randomBytes } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For values too random to guess, such as a `randomToken`. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For values few enough to try them all: a copy of the database is no use without the key. */
export function keyedHash(secretKey: string, ...parts: string[]): string {
  return createHmac('sha256', secretKey).update(JSON.stringify(parts)).digest('base64url');
}
