import type { Provider, SourceMetric } from '@dawnline/core/sources/providers';
import type { Instant } from '@dawnline/core/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '@/data/hooks/use-session';
import { ErrorState } from '@/ui/empty-state';
import { RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { ScreenSkeleton } from '@/ui/skeleton';
import { SwitchRow } from '@/ui/switch-row';
import { useSaveSettings } from '../settings/use-save-settings';
import { SourceHero } from './source-hero';
import { SourceMetrics } from './source-metrics';
import type { SourceStatus } from './status-pill';
import { useSourceHistory } from './use-source-history';

interface Props {
  provider: Provider;
  isLoading: boolean;
  status: SourceStatus;
  lastSyncAt: Instant | null;
  metrics: readonly SourceMetric[];
  whyNotGiven: (metric: SourceMetric) => string;
  notices?: ReactNode;
  actions?: ReactNode;
}

function PreferredSwitch({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const save = useSaveSettings();
  const prefer = (isOn: boolean): void => save({ preferredSource: isOn ? provider : null });
  return (
    <RowGroup>
      <SwitchRow
        icon="star"
        title={t('sources.detail.preferred')}
        subtitle={t('sources.detail.preferredHint')}
        value={useSettings().preferredSource === provider}
        onChange={prefer}
      />
    </RowGroup>
  );
}

export function SourcePage({
  provider,
  isLoading,
  status,
  lastSyncAt,
  metrics,
  whyNotGiven,
  notices,
  actions,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { data: history, isError, refetch } = useSourceHistory(provider);
  if (isError) return <ErrorState onRetry={() => void refetch()} />;
  if (isLoading || !history) return <ScreenSkeleton hero />;
  return (
    <>
      <SourceHero provider={provider} status={status} lastSyncAt={lastSyncAt} history={history} />
      {notices}
      {(status === 'connected' || metrics.length > 0) && (
        <>
          <SectionLabel>{t('sources.detail.gives')}</SectionLabel>
          <SourceMetrics given={metrics} history={history} whyNotGiven={whyNotGiven} />
        </>
      )}
      <SectionLabel>{t('sources.detail.options')}</SectionLabel>
      <PreferredSwitch provider={provider} />
      {actions}
    </>
  );
}
