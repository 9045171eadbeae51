import type { SourceConnection } from '@dawnline/core/records/connection';
import { DAY_MS } from '@dawnline/core/time/days';
import type { Instant } from '@dawnline/core/time/zones';
import max from 'lodash/max.js';

type Connection = Pick<SourceConnection, 'provider' | 'deviceId' | 'status' | 'lastSyncAt'>;

/** A phone in use uploads at least daily, so the account's other devices get no prompt. */
const MIN_INACTIVE_MS = DAY_MS;
/** The prompt expires for a user who has moved to another source. */
const MAX_INACTIVE_MS = 30 * DAY_MS;

/**
 * Whether a device that is not reading its health store should offer to: after a sign-out erased
 * its connection, or when the device that read it is inactive, as after a reinstall or a new phone.
 * Inactivity is measured at `lastSyncedAt`, because `connections` is no newer than that.
 */
export function shouldPromptToConnect(
  connections: readonly Connection[],
  deviceId: string,
  lastSyncedAt: Instant,
): boolean {
  const storeConnections = connections.filter(({ provider }) => provider === 'healthStore');
  const ownConnection = storeConnections.find((connection) => connection.deviceId === deviceId);
  if (ownConnection) return ownConnection.status === 'connected';

  const otherConnections = storeConnections.filter(({ status }) => status === 'connected');
  const lastUploadAt = max(otherConnections.map(({ lastSyncAt }) => lastSyncAt));
  if (lastUploadAt == null) return false;
  const inactiveMs = lastSyncedAt - lastUploadAt;
  return inactiveMs > MIN_INACTIVE_MS && inactiveMs <= MAX_INACTIVE_MS;
}
