import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/data/hooks/use-device';
import { Card } from '@/ui/card';
import { Skeleton } from '@/ui/skeleton';
import { Inline } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Value } from '@/ui/value';
import type { Billing } from './billing';

/** Only the store knows the price, so without its word there is no card. */
export function PriceCard({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation();
  const { ink } = useColors();
  const status = useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => billing.getStatus(),
    enabled: useOnline(),
  });
  const offer = status.data?.offer;
  if (!offer) return status.isLoading && <Skeleton height={80} />;

  return (
    <Card style={[styles.card, { borderColor: ink }]}>
      <Inline spread wrap gap={2}>
        <Text variant="strong">{t(`premium.periods.${offer.period}.name`)}</Text>
        <Value parts={[{ value: offer.price, unit: t(`premium.periods.${offer.period}.each`) }]} />
      </Inline>
      <Text variant="caption" color="muted">
        {t('premium.renewal')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 2, gap: 2, paddingVertical: 14 } });
