import { DEVICE_PROVIDERS } from '@dawnline/core/sources/providers';
import { useNavigation } from '@react-navigation/native';
import countBy from 'lodash/countBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { useSettings } from '@/data/hooks/use-session';
import { standingOf } from '@/health/import/connections';
import { Pill } from '@/ui/pill';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { usePremium } from '../premium/use-premium';
import { useHealthStore } from '../sources/use-health-store';
import { useOtherDeviceSubtitle } from '../sources/use-other-device-subtitle';

function SourcesRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const health = useHealthStore();
  const { data: connections } = useRecords('connections');
  const otherDeviceSubtitle = useOtherDeviceSubtitle('healthStore');
  const wearableSources = connections?.filter(({ deviceId }) => deviceId === null) ?? [];
  // This device's synced connections outlive a sign-out, so its local state is used instead.
  const deviceSources = DEVICE_PROVIDERS.map((provider) => standingOf(provider, health.state));
  const statusCounts = countBy([...deviceSources, ...wearableSources], 'status');
  const { connected = 0, error = 0, denied = 0 } = statusCounts;
  const isLoaded = connections !== undefined && !health.isLoading;
  const subtitle =
    connected === 0 && otherDeviceSubtitle
      ? otherDeviceSubtitle
      : t('settings.data.connected', { count: connected });
  return (
    <Row
      chevron
      icon="watch"
      title={t('settings.data.sources')}
      subtitle={isLoaded ? subtitle : undefined}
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
