import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash/countBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount, useSettings } from '@/data/hooks/use-session';
import { Pill } from '@/ui/pill';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { usePremium } from '../premium/use-premium';
import { useConnectedElsewhere } from '../sources/use-connected-elsewhere';

function SourcesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deviceId } = useAccount();
  const connections = useRecords('connections').data?.filter(
    (connection) => connection.deviceId === null || connection.deviceId === deviceId,
  );
  const { connected = 0, error = 0, denied = 0 } = countBy(connections, 'status');
  const isConnectedElsewhere = useConnectedElsewhere('healthStore');
  const subtitle =
    connected === 0 && isConnectedElsewhere
      ? t('sources.onAnotherDevice')
      : t('settings.data.connected', { count: connected });
  return (
    <Row
      chevron
      icon="watch"
      title={t('settings.data.sources')}
      subtitle={connections && subtitle}
      trailing={
        error + denied > 0 && <Pill tone="worse" label={t('settings.data.needsAttention')} />
      }
      onPress={() => navigation.navigate('ConnectSources')}
    />
  );
}

export function DataRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { aiConsentAt } = useSettings();
  const { hasPremium, unlock } = usePremium();
  return (
    <>
      <SectionLabel>{t('settings.data.heading')}</SectionLabel>
      <RowGroup>
        <SourcesRow />
        <Row
          chevron
          icon="eye"
          title={t('settings.data.ai')}
          subtitle={t(aiConsentAt === null ? 'settings.data.aiOff' : 'settings.data.aiOn')}
          onPress={() => navigation.navigate('AiPrivacy')}
        />
        <Row
          chevron
          icon="download"
          title={t('settings.export.title')}
          subtitle={t('settings.export.summary')}
          trailing={!hasPremium && <Pill tone="ember" label={t('settings.plan.premium')} />}
          onPress={() => unlock('export', () => navigation.navigate('Export'))}
        />
      </RowGroup>
    </>
  );
}
