import type { MergedWorkout } from '@dawnline/core/load/merge-workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data/hooks/use-device';
import { useSettings } from '@/data/hooks/use-session';
import { format } from '@/i18n/format';
import { unbroken } from '@/i18n/number-formats';
import { RowCard } from '@/ui/row';
import { Text } from '@/ui/text';
import { Value } from '@/ui/value';
import { creditOf, dotted } from '../origins/origin-labels';
import { WORKOUT_ICONS, activeTimeParts } from './workout-looks';

interface Props {
  workout: MergedWorkout;
  selected?: boolean;
  onPress: () => void;
}

export function WorkoutRow({ workout, selected, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { units } = useSettings();
  const { type, date, distanceKm, durationMin, load } = workout;
  return (
    <RowCard
      icon={WORKOUT_ICONS[type]}
      title={t(`workouts.types.${type}`)}
      subtitle={dotted(format.day(date, today), creditOf(workout))}
      selected={selected}
      onPress={onPress}
      trailing={
        <View style={styles.figures}>
          <Value size="heading" parts={format.quantityParts(load, 'load')} />
          <Text variant="caption" color="muted">
            {distanceKm
              ? format.distance(distanceKm, units)
              : unbroken(activeTimeParts(durationMin))}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
