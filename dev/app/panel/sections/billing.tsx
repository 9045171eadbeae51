import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/data/hooks/use-device';
import { useAccount, useSession, useSessionState } from '@/data/hooks/use-session';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { SectionLabel } from '@/ui/section-label';
import { Text } from '@/ui/text';
import { setExpiryRoute } from '../../../billing/route';
import { moveSubscriptionEnd, storeMood, type StoreMood } from '../../stand-ins/sandbox-billing';
import type { SectionProps } from '../section';

const MOODS: [StoreMood, string][] = [
  ['sells', 'Succeeds'],
  ['cancels', 'User cancels'],
  ['declines', 'Store refuses'],
  ['forges', 'Server refuses'],
  ['absent', 'No Billing'],
];

function Expiry({ close }: SectionProps): ReactNode {
  const { secrets, now } = useServices();
  const { api } = useAccount();
  const session = useSession();
  const expire = useMutation({
    mutationFn: async (afterMs: number) => {
      const expiresAt = now() + afterMs;
      await moveSubscriptionEnd(secrets, expiresAt);
      await session.updateUser(await api.call(setExpiryRoute, { body: { expiresAt } }));
    },
    onSuccess: close,
  });
  return (
    <>
      <SectionLabel>This user’s Premium</SectionLabel>
      <Button variant="secondary" label="Expire now" onPress={() => expire.mutate(0)} />
      <Button variant="secondary" label="Expire in 15 s" onPress={() => expire.mutate(15_000)} />
      {expire.isError && <Text color="worse">{errorMessage(expire.error)}</Text>}
    </>
  );
}

export function BillingSection({ close }: SectionProps): ReactNode {
  const current = useStore(storeMood);
  const isSignedIn = useSessionState(({ status }) => status === 'signedIn');
  return (
    <>
      <SectionLabel>A purchase</SectionLabel>
      <ChipRow wrap>
        {MOODS.map(([mood, label]) => (
          <Chip
            key={mood}
            label={label}
            selected={mood === current}
            onPress={() => storeMood.setState(mood)}
          />
        ))}
      </ChipRow>
      <Text variant="caption" color="muted">
        Reopen the Paywall after removing Billing or bringing it back.
      </Text>
      {isSignedIn && <Expiry close={close} />}
    </>
  );
}
