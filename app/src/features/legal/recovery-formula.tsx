import {
  NEUTRAL_SCORE,
  POINTS_PER_Z,
  RESTING_HR_WEIGHT,
  SLEEP_WEIGHT_PER_HOUR,
  recoveryBand,
} from '@dawnline/core/recovery/score';
import range from 'lodash/range.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Bar } from '@/ui/bar';
import { HeroCard } from '@/ui/hero-card';
import { BAND_COLORS } from '@/ui/palette';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { Value } from '@/ui/value';
import { RULE_FIGURES } from './rule-figures';

const MIN_WORDS_WIDTH = 70;

const TERMS = [
  ['start', format.number(NEUTRAL_SCORE)],
  ['hrv', format.signed(POINTS_PER_Z, 2)],
  ['rhr', format.signed(POINTS_PER_Z * RESTING_HR_WEIGHT, 2)],
  ['sleep', format.signed(POINTS_PER_Z * SLEEP_WEIGHT_PER_HOUR, 2)],
] as const;

const BANDS = (['red', 'amber', 'green'] as const).map((band) => {
  const scores = range(101).filter((score) => recoveryBand(score) === band);
  return { band, from: format.number(Math.min(...scores)), to: format.number(Math.max(...scores)) };
});

export function RecoveryFormula(): ReactNode {
  const { t } = useTranslation();
  const words = { flex: 1, minWidth: MIN_WORDS_WIDTH * useLayout().fontScale };
  return (
    <HeroCard label={t('metrics.recovery')}>
      {TERMS.map(([term, value]) => (
        <Inline key={term} wrap accessible>
          <Stack gap={1} style={words}>
            <Text variant="strong">{t(`legal.scores.formula.${term}.name`)}</Text>
            <Text variant="caption" color="muted">
              {t(`legal.scores.formula.${term}.per`, RULE_FIGURES)}
            </Text>
          </Stack>
          <Value parts={[{ value }]} />
        </Inline>
      ))}
      <Inline wrap gap={8} style={styles.bands}>
        {BANDS.map(({ band, from, to }) => (
          <Stack key={band} gap={4} accessible style={words}>
            <Bar fraction={1} color={BAND_COLORS[band]} />
            <Text variant="captionStrong">{t('legal.scores.band', { from, to })}</Text>
            <Text variant="caption" color="muted">
              {t(`bands.${band}`)}
            </Text>
          </Stack>
        ))}
      </Inline>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  bands: { alignItems: 'flex-start', marginTop: 8 },
});
