import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useAccount } from '@/data/hooks/use-session';
import { importerOf } from '@/health/feature';
import { Row, RowGroup } from '@/ui/row';
import { DisconnectRow } from './disconnect-row';
import type { HealthStoreView } from './use-health-store';

export function StoreActions({ health }: { health: HealthStoreView }): ReactNode {
  const { t } = useTranslation();
  const { disconnect } = importerOf(useAccount(), useServices());
  const { name, state, status } = health;
  if (!state) return null;
  return (
    <>
      {status !== 'missing' && status !== 'outdated' && (
        <RowGroup>
          <Row
            chevron
            icon="sliders"
            title={t('sources.store.access')}
            subtitle={t('sources.store.accessHint', { name })}
            onPress={health.openSettings}
          />
          <Row
            icon="refresh-cw"
            title={t('sources.store.readAgain')}
            subtitle={t('sources.store.readAgainHint')}
            onPress={health.connect}
          />
        </RowGroup>
      )}
      <DisconnectRow name={name} onDisconnect={disconnect} />
    </>
  );
}
