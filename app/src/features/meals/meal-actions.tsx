import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Sheet } from '@/ui/sheet';
import { Inline } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';
import type { LogDay } from '../log/use-log-day';
import { RecentMeals } from './recent-meals';

const RECENT_IN_SHEET = 20;

function RecentButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { isCramped } = useLayout();
  const name = t('log.recent.title');
  if (isCramped) return <IconButton icon="rotate-ccw" label={name} onPress={onPress} />;
  return (
    <View style={styles.lesser}>
      <Button
        variant="secondary"
        icon="rotate-ccw"
        label={t('log.recent.open')}
        accessibleName={name}
        onPress={onPress}
      />
    </View>
  );
}

export function MealActions({ day: { date, today, hasMealHistory } }: { day: LogDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsRecent, setShowsRecent] = useState(false);
  const close = (): void => setShowsRecent(false);

  return (
    <Inline>
      {hasMealHistory && <RecentButton onPress={() => setShowsRecent(true)} />}
      <View style={styles.main}>
        <Button
          icon="plus"
          label={t('log.meals.add')}
          onPress={() => navigation.navigate('MealEditor', date === today ? {} : { date })}
        />
      </View>
      <Sheet visible={showsRecent} title={t('log.recent.title')} onClose={close}>
        <RecentMeals date={date} limit={RECENT_IN_SHEET} onLogged={close} />
      </Sheet>
    </Inline>
  );
}

const styles = StyleSheet.create({ lesser: { flexGrow: 1 }, main: { flexGrow: 8, flexShrink: 1 } });
