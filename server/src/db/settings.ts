import { z } from 'zod';
import { countSetting } from '../setting-types';

export const databaseSettings = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// address'),
  DATABASE_POOL_SIZE: countSetting.min(2).default(10),
};
