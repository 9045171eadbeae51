import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/navigation/back-header';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { ScreenSkeleton } from '@/ui/skeleton';
import { usePremium } from '../../premium/use-premium';
import { AwaitingServer } from '../awaiting-server';
import { ExportActions } from './export-actions';
import { ExportContents } from './export-contents';
import { useExportPlan } from './use-export';

function Frame(parts: { footer?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen width="form" header={<BackHeader title={t('settings.export.title')} />} {...parts} />
  );
}

function Unlocked(): ReactNode {
  const { t } = useTranslation();
  const query = useExportPlan();
  const plan = query.data;
  if (!plan) {
    return (
      <Frame>
        <AwaitingServer query={query} skeleton={<ScreenSkeleton rows={3} />} />
      </Frame>
    );
  }
  return (
    <Frame footer={<ExportActions parts={plan.parts} />}>
      {plan.unsent > 0 && (
        <Notice
          tone="caution"
          icon="upload-cloud"
          message={t('settings.export.unsent', { count: plan.unsent })}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      <ExportContents {...plan} />
      <Notice icon="unlock" message={t('settings.export.caution')} />
    </Frame>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { hasPremium, unlock } = usePremium();
  if (hasPremium) return <Unlocked />;
  return (
    <Frame>
      <EmptyState
        icon="lock"
        title={t('settings.export.locked')}
        message={t('settings.export.lockedText')}
        action={{ label: t('settings.plan.open'), onPress: () => unlock('export') }}
      />
    </Frame>
  );
}
