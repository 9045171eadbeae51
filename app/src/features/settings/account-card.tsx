import { dateInZone } from '@dawnline/core/time/zones';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUser } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Mark } from '@/ui/mark';
import { Pill } from '@/ui/pill';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useHasPremium } from '../premium/use-has-premium';

function PlanLine({ hasPremium }: { hasPremium: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { premiumExpiresAt, timeZone } = useUser();
  const sentence =
    premiumExpiresAt === null
      ? t(hasPremium ? 'settings.plan.endless' : 'settings.plan.pitch')
      : t(hasPremium ? 'settings.plan.until' : 'settings.plan.ended', {
          date: format.date(dateInZone(premiumExpiresAt - 1, timeZone), 'withYear'),
        });
  return (
    <Inline wrap style={[styles.plan, { borderColor: useColors().hairline }]}>
      {hasPremium && <Mark width={40} />}
      <Text variant="small" color={hasPremium ? 'ink' : 'muted'} style={styles.sentence}>
        {sentence}
      </Text>
      {!hasPremium && (
        <Button
          small
          label={t('settings.plan.open')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Inline>
  );
}

export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const { email, createdAt, timeZone } = useUser();
  const hasPremium = useHasPremium();
  // In two pieces, so that a long address wraps at its @.
  const [name, domain] = email?.split(/(?=@)/) ?? [t('settings.plan.noEmail')];
  const month = format.date(dateInZone(createdAt, timeZone), 'month');
  return (
    <HeroCard
      label={t('settings.plan.account')}
      trailing={
        <Pill
          label={t(hasPremium ? 'settings.plan.premium' : 'settings.plan.free')}
          tone={hasPremium ? 'ember' : 'neutral'}
        />
      }
    >
      <Stack gap={2}>
        <Inline wrap gap={0} accessible>
          <Text variant="headline" maxFontSizeMultiplier={1.4} style={styles.address}>
            {name}
          </Text>
          {domain !== undefined && (
            <Text
              variant="headline"
              color="muted"
              maxFontSizeMultiplier={1.4}
              style={styles.address}
            >
              {domain}
            </Text>
          )}
        </Inline>
        <Text variant="caption" color="muted">
          {t('settings.plan.since', { month })}
        </Text>
      </Stack>
      <PlanLine hasPremium={hasPremium} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  address: { maxWidth: '100%' },
  plan: { marginTop: 4, paddingTop: 14, borderTopWidth: 1 },
  sentence: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
