import type { MergedWorkout, WorkoutCopy } from '@dawnline/core/load/merge-workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data/hooks/use-device';
import { useSettings } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { LabelledBar } from '@/ui/bar';
import { HeroCard } from '@/ui/hero-card';
import { IconTile } from '@/ui/icon';
import { Pill } from '@/ui/pill';
import { Inline } from '@/ui/stack';
import { StatTiles } from '@/ui/stat-tiles';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';
import { Value } from '@/ui/value';
import { CopyList } from '../origins/copy-list';
import { GarminCredit } from '../origins/garmin-credit';
import { creditOf, dotted } from '../origins/origin-labels';
import { WORKOUT_ICONS, activeTimeParts, workoutStats } from './workout-looks';

function timesOf({ start, end, offsetMin }: WorkoutCopy): string {
  return format.timeSpan({ start, end }, () => offsetMin);
}

export function WorkoutDetail({ workout }: { workout: MergedWorkout }): ReactNode {
  const { t } = useTranslation();
  const { emberLine } = useColors();
  const { isNarrow } = useLayout();
  const today = useToday();
  const { units, maxHr } = useSettings();
  const { type, date, durationMin, avgHr, load } = workout;
  const intensity = load / durationMin;
  const minutes = format.quantity(durationMin, 'min', 1);
  const loadWorking = avgHr
    ? t('workouts.loadWithHr', {
        minutes,
        average: format.quantity(avgHr, 'bpm'),
        max: format.quantity(maxHr, 'bpm'),
      })
    : t('workouts.loadWithoutHr', { minutes, intensity: format.number(intensity, 1) });

  return (
    <>
      <HeroCard style={styles.hero}>
        <Inline gap={12}>
          <IconTile name={WORKOUT_ICONS[type]} tone="ember" size={48} />
          <View style={styles.name}>
            <Text variant="headline" heading={2}>
              {t(`workouts.types.${type}`)}
            </Text>
            <Inline wrap style={styles.when}>
              <Text variant="small" color="muted">
                {format.day(date, today)}
              </Text>
              <Text variant="small" color="muted">
                {timesOf(workout)}
              </Text>
            </Inline>
          </View>
        </Inline>
        <Inline spread wrap gap={6}>
          <Value size="hero" parts={activeTimeParts(durationMin)} />
          <Pill label={creditOf(workout)} />
        </Inline>
        {avgHr !== null && (
          <LabelledBar
            label={t('workouts.intensity')}
            value={t('workouts.ofMaxHr', { percent: format.percent(intensity) })}
            fraction={intensity}
            color={emberLine}
          />
        )}
      </HeroCard>
      <StatTiles stats={workoutStats(workout, units)} minTileWidth={isNarrow ? 130 : 150} />
      <Text variant="caption" color="muted">
        {loadWorking}
      </Text>
      <CopyList
        copies={workout.copies}
        describe={(copy) => dotted(t(`workouts.types.${copy.type}`), timesOf(copy))}
        rule={t('workouts.sourcesHelp')}
      />
      <GarminCredit origins={[workout]} />
    </>
  );
}

const styles = StyleSheet.create({ hero: { gap: 16 }, name: { flex: 1 }, when: { rowGap: 0 } });
