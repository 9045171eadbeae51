import { dateInZone } from '@dawnline/core/time/zones';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { useStoreQuery } from '@/data/hooks/use-store-query';
import { countSkipped } from '@/health/import/sample-queries';
import { HEALTH_TOPIC, historyLimit } from '@/health/import/state';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { SourceNote } from './source-row';
import type { HealthStoreView } from './use-health-store';
import { useStoreNote } from './use-store-note';

export function StoreNotices({ health }: { health: HealthStoreView }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useServices();
  const note = useStoreNote(health);
  const { data: skipped = 0 } = useStoreQuery(['healthSkipped'], [HEALTH_TOPIC], countSkipped);
  const limit = health.state && historyLimit(health.state);

  if (health.status === 'notConnected') {
    return (
      <Button
        label={t('sources.connectName', { name: health.name })}
        busy={health.isConnecting}
        onPress={health.connect}
      />
    );
  }
  return (
    <>
      {note && (
        <Card>
          <SourceNote {...note} />
        </Card>
      )}
      {limit !== null && (
        <Notice
          icon="clock"
          title={t('sources.store.limitedTitle', {
            date: format.date(dateInZone(limit, timeZone()), 'withYear'),
          })}
          message={t('sources.store.limited')}
          action={{ label: t('sources.store.openSettings'), onPress: health.openSettings }}
        />
      )}
      {skipped > 0 && (
        <Notice icon="info" message={t('sources.store.skipped', { count: skipped })} />
      )}
    </>
  );
}
