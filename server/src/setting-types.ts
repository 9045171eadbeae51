import { z } from 'zod';

/** An http or https address, less any final slash. */
export const httpUrlSetting = z
  .url({ protocol: /^https?$/ })
  .overwrite((url) => url.replace(/\/+$/, ''));

export const countSetting = z.coerce.number().int().positive();

/** Items with commas between them. Add `.prefault('')` for a list that may be left out. */
export function listSetting<T>(item: z.ZodType<T, string>): z.ZodType<T[], string> {
  return z
    .string()
    .transform((text) => text.split(',').flatMap((part) => part.trim() || []))
    .pipe(z.array(item));
}
