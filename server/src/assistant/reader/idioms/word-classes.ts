import { WEEKDAYS } from '../../period';

export const WEEKDAY = WEEKDAYS.join('/');
export const EXTREME = 'highest/lowest/best/worst/max/maximum/min/minimum';
export const NUTRIENT = 'calories/cals/kcal/protein/carbs/fat';
