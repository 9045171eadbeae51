import type { ConnectionReason } from '@dawnline/core/records/connection';
import { DAY_MS } from '@dawnline/core/time/days';

/** The longest quota period of any provider. */
const LONGEST_WAIT_MS = 7 * DAY_MS;

/** A provider call that failed. It holds nothing of the reply, so it is safe to log. */
export class ProviderFault extends Error {
  /** How long the provider asked us to wait. */
  readonly waitMs: number | null;

  constructor(
    readonly reason: ConnectionReason,
    waitMs: number | null = null,
  ) {
    super(`A wearable service call failed: ${reason}`);
    this.waitMs = waitMs && Math.min(Math.ceil(waitMs), LONGEST_WAIT_MS);
  }
}

/** A call that was not made, because the app's quota has no room for it yet. */
export class Postponed extends ProviderFault {
  constructor(waitMs: number) {
    super('throttled', waitMs);
  }
}

/** A failure that no provider explained, such as a reply of the wrong shape, may well pass. */
export function asFault(error: unknown): ProviderFault {
  return error instanceof ProviderFault ? error : new ProviderFault('unreachable');
}

/** The numbers of a header such as `4800, 800, 0`. */
export function headerNumbers(headers: Headers, name: string): number[] {
  return headers.get(name)?.split(',').map(Number).filter(Number.isFinite) ?? [];
}
