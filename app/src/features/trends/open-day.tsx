import type { LocalDate } from '@dawnline/core/time/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** Leads to the day last touched in a chart, where a single day is too small a target. */
export function OpenDay({ date, opens }: { date: LocalDate; opens: 'night' | 'meals' }): ReactNode {
  const { t } = useTranslation();
  const { inset } = useColors();
  const navigation = useNavigation();
  const open = (): void =>
    opens === 'night'
      ? navigation.navigate('Sleep', { date })
      : navigation.navigate('Tabs', { screen: 'Log', params: { section: 'meals', date } });
  return (
    <Touchable onPress={open} style={[styles.button, { backgroundColor: inset }]}>
      <Text variant="smallStrong" style={styles.label}>
        {t(opens === 'night' ? 'trends.openNight' : 'trends.openMeals', {
          date: format.date(date, 'medium'),
        })}
      </Text>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingHorizontal: 14,
    borderRadius: RADIUS.tile,
  },
  label: { flex: 1 },
});
