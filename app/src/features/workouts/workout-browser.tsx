import { mergeWorkouts, type WorkoutCopy } from '@dawnline/core/load/merge-workouts';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSettings } from '@/data/hooks/use-session';
import { FIRST_WEEKDAY } from '@/i18n/format';
import { SplitView } from '@/ui/split-view';
import { GAP, GUTTER } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { LoadCard } from './load-card';
import { WeekHeading } from './week-heading';
import { WorkoutDetail } from './workout-detail';
import { WorkoutRow } from './workout-row';
import { byWeek } from './workout-weeks';

interface Props {
  copies: readonly WorkoutCopy[];
  hasOlder: boolean;
  onNeedOlder: () => void;
}

export function WorkoutBrowser({ copies, hasOlder, onNeedOlder }: Props): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { maxHr } = useSettings();
  const [chosenId, setChosenId] = useState<string>();
  const workouts = mergeWorkouts(copies, maxHr);
  const items = byWeek(workouts, { firstWeekday: FIRST_WEEKDAY, hasOlder });
  const chosen = workouts.find(({ id }) => id === chosenId) ?? workouts.at(-1);
  const open = (id: string): void =>
    isWide ? setChosenId(id) : navigation.navigate('WorkoutDetail', { id });

  return (
    <SplitView
      list={
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => (
            <View style={styles.item}>
              {item.kind === 'week' ? (
                <WeekHeading {...item} />
              ) : (
                <WorkoutRow
                  workout={item.workout}
                  selected={isWide ? item.id === chosen?.id : undefined}
                  onPress={() => open(item.id)}
                />
              )}
            </View>
          )}
          ListHeaderComponent={LoadCard}
          onEndReached={hasOlder ? onNeedOlder : undefined}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.list}
        />
      }
      detail={
        <ScrollView
          tabIndex={0}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.list, styles.detail]}
        >
          {chosen && <WorkoutDetail workout={chosen} />}
        </ScrollView>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: GUTTER },
  item: { paddingTop: GAP },
  detail: { gap: GAP },
});
