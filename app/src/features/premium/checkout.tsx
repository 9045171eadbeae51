import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/data/hooks/use-device';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import type { Tone } from '@/ui/palette';
import { StepProblem } from '../welcome/step-problem';
import type { Billing } from './billing';
import { PriceCard } from './price-card';
import { useCheckout, type Setback } from './use-checkout';

const TONES: Record<Setback, Tone> = {
  cancelled: 'neutral',
  nothingActive: 'neutral',
  unconfirmed: 'caution',
  storeFailed: 'worse',
  purchaseRefused: 'worse',
  purchaseTaken: 'worse',
};

export function Checkout({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { data: setback, error, isPending, variables, mutate } = useCheckout(billing);
  return (
    <>
      <PriceCard billing={billing} />
      <StepProblem error={error} />
      {setback && (
        <Notice icon="info" tone={TONES[setback]} message={t(`premium.setbacks.${setback}`)} />
      )}
      {(['purchase', 'restore'] as const).map((errand) => (
        <Button
          key={errand}
          label={t(`premium.${errand}`)}
          variant={errand === 'purchase' ? 'primary' : 'plain'}
          busy={isPending && variables === errand}
          disabled={!isOnline || (isPending && variables !== errand)}
          onPress={() => mutate(errand)}
        />
      ))}
    </>
  );
}
