import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/data/hooks/use-device';
import { BackHeader } from '@/navigation/back-header';
import type { ScreenProps } from '@/navigation/routes';
import { DawnPanel } from '@/ui/dawn-panel';
import { Headline } from '@/ui/headline';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useSnackbar } from '@/ui/snackbar';
import { Spacer } from '@/ui/spacer';
import { Stack } from '@/ui/stack';
import { LegalLinks } from '../welcome/legal-links';
import { Benefits } from './benefits';
import { Checkout } from './checkout';
import { useHasPremium } from './use-has-premium';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const snackbar = useSnackbar();
  const hasPremium = useHasPremium();
  const isFocused = useIsFocused();
  const feature = route.params?.feature;

  const leave = useEffectEvent(() => {
    snackbar.show(t('premium.unlocked'));
    navigation.goBack();
  });
  // Premium may also arrive by sync, from another device or the operator.
  useEffect(() => {
    if (hasPremium && isFocused) leave();
  }, [hasPremium, isFocused]);

  return (
    <Screen width="form" aside={<DawnPanel />} header={<BackHeader close />}>
      <Stack gap={18}>
        <Headline
          size="title"
          lead={t(feature ? `premium.features.${feature}.lead` : 'premium.lead')}
          rest={t('premium.rest')}
        />
        <Benefits tapped={feature} />
      </Stack>
      <Spacer />
      {billing ? (
        <Checkout billing={billing} />
      ) : (
        <Notice icon="slash" {...t('premium.unavailable', { returnObjects: true })} />
      )}
      <LegalLinks />
    </Screen>
  );
}
