import { z } from 'zod';
import { bytesSchema, type Route } from './route';

const exportPlanSchema = z.object({
  counts: z.object({
    sleepSessions: z.int(),
    vitalSamples: z.int(),
    workouts: z.int(),
    meals: z.int(),
    habitEntries: z.int(),
    photos: z.int(),
  }),
  /** One zip file, or more when the photos outgrow it. The first holds the records. */
  parts: z.array(z.object({ part: z.int(), fileName: z.string(), estimatedBytes: z.int() })),
});
export type ExportPlan = z.infer<typeof exportPlanSchema>;
export type ExportPart = ExportPlan['parts'][number];

export const exportRoutes = {
  planExport: {
    method: 'GET',
    path: '/v1/export',
    summary: 'Describe what an export would hold',
    access: 'premium',
    response: exportPlanSchema,
  },
  downloadExport: {
    method: 'GET',
    path: '/v1/export/:part',
    summary: 'Download one zip file of the export',
    access: 'premium',
    params: z.object({ part: z.string().regex(/^[1-9]\d{0,3}$/) }),
    response: bytesSchema,
    responseType: 'application/zip',
  },
} as const satisfies Record<string, Route>;
