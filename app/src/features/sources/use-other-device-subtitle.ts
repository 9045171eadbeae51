import max from 'lodash/max.js';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/data/hooks/use-device';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import type { DeviceProvider } from '@/health/import/connections';
import { format } from '@/i18n/format';

/**
 * Describes the latest sync of `provider` on another device, or returns null if there is none.
 * It shows the time because a signed-out or uninstalled device keeps its `connected` status.
 */
export function useOtherDeviceSubtitle(provider: DeviceProvider): string | null {
  const { t } = useTranslation();
  const today = useToday();
  const { deviceId } = useAccount();
  const { data: connections = [] } = useRecords('connections');
  const otherConnections = connections.filter(
    (connection) =>
      connection.provider === provider &&
      connection.status === 'connected' &&
      connection.deviceId !== deviceId,
  );
  const lastSyncAt = max(otherConnections.map((connection) => connection.lastSyncAt));
  if (lastSyncAt == null) return null;
  return t('sources.onAnotherDevice', { when: format.moment(lastSyncAt, today) });
}
