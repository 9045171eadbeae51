import type { Collection, RecordOf } from '@dawnline/core/records/collections';
import type { Column } from 'drizzle-orm';
import { briefings, chatMessages } from './tables/assistant-tables';
import { sourceConnections } from './tables/connection-tables';
import { sleepSessions, vitalSamples, workouts } from './tables/health-tables';
import { habitEntries, habits, meals } from './tables/log-tables';
import { userSettings } from './tables/setting-tables';

/** A field that has no column fails to compile here. */
export const TABLE_OF = {
  settings: userSettings,
  connections: sourceConnections,
  sleep: sleepSessions,
  vitals: vitalSamples,
  workouts,
  meals,
  habits,
  habitEntries,
  briefings,
  messages: chatMessages,
} satisfies { [C in Collection]: Record<keyof RecordOf<C>, Column> };
