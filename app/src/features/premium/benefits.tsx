import { FREE_TREND_DAYS, type PremiumFeature } from '@dawnline/core/premium/gates';
import sortBy from 'lodash/sortBy.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/ui/hero-card';
import { Icon, IconTile, type IconName } from '@/ui/icon';
import { Mark } from '@/ui/mark';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';

const BENEFITS: { feature: PremiumFeature; icon: IconName }[] = [
  { feature: 'chat', icon: 'message-square' },
  { feature: 'fullBriefing', icon: 'sunrise' },
  { feature: 'longTrends', icon: 'trending-up' },
  { feature: 'export', icon: 'download' },
];

/** What was tapped comes first. */
export function Benefits({ tapped }: { tapped?: PremiumFeature }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  return (
    <Stack>
      <HeroCard label={t('premium.name')} trailing={<Mark width={46} />} style={styles.card}>
        {sortBy(BENEFITS, ({ feature }) => feature !== tapped).map(({ feature, icon }) => (
          <Inline key={feature} gap={12}>
            <IconTile name={icon} tone={feature === tapped ? 'ember' : 'neutral'} />
            <Stack gap={1} style={styles.words}>
              <Text variant="strong">{t(`premium.features.${feature}.title`)}</Text>
              <Text variant="caption" color="muted">
                {t(`premium.features.${feature}.text`)}
              </Text>
            </Stack>
            {!isNarrow && <Icon name="check" color="ember" />}
          </Inline>
        ))}
      </HeroCard>
      <Text variant="caption" color="muted" align="center">
        {t('premium.staysFree', { days: FREE_TREND_DAYS })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { gap: 18 }, words: { flex: 1 } });
