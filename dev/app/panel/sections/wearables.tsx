import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount, useSessionState } from '@/data/hooks/use-session';
import { useListings } from '@/features/wearables/use-listings';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { RowCard } from '@/ui/row';
import { Text } from '@/ui/text';
import { controlsSchema, type Controls, type Fault } from '../../../stand-ins/wearables/controls';
import { standInsUrl } from '../../addresses';
import type { SectionProps } from '../section';

const CONDITIONS: Record<string, Fault | null> = {
  Working: null,
  Throttled: 'throttled',
  Down: 'down',
  Hanging: 'hanging',
};

interface AccountProps extends SectionProps {
  provider: WearableProvider;
  accountId: string;
}

function ServiceAccount({ provider, accountId, close }: AccountProps): ReactNode {
  const { sync } = useAccount();
  const name = WEARABLE_NAMES[provider];
  const url = `${standInsUrl}/wearables/${provider}/accounts/${accountId}`;
  const { data: controls, refetch } = useQuery({
    queryKey: ['dev', url],
    queryFn: async () => controlsSchema.parse(await (await fetch(url)).json()),
  });
  const { mutate: change } = useMutation({
    mutationFn: (changed: Partial<Controls>) =>
      fetch(url, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(changed),
      }),
    onSuccess: () => Promise.all([refetch(), sync.refresh()]),
  });
  const { mutate: revoke } = useMutation({
    mutationFn: () => fetch(`${url}/revoke`, { method: 'POST', credentials: 'include' }),
    onSuccess() {
      close();
      return sync.refresh();
    },
  });

  if (!controls) return null;
  return (
    <RowCard
      title={`${name} account`}
      subtitle={accountId}
      action={
        <Button
          small
          variant="danger"
          label="Revoke token"
          accessibleName={`Revoke token of ${name}`}
          onPress={() => revoke()}
        />
      }
    >
      <ChipRow wrap>
        {Object.entries(CONDITIONS).map(([label, fault]) => (
          <Chip
            key={label}
            label={label}
            selected={controls.fault === fault}
            onPress={() => change({ fault })}
          />
        ))}
        {controls.lagDays > 0 && (
          <Chip
            icon="upload"
            label="Upload the missing days"
            onPress={() => change({ lagDays: 0 })}
          />
        )}
      </ChipRow>
    </RowCard>
  );
}

function ServiceAccounts({ close }: SectionProps): ReactNode {
  const { data: listings = [] } = useListings();
  const { data: connections = [] } = useRecords('connections');
  const linked = connections.filter(({ status }) => status !== 'notConnected').map(({ id }) => id);
  return listings.map(({ provider, accountId }) =>
    accountId && linked.includes(provider) ? (
      <ServiceAccount key={provider} provider={provider} accountId={accountId} close={close} />
    ) : null,
  );
}

export function WearablesSection({ close }: SectionProps): ReactNode {
  const isSignedIn = useSessionState(({ status }) => status === 'signedIn');
  return (
    <>
      <Text color="muted">
        A service appears here once it is connected in Connect Sources. Each change starts a sync.
        After a throttled call the server waits out the service’s 45 seconds.
      </Text>
      {isSignedIn && <ServiceAccounts close={close} />}
    </>
  );
}
