import type { Drafts } from '@dawnline/core/records/collections';
import { addDays } from '@dawnline/core/time/days';
import { dateInZone, offsetInZone } from '@dawnline/core/time/zones';
import type { Page } from '@playwright/test';
import mapValues from 'lodash/mapValues.js';
import { testLoginRoute } from '../../../dev/logins/route';
import { apiCaller } from '../../support/api-caller';
import { push, stamped } from '../../support/sync-calls';
import { addressOf } from './journeys';

const ZONE = 'America/New_York';

/** The date that many days ago, in the browser's zone. */
export function daysAgo(days: number) {
  return addDays(dateInZone(Date.now(), ZONE), -days);
}

/** A time after noon on that date, with the offset that the browser's zone had. */
export function localTime(date: string, time: string) {
  return `${date}T${time}-0${-offsetInZone(Date.parse(`${date}T18:00Z`), ZONE) / 60}:00`;
}

/** Uploads records as another device of this user would. The page gets them at its next sync. */
export async function uploadRecords(page: Page, email: string, drafts: Drafts) {
  const url = addressOf(page, 'api');
  const body = { persona: 'free', email, days: 0, timeZone: ZONE } as const;
  const { token } = await apiCaller(url).call(testLoginRoute, { body });
  const changes = mapValues(drafts, (list = []) => list.map((draft) => stamped(draft)));
  const { refused } = await push(apiCaller(url, token), changes);
  if (refused.length > 0) throw new Error(JSON.stringify(refused));
}
