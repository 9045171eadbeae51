import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { DeviceProvider } from '@/health/import/connections';

/** Whether another of the account's devices reads `provider` and syncs its records to this one. */
export function useConnectedElsewhere(provider: DeviceProvider): boolean {
  const { deviceId } = useAccount();
  const { data: connections = [] } = useRecords('connections');
  return connections.some(
    (connection) =>
      connection.provider === provider &&
      connection.status === 'connected' &&
      connection.deviceId !== deviceId,
  );
}
