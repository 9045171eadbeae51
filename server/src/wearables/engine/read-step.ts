import type { ServerServices } from '../../services';
import { asFault } from '../provider/fault';
import { settle, type Lease } from './lease';
import { logFailure, logSkipped } from './logging';
import { readWindow } from './read-window';
import { storeReading } from './stored-records';
import { afterFault, afterRead } from './transitions';

/** Reads a grant's next window. Whatever goes wrong, the connection ends up telling of it. */
export async function readStep(services: ServerServices, lease: Lease): Promise<void> {
  try {
    const { failure, ...outcome } = await readWindow(services, lease);
    if (failure) logFailure(services, lease, failure);
    logSkipped(services, lease, outcome.reading);
    await settle(services, lease, async ({ state }, { writer, situation }) => {
      await storeReading(writer, outcome.reading, state);
      return failure
        ? afterFault(state, asFault(failure), situation)
        : afterRead(state, outcome, situation);
    });
  } catch (failure) {
    await settle(services, lease, ({ state }, { situation }) =>
      afterFault(state, asFault(failure), situation),
    );
    logFailure(services, lease, failure);
  }
}
