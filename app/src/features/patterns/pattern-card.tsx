import { clearestOf, isFound } from '@dawnline/core/patterns/clearest';
import type { HabitPattern } from '@dawnline/core/patterns/habit-patterns';
import type { Habit } from '@dawnline/core/records/habit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { seriesName } from '@/i18n/series-name';
import { Card } from '@/ui/card';
import { DeltaPill } from '@/ui/delta-pill';
import { Pill } from '@/ui/pill';
import { Inline, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { GAP } from '@/ui/tokens';
import { amountOf, evidenceOf, methodOf } from './pattern-words';

interface Props {
  habit: Habit;
  /** Of any habits: the card takes its own. */
  patterns: HabitPattern[];
}

function VerdictPill({ pattern, named }: { pattern: HabitPattern; named?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { metric, effect } = pattern;
  if (!effect || !isFound(pattern))
    return <Pill label={t(effect ? 'trends.patterns.unclear' : 'trends.patterns.tooFew')} />;
  const amount = (size: number): string =>
    named
      ? t('trends.patterns.change', {
          amount: amountOf(metric, size),
          metric: t(`trends.patterns.metrics.${metric}`),
        })
      : amountOf(metric, size);
  return (
    <DeltaPill
      change={effect.difference}
      better={metric === 'rhr' ? 'lower' : 'higher'}
      amount={amount}
    />
  );
}

function Title({ habit }: { habit: Habit }): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="strong" style={styles.title}>
      {t(habit.kind === 'quantity' ? 'trends.patterns.afterMore' : 'trends.patterns.after', {
        habit: habit.name,
      })}
    </Text>
  );
}

/** A habit's clearest result. */
export function PatternCard({
  habit,
  patterns,
  onPress,
}: Props & { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const pattern = clearestOf(patterns.filter(({ habitId }) => habitId === habit.id));
  if (!pattern) return null;
  return (
    <Card onPress={onPress}>
      <Inline spread wrap gap={6}>
        <Title habit={habit} />
        <VerdictPill pattern={pattern} named />
      </Inline>
      <Text variant="small" color="muted">
        {evidenceOf(pattern, habit)} {isFound(pattern) && t('trends.patterns.notCause')}
      </Text>
    </Card>
  );
}

/** All of a habit's results, and how its days were counted. */
export function PatternDetail({ habit, patterns }: Props): ReactNode {
  const { t } = useTranslation();
  const { hairline } = useColors();
  const divided = [styles.part, { borderColor: hairline }];
  return (
    <Card>
      <Title habit={habit} />
      {patterns
        .filter(({ habitId }) => habitId === habit.id)
        .map((pattern) => (
          <Stack key={pattern.metric} gap={4} style={divided}>
            <MetricResult pattern={pattern} habit={habit} />
          </Stack>
        ))}
      <Text variant="caption" color="muted" style={divided}>
        {t('trends.patterns.notCause')} {methodOf([habit])}
      </Text>
    </Card>
  );
}

function MetricResult({ pattern, habit }: { pattern: HabitPattern; habit: Habit }): ReactNode {
  const { t } = useTranslation();
  const { metric, effect, series } = pattern;
  return (
    <>
      <Inline spread wrap gap={6}>
        <Text variant="smallStrong" style={styles.title}>
          {t(`metrics.${metric === 'sleepMin' ? 'sleep' : metric}`)}
          {series && <Text variant="caption" color="muted">{`  ${seriesName(series)}`}</Text>}
        </Text>
        <VerdictPill pattern={pattern} />
      </Inline>
      <Text variant="caption" color="muted">
        {effect &&
          `${t('trends.patterns.means', { with: amountOf(metric, effect.meanWith), without: amountOf(metric, effect.meanWithout) })} `}
        {evidenceOf(pattern, habit)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  part: { borderTopWidth: 1, paddingTop: GAP },
});
