import { MIN_BASELINE_VALUES } from '@dawnline/core/vitals/baseline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { HeroCard } from '@/ui/hero-card';
import { Mark } from '@/ui/mark';
import { Row, RowGroup } from '@/ui/row';
import { SectionLabel } from '@/ui/section-label';
import { Columns } from '@/ui/split-view';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { NIGHT_LOOKS } from './night-row';
import { NIGHT_METRICS } from './today-state';

/** Today, before there is any data. */
export function FirstMorning(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const prompt = (
    <HeroCard style={styles.card}>
      <Mark width={132} />
      <Stack style={styles.words}>
        <Text variant="value" align="center" heading={2}>
          {t('today.empty.title')}
        </Text>
        <Text color="muted" align="center">
          {t('today.empty.message', { nights: MIN_BASELINE_VALUES })}
        </Text>
      </Stack>
      <Button
        label={t('today.empty.action')}
        onPress={() => navigation.navigate('ConnectSources')}
      />
    </HeroCard>
  );
  const coming = (
    <>
      <SectionLabel>{t('today.empty.coming')}</SectionLabel>
      <RowGroup>
        {NIGHT_METRICS.map((metric) => (
          <Row
            key={metric}
            icon={NIGHT_LOOKS[metric].icon}
            title={t(`metrics.${metric}`)}
            subtitle={t(`today.empty.${metric}`)}
          />
        ))}
      </RowGroup>
    </>
  );
  return <Columns start={prompt} end={coming} />;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 20,
    paddingVertical: 32,
  },
  words: { maxWidth: 290 },
});
