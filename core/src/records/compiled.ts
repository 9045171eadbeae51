import memoize from 'lodash/memoize.js';
import { z } from 'zod';

/** The same schema, several times as fast. Compiled on first use, so that no launch waits for it. */
export const compiled = memoize(<S extends z.ZodType>(schema: S): S => z.compile(schema));
