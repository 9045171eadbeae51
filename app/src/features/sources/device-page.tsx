import type { SourceMetric } from '@dawnline/core/sources/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readableMetrics, standingOf, type DeviceProvider } from '@/health/import/connections';
import { Notice } from '@/ui/notice';
import { SourcePage } from './source-page';
import { StoreActions } from './store-actions';
import { StoreNotices } from './store-notices';
import { useHealthStore } from './use-health-store';

export function DevicePage({ provider }: { provider: DeviceProvider }): ReactNode {
  const { t } = useTranslation();
  const health = useHealthStore();
  const { name, state } = health;
  const { metrics } = standingOf(provider, state);
  const isWatch = provider === 'watch';

  function whyNotGiven(metric: SourceMetric): string {
    if (!state || !readableMetrics(state).includes(metric))
      return t(`sources.${health.store}.unshared`);
    return isWatch && metric === 'energy'
      ? t('sources.watch.energy', { name })
      : t('sources.detail.nothingYet');
  }

  return (
    <SourcePage
      provider={provider}
      isLoading={health.isLoading}
      status={isWatch ? health.watchStatus : health.status}
      lastSyncAt={state?.lastReadAt ?? null}
      metrics={metrics}
      whyNotGiven={whyNotGiven}
      notices={
        <>
          {isWatch && <Notice icon="info" message={t('sources.watch.about', { name })} />}
          <StoreNotices health={health} />
        </>
      }
      actions={<StoreActions health={health} />}
    />
  );
}
