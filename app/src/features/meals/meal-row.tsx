import type { Meal } from '@dawnline/core/records/meal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { format } from '@/i18n/format';
import { RowCard } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';
import { Value } from '@/ui/value';
import { MealThumbnail } from './meal-thumbnail';

export function MealRow({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const navigation = useNavigation();
  return (
    <RowCard
      title={meal.name}
      titleLines={2}
      subtitle={t('log.meals.when', {
        type: t(`log.mealTypes.${meal.mealType}`),
        time: format.timeAt(meal.eatenAt, meal.offsetMin),
      })}
      leading={<MealThumbnail meal={meal} size={isNarrow ? 40 : 50} />}
      trailing={
        <Stack gap={0} style={styles.figures}>
          <Value size="heading" parts={format.quantityParts(meal.kcal, 'kcal')} />
          <Text variant="caption" color="muted">
            {t('log.meals.protein', { grams: format.quantity(meal.proteinG, 'g', 1) })}
          </Text>
        </Stack>
      }
      onPress={() => navigation.navigate('MealEditor', { id: meal.id })}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
