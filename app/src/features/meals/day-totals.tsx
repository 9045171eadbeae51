import { MACROS, type Nutrients } from '@dawnline/core/nutrition/totals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSettings } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { LabelledBar } from '@/ui/bar';
import { HeroCard } from '@/ui/hero-card';
import { Ring } from '@/ui/ring';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';

const TARGETS = {
  kcal: 'calorieTarget',
  proteinG: 'proteinTargetG',
  carbsG: 'carbsTargetG',
  fatG: 'fatTargetG',
} as const;

/** With less room than this, the bars move beneath the ring. */
const MIN_BARS_WIDTH = 104;

export function DayTotals({ totals }: { totals: Nutrients | null }): ReactNode {
  const { t } = useTranslation();
  const { emberLine } = useColors();
  const { isNarrow, fontScale } = useLayout();
  const settings = useSettings();

  const figures = (nutrient: keyof Nutrients): { eaten: string; target: string } => ({
    eaten: totals ? format.number(totals[nutrient], 1) : t('log.totals.missing'),
    target: format.quantity(settings[TARGETS[nutrient]], nutrient === 'kcal' ? 'kcal' : 'g'),
  });
  const fraction = (nutrient: keyof Nutrients): number =>
    (totals?.[nutrient] ?? 0) / Math.max(settings[TARGETS[nutrient]], 1);
  const kcal = figures('kcal');

  return (
    <HeroCard>
      <Inline wrap gap={isNarrow ? 10 : 18} style={styles.centred}>
        <Ring
          size={isNarrow ? 126 : 136}
          color={emberLine}
          fraction={fraction('kcal')}
          label={t(totals ? 'log.totals.ring' : 'log.totals.emptyRing', kcal)}
        >
          <Text variant={isNarrow ? 'value' : 'title'} tabular>
            {kcal.eaten}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.6}>
            {t('log.totals.target', kcal)}
          </Text>
        </Ring>
        <Stack gap={12} style={[styles.bars, { flexBasis: MIN_BARS_WIDTH * fontScale }]}>
          {MACROS.map((macro) => (
            <LabelledBar
              key={macro}
              color={emberLine}
              fraction={fraction(macro)}
              label={t(`log.nutrients.${macro}`)}
              value={t('log.totals.macro', figures(macro))}
            />
          ))}
        </Stack>
      </Inline>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' }, bars: { flexGrow: 1 } });
