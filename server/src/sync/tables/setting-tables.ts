import { jsonb } from 'drizzle-orm/pg-core';
import { recordTable } from '../record-table';

export const userSettings = recordTable('user_settings', { value: jsonb() });
