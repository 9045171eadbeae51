import type { ServerServices } from '../../services';
import { Postponed, ProviderFault, asFault } from '../provider/fault';
import type { Reading } from '../provider/reading';
import { LeaseLost, type Lease } from './lease';

/** An error is what the operator has to look into: wrong keys, a reply of a new shape, a bug. */
export function logFailure({ log }: ServerServices, { grant }: Lease, err: unknown): void {
  if (err instanceof LeaseLost || err instanceof Postponed) return;
  const { reason } = asFault(err);
  const details = { provider: grant.provider, reason };
  if (err instanceof ProviderFault && reason !== 'misconfigured') {
    log.info(details, 'A wearable service could not be read');
  } else {
    log.error({ ...details, err }, 'Reading a wearable service failed');
  }
}

export function logSkipped(
  { log }: ServerServices,
  { grant }: Lease,
  { malformed }: Reading,
): void {
  if (malformed > 0)
    log.warn({ provider: grant.provider, malformed }, 'Wearable items were skipped');
}
