import { localDateSchema } from '@dawnline/core/records/fields';
import { z } from 'zod';
import { dailyVitals } from '../provider/drafts';
import { measuredSchema } from '../provider/fields';
import { mapEach, type Reading } from '../provider/reading';

const activitySchema = z.object({ date: localDateSchema, calories: measuredSchema });

export function mapActivity(items: unknown[]): Reading {
  return mapEach(items, activitySchema, ({ date, calories }) => ({
    vitals: dailyVitals('withings', { date }, { active_energy_kcal: calories }),
  }));
}
