import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SplitView } from '@/ui/split-view';
import { GAP, GUTTER } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { LoadCard } from './load-card';
import { WeekHeading } from './week-heading';
import { WorkoutDetail } from './workout-detail';
import { WorkoutRow } from './workout-row';
import type { ListItem } from './workout-weeks';

interface Props {
  items: readonly ListItem[];
  hasOlder: boolean;
  onNeedOlder: () => void;
}

export function WorkoutBrowser({ items, hasOlder, onNeedOlder }: Props): ReactNode {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const [chosenId, setChosenId] = useState<string>();
  const workouts = items.filter((item) => item.kind === 'workout');
  const chosen = workouts.find(({ id }) => id === chosenId) ?? workouts[0];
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
          {chosen && <WorkoutDetail workout={chosen.workout} />}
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
