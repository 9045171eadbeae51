import type { Meal } from '@dawnline/core/records/meal';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhoto } from '@/photos/use-photo';
import { IconTile, type IconName } from '@/ui/icon';

const ICONS: Record<Meal['mealType'], IconName> = {
  breakfast: 'mci:coffee-outline',
  lunch: 'mci:bowl-mix-outline',
  dinner: 'mci:pot-steam-outline',
  snack: 'mci:food-apple-outline',
};

export function MealThumbnail({ meal, size }: { meal: Meal; size: number }): ReactNode {
  const { t } = useTranslation();
  const uri = usePhoto(meal.photoKey);
  if (!uri) return <IconTile name={meal.photoKey ? 'image' : ICONS[meal.mealType]} size={size} />;
  return (
    <Image
      source={{ uri }}
      // A copy in the library's disk cache would outlive a sign-out.
      cachePolicy="memory"
      accessibilityLabel={t('log.photo.of', { name: meal.name })}
      style={{ width: size, height: size, borderRadius: size / 3 }}
    />
  );
}
