import Constants from 'expo-constants';
import { z } from 'zod';

/** What app.config.ts fixed when this build was made. */
export const buildSettings = z.object({ apiUrl: z.string() }).parse(Constants.expoConfig?.extra);
