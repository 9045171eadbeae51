import type { ConnectionReason } from '@dawnline/core/records/connection';

/** A provider call that failed. Its message holds nothing of the reply, so it is safe to log. */
export class ProviderFault extends Error {
  constructor(
    readonly reason: ConnectionReason,
    /** How long the provider asked us to wait. */
    readonly waitMs: number | null = null,
  ) {
    super(`A wearable service call failed: ${reason}`);
  }
}

/** The numbers of a header such as `4800, 800, 0`. */
export function headerNumbers(headers: Headers, name: string): number[] {
  return headers.get(name)?.split(',').map(Number).filter(Number.isFinite) ?? [];
}
