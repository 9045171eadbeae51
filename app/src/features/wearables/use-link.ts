import { wearableRoutes, type HistoryChoice } from '@dawnline/core/api/wearables';
import { WEARABLE_NAMES } from '@dawnline/core/sources/makers';
import type { WearableProvider } from '@dawnline/core/sources/providers';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useOnline } from '@/data/hooks/use-device';
import { useRecords } from '@/data/hooks/use-records';
import { useAccount } from '@/data/hooks/use-session';
import { errorMessage } from '@/i18n/error-message';
import { hapticSaved } from '@/ui/haptics';
import { useSnackbar } from '@/ui/snackbar';
import { askConsent, type Consent } from './ask-consent';

export interface Link {
  name: string;
  start: () => void;
  isBusy: boolean;
  /** Why the last attempt connected nothing. */
  problem: string | null;
  /** The user consented with another account than before, and has to choose. */
  isOtherAccount: boolean;
  /** Null leaves the connection as it was. */
  choose: (earlierHistory: HistoryChoice | null) => void;
}

/** A failed attempt is forgotten once the network is back, or the connection has changed elsewhere. */
function useProblem(provider: WearableProvider): [string | null, (problem: string | null) => void] {
  const isOnline = useOnline();
  const connection = useRecords('connections').data?.find(({ id }) => id === provider);
  const [problem, setProblem] = useState<string | null>(null);
  const circumstances = `${isOnline} ${connection?.status}`;
  const [seen, setSeen] = useState(circumstances);
  if (seen !== circumstances) {
    setSeen(circumstances);
    if (isOnline) setProblem(null);
  }
  return [problem, setProblem];
}

/** Connecting and reconnecting, which are the same journey. */
export function useLink(provider: WearableProvider): Link {
  const { t } = useTranslation();
  const account = useAccount();
  const snackbar = useSnackbar();
  const [problem, setProblem] = useProblem(provider);
  const [undecided, setUndecided] = useState<Consent | null>(null);
  const name = WEARABLE_NAMES[provider];

  function report(message: string): void {
    setProblem(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  async function complete(consent: Consent, earlierHistory?: HistoryChoice): Promise<void> {
    const { outcome } = await account.api.call(wearableRoutes.completeWearableLink, {
      params: { provider },
      body: { ...consent, earlierHistory },
    });
    if (outcome === 'differentAccount') return setUndecided(consent);
    hapticSaved();
    snackbar.show(t('wearables.link.connected', { name }));
    await account.sync.run();
  }

  async function connect(): Promise<void> {
    setProblem(null);
    const consent = await askConsent(account, provider);
    if (typeof consent === 'string') report(t(`wearables.link.${consent}`, { name }));
    else await complete(consent);
  }

  const { mutate: run, isPending } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onError: (error) => report(errorMessage(error)),
  });

  return {
    name,
    start: () => isPending || run(connect),
    isBusy: isPending,
    problem,
    isOtherAccount: undecided !== null,
    choose(earlierHistory) {
      setUndecided(null);
      if (undecided && earlierHistory) run(() => complete(undecided, earlierHistory));
    },
  };
}
