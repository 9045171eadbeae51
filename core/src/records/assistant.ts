import { z } from 'zod';
import { envelopeSchema, instantSchema, localDateSchema, textSchema } from './fields';

const statusSchema = z.enum(['pending', 'ready', 'failed']);

/** One a date, with the date as its id. */
export const briefingSchema = z.object({
  ...envelopeSchema.shape,
  date: localDateSchema,
  status: statusSchema,
  text: textSchema(4000),
  metricsUsed: z.array(z.string()),
});

export type Briefing = z.infer<typeof briefingSchema>;

export const chatMessageSchema = z.object({
  ...envelopeSchema.shape,
  role: z.enum(['user', 'assistant']),
  status: statusSchema,
  text: textSchema(4000),
  sourcesUsed: z.array(z.string()),
  createdAt: instantSchema,
});

export type ChatMessage = z.infer<typeof chatMessageSchema>;
