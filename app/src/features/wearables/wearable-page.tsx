import type { SourceMetric, WearableProvider } from '@dawnline/core/sources/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '@/data/hooks/use-records';
import { SourcePage } from '@/features/sources/source-page';
import { SourceNote } from '@/features/sources/source-row';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { OtherAccountSheet } from './other-account-sheet';
import { useLink } from './use-link';
import { useListings } from './use-listings';
import { useWearableNote } from './use-wearable-note';
import { WearableActions } from './wearable-actions';

export function WearablePage({ provider }: { provider: WearableProvider }): ReactNode {
  const { t } = useTranslation();
  const { data: connection, isPending } = useRecord('connections', provider);
  const listing = useListings().data?.find((each) => each.provider === provider);
  const link = useLink(provider);
  const note = useWearableNote(connection, link);
  const { name } = link;
  const status = connection?.status ?? 'notConnected';
  const isSetUp = listing?.isSetUp ?? true;
  const whyNotGiven = (metric: SourceMetric): string =>
    t(listing?.supplies.includes(metric) ? 'wearables.notShared' : 'sources.detail.notGiven');

  return (
    <SourcePage
      provider={provider}
      isLoading={isPending}
      status={status}
      lastSyncAt={connection?.lastSyncAt ?? null}
      metrics={connection?.metrics ?? []}
      whyNotGiven={whyNotGiven}
      notices={
        <>
          {!isSetUp && <Notice icon="info" message={t('wearables.notSetUpNote', { name })} />}
          {note.note !== undefined && (
            <Card>
              <SourceNote {...note} />
            </Card>
          )}
          <OtherAccountSheet link={link} />
        </>
      }
      actions={
        <WearableActions provider={provider} status={status} isSetUp={isSetUp} link={link} />
      }
    />
  );
}
