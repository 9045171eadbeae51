import type { WearableListing } from '@dawnline/core/api/wearables';
import type { SourceConnection } from '@dawnline/core/records/connection';
import { WEARABLE_PROVIDERS, type WearableProvider } from '@dawnline/core/sources/providers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '@/data/hooks/use-records';
import { SourceRow } from '@/features/sources/source-row';
import { Pill } from '@/ui/pill';
import { Skeleton } from '@/ui/skeleton';
import { OtherAccountSheet } from './other-account-sheet';
import { useLink } from './use-link';
import { useListings } from './use-listings';
import { useSubtitle } from './use-subtitle';
import { useWearableNote } from './use-wearable-note';

const ROW_HEIGHT = 66;

interface Props {
  provider: WearableProvider;
  connection?: SourceConnection;
  listing?: WearableListing;
}

function WearableRow({ provider, connection, listing }: Props): ReactNode {
  const { t } = useTranslation();
  const link = useLink(provider);
  const note = useWearableNote(connection, link);
  const subtitle = useSubtitle(provider, connection, listing?.supplies);
  const status = connection?.status ?? 'notConnected';
  const way =
    status === 'notConnected' && listing?.isSetUp === false
      ? { trailing: <Pill label={t('wearables.notSetUp')} /> }
      : { onConnect: link.start };
  return (
    <>
      <SourceRow
        provider={provider}
        name={link.name}
        subtitle={subtitle}
        status={status}
        hasHistory={Boolean(connection?.lastSyncAt)}
        {...way}
        {...note}
      />
      <OtherAccountSheet link={link} />
    </>
  );
}

export function WearableRows(): ReactNode {
  const { data: connections, isPending } = useRecords('connections');
  const { data: listings } = useListings();
  return WEARABLE_PROVIDERS.map((provider) =>
    isPending ? (
      <Skeleton key={provider} height={ROW_HEIGHT} />
    ) : (
      <WearableRow
        key={provider}
        provider={provider}
        connection={connections?.find(({ id }) => id === provider)}
        listing={listings?.find((listing) => listing.provider === provider)}
      />
    ),
  );
}
