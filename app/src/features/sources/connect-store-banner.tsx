import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount, useSyncStatus } from '@/data/hooks/use-session';
import { Notice } from '@/ui/notice';
import { shouldPromptToConnect } from './connect-prompt';
import { useHealthStore } from './use-health-store';

function NotConnectedNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, isLoading, status } = useHealthStore();
  if (isLoading || status !== 'notConnected') return null;
  return (
    <Notice
      tone="caution"
      icon="alert-circle"
      title={t('sources.banner.title', { name })}
      message={t('sources.banner.message')}
      action={{
        label: t('sources.banner.action'),
        onPress: () => navigation.navigate('ConnectSources'),
      }}
    />
  );
}

/** A returning user skips onboarding, so this is their only prompt to connect the health store. */
export function ConnectStoreBanner(): ReactNode {
  const { deviceId } = useAccount();
  const { lastSyncedAt } = useSyncStatus();
  const { data: connections = [] } = useRecords('connections');
  if (lastSyncedAt === null) return null;
  return shouldPromptToConnect(connections, deviceId, lastSyncedAt) && <NotConnectedNotice />;
}
