import { DAY_MS } from '@dawnline/core/time/days';
import type { Reminders } from '@/features/briefing/reminders';
import { i18n } from '@/i18n/i18n';

let timer: ReturnType<typeof setTimeout> | undefined;

function remindAt(at: number): void {
  clearTimeout(timer);
  timer = setTimeout(() => {
    remindAt(at + DAY_MS);
    alert(`${i18n.t('briefing.reminder.title')}\n${i18n.t('briefing.reminder.body')}`);
  }, at - Date.now());
}

/** Reminds only while the page is open. */
export const browserReminders: Reminders = {
  requestPermission: () => Promise.resolve(true),
  schedule: (firstAt) => Promise.resolve(remindAt(firstAt)),
  cancel: () => Promise.resolve(clearTimeout(timer)),
};
