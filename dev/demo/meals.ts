import type { Draft } from '@dawnline/core/records/fields';
import type { Meal } from '@dawnline/core/records/meal';
import type { LocalDate } from '@dawnline/core/time/days';
import { instantInZone, offsetInZone } from '@dawnline/core/time/zones';
import { chanceFor } from './chance';

type Dish = [name: string, proteinG: number, carbsG: number, fatG: number];

const MENU: { mealType: Meal['mealType']; hour: number; dishes: [Dish, ...Dish[]] }[] = [
  {
    mealType: 'breakfast',
    hour: 7.6,
    dishes: [
      ['Oats and berries', 24, 66, 12],
      ['Eggs on rye', 27, 38, 22],
      ['Yoghurt and granola', 22, 58, 14],
    ],
  },
  {
    mealType: 'lunch',
    hour: 13,
    dishes: [
      ['Salmon bowl', 40, 62, 21],
      ['Chicken wrap', 38, 64, 20],
      ['Lentil soup and bread', 28, 86, 13],
      ['Falafel salad', 22, 70, 28],
    ],
  },
  {
    mealType: 'snack',
    hour: 15.5,
    dishes: [
      ['Skyr', 18, 22, 2],
      ['Apple and almonds', 7, 28, 15],
      ['Banana bread', 6, 46, 12],
    ],
  },
  {
    mealType: 'dinner',
    hour: 19.7,
    dishes: [
      ['Pasta with ragù', 42, 102, 26],
      ['Tofu stir-fry', 33, 88, 24],
      ['Roast chicken and potatoes', 52, 72, 30],
      ['Margherita pizza', 34, 112, 32],
    ],
  },
];

export function demoMeals(date: LocalDate, timeZone: string): Draft<Meal>[] {
  const chance = chanceFor('meals', date);
  return MENU.map(({ mealType, hour, dishes }) => {
    const [name, proteinG, carbsG, fatG] = chance.oneOf(dishes);
    const eatenAt = instantInZone(date, Math.round(hour * 60 + chance.between(0, 35)), timeZone);
    return {
      id: `${mealType}:${date}`,
      date,
      eatenAt,
      offsetMin: offsetInZone(eatenAt, timeZone),
      mealType,
      name,
      photoKey: null,
      kcal: 4 * (proteinG + carbsG) + 9 * fatG,
      proteinG,
      carbsG,
      fatG,
      notes: null,
    };
  });
}
