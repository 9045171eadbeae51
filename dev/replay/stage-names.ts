import { sleepStageSchema } from '@dawnline/core/records/sleep';
import { z } from 'zod';

/** What Apple's and Fitbit's exports call the stages. */
const OTHER_NAMES = new Map([
  ['wake', 'awake'],
  ['core', 'light'],
  ['asleep', 'unstaged'],
  ['unspecified', 'unstaged'],
  ['unknown', 'unstaged'],
]);

/** Also reads `REM`, `in_bed` and `asleepCore`. */
export const stageNameSchema = z
  .string()
  .overwrite((given) => {
    const name = given.toLowerCase().replace(/^asleep(?=.*\w)|[\s_-]/g, '');
    return OTHER_NAMES.get(name) ?? name;
  })
  .pipe(z.enum([...sleepStageSchema.options, 'inbed']));
