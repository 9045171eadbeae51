import { addDays } from '@dawnline/core/time/days';
import {
  dateInZone,
  instantInZone,
  minuteOfClockTime,
  type ClockTime,
  type Instant,
} from '@dawnline/core/time/zones';
import noop from 'lodash/noop.js';
import pLimit from 'p-limit';
import type { DataServices } from '@/data/data-services';
import type { Account, AccountFeature } from '@/data/session/account';
import { readSettings } from '@/data/store/record-queries';

/** The phone's one daily notification. Its words are fixed, so no health value can be in it. */
export interface Reminders {
  /** Whether the user allows notifications. Asks them if they have not said. */
  requestPermission: () => Promise<boolean>;
  /** Repeats daily from then on, in place of any earlier one. */
  schedule: (firstAt: Instant) => Promise<void>;
  cancel: () => Promise<void>;
}

function nextTime(time: ClockTime, now: Instant, timeZone: string): Instant {
  const today = dateInZone(now, timeZone);
  const on = (date: string): Instant => instantInZone(date, minuteOfClockTime(time), timeZone);
  return on(today) > now ? on(today) : on(addDays(today, 1));
}

/** Keeps the reminder at the briefing time, through a change of settings, zone or daylight saving. */
export function briefingReminder({
  reminders,
  now,
  timeZone,
}: Pick<DataServices, 'now' | 'timeZone'> & { reminders: Reminders }): AccountFeature {
  const inTurn = pLimit(1);
  let open: Account | null = null;
  // iOS can refuse while notifications are off. That must fail no sync: the next one tries again.
  const update = (): Promise<void> =>
    inTurn(async () => {
      const settings = await open?.store.read(readSettings);
      await (settings?.briefingReminder
        ? reminders.schedule(nextTime(settings.briefingTime, now(), timeZone()))
        : reminders.cancel());
    }).catch(noop);
  return {
    beforeRefresh: update,
    start(account) {
      open = account;
      const unsubscribe = account.store.subscribe((topics) => {
        if (topics.has('settings')) void update();
      });
      return () => {
        unsubscribe();
        open = null;
        void update();
      };
    },
  };
}
