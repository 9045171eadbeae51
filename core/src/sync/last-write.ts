import type { Envelope } from '../records/fields';

type Stamp = Pick<Envelope, 'updatedAt' | 'updatedBy'>;

/** The later edit wins, and a tie goes by a fixed key, so arrival order never decides. */
export function supersedes(incoming: Stamp, stored: Stamp): boolean {
  return incoming.updatedAt === stored.updatedAt
    ? incoming.updatedBy > stored.updatedBy
    : incoming.updatedAt > stored.updatedAt;
}
