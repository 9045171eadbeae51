import type { Chip } from '@dawnline/core/records/assistant';
import { daysBetween } from '@dawnline/core/time/days';
import type { TrendMetric } from '@dawnline/core/trends/trend';
import { useNavigation } from '@react-navigation/native';
import { useToday } from '@/data/hooks/use-device';
import type { StackRoutes } from '@/navigation/routes';

/** Opens the screen that shows a chip's data. */
export function useOpenChip(): (chip: Chip) => void {
  const navigation = useNavigation();
  const today = useToday();
  return ({ metric, from, to: date }) => {
    const openTab = (tab: StackRoutes['Tabs']): void =>
      navigation.navigate('Tabs', tab, { pop: true });
    const days = daysBetween(from, today) < 7 ? 7 : 30;
    const openTrend = (trend: TrendMetric): void =>
      openTab({ screen: 'Trends', params: { metric: trend, days } });
    const openMeals = (): void => openTab({ screen: 'Log', params: { section: 'meals', date } });
    switch (metric) {
      case 'hrv':
      case 'rhr':
      case 'recovery':
        return openTrend(metric);
      case 'load':
      case 'acuteLoad':
      case 'chronicLoad':
        return openTrend('load');
      case 'workouts':
        return openTab({ screen: 'Workouts' });
      case 'habit':
        return openTab({ screen: 'Log', params: { section: 'habits', date } });
      case 'caloriesEaten':
        return from === date ? openMeals() : openTrend('calories');
      case 'protein':
      case 'carbs':
      case 'fat':
      case 'activeEnergy':
        return openMeals();
      default:
        return metric === 'sleep' && from < date
          ? openTrend('sleep')
          : navigation.navigate('Sleep', { date });
    }
  };
}
